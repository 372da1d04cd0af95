import { z } from 'zod';

import { hexColorSchema, nameSchema } from '@/domain/catalog/catalogFields';
import { createTextSchema } from '@/domain/textSchema';
import type { Material } from '@/types/api';
import type { Choice } from '@/types/choice';

import type { MaterialSurface } from './ownMaterials';

const MAX_SUPPLIER_REFERENCE_LENGTH = 40;

export const DEFAULT_COLOR = '#B4603F';

export type MaterialSource = 'photo' | 'color';

/** The kinds of material that a designer chooses from. A kind sets the shine. */
export const KIND_CHOICES = {
  wall: [
    { value: 'polishedStone', label: 'Stone' },
    { value: 'wood', label: 'Wood' },
    { value: 'brushedMetal', label: 'Metal' },
    { value: 'glass', label: 'Glass' },
    { value: 'laminate', label: 'Laminate' },
    { value: 'textile', label: 'Fabric' },
  ],
  floor: [
    { value: 'polishedStone', label: 'Stone' },
    { value: 'honedStone', label: 'Matt tile' },
    { value: 'wood', label: 'Wood' },
    { value: 'vinyl', label: 'Vinyl' },
    { value: 'rubber', label: 'Rubber' },
    { value: 'textile', label: 'Carpet' },
  ],
} as const satisfies Record<MaterialSurface, Choice<Material>[]>;

export type MaterialKind = (typeof KIND_CHOICES)[MaterialSurface][number]['value'];

const DEFAULT_KINDS: Record<MaterialSource, Record<MaterialSurface, MaterialKind>> = {
  photo: { wall: 'polishedStone', floor: 'polishedStone' },
  color: { wall: 'laminate', floor: 'vinyl' },
};

export function getDefaultKind(source: MaterialSource, surface: MaterialSurface): MaterialKind {
  return DEFAULT_KINDS[source][surface];
}

/** `code` is the supplier's reference. */
export const materialLabelSchema = z.object({
  name: nameSchema,
  code: createTextSchema(MAX_SUPPLIER_REFERENCE_LENGTH),
});

export type MaterialLabel = z.infer<typeof materialLabelSchema>;
export type MaterialInput = MaterialLabel & { baseColor: string };

/** The color of a photo is computed, so its hidden field must not block saving. */
export function createMaterialSchema(source: MaterialSource): z.ZodType<MaterialInput, MaterialInput> {
  return materialLabelSchema.extend({ baseColor: source === 'color' ? hexColorSchema : z.string() });
}

/** Returns "Sample 1", or the next number that no material has. */
export function suggestMaterialName(materials: Pick<MaterialLabel, 'name'>[]): string {
  const numbers = materials.map(({ name }) => Number(/^Sample (\d{1,6})$/.exec(name)?.[1] ?? 0));
  return `Sample ${Math.max(0, ...numbers) + 1}`;
}
