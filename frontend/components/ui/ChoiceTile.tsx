import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii, spacing } from '@/config/theme';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

import { SelectionMarker } from './SelectionMarker';
import { RING_INSET_POINTS, SelectionRing } from './SelectionRing';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChoiceTileProps {
  label: string;
  picture: ReactNode;
  /** A pictogram is centered on a tinted tile. A swatch, or a round one, fills a ring. */
  variant?: 'pictogram' | 'swatch' | 'roundSwatch';
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  /** Dims the tile, and says why it cannot be chosen. */
  disabledReason?: string;
  onPress: () => void;
}

export function ChoiceTile({
  label,
  picture,
  variant = 'pictogram',
  role = 'radio',
  isSelected,
  disabledReason,
  onPress,
}: ChoiceTileProps): ReactNode {
  const styles = useStyles();
  const isDisabled = disabledReason !== undefined;
  const marker = isSelected && (variant === 'swatch' || role === 'checkbox') && <SelectionMarker />;

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={disabledReason}
      disabled={isDisabled}
      onPress={onPress}
    >
      <View aria-hidden style={isDisabled && styles.disabled}>
        {variant === 'pictogram' ? (
          <View style={[styles.pictogram, isSelected && styles.selectedPictogram]}>
            {picture}
            {marker}
          </View>
        ) : (
          <SelectionRing
            isSelected={isSelected}
            borderRadius={variant === 'swatch' ? radii.control : radii.full}
            marker={marker}
            style={styles[variant]}
          >
            {picture}
          </SelectionRing>
        )}
      </View>
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
        align="center"
        style={[styles.label, isDisabled && styles.disabled]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pictogram: {
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.surfaceVariant,
  },
  selectedPictogram: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  swatch: { height: 80, marginHorizontal: -RING_INSET_POINTS },
  roundSwatch: { width: 56, height: 56, alignSelf: 'center' },
  label: { marginTop: 2, marginHorizontal: -spacing.xs, fontSize: 12, lineHeight: 16 },
  disabled: { opacity: 0.4 },
}));
