import type { ReactNode } from 'react';
import { type Control, Controller, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import type { FieldProps } from '@/components/ui/Field';

import { LengthField } from './LengthField';

interface FormLengthFieldProps<Values extends FieldValues, Output> extends Omit<FieldProps, 'error'> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A LengthField bound to a react-hook-form field. `createLengthSchema` validates it. */
export function FormLengthField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormLengthFieldProps<Values, Output>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field: { ref, value, onChange, onBlur }, fieldState: { error } }) => (
        <LengthField
          {...props}
          ref={ref}
          value={value}
          error={error?.message}
          onChangeText={onChange}
          onBlur={onBlur}
        />
      )}
    />
  );
}
