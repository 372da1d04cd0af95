import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CabinSnapshot } from '@/components/cabin/CabinSnapshot';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { OverlayLabel } from '@/components/ui/OverlayLabel';
import { RemoveButton } from '@/components/ui/RemoveButton';
import { COMPARISON_VIEW } from '@/config/graphics';
import { radii, spacing } from '@/config/theme';
import type { ComparedProject } from '@/hooks/documents/useProposalExport';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

const DISC_SIZE_POINTS = 28;

interface ColumnPictureProps {
  column: ComparedProject;
  /** The design's option number in the proposal. */
  number: number;
  onRemove?: () => void;
}

export function ColumnPicture({ column, number, onRemove }: ColumnPictureProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={layoutStyles.fill}>
      <CabinSnapshot
        design={column.design}
        preset={COMPARISON_VIEW.preset}
        pixelSize={COMPARISON_VIEW}
        style={styles.snapshot}
      />
      <View style={styles.disc}>
        <OverlayLabel variant="captionStrong">{number}</OverlayLabel>
      </View>
      {onRemove && (
        <RemoveButton
          label={`Remove ${column.projectName} from the comparison`}
          size={DISC_SIZE_POINTS}
          onPress={onRemove}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  snapshot: { aspectRatio: COMPARISON_VIEW.width / COMPARISON_VIEW.height, borderRadius: radii.control },
  disc: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    width: DISC_SIZE_POINTS,
    height: DISC_SIZE_POINTS,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.overlay,
  },
}));
