import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CabinSnapshot } from '@/components/cabin/CabinSnapshot';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { OverlayButton } from '@/components/ui/OverlayButton';
import { Spinner } from '@/components/ui/Spinner';
import { INTERIOR_VIEW } from '@/config/graphics';
import { sizes, spacing } from '@/config/theme';
import { useSnapshotShare } from '@/hooks/documents/useSnapshotShare';
import type { CabinDesign } from '@/types/design';

interface SummaryHeroProps {
  /** The project or revision. A shared image is named after it. */
  subject: { id: string; name: string };
  design: CabinDesign;
  onOpenVisualizer: () => void;
}

/** The picture of a PictureScreen. */
export function SummaryHero({ subject, design, onOpenVisualizer }: SummaryHeroProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const { shareSnapshot, isSharingSnapshot } = useSnapshotShare();

  return (
    <CabinSnapshot
      design={design}
      preset={INTERIOR_VIEW.preset}
      pixelSize={INTERIOR_VIEW}
      style={layoutStyles.fill}
      fallbackStyle={{ paddingTop: top + sizes.touchTarget }}
    >
      <OverlayButton
        label="Share image"
        icon={isSharingSnapshot ? undefined : 'share-outline'}
        trailing={isSharingSnapshot && <Spinner color="onOverlay" />}
        isIconOnly
        onPress={() => shareSnapshot(subject, design)}
        style={styles.shareButton}
      />
      <OverlayButton
        label="View in 3D"
        icon="cube-outline"
        onPress={onOpenVisualizer}
        style={styles.viewButton}
      />
    </CabinSnapshot>
  );
}

const styles = StyleSheet.create({
  shareButton: { position: 'absolute', left: spacing.lg, bottom: spacing.md },
  viewButton: { position: 'absolute', right: spacing.lg, bottom: spacing.md },
});
