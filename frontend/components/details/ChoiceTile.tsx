import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SelectionMarker } from '@/components/ui/SelectionMarker';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/config/theme';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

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

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={disabledReason}
      disabled={isDisabled}
      onPress={onPress}
    >
      <View
        aria-hidden
        style={[
          styles.frame,
          styles[variant],
          isSelected && styles.selectedFrame,
          isSelected && variant === 'pictogram' && styles.selectedPictogram,
          isDisabled && styles.disabled,
        ]}
      >
        {variant === 'pictogram' ? (
          picture
        ) : (
          <View style={[styles.picture, variant === 'roundSwatch' && styles.roundPicture]}>{picture}</View>
        )}
        {isSelected && (variant === 'swatch' || role === 'checkbox') && <SelectionMarker />}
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
  frame: { borderWidth: 2, borderColor: 'transparent' },
  selectedFrame: { borderColor: colors.primary },
  pictogram: {
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceVariant,
  },
  selectedPictogram: { backgroundColor: colors.primaryContainer },
  swatch: { height: 80, marginHorizontal: -spacing.xs, padding: 2, borderRadius: radii.control + spacing.xs },
  roundSwatch: { width: 56, height: 56, alignSelf: 'center', padding: 2, borderRadius: radii.full },
  picture: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  roundPicture: { borderRadius: radii.full },
  label: { marginTop: 2, marginHorizontal: -spacing.xs, fontSize: 12, lineHeight: 16 },
  disabled: { opacity: 0.4 },
}));
