import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing } from '@/config/theme';
import { useFontScale } from '@/hooks/ui/useFontScale';

import { SelectionMarker } from './SelectionMarker';
import { RING_INSET_POINTS, SelectionRing } from './SelectionRing';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_LINE_HEIGHT_POINTS = 15;
const LABEL_LINE_COUNT = 2;

/** Returns the height that a tile reserves below its picture. */
export function useTileLabelHeight(): number {
  return Math.ceil(LABEL_LINE_COUNT * LABEL_LINE_HEIGHT_POINTS * useFontScale()) + spacing.sm;
}

interface SelectableTileProps {
  label: string;
  /** A muted second line below a one-line label. */
  hint?: string;
  /** The size of the picture with its ring; the label is below it. */
  width: number;
  height: number;
  /** Without it, the tile is a plain button. */
  isSelected?: boolean;
  isLoading?: boolean;
  onPress: () => void;
}

/** A radio button that shows its children as a picture. */
export function SelectableTile({
  label,
  hint,
  width,
  height,
  isSelected,
  isLoading = false,
  onPress,
  children,
}: PropsWithChildren<SelectableTileProps>): ReactNode {
  const minHeight = height + useTileLabelHeight();

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={isSelected}
      aria-busy={isLoading}
      onPress={onPress}
      style={{ width, minHeight }}
    >
      <SelectionRing
        isSelected={isSelected === true}
        borderRadius={radii.control}
        marker={isSelected && <SelectionMarker isLoading={isLoading} />}
        style={{ height }}
      >
        {children}
      </SelectionRing>
      <Text variant="captionStrong" numberOfLines={LABEL_LINE_COUNT} style={styles.label}>
        {label}
      </Text>
      {hint !== undefined && (
        <Text variant="caption" color="onSurfaceMuted" style={styles.label}>
          {hint}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  label: {
    paddingTop: 2,
    paddingLeft: RING_INSET_POINTS,
    fontSize: 12,
    lineHeight: LABEL_LINE_HEIGHT_POINTS,
    letterSpacing: -0.1,
  },
});
