import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { SurfaceSwatch } from '@/components/summary/SurfaceSwatch';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { radii, sizes, spacing } from '@/config/theme';
import { describeDesign, listSurfaces } from '@/domain/describeDesign';
import { usePixelSize } from '@/hooks/usePixelSize';
import type { CabinDesign } from '@/types/design';

const NOTICE = "3D view isn't available on this device.";
const MIN_HEIGHT_FOR_NAMES_POINTS = 260;
// Screens put buttons in the corners of the view.
const BUTTON_CLEARANCE_POINTS = sizes.touchTarget + spacing.lg;
// The view has a fixed size; its accessibility label has the same text in full.
const TEXT_PROPS = { color: 'onOverlay', align: 'center', maxFontSizeMultiplier: 1.2 } as const;

/** Replaces the 3D view on a device without GPU support. */
export function SwatchBoard({ design }: { design: CabinDesign }): ReactNode {
  const surfaces = listSurfaces(design);
  const [size, handleLayout] = usePixelSize();
  const hasRoomForNames = (size?.height ?? 0) / PixelRatio.get() >= MIN_HEIGHT_FOR_NAMES_POINTS;

  return (
    <View
      accessible
      role="img"
      aria-label={`${NOTICE} ${describeDesign(design)}`}
      onLayout={handleLayout}
      style={[layoutStyles.column, styles.board]}
    >
      <Text {...TEXT_PROPS} variant="caption" style={styles.notice}>
        {NOTICE} Here are your finishes.
      </Text>
      <View style={styles.swatches}>
        {surfaces.map((row) => (
          <SurfaceSwatch key={row.part} row={row} design={design} style={styles.image} />
        ))}
      </View>
      <View style={styles.captions}>
        {surfaces.map(({ label, name }) => (
          <View key={label} style={layoutStyles.fill}>
            <Text {...TEXT_PROPS} variant="captionStrong" numberOfLines={1}>
              {label}
            </Text>
            {hasRoomForNames && (
              <Text {...TEXT_PROPS} variant="caption" numberOfLines={2} style={styles.name}>
                {name}
              </Text>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  board: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    paddingBottom: BUTTON_CLEARANCE_POINTS,
  },
  notice: { marginHorizontal: sizes.touchTarget, marginBottom: spacing.xs },
  swatches: { flex: 1, maxHeight: 280, flexDirection: 'row', gap: spacing.sm },
  image: { flex: 1, borderRadius: radii.control },
  captions: { flexDirection: 'row', gap: spacing.sm },
  name: { opacity: 0.8 },
});
