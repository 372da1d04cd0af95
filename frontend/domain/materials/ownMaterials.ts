import compact from 'lodash/compact';
import difference from 'lodash/difference';
import uniq from 'lodash/uniq';

import { WALL_OPTION_FIELDS } from '@/domain/design/walls';
import type { Catalog, CatalogOption, NewMaterial, Project, Surface } from '@/types/api';

const MAX_MATERIAL_COUNT = 200;
const RECENT_MATERIAL_COUNT = 8;
const MATERIAL_FIELDS = [...WALL_OPTION_FIELDS, 'floorOptionId'] as const;

export const MATERIAL_LIMIT_MESSAGE = `You've reached the limit of ${MAX_MATERIAL_COUNT} samples. Remove one you no longer need.`;

export type MaterialSurface = NewMaterial['surface'];

export function isMaterialSurface(surface: Surface): surface is MaterialSurface {
  return surface === 'wall' || surface === 'floor';
}

export function isOwnMaterial(option: CatalogOption): boolean {
  return option.ownerId !== null;
}

/** Lists the materials that have not been removed, newest first. */
export function listOwnMaterials(catalog: Catalog): CatalogOption[] {
  return catalog.options.filter((option) => isOwnMaterial(option) && option.active).reverse();
}

/** Keeps the first own materials of `options` and the selected one. More would push the catalog out of reach. */
export function omitOlderMaterials(options: CatalogOption[], selectedId: string | null): CatalogOption[] {
  const olderMaterials = options.filter(isOwnMaterial).slice(RECENT_MATERIAL_COUNT);
  return difference(
    options,
    olderMaterials.filter(({ id }) => id !== selectedId),
  );
}

export function canAddMaterial(catalog: Catalog): boolean {
  return listOwnMaterials(catalog).length < MAX_MATERIAL_COUNT;
}

export function replaceOwnMaterials(catalog: Catalog, materials: CatalogOption[]): Catalog {
  return {
    ...catalog,
    options: [...catalog.options.filter((option) => !isOwnMaterial(option)), ...materials],
  };
}

export function upsertOwnMaterial(catalog: Catalog, material: CatalogOption): Catalog {
  const optionsById = new Map([...catalog.options, material].map((option) => [option.id, option]));
  return { ...catalog, options: [...optionsById.values()] };
}

/** Lists the wall and floor options that `projects` use and `catalog` lacks. */
export function listUnknownOptionIds(projects: Project[], catalog: Catalog): string[] {
  const usedIds = uniq(MATERIAL_FIELDS.flatMap((field) => projects.map((project) => project[field])));
  const knownIds = catalog.options.map(({ id }) => id);
  return difference(compact(usedIds), knownIds).sort();
}
