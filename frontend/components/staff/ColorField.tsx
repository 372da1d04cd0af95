import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { ScrollView, View } from 'react-native';

import { FormTextField } from '@/components/ui/FormTextField';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes, spacing } from '@/config/theme';
import { hexColorSchema } from '@/domain/catalog/catalogFields';
import type { AppearanceInput } from '@/domain/catalog/catalogForms';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

const SUGGESTED_COLORS = {
  White: '#EEEDE8',
  Silver: '#B9BCBF',
  Charcoal: '#303236',
  Sand: '#C8B594',
  Gold: '#D4AF5F',
  Brown: '#6B4A32',
  Terracotta: '#B4593C',
  Green: '#4F7561',
  Blue: '#33506F',
};

export function ColorField(): ReactNode {
  const styles = useStyles();
  const { control, setValue } = useFormContext<AppearanceInput>();
  const currentColor = hexColorSchema.safeParse(useWatch({ control, name: 'baseColor' })).data;

  return (
    <View style={styles.field}>
      <FormTextField
        control={control}
        name="baseColor"
        label="Colour"
        annotation="The average of the texture"
        autoCapitalize="characters"
        autoCorrect={false}
        leading={<View style={[styles.swatch, styles.currentSwatch, { backgroundColor: currentColor }]} />}
      />
      <ScrollView
        role="radiogroup"
        aria-label="Suggested colours"
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        {Object.entries(SUGGESTED_COLORS).map(([name, color]) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={color === currentColor}
            onPress={() => setValue('baseColor', color, { shouldDirty: true, shouldValidate: true })}
            style={[styles.ring, color === currentColor && styles.selectedRing]}
          >
            <View style={[styles.swatch, { backgroundColor: color }]} />
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.sm },
  ring: {
    width: sizes.touchTarget,
    padding: 2,
    borderWidth: 2,
    borderRadius: radii.full,
    borderColor: colors.surface,
  },
  selectedRing: { borderColor: colors.primary },
  swatch: { aspectRatio: 1, borderRadius: radii.full, borderWidth: 1, borderColor: colors.outline },
  currentSwatch: { width: 24 },
}));
