import { WALL_SIDES } from '@/domain/design/walls';
import type { CatalogOption } from '@/types/api';
import type { CabinDesign, WallSide } from '@/types/design';

import { computeDoorOffsetMm, getDoorOperation, MIN_RETURN_WIDTH_MM } from './entrances';
import { hasRoomForHandrail } from './handrails';
import { computeMirror } from './mirror';
import { getSelectionStatus } from './selection';
import { type Adjustment, type BuildableCabin, type WallKind } from './types';
import { getWallWidthMm } from './wallGeometry';

// The walls that a fitting moves to, in order of preference.
const CONTROL_PANEL_FALLBACKS: WallSide[] = ['right', 'left', 'rear'];
const MIRROR_FALLBACKS: WallSide[] = ['rear', 'right', 'left'];

/** Completes "The wall …" with the reason why `wall` does not carry `part`, which was requested for it. */
export function getAdjustmentReason(
  { walls, wallKinds }: BuildableCabin,
  part: Adjustment['part'],
  wall: WallSide,
): string {
  if (wallKinds[wall] === 'entrance') {
    return 'is an entrance';
  }
  if (wallKinds[wall] === 'glazed' && part !== 'handrail') {
    return 'is glass';
  }
  const isMirrored = part === 'mirror' && walls[wall]?.material === 'mirror';
  return isMirrored ? 'is already mirrored' : 'has no room beside the control panel';
}

function applyAdjustment(
  cabin: BuildableCabin,
  changes: Partial<BuildableCabin>,
  adjustment: Adjustment,
): BuildableCabin {
  return { ...cabin, ...changes, adjustments: [...cabin.adjustments, adjustment] };
}

/** Derives the values that need no adjustment, and leaves every fitting as requested. */
function createRequestedCabin({ controlPanelSide, ...design }: CabinDesign): BuildableCabin {
  const getOption = (side: WallSide): CatalogOption | null =>
    side === design.secondEntranceWall ? null : design.walls[side];
  const getKind = (side: WallSide): WallKind => {
    if (side === design.secondEntranceWall) {
      return 'entrance';
    }
    return design.walls[side]?.material === 'clearGlass' ? 'glazed' : 'paneled';
  };
  const isDoorExisting = getSelectionStatus(design.door) === 'existing';
  const doorFinish = isDoorExisting ? null : design.doorFinish;
  const trimFinish = design.trimFinish ?? doorFinish;
  const hasNewPanels = WALL_SIDES.some(
    (side) => getKind(side) === 'paneled' && getSelectionStatus(getOption(side)) === 'selected',
  );
  return {
    ...design,
    walls: { left: getOption('left'), rear: getOption('rear'), right: getOption('right') },
    wallKinds: { left: getKind('left'), rear: getKind('rear'), right: getKind('right'), front: 'entrance' },
    wallLayout: hasNewPanels ? design.wallLayout : null,
    doorPosition:
      computeDoorOffsetMm(design.size, design.doorPosition) === 0 ? 'center' : design.doorPosition,
    doorFinish,
    doorOperation: getDoorOperation(design.door),
    secondDoorWidthMm: design.secondEntranceWall && design.size.doorWidthMm,
    trimFinish,
    trimStatus: isDoorExisting && !trimFinish ? 'existing' : getSelectionStatus(trimFinish),
    controlPanelWall: controlPanelSide,
    handrailStyle: design.handrailWalls.length > 0 ? design.handrailStyle : 'none',
    handrailWalls:
      design.handrailStyle === 'none' ? [] : WALL_SIDES.filter((side) => design.handrailWalls.includes(side)),
    adjustments: [],
  };
}

function resolveSecondDoor(cabin: BuildableCabin): BuildableCabin {
  const { secondEntranceWall: wall, size } = cabin;
  const maxWidthMm = wall ? getWallWidthMm(wall, size) - 2 * MIN_RETURN_WIDTH_MM : Infinity;
  if (size.doorWidthMm <= maxWidthMm) {
    return cabin;
  }
  const message = `The second door is narrower than the front door, to fit the ${wall} wall.`;
  return applyAdjustment(cabin, { secondDoorWidthMm: maxWidthMm }, { part: 'secondEntrance', message });
}

/** Finds the first paneled wall among `candidates`, or else the first glazed one. */
function findFittingWall({ wallKinds }: BuildableCabin, candidates: WallSide[]): WallSide | undefined {
  return (
    candidates.find((side) => wallKinds[side] === 'paneled') ??
    candidates.find((side) => wallKinds[side] === 'glazed')
  );
}

function resolveControlPanel(cabin: BuildableCabin): BuildableCabin {
  const requested = cabin.controlPanelWall;
  const wall = findFittingWall(cabin, [requested, ...CONTROL_PANEL_FALLBACKS]) ?? requested;
  if (wall === requested) {
    return cabin;
  }
  const message = `The control panel moved to the ${wall} wall, because the ${requested} wall ${getAdjustmentReason(cabin, 'controlPanel', requested)}.`;
  return applyAdjustment(cabin, { controlPanelWall: wall }, { part: 'controlPanel', message });
}

function resolveMirror(cabin: BuildableCabin): BuildableCabin {
  const { mirrorStyle, mirrorWall: requested, controlPanelWall } = cabin;
  if (mirrorStyle === 'none') {
    return cabin;
  }
  const hasRoom = (mirrorWall: WallSide): boolean =>
    mirrorWall !== controlPanelWall || computeMirror({ ...cabin, mirrorWall }) !== null;
  const fallbacks = [...MIRROR_FALLBACKS.filter((side) => side !== controlPanelWall), controlPanelWall];
  const wall = findFittingWall(cabin, [requested, ...fallbacks].filter(hasRoom)) ?? requested;
  if (cabin.walls[wall]?.material === 'mirror') {
    const message = `There is no separate mirror, because the ${wall} wall is already mirrored.`;
    return applyAdjustment(cabin, { mirrorStyle: 'none' }, { part: 'mirror', message });
  }
  if (wall === requested) {
    return cabin;
  }
  const message = `The mirror moved to the ${wall} wall, because the ${requested} wall ${getAdjustmentReason(cabin, 'mirror', requested)}.`;
  return applyAdjustment(cabin, { mirrorWall: wall }, { part: 'mirror', message });
}

function resolveHandrail(cabin: BuildableCabin, side: WallSide): BuildableCabin {
  if (cabin.wallKinds[side] !== 'entrance' && hasRoomForHandrail(cabin, side)) {
    return cabin;
  }
  const handrailWalls = cabin.handrailWalls.filter((wall) => wall !== side);
  const handrailStyle = handrailWalls.length > 0 ? cabin.handrailStyle : 'none';
  const message = `The ${side} wall has no handrail, because it ${getAdjustmentReason(cabin, 'handrail', side)}.`;
  return applyAdjustment(cabin, { handrailWalls, handrailStyle }, { part: 'handrail', message });
}

/**
 * Resolves any combination of stored values, such as a merge of two phones' edits, into a cabin that can be
 * built. The design is not changed, so removing the cause of an adjustment restores the stored choice.
 */
export function resolveCabin(design: CabinDesign): BuildableCabin {
  const cabin = resolveMirror(resolveControlPanel(resolveSecondDoor(createRequestedCabin(design))));
  return cabin.handrailWalls.reduce(resolveHandrail, cabin);
}
