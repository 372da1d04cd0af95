import clamp from 'lodash/clamp';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Line, Polygon } from 'react-native-svg';

import { layoutStyles } from '@/components/ui/layoutStyles';
import { OverlayLabel } from '@/components/ui/OverlayLabel';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes, spacing } from '@/config/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { Point } from '@/domain/cabinLayout/shapes';
import { formatPartName, type PartChoice } from '@/domain/quotation/partChoices';

const MAX_CARD_WIDTH_POINTS = 280;
const STEM_LENGTH_POINTS = 32;
/** Keeps the card clear of the tool buttons. */
const RIGHT_MARGIN_POINTS = spacing.lg + sizes.touchTarget + spacing.sm;

export interface PartSelection {
  choice: PartChoice;
  point: Point;
  outline: Point[];
}

interface PartCalloutProps extends PartSelection {
  /** Absent for a read-only design. */
  onChange?: (choice: PartChoice) => void;
}

/** Outlines the tapped part and names it on a card, which lies toward the middle of the screen. */
export function PartCallout({ choice, point, outline, onChange }: PartCalloutProps): ReactNode {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const isCardAbove = point.y > height / 2;
  const maxRight = width - RIGHT_MARGIN_POINTS;
  const cardWidth = Math.min(maxRight - spacing.lg, MAX_CARD_WIDTH_POINTS);
  const left = clamp(point.x - cardWidth / 2, spacing.lg, maxRight - cardWidth);
  const stemEnd = {
    x: clamp(point.x, left + radii.card, left + cardWidth - radii.card),
    y: point.y + (isCardAbove ? -STEM_LENGTH_POINTS : STEM_LENGTH_POINTS),
  };

  return (
    <>
      <View aria-hidden style={styles.drawing}>
        <Svg
          width="100%"
          height="100%"
          stroke={colors.onOverlay}
          strokeWidth={2}
          strokeLinejoin="round"
          fill={colors.onOverlay}
        >
          <Polygon points={outline.map(({ x, y }) => `${x},${y}`).join(' ')} fill="none" />
          <Line x1={point.x} y1={point.y} x2={stemEnd.x} y2={stemEnd.y} />
          <Circle cx={point.x} cy={point.y} r={7} strokeWidth={14} strokeOpacity={0.35} />
        </Svg>
      </View>
      <View
        role="status"
        aria-live="polite"
        style={[
          styles.card,
          isCardAbove && styles.cardAbove,
          { left, top: stemEnd.y, width: cardWidth, backgroundColor: colors.surface },
        ]}
      >
        <View accessible style={layoutStyles.fill}>
          <OverlayLabel variant="caption" color="onSurfaceMuted">
            {choice.label}
          </OverlayLabel>
          <OverlayLabel color="onSurface">{formatPartName(choice)}</OverlayLabel>
        </View>
        {onChange && (
          <Touchable
            onPress={() => onChange(choice)}
            style={[styles.button, { backgroundColor: colors.primary }]}
          >
            <OverlayLabel color="onPrimary">Change</OverlayLabel>
          </Touchable>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  drawing: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  card: {
    position: 'absolute',
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingStart: spacing.lg,
    borderRadius: radii.card,
  },
  cardAbove: { transform: [{ translateY: '-100%' }] },
  button: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
});
