import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { FormTextField } from '@/components/ui/FormTextField';

export function DescriptionField(): ReactNode {
  const { control } = useFormContext<{ description: string }>();

  return (
    <FormTextField
      control={control}
      name="description"
      label="Description"
      annotation="Optional"
      hint="Designers read it under About."
      multiline
    />
  );
}
