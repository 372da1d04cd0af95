import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ChipRow } from '@/components/ui/ChipRow';
import { Divider } from '@/components/ui/Divider';
import { FormTextField } from '@/components/ui/FormTextField';
import { SelectField } from '@/components/ui/SelectField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/config/theme';
import { getTextureHint, LAYOUT_CHOICES, listSurfaceCategories } from '@/domain/catalog/catalogChoices';
import type { OptionInput, OptionTarget } from '@/domain/catalog/catalogForms';

import { AppearanceFields } from './AppearanceFields';
import { FinishesField } from './FinishesField';

function SectionHeading({ title }: { title: string }): ReactNode {
  return (
    <View style={styles.sectionHeading}>
      <Divider />
      <Text role="heading" variant="subtitle">
        {title}
      </Text>
    </View>
  );
}

function CategoryField({ categories }: { categories: string[] }): ReactNode {
  const { control, setValue } = useFormContext<OptionInput>();
  const category = useWatch({ control, name: 'category' });

  return (
    <View>
      <FormTextField control={control} name="category" label="Category" placeholder="Choose or type" />
      <View style={styles.categoryChips}>
        <ChipRow
          label="Existing categories"
          choices={categories.map((name) => ({ value: name, label: name }))}
          value={category}
          onChange={(name) => setValue('category', name, { shouldDirty: true, shouldValidate: true })}
          isOnSurface
        />
      </View>
    </View>
  );
}

interface OptionFieldsProps extends OptionTarget {
  onFinishToggled: (finishName: string) => void;
}

export function OptionFields({ catalog, surface, onFinishToggled }: OptionFieldsProps): ReactNode {
  const { control } = useFormContext<OptionInput>();
  const { field: layout } = useController({ control, name: 'layout' });
  const { field: active } = useController({ control, name: 'active' });

  return (
    <>
      <FormTextField control={control} name="name" label="Name" />
      <FormTextField
        control={control}
        name="code"
        label="Code"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <CategoryField categories={listSurfaceCategories(catalog, surface)} />

      <SectionHeading title="Appearance" />
      <SelectField
        label="Layout"
        choices={LAYOUT_CHOICES[surface]}
        value={layout.value}
        onChange={layout.onChange}
      />
      <AppearanceFields textureHint={getTextureHint(surface, layout.value)} />

      {surface === 'door' && (
        <>
          <SectionHeading title="Finishes" />
          <FinishesField catalogFinishes={catalog.doorFinishes} onToggled={onFinishToggled} />
        </>
      )}

      <SectionHeading title="Listing" />
      <FormTextField
        control={control}
        name="massKgPerM2"
        label="Mass"
        annotation="Optional"
        hint="Used for the mass estimate in the PDF."
        inputMode="decimal"
        suffix="kg/m²"
      />
      <FormTextField
        control={control}
        name="sortOrder"
        label="Order"
        hint="Lower numbers come first."
        inputMode="numeric"
      />
      <SwitchRow
        title="Active"
        subtitle={
          active.value
            ? 'Designers can choose this option.'
            : 'Retired. Projects that use it keep it, marked “Discontinued”.'
        }
        isOn={active.value}
        onChange={active.onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  sectionHeading: { gap: spacing.lg },
  // The chips scroll to the screen's edges.
  categoryChips: { marginTop: spacing.xs, marginHorizontal: -spacing.lg },
});
