import isEqual from 'lodash/isEqual';
import { z } from 'zod';

import type { Catalog, DoorFinish, Material } from '@/types/api';
import type { LengthUnits } from '@/types/design';
import { formatList } from '@/utils/formatList';

import { descriptionSchema, nameSchema } from './catalogFields';
import {
  createTextureSchema,
  formatTextureInput,
  SHEET_RULES,
  type TextureInput,
  type TextureValues,
} from './textureForm';

interface ListingInput {
  name: string;
  material: Material;
  description: string;
  active: boolean;
}

export type FinishInput = ListingInput & TextureInput;
export type FinishValues = Pick<DoorFinish, keyof ListingInput> & Partial<TextureValues>;

export function createFinishSchema(
  catalog: Catalog,
  { name, source }: FinishInput,
  units: LengthUnits,
): z.ZodType<FinishValues, FinishInput> {
  const dependentDoorNames = catalog.options
    .filter(({ finishes }) => isEqual(finishes, [name]))
    .map((door) => `“${door.name}”`);

  return z
    .object({
      name: nameSchema,
      material: z.custom<Material>(),
      description: descriptionSchema,
      active: z
        .boolean()
        .refine(
          (isActive) => isActive || dependentDoorNames.length === 0,
          `This is the only finish of ${formatList(dependentDoorNames)}. Add another there first.`,
        ),
    })
    .and(createTextureSchema(SHEET_RULES, source, units));
}

export function formatFinishInput(finish: DoorFinish | undefined, units: LengthUnits): FinishInput {
  return {
    ...formatTextureInput(finish, units),
    name: finish?.name ?? '',
    material: finish?.material ?? 'brushedMetal',
    description: finish?.description ?? '',
    active: finish?.active ?? true,
  };
}
