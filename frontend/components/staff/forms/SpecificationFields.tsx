import { type ReactNode, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { FieldRow } from '@/components/ui/FieldRow';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListRow } from '@/components/ui/ListRow';
import { SelectField } from '@/components/ui/SelectField';
import type { OptionInput } from '@/domain/catalog/optionForm';
import { PRICE_BAND_LABELS } from '@/domain/materials/optionFacts';

import { DescriptionField } from './DescriptionField';
import { FormSection } from './FormSection';

const FIELD_NAMES = ['description', 'thicknessMm', 'massKgPerM2', 'fireClass', 'priceBand'] as const;
const MIN_FIELD_WIDTH_POINTS = 130;
const PRICE_BAND_CHOICES = [
  { value: null, label: 'Not given' },
  ...PRICE_BAND_LABELS.map((label, index) => ({ value: index + 1, label })),
];

/** An option's optional facts. They are one row until it has any. */
export function SpecificationFields(): ReactNode {
  const { control, getValues } = useFormContext<OptionInput>();
  const { field: priceBand } = useController({ control, name: 'priceBand' });
  const [isExpanded, setIsExpanded] = useState(() => getValues(FIELD_NAMES).some(Boolean));

  if (!isExpanded) {
    return (
      <ListRow
        title="Add specifications"
        subtitle="Description, thickness, mass, fire class and price"
        icon="add"
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <FormSection title="Specifications">
      <DescriptionField />
      <FieldRow minFieldWidth={MIN_FIELD_WIDTH_POINTS}>
        <FormTextField
          control={control}
          name="thicknessMm"
          label="Thickness"
          inputMode="decimal"
          suffix="mm"
        />
        <FormTextField control={control} name="massKgPerM2" label="Mass" inputMode="decimal" suffix="kg/m²" />
      </FieldRow>
      <FieldRow minFieldWidth={MIN_FIELD_WIDTH_POINTS}>
        <FormTextField
          control={control}
          name="fireClass"
          label="Fire class"
          hint="The supplier's figure"
          autoCorrect={false}
        />
        <SelectField
          label="Price band"
          choices={PRICE_BAND_CHOICES}
          value={priceBand.value}
          onChange={priceBand.onChange}
        />
      </FieldRow>
    </FormSection>
  );
}
