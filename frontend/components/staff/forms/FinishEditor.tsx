import { zodResolver } from '@hookform/resolvers/zod';
import { type NavigationAction, StackActions } from '@react-navigation/native';
import type { AxiosInstance } from 'axios';
import { randomUUID } from 'expo-crypto';
import omit from 'lodash/omit';
import { type ReactNode, useState } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';

import { FormTextField } from '@/components/ui/FormTextField';
import { SelectField } from '@/components/ui/SelectField';
import { usePreferences } from '@/contexts/PreferencesContext';
import { FINISH_MATERIAL_CHOICES } from '@/domain/catalog/catalogChoices';
import { pickChangedValues } from '@/domain/catalog/catalogFields';
import { buildFinishPreview } from '@/domain/catalog/catalogPreview';
import {
  createFinishSchema,
  type FinishInput,
  type FinishValues,
  formatFinishInput,
} from '@/domain/catalog/finishForm';
import { listFinishTemplates } from '@/domain/catalog/templateRules';
import { DEFAULT_TEXTURE, SHEET_RULES } from '@/domain/catalog/textureForm';
import { createDoorFinish, updateDoorFinish } from '@/services/staffCatalog';
import type { Catalog, DoorFinish } from '@/types/api';

import { ActiveField } from './ActiveField';
import { CatalogForm } from './CatalogForm';
import { DescriptionField } from './DescriptionField';

interface FinishEditorProps {
  title: string;
  catalog: Catalog;
  /** Undefined for a new finish. */
  finish: DoorFinish | undefined;
  /** Returns the new finish to the door's form beneath this screen. */
  isForDoor: boolean;
}

function createReturnAction(createdFinishName: string): NavigationAction {
  return StackActions.popTo('CatalogOption', { createdFinishName }, { merge: true });
}

export function FinishEditor({ title, catalog, finish, isForDoor }: FinishEditorProps): ReactNode {
  const { units } = usePreferences();
  const [initialFinish] = useState(finish);
  // A retry repeats the id, so a lost response creates no second finish.
  const [newId] = useState(() => randomUUID());
  const form = useForm<FinishInput, unknown, FinishValues>({
    resolver: (input, ...args) => zodResolver(createFinishSchema(catalog, input, units))(input, ...args),
    defaultValues: formatFinishInput(initialFinish, units),
  });
  const { field: material } = useController({ control: form.control, name: 'material' });

  async function sendValues(client: AxiosInstance, formValues: FinishValues): Promise<string> {
    const { name, ...values } = omit(formValues, 'repeatMode');
    if (!finish || !initialFinish) {
      return createDoorFinish(client, { ...values, name, id: newId });
    }
    await updateDoorFinish(client, finish.id, pickChangedValues(values, initialFinish));
    return name;
  }

  return (
    <FormProvider {...form}>
      <CatalogForm
        title={title}
        isNew={!initialFinish}
        leadingFields={
          <>
            {!initialFinish && (
              <FormTextField
                control={form.control}
                name="name"
                label="Name"
                hint="Projects refer to a finish by its name, so it can't be changed later."
              />
            )}
            <SelectField
              label="Material"
              choices={FINISH_MATERIAL_CHOICES}
              value={material.value}
              onChange={material.onChange}
            />
          </>
        }
        textureRules={SHEET_RULES}
        initialTexture={initialFinish ?? DEFAULT_TEXTURE}
        preset="entrance"
        buildPreview={(texture) => buildFinishPreview(catalog, material.value, texture)}
        sendValues={sendValues}
        onDuplicate={() =>
          form.setError('name', { message: 'Another finish already has this name.' }, { shouldFocus: true })
        }
        getExitAction={isForDoor ? createReturnAction : undefined}
      >
        <DescriptionField />
        {finish && <ActiveField dependentTemplates={listFinishTemplates(catalog, finish.name)} />}
      </CatalogForm>
    </FormProvider>
  );
}
