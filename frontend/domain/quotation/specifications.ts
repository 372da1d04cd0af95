import compact from 'lodash/compact';
import sumBy from 'lodash/sumBy';
import upperFirst from 'lodash/upperFirst';

import { formatDimensions, formatLength } from '@/domain/cabin/lengths';
import { HANDRAIL_SECTIONS } from '@/domain/cabinLayout/handrails';
import { getSelectionStatus } from '@/domain/cabinLayout/selection';
import { getHeight, getWidth, type Rectangle } from '@/domain/cabinLayout/shapes';
import type { BuildableCabin, CabinLayout } from '@/domain/cabinLayout/types';
import { BUMPER_RAIL } from '@/domain/cabinLayout/walls';
import { LAYOUT_CHOICES } from '@/domain/catalog/catalogChoices';
import { LIGHT_COLOR_LABELS } from '@/domain/design/designLabels';
import type { FittingPartId } from '@/domain/design/designParts';
import type { Layout } from '@/types/api';
import type { LengthUnits } from '@/types/design';
import { formatList } from '@/utils/formatList';

import { isSupplied, type SurfaceChoice } from './surfaceChoices';

/** A false or absent clause is omitted. */
type Clause = string | false | null | undefined;

function joinClauses(clauses: Clause[]): string {
  return upperFirst(compact(clauses).join('; '));
}

function formatRectangle(rectangle: Rectangle, units: LengthUnits): string {
  return formatDimensions([getWidth(rectangle), getHeight(rectangle)], units);
}

export function getWallLayoutLabel(layout: Layout | null | undefined): string | undefined {
  return LAYOUT_CHOICES.wall.find(({ value }) => value === layout)?.label;
}

/** Names an off-centre position and the hand of a door that has one, as seen from the landing. May be empty. */
export function describeDoorArrangement({
  door,
  doorOperation,
  doorPosition,
  doorHand,
}: BuildableCabin): string {
  const hasHand = getSelectionStatus(door) === 'selected' && doorOperation !== 'centerOpening';
  return compact([
    doorPosition !== 'center' && `offset to the ${doorPosition}`,
    hasHand && (doorOperation === 'swing' ? `hinged on the ${doorHand}` : `opens to the ${doorHand}`),
  ]).join(', ');
}

function listDoorClauses({ cabin, walls }: CabinLayout, units: LengthUnits): Clause[] {
  const front = walls.front.entrance;
  const second = cabin.secondEntranceWall && walls[cabin.secondEntranceWall].entrance;
  const arrangement = describeDoorArrangement(cabin);
  return [
    front && `cabin door ${formatRectangle(front.opening, units)}`,
    // The front wall's elevation is seen from inside, where left and right are exchanged.
    arrangement && `${arrangement}, seen from the landing`,
    second && `second cabin door ${formatRectangle(second.opening, units)}, ${cabin.secondEntranceWall} wall`,
  ];
}

function listCeilingClauses({ cabin, ceiling }: CabinLayout, units: LengthUnits): Clause[] {
  const kelvin = cabin.colorTemperatureKelvin;
  return [
    ceiling.surround.length > 0 && `panel ${formatRectangle(ceiling.field, units)}`,
    `${LIGHT_COLOR_LABELS[kelvin].toLowerCase()} light, ${kelvin} K`,
  ];
}

function listFloorClauses(
  { floor: { borderWidthMm, medallion } }: CabinLayout,
  units: LengthUnits,
): Clause[] {
  return [
    borderWidthMm > 0 && `${formatLength(borderWidthMm, units)} black border`,
    medallion && `Ø${formatLength(2 * medallion.radius, units)} medallion`,
  ];
}

function listSurfaceClauses(
  { surface, option, walls }: SurfaceChoice,
  layout: CabinLayout,
  units: LengthUnits,
): Clause[] {
  const { wallKinds, wallLayout } = layout.cabin;
  switch (surface) {
    case 'door':
      return listDoorClauses(layout, units);
    case 'wall':
      return [
        walls.some((wall) => wallKinds[wall] === 'paneled') &&
          getWallLayoutLabel(wallLayout ?? option?.layout),
      ];
    case 'ceiling':
      return listCeilingClauses(layout, units);
    case 'floor':
      return listFloorClauses(layout, units);
  }
}

/** Returns the sizes and other particulars that a manufacturer needs for a surface. */
export function specifySurface(choice: SurfaceChoice, layout: CabinLayout, units: LengthUnits): string {
  const { surface, option } = choice;
  // A door's opening is part of the cabin's size, so it is stated whatever the choice.
  if (!isSupplied(choice) && surface !== 'door') {
    return '';
  }
  return joinClauses([
    ...listSurfaceClauses(choice, layout, units),
    // Sheets are specified more finely than the sixteenths of an inch in which lengths are displayed.
    option?.thicknessMm ? `${option.thicknessMm} mm thick` : null,
  ]);
}

function listHandrailClauses({ cabin, walls }: CabinLayout, units: LengthUnits): Clause[] {
  const { round, flat } = HANDRAIL_SECTIONS;
  const lengthsMm = Object.values(walls).flatMap((wall) => wall.handrails.map(({ lengthMm }) => lengthMm));
  return [
    cabin.handrailStyle === 'round'
      ? `Ø${formatLength(round.heightMm, units)}`
      : formatDimensions([flat.heightMm, flat.depthMm], units),
    `${formatDimensions(lengthsMm, units, ' + ')} with bends`,
  ];
}

function listTrimClauses({ walls, ceiling }: CabinLayout): Clause[] {
  const newWalls = Object.values(walls).filter(({ status }) => status !== 'existing');
  const entranceCount = newWalls.filter(({ entrance }) => entrance).length;
  const items = compact([
    entranceCount > 0 && (entranceCount === 1 ? 'entrance wall' : 'entrance walls'),
    newWalls.some(({ skirting }) => skirting) && 'skirting',
    newWalls.some(({ inlays }) => inlays.length > 0) && 'inlays',
    newWalls.some(({ frame }) => frame.length > 0) && 'glazing frames',
    ceiling.surround.length > 0 && 'ceiling surround',
  ]);
  return [formatList(items), entranceCount === 0 && 'the entrance wall is kept'];
}

function listFittingClauses(part: FittingPartId, layout: CabinLayout, units: LengthUnits): Clause[] {
  const { cabin, walls } = layout;
  switch (part) {
    case 'handrail':
      return listHandrailClauses(layout, units);
    case 'bumperRail': {
      const totalLengthMm = sumBy(Object.values(walls), (wall) => sumBy(wall.bumperRails, getWidth));
      const section = formatDimensions([BUMPER_RAIL.heightMm, BUMPER_RAIL.depthMm], units);
      return [section, `${formatLength(totalLengthMm, units)} in all`];
    }
    case 'mirror': {
      const { mirror } = walls[cabin.mirrorWall];
      return [mirror && formatRectangle(mirror, units)];
    }
    case 'controlPanel': {
      const { controlPanel } = walls[cabin.controlPanelWall];
      return [
        controlPanel && formatRectangle(controlPanel.outline, units),
        cabin.floorLabels && `floors ${cabin.floorLabels.join(', ')}`,
      ];
    }
    case 'trim':
      return listTrimClauses(layout);
  }
}

/** Returns the sizes and other particulars that a manufacturer needs for a fitting. */
export function specifyFitting(part: FittingPartId, layout: CabinLayout, units: LengthUnits): string {
  return joinClauses(listFittingClauses(part, layout, units));
}
