import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ChipRow } from '@/components/ui/ChipRow';
import { FieldRow } from '@/components/ui/FieldRow';
import { FormTextField } from '@/components/ui/FormTextField';
import { spacing } from '@/config/theme';
import { DEFAULT_CATEGORY, type OptionInput } from '@/domain/catalog/optionForm';

import { FormSection } from './FormSection';

const MIN_FIELD_WIDTH_POINTS = 130;

/** An option's code, and its category: one of `categories` or a new one. */
export function ListingFields({ categories }: { categories: string[] }): ReactNode {
  const { control, setValue } = useFormContext<OptionInput>();
  const category = useWatch({ control, name: 'category' });

  return (
    <FormSection title="Listing">
      <FieldRow minFieldWidth={MIN_FIELD_WIDTH_POINTS}>
        <FormTextField
          control={control}
          name="code"
          label="Code"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormTextField control={control} name="category" label="Category" placeholder={DEFAULT_CATEGORY} />
      </FieldRow>
      <View style={styles.categoryChips}>
        <ChipRow
          label="Existing categories"
          choices={categories.map((name) => ({ value: name, label: name }))}
          value={category}
          onChange={(name) => setValue('category', name, { shouldDirty: true, shouldValidate: true })}
          isOnSurface
        />
      </View>
    </FormSection>
  );
}

const styles = StyleSheet.create({
  // The chips scroll to the screen's edges.
  categoryChips: { marginTop: -spacing.xs, marginHorizontal: -spacing.lg },
});
