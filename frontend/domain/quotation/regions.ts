import compact from 'lodash/compact';

import type { Rectangle } from '@/domain/cabinLayout/shapes';
import {
  type CabinLayout,
  type SelectionStatus,
  WALL_NAMES,
  type WallName,
} from '@/domain/cabinLayout/types';
import type { PartId } from '@/domain/design/designParts';

/** An `edging` is a skirting, a glazing frame or a ceiling surround. A `field` is a whole ceiling or floor. */
export type RegionKind = 'panel' | 'pane' | 'mirror' | 'edging' | 'opening' | 'controlPanel' | 'field';

/** A visible rectangle of the cabin, and the part that covers it. */
export interface Region {
  face: WallName | 'ceiling' | 'floor';
  kind: RegionKind;
  part: PartId;
  status: SelectionStatus;
  outline: Rectangle;
}

type RegionGroup = [kind: RegionKind, part: PartId, status: SelectionStatus, outlines: (Rectangle | null)[]];

function expandGroups(face: Region['face'], groups: RegionGroup[]): Region[] {
  return groups.flatMap(([kind, part, status, outlines]) =>
    compact(outlines).map((outline) => ({ face, kind, part, status, outline })),
  );
}

export function listWallRegions({ walls }: CabinLayout, wallName: WallName): Region[] {
  const { status, panels, panes, trimPanels, frame, skirting, entrance, mirror, controlPanel } =
    walls[wallName];
  const claddingPart = wallName === 'front' ? 'trim' : (`${wallName}Wall` as const);
  return expandGroups(wallName, [
    ['panel', claddingPart, status, panels],
    ['pane', claddingPart, status, panes],
    ['panel', 'trim', status, trimPanels],
    ['edging', 'trim', status, [skirting, ...frame]],
    ['opening', 'door', entrance?.status ?? status, [entrance && entrance.opening]],
    ['mirror', 'mirror', 'selected', [mirror]],
    ['controlPanel', 'controlPanel', 'selected', controlPanel?.isFlush ? [controlPanel.outline] : []],
  ]);
}

/** The regions tile the cabin's six faces. The areas, the panel schedule and the elevations all read them. */
export function listRegions(layout: CabinLayout): Region[] {
  const { ceiling, floor } = layout;
  return [
    ...WALL_NAMES.flatMap((wallName) => listWallRegions(layout, wallName)),
    ...expandGroups('ceiling', [
      ['field', 'ceiling', ceiling.status, [ceiling.field]],
      ['edging', 'trim', ceiling.status, ceiling.surround],
    ]),
    ...expandGroups('floor', [['field', 'floor', floor.status, [floor.outline]]]),
  ];
}
