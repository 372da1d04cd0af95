import max from 'lodash/max';
import omit from 'lodash/omit';
import { z } from 'zod';

import { formatLengthInput } from '@/domain/cabin/lengthInput';
import type { Catalog, CatalogOption, Layout, Material, NewDoorFinish, Surface } from '@/types/api';
import type { LengthUnits } from '@/types/design';

import { LAYOUT_CHOICES, listSurfaceCategories, listSurfaceOptions } from './catalogChoices';
import {
  createRequiredTextSchema,
  createTextureWidthSchema,
  hexColorSchema,
  massSchema,
  MAX_SORT_ORDER,
  sortOrderSchema,
} from './catalogFields';

const MAX_NAME_LENGTH = 60;
const MAX_CODE_LENGTH = 20;
const MAX_CATEGORY_LENGTH = 40;
const MAX_FINISH_COUNT = 50;
const DEFAULT_TEXTURE_WIDTH_MM = 600;
const DEFAULT_BASE_COLOR = '#B9BCBF';
// The gap leaves room to insert an option between two others.
const SORT_ORDER_STEP = 10;

const SURFACE_DEFAULTS: Record<Surface, { codePrefix: string; material: Material }> = {
  door: { codePrefix: 'DR-', material: 'brushedMetal' },
  wall: { codePrefix: 'WL-', material: 'laminate' },
  ceiling: { codePrefix: 'CL-', material: 'paint' },
  floor: { codePrefix: 'FL-', material: 'honedStone' },
};

/** The fields, as typed, that options and door finishes share. `textureFileId` is empty before an upload. */
export interface AppearanceInput {
  textureFileId: string;
  textureWidthMm: string;
  baseColor: string;
  material: Material;
}

export interface OptionInput extends AppearanceInput {
  name: string;
  code: string;
  category: string;
  layout: Layout;
  finishes: string[];
  massKgPerM2: string;
  sortOrder: string;
  active: boolean;
}

export interface DoorFinishInput extends AppearanceInput {
  name: string;
}

export type OptionValues = Pick<CatalogOption, keyof OptionInput>;

/** What the option form edits. `option` is absent for a new option. */
export interface OptionTarget {
  catalog: Catalog;
  surface: Surface;
  option?: CatalogOption;
}

function findIgnoringCase(candidates: string[], text: string): string | undefined {
  return candidates.find((candidate) => candidate.toLowerCase() === text.toLowerCase());
}

export function createOptionSchema(
  { catalog, surface }: OptionTarget,
  units: LengthUnits,
): z.ZodType<OptionValues, OptionInput> {
  const categories = listSurfaceCategories(catalog, surface);

  return z.object({
    name: createRequiredTextSchema('Enter a name.', MAX_NAME_LENGTH),
    code: createRequiredTextSchema('Enter a code.', MAX_CODE_LENGTH),
    // "wood" joins the existing "Wood" instead of adding a second chip to the designers' grid.
    category: createRequiredTextSchema(
      'Choose a category or enter a new one.',
      MAX_CATEGORY_LENGTH,
    ).transform((category) => findIgnoringCase(categories, category) ?? category),
    textureFileId: z.string().min(1, 'Upload a texture.'),
    textureWidthMm: createTextureWidthSchema(units),
    baseColor: hexColorSchema,
    material: z.custom<Material>(),
    layout: z.custom<Layout>(),
    finishes: z
      .array(z.string())
      .min(surface === 'door' ? 1 : 0, 'Choose at least one finish.')
      .max(MAX_FINISH_COUNT, `Choose ${MAX_FINISH_COUNT} finishes or fewer.`),
    massKgPerM2: massSchema,
    sortOrder: sortOrderSchema,
    active: z.boolean(),
  });
}

export function createDoorFinishSchema(units: LengthUnits): z.ZodType<NewDoorFinish, DoorFinishInput> {
  return z.object({
    name: createRequiredTextSchema('Enter a name.', MAX_NAME_LENGTH),
    textureFileId: z.string().transform((fileId) => fileId || null),
    textureWidthMm: createTextureWidthSchema(units),
    baseColor: hexColorSchema,
    material: z.custom<Material>(),
  });
}

function suggestCode(catalog: Catalog, codePrefix: string): string {
  const codePattern = new RegExp(`^${codePrefix}(\\d{1,6})$`, 'i');
  const lastNumber = max(catalog.options.map(({ code }) => Number(codePattern.exec(code)?.[1] ?? 0))) ?? 0;
  return codePrefix + String(lastNumber + 1).padStart(2, '0');
}

/** Returns the option's values, or for a new option the next free code and the last position. */
export function getInitialOptionValues({ catalog, surface, option }: OptionTarget): OptionValues {
  if (option) {
    return omit(option, 'id', 'surface', 'thumbnailFileId');
  }
  const { codePrefix, material } = SURFACE_DEFAULTS[surface];
  const siblings = listSurfaceOptions(catalog, surface);

  return {
    name: '',
    code: suggestCode(catalog, codePrefix),
    category: '',
    // A door's texture is its etch mask, which most doors share.
    textureFileId: (surface === 'door' && siblings[0]?.textureFileId) || '',
    textureWidthMm: DEFAULT_TEXTURE_WIDTH_MM,
    baseColor: DEFAULT_BASE_COLOR,
    material,
    layout: LAYOUT_CHOICES[surface][0].value,
    finishes: [],
    massKgPerM2: null,
    sortOrder: Math.min((siblings.at(-1)?.sortOrder ?? 0) + SORT_ORDER_STEP, MAX_SORT_ORDER),
    active: true,
  };
}

export function formatOptionInput(values: OptionValues, units: LengthUnits): OptionInput {
  return {
    ...values,
    textureWidthMm: formatLengthInput(values.textureWidthMm, units),
    massKgPerM2: String(values.massKgPerM2 ?? ''),
    sortOrder: String(values.sortOrder),
  };
}

export function getInitialDoorFinishInput(units: LengthUnits): DoorFinishInput {
  return {
    name: '',
    textureFileId: '',
    textureWidthMm: formatLengthInput(DEFAULT_TEXTURE_WIDTH_MM, units),
    baseColor: DEFAULT_BASE_COLOR,
    material: SURFACE_DEFAULTS.door.material,
  };
}
