import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { FieldRow } from '@/components/ui/FieldRow';
import { FormTextField } from '@/components/ui/FormTextField';
import type { MaterialLabel } from '@/domain/materials/materialForm';

const MIN_FIELD_WIDTH_POINTS = 165;

export function LabelFields(): ReactNode {
  const { control } = useFormContext<MaterialLabel>();

  return (
    <FieldRow minFieldWidth={MIN_FIELD_WIDTH_POINTS}>
      <FormTextField control={control} name="name" label="Name" selectTextOnFocus />
      <FormTextField
        control={control}
        name="code"
        label="Supplier reference"
        placeholder="Optional"
        autoCorrect={false}
      />
    </FieldRow>
  );
}
