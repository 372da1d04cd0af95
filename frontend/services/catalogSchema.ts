import isEqual from 'lodash/isEqual';
import { z } from 'zod';

import { LAYOUT_CHOICES, SURFACE_CHOICES } from '@/domain/catalog/catalogChoices';
import { FINISH_LABELS } from '@/domain/design/designLabels';
import { listAssignedFields, PROJECT_FIELDS } from '@/domain/projects/projectFields';
import type { Catalog, CatalogOption, DoorFinish, Material, ProjectTemplate } from '@/types/api';

// A field that an earlier version's cache lacks needs `.default()`. An enum needs `.catch()`, since a newer
// server can extend it. Unknown fields are kept, for the next version of the app to read from the cache.

/** Equals no revision of the server's, so that the next fetch returns the whole catalog. */
const UNKNOWN_REVISION = -1;

const appearanceSchema = z.looseObject({
  name: z.string(),
  description: z.string().nullable().default(null),
  active: z.boolean().default(true),
  baseColor: z.string(),
  material: z.enum(Object.keys(FINISH_LABELS) as Material[]).catch('laminate'),
  textureWidthMm: z.number(),
  thumbnailFileId: z.string(),
});

const surfaceSchema = z.enum(SURFACE_CHOICES.map(({ value }) => value));

export const optionSchema: z.ZodType<CatalogOption> = appearanceSchema
  .extend({
    id: z.string(),
    ownerId: z.string().nullable().default(null),
    surface: surfaceSchema,
    category: z.string(),
    code: z.string(),
    textureFileId: z.string(),
    isPlainColor: z.boolean().default(false),
    repeatMode: z.enum(['natural', 'pattern', 'tile']).catch('natural'),
    layout: z.string(),
    massKgPerM2: z.number().nullable(),
    thicknessMm: z.number().nullable().default(null),
    fireClass: z.string().nullable().default(null),
    priceBand: z.number().nullable().default(null),
    finishes: z.array(z.string()),
    sortOrder: z.number(),
  })
  .transform((option) => {
    const choices = LAYOUT_CHOICES[option.surface];
    return { ...option, layout: (choices.find(({ value }) => value === option.layout) ?? choices[0]).value };
  });

/** Omits the options of a surface that this version has no step for. */
const optionListSchema = z
  .array(z.looseObject({ surface: z.string() }))
  .transform((options): unknown[] =>
    options.filter(({ surface }) => surfaceSchema.safeParse(surface).success),
  )
  .pipe(z.array(optionSchema));

export const materialListSchema = z.object({ items: optionListSchema });

export const doorFinishSchema: z.ZodType<DoorFinish> = appearanceSchema.extend({
  id: z.string().default(''),
  textureFileId: z.string().nullable(),
});

/** Keeps the design values that this version can display. An omitted field has its default. */
function parseDesign(values: Record<string, unknown>): ProjectTemplate['design'] {
  const names = listAssignedFields(values).filter((name) => {
    const { kind, schema } = PROJECT_FIELDS[name];
    return kind === 'design' && schema.safeParse(values[name]).success;
  });
  return Object.fromEntries(names.map((name) => [name, values[name]]));
}

export const templateSchema: z.ZodType<ProjectTemplate> = z
  .looseObject({
    id: z.string(),
    name: z.string(),
    active: z.boolean().default(true),
    thumbnailFileId: z.string(),
    isThumbnailStale: z.boolean().default(false),
    design: z.record(z.string(), z.unknown()).optional(),
  })
  // An earlier version's cache has the design values on the template itself.
  .transform((template) => ({ ...template, design: parseDesign(template.design ?? template) }));

const catalogFieldsSchema = z.looseObject({
  revision: z.number(),
  options: optionListSchema,
  doorFinishes: z.array(doorFinishSchema),
  templates: z.array(templateSchema),
});

/** A catalog with a default or a fallback differs from the server's, so it does not keep its revision. */
export const catalogSchema: z.ZodType<Catalog> = z.unknown().transform((input, context) => {
  const { data: catalog, error } = catalogFieldsSchema.safeParse(input);
  if (error) {
    context.addIssue(error.message);
    return z.NEVER;
  }
  return isEqual(catalog, input) ? catalog : { ...catalog, revision: UNKNOWN_REVISION };
});
