import { useQuery } from '@tanstack/react-query';
import pick from 'lodash/pick';
import { useFormContext, useWatch } from 'react-hook-form';

import { useAccount } from '@/contexts/AccountContext';
import { usePreferences } from '@/contexts/PreferencesContext';
import { createTextureWidthSchema, hexColorSchema } from '@/domain/catalog/catalogFields';
import {
  resolveSource,
  type TextureInput,
  type TextureRules,
  type TextureSource,
  type TextureValues,
} from '@/domain/catalog/textureForm';
import { type TexturePreparation, useTexturePreparation } from '@/hooks/textures/useTexturePreparation';
import { fetchTextureColor } from '@/services/staffCatalog';

const TEXTURE_FIELDS = ['textureFileId', 'textureWidthMm', 'baseColor', 'repeatMode'] as const;

export interface TextureDraft {
  source: TextureSource | undefined;
  preparation: TexturePreparation;
  /** For the preview. A field whose text is not valid yet has its initial value. */
  texture: TextureValues;
  /** Tests the photo's part of the form, which its schema does not cover. */
  validatePhoto: () => Promise<boolean>;
  /** Returns no values unless the source is a photo. */
  fetchPhotoTexture: () => Promise<Partial<TextureValues>>;
}

/** The texture that the surrounding form of an option or a door finish describes. */
export function useTextureDraft(rules: TextureRules, initialTexture: TextureValues): TextureDraft {
  const { apiClient } = useAccount();
  const { units } = usePreferences();
  const preparation = useTexturePreparation();
  const { control } = useFormContext<TextureInput>();
  const [chosenSource, fileId, widthText, colorText, repeatMode] = useWatch({
    control,
    name: ['source', ...TEXTURE_FIELDS],
  });
  const source = resolveSource(rules, chosenSource);
  const { data: uploadColor } = useQuery({
    queryKey: ['textureColor', fileId],
    queryFn: () => fetchTextureColor(apiClient, fileId),
    enabled: fileId !== '' && fileId !== initialTexture.textureFileId,
    staleTime: Infinity,
  });

  const texturesBySource: Record<TextureSource, Partial<TextureValues>> = {
    photo: pick(preparation.texture, TEXTURE_FIELDS),
    image: {
      textureFileId: fileId || null,
      textureWidthMm: createTextureWidthSchema(units).catch(initialTexture.textureWidthMm).parse(widthText),
      baseColor: uploadColor ?? initialTexture.baseColor,
      repeatMode,
    },
    color: {
      textureFileId: null,
      baseColor: hexColorSchema.catch(initialTexture.baseColor).parse(colorText),
    },
  };

  return {
    source,
    preparation,
    texture: { ...pick(initialTexture, TEXTURE_FIELDS), ...(source && texturesBySource[source]) },
    validatePhoto: async () =>
      source !== 'photo' || (preparation.marking.markedPhoto !== undefined && preparation.validateSettings()),
    fetchPhotoTexture: async () =>
      source === 'photo' ? pick(await preparation.fetchTexture(), TEXTURE_FIELDS) : {},
  };
}
