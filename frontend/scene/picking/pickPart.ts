import compact from 'lodash/compact';
import maxBy from 'lodash/maxBy';
import { Plane, Raycaster, Vector2, Vector3, type Matrix4, type Ray } from 'three';

import { HANDRAIL_OFFSET_MM } from '@/domain/cabinLayout/handrails';
import { containsPoint, insetRectangle, type Point, type Rectangle } from '@/domain/cabinLayout/shapes';
import { WALL_NAMES, type CabinLayout, type WallLayout, type WallName } from '@/domain/cabinLayout/types';
import type { PartId } from '@/domain/design/designParts';
import type { CameraPose } from '@/types/camera';
import type { CabinDesign } from '@/types/design';
import type { Size } from '@/types/size';

import { computeLandingOpacity, createCamera } from '../camera/applyPose';
import { translatePlacement } from '../parts/placements';
import type { RoomSide } from '../passes/visibility';
import { LANDING_OFFSET_MM } from '../roomBounds';
import { createSceneState, type SceneState } from '../sceneState';
import { listWorldCorners } from '../worldShapes';
import { projectPolygon } from './projectPolygon';

/** A handrail is thinner than a fingertip on the screen. */
const HANDRAIL_MARGIN_MM = 25;
const SURFACE_PLANE = new Plane(new Vector3(0, 0, 1));

export interface ViewTap {
  design: CabinDesign;
  pose: CameraPose;
  isDoorOpen: boolean;
  viewSize: Size;
  /** In the unit of `viewSize`, from the view's top left corner. */
  point: Point;
}

export interface PickedPart {
  part: PartId;
  side: RoomSide;
  /** The tapped area, in the coordinates of the tap. It may extend beyond the view. */
  outline: Point[];
}

/** An area of the layout, `depthMm` in front of its side of the cabin. */
interface Target extends Omit<PickedPart, 'outline'> {
  area: Rectangle;
  depthMm: number;
}

/** Each target comes before those that it covers. */
function listWallTargets(side: WallName, wall: WallLayout): Target[] {
  const listTargets = (part: PartId, areas: (Rectangle | null | undefined)[], depthMm = 0): Target[] =>
    compact(areas).map((area) => ({ part, side, area, depthMm }));
  const handrails = wall.handrails.map(({ outline }) => insetRectangle(outline, -HANDRAIL_MARGIN_MM));
  return [
    ...listTargets('handrail', handrails, HANDRAIL_OFFSET_MM),
    ...listTargets('bumperRail', wall.bumperRails),
    ...listTargets('controlPanel', [wall.controlPanel?.outline]),
    ...listTargets('mirror', [wall.mirror]),
    ...listTargets('door', [wall.entrance?.opening]),
    ...listTargets('trim', [wall.skirting, ...wall.trimPanels, ...wall.frame]),
    ...(side === 'front' || wall.entrance ? [] : listTargets(`${side}Wall`, [wall.outline])),
  ];
}

function listCabinTargets({ walls, ceiling, floor }: CabinLayout): Target[] {
  return [
    ...WALL_NAMES.flatMap((side) => listWallTargets(side, walls[side])),
    { part: 'ceiling', side: 'ceiling', area: ceiling.outline, depthMm: 0 },
    { part: 'floor', side: 'floor', area: floor.outline, depthMm: 0 },
  ];
}

function computePlacement({ placements }: SceneState, { side, depthMm }: Target): Matrix4 {
  return translatePlacement(placements[side], 0, 0, depthMm);
}

function findTarget(state: SceneState, ray: Ray, { pose, isDoorOpen }: ViewTap): Target | undefined {
  const convertRay = (placement: Matrix4): Ray => ray.clone().applyMatrix4(placement.clone().invert());
  // The cut-away hides a side once the eye is behind it.
  const isVisible = ({ side }: Target): boolean => convertRay(state.placements[side]).origin.z > 0;

  function isHit(target: Target): boolean {
    const point = convertRay(computePlacement(state, target)).intersectPlane(SURFACE_PLANE, new Vector3());
    return point !== null && containsPoint(target.area, point);
  }

  const { entrance } = state.layout.walls.front;
  if (entrance && computeLandingOpacity(pose) === 1) {
    const doorway: Target = {
      part: 'door',
      side: 'front',
      area: entrance.opening,
      depthMm: -LANDING_OFFSET_MM,
    };
    if (!isHit(doorway)) {
      return undefined;
    }
    if (!isDoorOpen) {
      return doorway;
    }
  }
  return maxBy(listCabinTargets(state.layout).filter(isVisible).filter(isHit), 'depthMm');
}

/** Returns the part under a tap, or null for the backdrop and the landing. It reads the layout, not the meshes. */
export function pickPart(tap: ViewTap): PickedPart | null {
  const { design, pose, viewSize, point } = tap;
  const state = createSceneState(design);
  const camera = createCamera(pose, design.size, viewSize);
  const raycaster = new Raycaster();
  raycaster.setFromCamera(
    new Vector2((2 * point.x) / viewSize.width - 1, 1 - (2 * point.y) / viewSize.height),
    camera,
  );

  const target = findTarget(state, raycaster.ray, tap);
  if (!target) {
    return null;
  }
  const corners = listWorldCorners(target.area, computePlacement(state, target));
  return { part: target.part, side: target.side, outline: projectPolygon(corners, camera, viewSize) };
}
