import { z } from 'zod';

import { formatLengthInput } from '@/domain/cabin/lengthInput';
import type { DoorFinish, Layout, Material, Surface } from '@/types/api';
import type { LengthUnits } from '@/types/design';
import type { RepeatMode } from '@/types/textures';

import { createTextureWidthSchema, hexColorSchema } from './catalogFields';

/** A photo of a sample, an image that already tiles, or a plain color. */
export type TextureSource = 'photo' | 'image' | 'color';

/** The texture of an option or a door finish. `textureFileId` is null for a plain color. */
export interface TextureValues extends Pick<DoorFinish, 'textureFileId' | 'textureWidthMm' | 'baseColor'> {
  repeatMode?: RepeatMode;
}

/** The fields as typed. `textureFileId` is empty before an upload. */
export interface TextureInput {
  source: TextureSource;
  textureFileId: string;
  textureWidthMm: string;
  baseColor: string;
  repeatMode: RepeatMode;
}

/** Which texture fields have an effect, and how the scene interprets an image. */
export interface TextureRules {
  sources: TextureSource[];
  imageLabel: string;
  imageHint: string;
  isImageOptional?: boolean;
  hasWidth?: boolean;
  hasRepeatMode?: boolean;
}

export const DEFAULT_TEXTURE: TextureValues = {
  textureFileId: null,
  textureWidthMm: 600,
  baseColor: '#B9BCBF',
};

export const SHEET_RULES: TextureRules = {
  sources: ['photo', 'image', 'color'],
  imageLabel: 'Texture',
  imageHint: 'An evenly lit image that repeats without a seam.',
  hasWidth: true,
};

const ETCHING_RULES: TextureRules = {
  sources: ['image'],
  imageLabel: 'Etching',
  imageHint: 'Black is frosted and white stays plain. A finish gives the door its colour.',
  isImageOptional: true,
  hasWidth: true,
};

const ARTWORK_RULES: TextureRules = {
  sources: ['image', 'color'],
  imageLabel: 'Artwork',
  imageHint: 'It covers the light panel once.',
};

const LUMINOUS_PATTERN_RULES: TextureRules = {
  sources: ['image', 'color'],
  imageLabel: 'Pattern',
  imageHint: 'It repeats, and light shines through its white areas.',
  hasWidth: true,
};

export function getTextureRules(surface: Surface, layout: Layout, material: Material): TextureRules {
  if (material === 'existing') {
    return { ...SHEET_RULES, sources: [] };
  }
  if (material === 'clearGlass') {
    return { ...SHEET_RULES, sources: ['color'] };
  }
  if (surface === 'door') {
    return ETCHING_RULES;
  }
  if (layout === 'backlitPrint') {
    return ARTWORK_RULES;
  }
  if (layout === 'backlitScreen' || layout === 'starlight') {
    return LUMINOUS_PATTERN_RULES;
  }
  return { ...SHEET_RULES, hasRepeatMode: surface !== 'ceiling' };
}

/** Returns `chosenSource` if `rules` allow it, and undefined if they allow none. */
export function resolveSource(rules: TextureRules, chosenSource: TextureSource): TextureSource | undefined {
  return rules.sources.includes(chosenSource) ? chosenSource : rules.sources[0];
}

export function formatTextureInput(texture: TextureValues | undefined, units: LengthUnits): TextureInput {
  const { textureFileId, textureWidthMm, baseColor, repeatMode = 'natural' } = texture ?? DEFAULT_TEXTURE;
  const storedSource = textureFileId ? 'image' : 'color';
  return {
    source: texture ? storedSource : 'photo',
    textureFileId: textureFileId ?? '',
    textureWidthMm: formatLengthInput(textureWidthMm, units),
    baseColor,
    repeatMode,
  };
}

const hiddenFieldSchema = z.string().transform(() => undefined);

/** A hidden field is neither validated nor sent. The server computes the color of an image. */
export function createTextureSchema(
  rules: TextureRules,
  chosenSource: TextureSource,
  units: LengthUnits,
): z.ZodType<Partial<TextureValues>, TextureInput> {
  const source = resolveSource(rules, chosenSource);
  const isImage = source === 'image';
  const isColor = source === 'color';

  return z.object({
    source: z.custom<TextureSource>().transform(() => undefined),
    textureFileId: isImage
      ? z
          .string()
          .min(rules.isImageOptional ? 0 : 1, 'Upload an image.')
          .transform((fileId) => fileId || null)
      : z.string().transform(() => (isColor ? null : undefined)),
    textureWidthMm: isImage && rules.hasWidth ? createTextureWidthSchema(units) : hiddenFieldSchema,
    repeatMode: z.custom<RepeatMode>().transform((mode) => (isImage ? mode : undefined)),
    baseColor: isColor ? hexColorSchema : hiddenFieldSchema,
  });
}
