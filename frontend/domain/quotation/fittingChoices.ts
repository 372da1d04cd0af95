import type { BuildableCabin } from '@/domain/cabinLayout/types';
import { FINISH_LABELS, HANDRAIL_LABELS, MIRROR_LABELS } from '@/domain/design/designLabels';
import { type FittingPartId, listFittingParts } from '@/domain/design/designParts';
import { describeWalls, WALL_SIDES } from '@/domain/design/walls';

import { getSwatch, type Swatch } from './surfaceChoices';

/** What was chosen for a fitting, after the layout's adjustments. It does not depend on the cabin's size. */
export interface FittingChoice {
  part: FittingPartId;
  label: string;
  name: string;
  finish: string;
  swatch: Swatch | null;
  isDiscontinued: boolean;
}

const MIRROR_FIELDS = {
  finish: FINISH_LABELS.mirror,
  swatch: { color: '#CFE6F7', fileId: null },
  isDiscontinued: false,
};

function getTrimFields({
  trimFinish,
  trimStatus,
}: BuildableCabin): Omit<FittingChoice, 'part' | 'label' | 'name'> {
  return {
    finish: trimFinish?.name ?? (trimStatus === 'existing' ? 'To match existing' : 'To match the doors'),
    swatch: getSwatch(trimFinish),
    isDiscontinued: trimFinish?.active === false,
  };
}

function describeHandrailWalls({ handrailWalls }: BuildableCabin): string {
  return handrailWalls.length === WALL_SIDES.length
    ? 'three walls'
    : describeWalls(handrailWalls).toLowerCase();
}

function describeFitting(part: FittingPartId, cabin: BuildableCabin): string {
  switch (part) {
    case 'handrail':
      return `${HANDRAIL_LABELS[cabin.handrailStyle]}, ${describeHandrailWalls(cabin)}`;
    case 'bumperRail':
      return cabin.bumperRailCount === 1 ? 'One row' : 'Two rows';
    case 'mirror':
      return `${MIRROR_LABELS[cabin.mirrorStyle]}, ${cabin.mirrorWall} wall`;
    case 'controlPanel':
      return `${cabin.controlPanelStyle === 'plate' ? 'Plate' : 'Full height'}, ${cabin.controlPanelWall} wall`;
    case 'trim':
      return 'Surrounds and edges';
  }
}

/** Lists the fittings that `cabin` has. */
export function listFittingChoices(cabin: BuildableCabin): FittingChoice[] {
  return listFittingParts(cabin).map(({ id, label }) => ({
    part: id,
    label,
    name: describeFitting(id, cabin),
    ...(id === 'mirror' ? MIRROR_FIELDS : getTrimFields(cabin)),
  }));
}
