import { zodResolver } from '@hookform/resolvers/zod';
import isEqual from 'lodash/isEqual';
import omitBy from 'lodash/omitBy';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { usePreferences } from '@/contexts/PreferencesContext';
import {
  createOptionSchema,
  formatOptionInput,
  getInitialOptionValues,
  type OptionInput,
  type OptionTarget,
  type OptionValues,
} from '@/domain/catalog/catalogForms';
import { createCatalogOption, updateCatalogOption } from '@/services/staffCatalog';
import { showToast } from '@/utils/showToast';

import { type CatalogMutation, useCatalogMutation } from './useCatalogMutation';

interface OptionForm extends CatalogMutation<OptionValues> {
  form: UseFormReturn<OptionInput, unknown, OptionValues>;
}

export function useOptionForm(target: OptionTarget): OptionForm {
  const { surface, option } = target;
  const { units } = usePreferences();
  const [initialValues] = useState(() => getInitialOptionValues(target));
  const form = useForm({
    resolver: zodResolver(createOptionSchema(target, units)),
    defaultValues: formatOptionInput(initialValues, units),
  });

  // Sending only these keeps a colleague's simultaneous change to another field.
  const pickChangedValues = (values: OptionValues): Partial<OptionValues> =>
    omitBy(values, (value, field) => isEqual(value, initialValues[field as keyof OptionValues]));

  const mutation = useCatalogMutation<OptionValues>({
    sendRequest: (client, values) =>
      option
        ? updateCatalogOption(client, option.id, pickChangedValues(values))
        : createCatalogOption(client, { ...values, surface }),
    onSaved: ({ name }) => showToast(`“${name}” saved.`),
    onDuplicate: () =>
      form.setError('code', { message: 'Another option already has this code.' }, { shouldFocus: true }),
  });

  return { form, ...mutation };
}
