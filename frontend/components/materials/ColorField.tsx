import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import { FormTextField } from '@/components/ui/FormTextField';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { radii, spacing } from '@/config/theme';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { useFontScale } from '@/hooks/ui/useFontScale';

import { ColorPicker } from './ColorPicker';

const CODE_WIDTH_POINTS = 124;

/** Edits the form's `baseColor`. `color` is displayed, and is valid also while a code is being typed. */
export function ColorField({ color }: { color: string }): ReactNode {
  const styles = useStyles();
  const codeWidth = CODE_WIDTH_POINTS * useFontScale();
  const isLargeText = useIsLargeText();
  const { control, setValue } = useFormContext<{ baseColor: string }>();

  return (
    <View style={styles.row}>
      <View style={[styles.picker, isLargeText && styles.stackedPicker]}>
        <ColorPicker
          value={color}
          onChange={(newColor) =>
            setValue('baseColor', newColor, { shouldDirty: true, shouldValidate: true })
          }
        />
      </View>
      <View style={[styles.code, { width: codeWidth }]}>
        <View style={[styles.swatch, { backgroundColor: color }]} />
        <FormTextField
          control={control}
          name="baseColor"
          label="Colour code"
          autoCapitalize="characters"
          autoCorrect={false}
          selectTextOnFocus
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  picker: { flexGrow: 100, flexBasis: 140 },
  // The picker captures drags, so a strip beside it stays free for scrolling.
  stackedPicker: { maxWidth: '75%' },
  code: { flexGrow: 1, gap: spacing.sm, paddingBottom: spacing.sm },
  swatch: {
    flexGrow: 1,
    minHeight: 44,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.divider,
  },
}));
