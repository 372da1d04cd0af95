import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import { usePreferences } from '@/contexts/PreferencesContext';
import { type CabinSizeInput, createCabinSizeSchema, formatCabinSizeInput } from '@/domain/cabin/cabinSize';
import type { CabinSize } from '@/types/design';

export interface CabinSizeForm {
  form: UseFormReturn<CabinSizeInput, unknown, CabinSize>;
  /** The size as typed; undefined while any field is invalid. */
  enteredSize: CabinSize | undefined;
}

/** The five size fields in the user's units, starting from `size`. */
export function useCabinSizeForm(size: CabinSize): CabinSizeForm {
  const { units } = usePreferences();
  const schema = useMemo(() => createCabinSizeSchema(units), [units]);
  const form = useForm({
    resolver: zodResolver(schema),
    values: formatCabinSizeInput(size, units),
    mode: 'onTouched',
  });
  const input = useWatch({ control: form.control });

  return { form, enteredSize: schema.safeParse(input).data };
}
