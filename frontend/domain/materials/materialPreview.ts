import { buildDefaultOption } from '@/domain/catalog/optionForm';
import { resolveDesign } from '@/domain/design/resolveDesign';
import { describeWalls, listFinishedWalls } from '@/domain/design/walls';
import { buildSelectionChanges } from '@/domain/design/wizardSteps';
import type { EditableProject } from '@/domain/projects/projectFields';
import type { Catalog, CatalogOption } from '@/types/api';
import type { CabinDesign, WallSide } from '@/types/design';
import type { PreparedTexture } from '@/types/textures';

import type { MaterialSurface } from './ownMaterials';

/** Where a new material will be applied. `walls` is ignored for a floor. */
export interface MaterialTarget {
  project: EditableProject;
  catalog: Catalog;
  surface: MaterialSurface;
  walls: WallSide[];
}

export type MaterialAppearance = Pick<CatalogOption, 'material' | 'baseColor'> & Partial<PreparedTexture>;

/** Builds the project's cabin with a material that has not been saved. Without a texture, it is a plain color. */
export function buildMaterialPreview(
  { project, catalog, surface, walls }: MaterialTarget,
  appearance: MaterialAppearance,
): CabinDesign {
  const option: CatalogOption = {
    ...buildDefaultOption(surface),
    name: 'Your sample',
    isPlainColor: !appearance.textureFileId,
    ...appearance,
  };
  const values = { ...project, ...buildSelectionChanges(project, option, walls), lightsOn: true };
  return resolveDesign(values, { ...catalog, options: [option, ...catalog.options] });
}

/** For example "rear wall", "all walls" or "the floor". */
export function describeTarget({ project, surface, walls }: MaterialTarget): string {
  if (surface === 'floor') {
    return 'the floor';
  }
  const isAllWalls = listFinishedWalls(project).every((side) => walls.includes(side));
  return isAllWalls ? 'all walls' : describeWalls(walls).toLowerCase();
}
