import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { radii, spacing } from '@/config/theme';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { useFontScale } from '@/hooks/ui/useFontScale';

import { SelectionMarker } from './SelectionMarker';
import { Text } from './Text';
import { Touchable } from './Touchable';

const RING_WIDTH_POINTS = 2;
/** The space around a tile's picture that its selection ring occupies. */
export const TILE_INSET_POINTS = 2 * RING_WIDTH_POINTS;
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
  const styles = useStyles();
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
      <View style={[styles.ring, isSelected && styles.selectedRing, { height }]}>
        <View style={styles.picture}>{children}</View>
        {isSelected && <SelectionMarker isLoading={isLoading} />}
      </View>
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

const useStyles = createThemedStyles((colors) => ({
  ring: {
    padding: TILE_INSET_POINTS - RING_WIDTH_POINTS,
    borderWidth: RING_WIDTH_POINTS,
    borderRadius: radii.control + TILE_INSET_POINTS,
    borderColor: colors.surface,
  },
  selectedRing: { borderColor: colors.primary },
  picture: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceVariant,
  },
  label: {
    paddingTop: 2,
    paddingLeft: TILE_INSET_POINTS,
    fontSize: 12,
    lineHeight: LABEL_LINE_HEIGHT_POINTS,
    letterSpacing: -0.1,
  },
}));
