import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CabinSnapshot } from '@/components/cabin/CabinSnapshot';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { COMPARISON_VIEW } from '@/config/graphics';
import { MAX_OVERLAY_FONT_SCALE, radii, sizes } from '@/config/theme';
import type { ComparedProject } from '@/hooks/documents/useProposalExport';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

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
      <View style={styles.corner}>
        <View style={styles.disc}>
          <Text variant="captionStrong" color="onOverlay" maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}>
            {number}
          </Text>
        </View>
      </View>
      {onRemove && (
        <Touchable
          aria-label={`Remove ${column.projectName} from the comparison`}
          onPress={onRemove}
          style={[styles.corner, styles.endCorner]}
        >
          <View style={styles.disc}>
            <Icon name="close" size={16} color="onOverlay" />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  snapshot: { aspectRatio: COMPARISON_VIEW.width / COMPARISON_VIEW.height, borderRadius: radii.control },
  corner: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  endCorner: { end: 0 },
  disc: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.overlay,
  },
}));
