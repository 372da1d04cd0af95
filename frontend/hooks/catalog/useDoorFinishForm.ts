import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { usePreferences } from '@/contexts/PreferencesContext';
import {
  createDoorFinishSchema,
  type DoorFinishInput,
  getInitialDoorFinishInput,
} from '@/domain/catalog/catalogForms';
import { createDoorFinish } from '@/services/staffCatalog';
import type { NewDoorFinish } from '@/types/api';

import { type CatalogMutation, useCatalogMutation } from './useCatalogMutation';

interface DoorFinishForm extends CatalogMutation<NewDoorFinish> {
  form: UseFormReturn<DoorFinishInput, unknown, NewDoorFinish>;
}

export function useDoorFinishForm(onSaved: (finish: NewDoorFinish) => void): DoorFinishForm {
  const { units } = usePreferences();
  const form = useForm({
    resolver: zodResolver(createDoorFinishSchema(units)),
    defaultValues: getInitialDoorFinishInput(units),
  });
  const mutation = useCatalogMutation({
    sendRequest: createDoorFinish,
    onSaved,
    onDuplicate: () =>
      form.setError('name', { message: 'Another finish already has this name.' }, { shouldFocus: true }),
  });

  return { form, ...mutation };
}
