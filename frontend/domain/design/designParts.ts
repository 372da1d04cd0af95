import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import type { CatalogOption, DoorFinish, Surface } from '@/types/api';
import type { CabinDesign, DesignValues, WallSide } from '@/types/design';

import { getWallOptionId } from './walls';

export type SurfacePartId = 'door' | `${WallSide}Wall` | 'ceiling' | 'floor';
export type FittingPartId = 'handrail' | 'bumperRail' | 'mirror' | 'controlPanel' | 'trim';
export type PartId = SurfacePartId | FittingPartId;

/** The fields that DesignValues and CabinDesign share and that determine which parts a cabin has. */
type PartSettings = Pick<
  CabinDesign,
  'secondEntranceWall' | 'handrailStyle' | 'mirrorStyle' | 'bumperRailCount'
>;

export interface DesignPart<Id extends PartId = PartId> {
  id: Id;
  label: string;
  /** Absent for a part that every cabin has. */
  isPresent?: (settings: PartSettings) => boolean;
}

/** A part whose catalog option is chosen in the wizard step of its `surface`. */
export interface SurfacePart extends DesignPart<SurfacePartId> {
  surface: Surface;
  getOptionId: (values: DesignValues) => string | null;
  getOption: (design: CabinDesign) => CatalogOption | null;
}

function defineWallPart(side: WallSide, label: string): SurfacePart {
  return {
    id: `${side}Wall`,
    label,
    surface: 'wall',
    isPresent: ({ secondEntranceWall }) => secondEntranceWall !== side,
    getOptionId: (values) => getWallOptionId(values, side),
    getOption: ({ walls }) => walls[side],
  };
}

function defineSurfacePart(surface: Exclude<Surface, 'wall'>, label: string): SurfacePart {
  return {
    id: surface,
    label,
    surface,
    getOptionId: (values) => values[`${surface}OptionId`],
    getOption: (design) => design[surface],
  };
}

const SURFACE_PARTS: readonly SurfacePart[] = [
  defineSurfacePart('door', 'Doors'),
  defineWallPart('left', 'Left wall'),
  defineWallPart('rear', 'Rear wall'),
  defineWallPart('right', 'Right wall'),
  defineSurfacePart('ceiling', 'Ceiling'),
  defineSurfacePart('floor', 'Floors'),
];

export const FITTING_PARTS: readonly DesignPart<FittingPartId>[] = [
  { id: 'handrail', label: 'Handrail', isPresent: ({ handrailStyle }) => handrailStyle !== 'none' },
  { id: 'bumperRail', label: 'Bumper rails', isPresent: ({ bumperRailCount }) => bumperRailCount > 0 },
  { id: 'mirror', label: 'Mirror', isPresent: ({ mirrorStyle }) => mirrorStyle !== 'none' },
  { id: 'controlPanel', label: 'Control panel' },
  { id: 'trim', label: 'Trim' },
];

/** Lists the surface parts that a cabin has, in the order of the wizard's steps. */
export function listSurfaceParts(settings: PartSettings): SurfacePart[] {
  return SURFACE_PARTS.filter(({ isPresent }) => isPresent?.(settings) ?? true);
}

export function listFittingParts(settings: PartSettings): DesignPart<FittingPartId>[] {
  return FITTING_PARTS.filter(({ isPresent }) => isPresent?.(settings) ?? true);
}

/** Lists each catalog option and door finish that `design` shows, once. */
export function listCatalogEntries(design: CabinDesign): (CatalogOption | DoorFinish)[] {
  const options = listSurfaceParts(design).map((part) => part.getOption(design));
  return uniq(compact([...options, design.doorFinish, design.trimFinish]));
}
