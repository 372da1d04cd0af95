import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import pick from 'lodash/pick';
import { useState } from 'react';
import { useForm, type UseFormReturn, useFormState, useWatch } from 'react-hook-form';

import { hexColorSchema } from '@/domain/catalog/catalogFields';
import { buildSelectionChanges } from '@/domain/design/wizardSteps';
import {
  createMaterialSchema,
  DEFAULT_COLOR,
  getDefaultKind,
  type MaterialInput,
  type MaterialKind,
  type MaterialSource,
  suggestMaterialName,
} from '@/domain/materials/materialForm';
import type { MaterialAppearance, MaterialTarget } from '@/domain/materials/materialPreview';
import { listOwnMaterials } from '@/domain/materials/ownMaterials';
import { useImageLoader } from '@/hooks/images/useImageLoader';
import { useProjectActions } from '@/hooks/projects/useProjects';
import { type TexturePreparation, useTexturePreparation } from '@/hooks/textures/useTexturePreparation';
import { useLastDefined } from '@/hooks/ui/useLastDefined';
import { createMaterial } from '@/services/materials';
import { createErrorLogger } from '@/utils/logger';

import { useMaterialMutation } from './useMaterialMutation';

export interface MaterialDraft {
  source: MaterialSource;
  changeSource: (source: MaterialSource) => void;
  changeKind: (kind: MaterialKind) => void;
  preparation: TexturePreparation;
  form: UseFormReturn<MaterialInput>;
  appearance: MaterialAppearance;
  hasUnsavedChanges: boolean;
  /** Validates the draft, creates the material and applies it to the target. */
  saveMaterial: (onSaved: () => void) => Promise<void>;
  isSaving: boolean;
  error: Error | null;
}

/** A new own material, from a photo or a plain color. */
export function useMaterialDraft({ project, catalog, surface, walls }: MaterialTarget): MaterialDraft {
  const { editProject } = useProjectActions();
  const loadImage = useImageLoader();
  // A retry repeats the id, so a material whose response was lost is not created twice.
  const [id] = useState(() => randomUUID());
  const [source, setSource] = useState<MaterialSource>('photo');
  const [chosenKind, setChosenKind] = useState<MaterialKind>();
  const preparation = useTexturePreparation();
  const form = useForm({
    resolver: zodResolver(createMaterialSchema(source)),
    defaultValues: {
      name: suggestMaterialName(listOwnMaterials(catalog)),
      code: '',
      baseColor: DEFAULT_COLOR,
    },
    mode: 'onTouched',
  });
  const { isDirty } = useFormState({ control: form.control });
  const colorText = useWatch({ control: form.control, name: 'baseColor' });
  const color = useLastDefined(hexColorSchema.safeParse(colorText).data) ?? DEFAULT_COLOR;
  const material = chosenKind ?? getDefaultKind(source, surface);
  const isPhoto = source === 'photo';

  const creation = useMaterialMutation(async (client, { name, code, baseColor }: MaterialInput) => {
    const textureValues = isPhoto
      ? pick(await preparation.fetchTexture(), 'textureFileId', 'textureWidthMm', 'repeatMode')
      : { textureFileId: null, baseColor };
    const option = await createMaterial(client, { id, surface, name, code, material, ...textureValues });
    // The material must work offline as soon as it is saved. The prefetch repeats a download that fails here.
    await Promise.all([loadImage(option.textureFileId), loadImage(option.thumbnailFileId)]).catch(
      createErrorLogger('Material image download'),
    );
    return option;
  });

  async function saveMaterial(onSaved: () => void): Promise<void> {
    if (isPhoto && !(await preparation.validateSettings())) {
      return;
    }
    await form.handleSubmit((values) =>
      creation.mutate(values, {
        onSuccess(option) {
          editProject(project.id, buildSelectionChanges(project, option, walls));
          onSaved();
        },
      }),
    )();
  }

  return {
    source,
    changeSource: setSource,
    changeKind: setChosenKind,
    preparation,
    form,
    appearance: { material, baseColor: color, ...(isPhoto && preparation.texture) },
    hasUnsavedChanges: isDirty || preparation.marking.photo !== undefined,
    saveMaterial,
    isSaving: creation.isPending,
    error: creation.error ?? (isPhoto ? preparation.error : null),
  };
}
