import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import type { Catalog, CatalogOption, Layout, Material, Surface } from '@/types/api';
import type { Choice } from '@/types/choice';

export const SURFACE_CHOICES: readonly Choice<Surface>[] = [
  { value: 'door', label: 'Doors' },
  { value: 'wall', label: 'Walls' },
  { value: 'ceiling', label: 'Ceilings' },
  { value: 'floor', label: 'Floors' },
];

export const MATERIAL_CHOICES: readonly Choice<Material>[] = [
  { value: 'brushedMetal', label: 'Brushed metal' },
  { value: 'polishedMetal', label: 'Polished metal' },
  { value: 'satinMetal', label: 'Satin metal' },
  { value: 'etchedMetal', label: 'Etched metal' },
  { value: 'paint', label: 'Paint' },
  { value: 'laminate', label: 'Laminate' },
  { value: 'wood', label: 'Wood' },
  { value: 'glass', label: 'Glass' },
  { value: 'clearGlass', label: 'See-through glass' },
  { value: 'mirror', label: 'Mirror' },
  { value: 'polishedStone', label: 'Polished stone' },
  { value: 'honedStone', label: 'Honed stone' },
  { value: 'leather', label: 'Leather' },
  { value: 'textile', label: 'Textile' },
  { value: 'vinyl', label: 'Vinyl' },
  { value: 'rubber', label: 'Rubber' },
  { value: 'diffuser', label: 'Light diffuser' },
  { value: 'existing', label: 'Keep existing' },
];

/** The first layout of each surface is the default of a new option. */
export const LAYOUT_CHOICES: Record<Surface, readonly [Choice<Layout>, ...Choice<Layout>[]]> = {
  door: [
    { value: 'centerOpening', label: 'Centre opening' },
    { value: 'sideOpening', label: 'Side opening' },
    { value: 'fourPanel', label: 'Four panel' },
    { value: 'framedGlass', label: 'Framed glass' },
    { value: 'visionPanel', label: 'Vision panel' },
    { value: 'swing', label: 'Swing' },
    { value: 'glassSwing', label: 'Glass swing' },
  ],
  wall: [
    { value: 'threePanels', label: 'Three panels' },
    { value: 'twoPanels', label: 'Two panels' },
    { value: 'centerFeature', label: 'Centre feature' },
    { value: 'horizontalBands', label: 'Horizontal bands' },
    { value: 'fluted', label: 'Fluted' },
    { value: 'wainscot', label: 'Wainscot' },
    { value: 'grid', label: 'Grid' },
  ],
  ceiling: [
    { value: 'fourDownlights', label: 'Four downlights' },
    { value: 'sixDownlights', label: 'Six downlights' },
    { value: 'pinSpots', label: 'Pin spots' },
    { value: 'fullLightPanel', label: 'Full light panel' },
    { value: 'framedLightPanel', label: 'Framed light panel' },
    { value: 'cove', label: 'Cove' },
    { value: 'linearStrips', label: 'Linear strips' },
    { value: 'haloRing', label: 'Halo ring' },
    { value: 'backlitScreen', label: 'Backlit screen' },
    { value: 'starlight', label: 'Starlight' },
    { value: 'backlitPrint', label: 'Backlit print' },
  ],
  floor: [
    { value: 'plain', label: 'Plain' },
    { value: 'bordered', label: 'Bordered' },
    { value: 'medallion', label: 'Medallion' },
  ],
};

export const FINISH_MATERIAL_CHOICES = MATERIAL_CHOICES.filter(
  ({ value }) => value !== 'clearGlass' && value !== 'existing',
);

export function listMaterialChoices(surface: Surface): Choice<Material>[] {
  return MATERIAL_CHOICES.filter(({ value }) => value !== 'clearGlass' || surface === 'wall');
}

/** Lists the options of `surface` in display order, retired ones included and own materials excluded. */
export function listSurfaceOptions(catalog: Catalog, surface: Surface): CatalogOption[] {
  return sortBy(
    catalog.options.filter((option) => option.surface === surface && option.ownerId === null),
    'sortOrder',
  );
}

export function listSurfaceCategories(catalog: Catalog, surface: Surface): string[] {
  return uniq(listSurfaceOptions(catalog, surface).map((option) => option.category));
}
