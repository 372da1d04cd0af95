import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { AxiosInstance } from 'axios';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { FormProvider, useController, useForm, useWatch } from 'react-hook-form';

import { FieldRow } from '@/components/ui/FieldRow';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { SelectField } from '@/components/ui/SelectField';
import { usePreferences } from '@/contexts/PreferencesContext';
import { LAYOUT_CHOICES, listMaterialChoices, listSurfaceCategories } from '@/domain/catalog/catalogChoices';
import { buildOptionPreview } from '@/domain/catalog/catalogPreview';
import {
  addInitialColor,
  buildNewOption,
  createOptionSchema,
  formatOptionInput,
  getOptionChanges,
  getOptionTexture,
  hasFinishes,
  type OptionInput,
  type OptionValues,
} from '@/domain/catalog/optionForm';
import { listOptionTemplates } from '@/domain/catalog/templateRules';
import { getTextureRules } from '@/domain/catalog/textureForm';
import { SURFACE_STEPS } from '@/domain/design/designLabels';
import { findStep } from '@/domain/design/wizardSteps';
import { createCatalogOption, updateCatalogOption } from '@/services/staffCatalog';
import type { Catalog, CatalogOption, Surface } from '@/types/api';

import { ActiveField } from './ActiveField';
import { CatalogForm } from './CatalogForm';
import { FinishesField } from './FinishesField';
import { ListingFields } from './ListingFields';
import { SpecificationFields } from './SpecificationFields';

const MIN_SELECT_WIDTH_POINTS = 160;

interface OptionEditorProps {
  title: string;
  catalog: Catalog;
  surface: Surface;
  /** The option to edit or, with `isNew`, to copy. */
  option: CatalogOption | undefined;
  isNew: boolean;
  /** A finish that was created from this door's form. */
  createdFinishName: string | undefined;
}

export function OptionEditor({
  title,
  catalog,
  surface,
  option,
  isNew,
  createdFinishName,
}: OptionEditorProps): ReactNode {
  const navigation = useNavigation();
  const { units } = usePreferences();
  // A retry repeats the id, so a lost response creates no second option.
  const [initialOption] = useState(() =>
    option && !isNew ? option : { ...buildNewOption(catalog, surface, option), id: randomUUID() },
  );
  const { id } = initialOption;
  const form = useForm<OptionInput, unknown, OptionValues>({
    resolver: (input, ...args) => zodResolver(createOptionSchema(surface, input, units))(input, ...args),
    defaultValues: formatOptionInput(initialOption, units),
  });
  const { control } = form;
  const { field: layout } = useController({ control, name: 'layout' });
  const { field: material } = useController({ control, name: 'material' });
  const finishes = useWatch({ control, name: 'finishes' });
  const [toggledFinish, setToggledFinish] = useState<string>();
  const previewFinish = finishes.find((name) => name === toggledFinish) ?? finishes[0] ?? null;
  const dependentTemplates = listOptionTemplates(catalog, id);

  async function sendValues(client: AxiosInstance, values: OptionValues): Promise<string> {
    await (isNew
      ? createCatalogOption(client, { ...addInitialColor(initialOption, values), id, surface })
      : updateCatalogOption(client, id, getOptionChanges(initialOption, values)));
    return values.name;
  }

  function openCopy(): void {
    navigation.dispatch(StackActions.replace('CatalogOption', { surface, optionId: id, isCopy: true }));
  }

  const layoutField = (
    <SelectField
      label="Layout"
      choices={LAYOUT_CHOICES[surface]}
      value={layout.value}
      onChange={layout.onChange}
    />
  );
  const leadingFields = (
    <>
      <FormTextField control={control} name="name" label="Name" />
      {surface === 'door' ? (
        layoutField
      ) : (
        <FieldRow minFieldWidth={MIN_SELECT_WIDTH_POINTS}>
          <SelectField
            label="Material"
            choices={listMaterialChoices(surface)}
            value={material.value}
            onChange={material.onChange}
          />
          {layoutField}
        </FieldRow>
      )}
    </>
  );

  return (
    <FormProvider {...form}>
      <CatalogForm
        title={title}
        headerAction={!isNew && <IconButton icon="copy-outline" label="Duplicate" onPress={openCopy} />}
        isNew={isNew}
        leadingFields={leadingFields}
        textureRules={getTextureRules(surface, layout.value, material.value)}
        initialTexture={getOptionTexture(initialOption)}
        preset={findStep(SURFACE_STEPS[surface])?.cameraPreset ?? 'corner'}
        buildPreview={(texture) =>
          buildOptionPreview(
            catalog,
            { ...texture, surface, layout: layout.value, material: material.value },
            previewFinish,
          )
        }
        sendValues={sendValues}
        onDuplicate={() =>
          form.setError('code', { message: 'Another option already has this code.' }, { shouldFocus: true })
        }
      >
        {hasFinishes(surface, material.value) && (
          <FinishesField
            catalogFinishes={catalog.doorFinishes}
            doorTemplates={dependentTemplates}
            createdFinishName={createdFinishName}
            onToggled={setToggledFinish}
          />
        )}
        <ListingFields categories={listSurfaceCategories(catalog, surface)} />
        {material.value !== 'existing' && <SpecificationFields />}
        <ActiveField dependentTemplates={dependentTemplates} />
      </CatalogForm>
    </FormProvider>
  );
}
