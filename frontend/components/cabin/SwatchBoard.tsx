import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/config/theme';
import { describeDesign } from '@/domain/design/describeDesign';
import type { SurfaceChoice } from '@/domain/quotation/surfaceChoices';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import type { CabinDesign } from '@/types/design';

import { SwatchGrid } from './SwatchGrid';

const NOTICE = "3D view isn't available on this phone.";
const MIN_WIDE_LAYOUT_WIDTH_POINTS = 260;
const MIN_HEIGHT_POINTS = 104;
const MIN_TWO_ROW_HEIGHT_POINTS = 270;
// The view has a fixed size; its accessibility label has the same text in full.
const TEXT_PROPS = { align: 'center', maxFontSizeMultiplier: 1.2 } as const;

/** Replaces the 3D view on a device without GPU support. */
export function SwatchBoard({ design }: { design: CabinDesign }): ReactNode {
  const styles = useStyles();
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const isWide = width >= MIN_WIDE_LAYOUT_WIDTH_POINTS;
  const isTall = height >= MIN_TWO_ROW_HEIGHT_POINTS;

  function renderCaption({ part, label, name, finish }: SurfaceChoice): ReactNode {
    return (
      <View style={[styles.caption, !isTall && styles.compactCaption]}>
        <Text
          {...TEXT_PROPS}
          variant="captionStrong"
          {...(!isTall && { maxFontSizeMultiplier: 1 })}
          style={!isTall && styles.compactLabel}
        >
          {label}
        </Text>
        {isTall && (
          <Text {...TEXT_PROPS} variant="caption" color="onSurfaceVariant" numberOfLines={2}>
            {part === 'door' && finish ? finish : name}
          </Text>
        )}
      </View>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`${NOTICE} ${describeDesign(design)}`}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
      style={[layoutStyles.column, styles.board]}
    >
      <Text {...TEXT_PROPS} variant="caption" color="onOverlay">
        {NOTICE}
      </Text>
      <View style={{ flex: 1, maxHeight: width }}>
        {isWide ? (
          <SwatchGrid
            design={design}
            rowCount={isTall ? 2 : 1}
            gap={isTall ? spacing.sm : spacing.xs}
            borderRadius={isTall ? radii.control : radii.small}
            renderCaption={renderCaption}
          />
        ) : (
          <SwatchGrid design={design} gap={spacing.xs} borderRadius={radii.small} />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  board: {
    flex: 1,
    minHeight: MIN_HEIGHT_POINTS,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  caption: { padding: spacing.xs, backgroundColor: colors.surface },
  // Up to six captions share a 320-point width.
  compactCaption: { paddingHorizontal: 0, paddingVertical: 2 },
  compactLabel: { fontSize: 11, lineHeight: 14, letterSpacing: -0.2 },
}));
