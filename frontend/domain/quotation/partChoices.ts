import compact from 'lodash/compact';

import { resolveCabin } from '@/domain/cabinLayout/resolveCabin';
import { listSurfaceParts } from '@/domain/design/designParts';
import type { CabinDesign } from '@/types/design';

import { type FittingChoice, listFittingChoices } from './fittingChoices';
import { describeSurface, type SurfaceChoice } from './surfaceChoices';

export type PartChoice = SurfaceChoice | FittingChoice;

/** Lists every surface and fitting that the cabin has, each wall separately. */
export function listPartChoices(design: CabinDesign): PartChoice[] {
  const surfaces = listSurfaceParts(design).map((part) => describeSurface(part, design));
  return [...surfaces, ...listFittingChoices(resolveCabin(design))];
}

/** The name of a door or of the trim does not say what it is made of, so their finish is added. */
export function formatPartName({ part, name, finish }: PartChoice): string {
  return part === 'door' || part === 'trim' ? compact([name, finish]).join(' · ') : name;
}
