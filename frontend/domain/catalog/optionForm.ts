import difference from 'lodash/difference';
import max from 'lodash/max';
import { z } from 'zod';

import { isOwnMaterial } from '@/domain/materials/ownMaterials';
import { createTextSchema, createOptionalTextSchema } from '@/domain/textSchema';
import type { Catalog, CatalogOption, CatalogOptionChanges, Layout, Material, Surface } from '@/types/api';
import type { LengthUnits } from '@/types/design';

import { LAYOUT_CHOICES } from './catalogChoices';
import {
  createRequiredTextSchema,
  descriptionSchema,
  massSchema,
  nameSchema,
  pickChangedValues,
  thicknessSchema,
} from './catalogFields';
import {
  createTextureSchema,
  DEFAULT_TEXTURE,
  formatTextureInput,
  getTextureRules,
  type TextureInput,
  type TextureValues,
} from './textureForm';

const MAX_CODE_LENGTH = 20;
const MAX_CATEGORY_LENGTH = 40;
const MAX_FIRE_CLASS_LENGTH = 40;
const MAX_FINISH_COUNT = 50;
export const DEFAULT_CATEGORY = 'Other';

const SURFACE_DEFAULTS: Record<Surface, { codePrefix: string; material: Material }> = {
  door: { codePrefix: 'DR-', material: 'brushedMetal' },
  wall: { codePrefix: 'WL-', material: 'laminate' },
  ceiling: { codePrefix: 'CL-', material: 'paint' },
  floor: { codePrefix: 'FL-', material: 'honedStone' },
};

interface ListingInput {
  name: string;
  code: string;
  category: string;
  material: Material;
  layout: Layout;
  finishes: string[];
  description: string;
  thicknessMm: string;
  massKgPerM2: string;
  fireClass: string;
  priceBand: number | null;
  active: boolean;
}

export type OptionInput = ListingInput & TextureInput;
export type OptionValues = Pick<CatalogOption, keyof ListingInput> & Partial<TextureValues>;

/** The values of `input` decide which fields are displayed, and so which are validated. */
export function createOptionSchema(
  surface: Surface,
  { layout, material, source }: OptionInput,
  units: LengthUnits,
): z.ZodType<OptionValues, OptionInput> {
  return z
    .object({
      name: nameSchema,
      code: createRequiredTextSchema('Enter a code.', MAX_CODE_LENGTH),
      category: createTextSchema(MAX_CATEGORY_LENGTH).transform((category) => category || DEFAULT_CATEGORY),
      material: z.custom<Material>(),
      layout: z.custom<Layout>(),
      finishes: z
        .array(z.string())
        .min(hasFinishes(surface, material) ? 1 : 0, 'Choose at least one finish.')
        .max(MAX_FINISH_COUNT, `Choose ${MAX_FINISH_COUNT} finishes or fewer.`),
      description: descriptionSchema,
      thicknessMm: thicknessSchema,
      massKgPerM2: massSchema,
      fireClass: createOptionalTextSchema(MAX_FIRE_CLASS_LENGTH),
      priceBand: z.number().nullable(),
      active: z.boolean(),
    })
    .and(createTextureSchema(getTextureRules(surface, layout, material), source, units));
}

export function hasFinishes(surface: Surface, material: Material): boolean {
  return surface === 'door' && material !== 'existing';
}

/** Builds an unsaved plain gray option. */
export function buildDefaultOption(surface: Surface): CatalogOption {
  return {
    ...DEFAULT_TEXTURE,
    id: 'draft',
    ownerId: null,
    surface,
    name: '',
    code: '',
    category: '',
    material: SURFACE_DEFAULTS[surface].material,
    layout: LAYOUT_CHOICES[surface][0].value,
    finishes: [],
    textureFileId: '',
    thumbnailFileId: '',
    isPlainColor: true,
    repeatMode: 'natural',
    description: null,
    thicknessMm: null,
    massKgPerM2: null,
    fireClass: null,
    priceBand: null,
    active: true,
    sortOrder: 0,
  };
}

function suggestCode(catalog: Catalog, surface: Surface): string {
  const { codePrefix } = SURFACE_DEFAULTS[surface];
  const codePattern = new RegExp(`^${codePrefix}(\\d{1,6})$`, 'i');
  const codeNumbers = catalog.options
    .filter((option) => !isOwnMaterial(option))
    .map(({ code }) => Number(codePattern.exec(code)?.[1] ?? 0));
  return codePrefix + String((max(codeNumbers) ?? 0) + 1).padStart(2, '0');
}

/** Builds an unsaved option with the next free code: a copy of `original`, or an empty one. */
export function buildNewOption(catalog: Catalog, surface: Surface, original?: CatalogOption): CatalogOption {
  const option = original ? { ...original, name: `${original.name} (copy)` } : buildDefaultOption(surface);
  return { ...option, id: 'draft', code: suggestCode(catalog, surface), active: true };
}

export function getOptionTexture(option: CatalogOption): TextureValues {
  const { isPlainColor, textureFileId, textureWidthMm, baseColor, repeatMode } = option;
  // The scene tints see-through glass with its color alone.
  const hasTexture = !isPlainColor && option.material !== 'clearGlass';
  return { textureFileId: hasTexture ? textureFileId : null, textureWidthMm, baseColor, repeatMode };
}

export function formatOptionInput(option: CatalogOption, units: LengthUnits): OptionInput {
  const { name, code, category, material, layout, finishes, priceBand, active } = option;
  return {
    ...formatTextureInput(option.textureFileId ? getOptionTexture(option) : undefined, units),
    name,
    code,
    category,
    material,
    layout,
    finishes,
    priceBand,
    active,
    description: option.description ?? '',
    thicknessMm: String(option.thicknessMm ?? ''),
    massKgPerM2: String(option.massKgPerM2 ?? ''),
    fireClass: option.fireClass ?? '',
  };
}

/** Returns only what differs from `initialOption`, so that a colleague's simultaneous changes are kept. */
export function getOptionChanges(
  initialOption: CatalogOption,
  { finishes, ...values }: OptionValues,
): CatalogOptionChanges {
  const addedFinishes = difference(finishes, initialOption.finishes);
  const removedFinishes = difference(initialOption.finishes, finishes);
  const [defaultFinish] = finishes;
  return {
    ...pickChangedValues(values, { ...initialOption, ...getOptionTexture(initialOption) }),
    ...(addedFinishes.length > 0 && { addedFinishes }),
    ...(removedFinishes.length > 0 && { removedFinishes }),
    ...(defaultFinish !== initialOption.finishes[0] && { defaultFinish }),
  };
}

/** Completes the values of a new option. The server computes a color only for a new texture. */
export function addInitialColor(initialOption: CatalogOption, values: OptionValues): OptionValues {
  const hasNewTexture = values.textureFileId && values.textureFileId !== initialOption.textureFileId;
  return hasNewTexture ? values : { ...values, baseColor: values.baseColor ?? initialOption.baseColor };
}
