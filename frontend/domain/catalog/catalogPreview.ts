import { resolveDesign } from '@/domain/design/resolveDesign';
import { DEFAULT_DESIGN_VALUES } from '@/domain/projects/projectRules';
import type { Catalog, CatalogOption, Material } from '@/types/api';
import type { CabinDesign, DesignValues } from '@/types/design';

import { listSurfaceOptions } from './catalogChoices';
import { buildDefaultOption } from './optionForm';
import type { TextureValues } from './textureForm';

/** The first template's cabin. */
function buildBaseDesign(catalog: Catalog, overrides?: Partial<DesignValues>): CabinDesign {
  const doorOptionId = listSurfaceOptions(catalog, 'door')[0]?.id ?? null;
  return resolveDesign(
    { ...DEFAULT_DESIGN_VALUES, doorOptionId, ...catalog.templates[0]?.design, ...overrides },
    catalog,
  );
}

/** Builds a cabin with an option as it is being entered. A door is shown in `doorFinish`. */
export function buildOptionPreview(
  catalog: Catalog,
  appearance: Pick<CatalogOption, 'surface' | 'layout' | 'material'> & TextureValues,
  doorFinish: string | null,
): CabinDesign {
  const { surface, textureFileId } = appearance;
  const option = {
    ...buildDefaultOption(surface),
    ...appearance,
    name: `This ${surface}`,
    textureFileId: textureFileId ?? '',
    isPlainColor: textureFileId === null,
  };

  switch (surface) {
    case 'door':
      return { ...buildBaseDesign(catalog, { doorFinish }), door: option };
    case 'wall':
      return { ...buildBaseDesign(catalog), walls: { left: option, rear: option, right: option } };
    case 'ceiling':
      return { ...buildBaseDesign(catalog), ceiling: option };
    case 'floor':
      return { ...buildBaseDesign(catalog), floor: option };
  }
}

export function buildFinishPreview(
  catalog: Catalog,
  material: Material,
  texture: TextureValues,
): CabinDesign {
  const listing = { id: 'draft', name: 'This finish', description: null, active: true, thumbnailFileId: '' };
  return { ...buildBaseDesign(catalog), doorFinish: { ...listing, ...texture, material } };
}
