import { MathUtils, Matrix4, Vector3, type Vector3Tuple } from 'three';

import {
  createCenteredRectangle,
  getCenter,
  insetRectangle,
  subtractRectangle,
} from '@/domain/cabinLayout/shapes';
import { WALL_NAMES, type DoorLeaf, type EntranceLayout, type WallName } from '@/domain/cabinLayout/types';

import { JAMB_DEPTH_MM } from './entrance';
import { addBracket } from './handrail';
import { defineShape, type Part } from './part';
import { translatePlacement } from './placements';
import type { PartBuilder, ShapeWriter } from '../geometry/partBuilder';
import { createRodProfile, type Profile } from '../geometry/profiles';
import { addFrame, addPanel, addPlane } from '../geometry/shapes';
import type { RoomName } from '../lighting/room';
import type { MaterialSlot } from '../materials/slots';
import type { SceneState } from '../sceneState';

const LEAF_THICKNESS_MM = 40;
const TRACK_CLEARANCE_MM = 6;
const LEAF_BOW_RADIANS = 0.012;
/** The part of an open sliding leaf that stays in the opening. */
const OPEN_LEAF_PROJECTION_MM = 8;
const HINGED_TRACK_INDEX = 1;
const HINGED_OPEN_RADIANS = MathUtils.degToRad(90);
const HANDLE = { edgeDistanceMm: 85, centerHeightMm: 1080, lengthMm: 520, radiusMm: 14, depthMm: 52 };
const HANDLE_TINT: Vector3Tuple = [0.55, 0.55, 0.55];
/** Stands in for the front leaf's shadow, which tells a telescoping door from a flush one. */
const RECESSED_TINT: Vector3Tuple = [0.58, 0.58, 0.58];
const HANDLE_BRACKET_OFFSET_MM = 190;
const HANDLE_BRACKET_RADIUS_MM = 20;

// The dark margin is the seal between two leaves.
const EDGE_WIDTH_MM = 5;
const EDGE_PROFILE: Profile = [
  { insetMm: 0, depthMm: -LEAF_THICKNESS_MM / 2, tiltDegrees: 90, shade: 0.5 },
  { insetMm: 0, depthMm: -3, tiltDegrees: 90, shade: 0.5 },
  { insetMm: 0, depthMm: -3, shade: 0.02 },
  { insetMm: 3, depthMm: -3, shade: 0.02 },
  { insetMm: 3, depthMm: -2, tiltDegrees: 80 },
  { insetMm: EDGE_WIDTH_MM, depthMm: 0 },
];
const GLASS_DEPTH_MM = -12;
const GLAZING_PROFILE: Profile = [
  { insetMm: 0, depthMm: 0 },
  { insetMm: 3, depthMm: -3, tiltDegrees: -80 },
  { insetMm: 3, depthMm: -8, tiltDegrees: -90, shade: 0.03 },
  { insetMm: 8, depthMm: -9, shade: 0.03 },
  { insetMm: 8, depthMm: -LEAF_THICKNESS_MM / 2, tiltDegrees: -90, shade: 0.03 },
];

const FACE_SLOTS: Record<RoomName, Record<'leaf' | 'glass' | 'handle', MaterialSlot>> = {
  cabin: { leaf: 'doorLeaf', glass: 'glass', handle: 'steel' },
  landing: { leaf: 'landingDoorLeaf', glass: 'landingGlass', handle: 'landingSteel' },
};

/** One side of a leaf, lit by the room that it faces. */
interface LeafFace extends Pick<DoorLeaf, 'outline' | 'window'> {
  room: RoomName;
  doorCenterXMm: number;
  hingeEdge: EntranceLayout['hingeEdge'];
  /** Another leaf stands in front of this one. */
  isRecessed: boolean;
}

/** The handle is opposite the hinge, and on the stile of a glazed leaf. */
function addHandle(writer: ShapeWriter, { outline, window, hingeEdge }: LeafFace): void {
  const edgeDistanceMm = Math.min(
    HANDLE.edgeDistanceMm,
    window ? (window.left - outline.left) / 2 : Infinity,
  );
  const x = hingeEdge === 'right' ? outline.left + edgeDistanceMm : outline.right - edgeDistanceMm;
  const center = { x, y: HANDLE.centerHeightMm };
  const bar = createCenteredRectangle(center, 2 * HANDLE.radiusMm, HANDLE.lengthMm);
  addFrame(writer, bar, createRodProfile(HANDLE.radiusMm, HANDLE.depthMm));
  for (const offsetMm of [-HANDLE_BRACKET_OFFSET_MM, HANDLE_BRACKET_OFFSET_MM]) {
    addBracket(
      writer,
      { x: center.x, y: center.y + offsetMm, radius: HANDLE_BRACKET_RADIUS_MM },
      HANDLE.depthMm,
    );
  }
}

function buildLeafFace(builder: PartBuilder, face: LeafFace): void {
  const { outline, window, room, doorCenterXMm, hingeEdge, isRecessed } = face;
  const slots = FACE_SLOTS[room];
  const style = { textureOrigin: { x: doorCenterXMm, y: 0 }, tint: isRecessed ? RECESSED_TINT : undefined };
  const writer = builder.getWriter(slots.leaf, style);
  if (window) {
    addFrame(writer, outline, EDGE_PROFILE);
    for (const area of subtractRectangle(insetRectangle(outline, EDGE_WIDTH_MM), window)) {
      addPlane(writer, area, 0);
    }
    addFrame(writer, window, GLAZING_PROFILE);
    addPlane(builder.getWriter(slots.glass, style), window, GLASS_DEPTH_MM);
  } else {
    addPanel(writer, outline, EDGE_PROFILE, LEAF_BOW_RADIANS);
  }
  if (hingeEdge) {
    addHandle(builder.getWriter(slots.handle, { tint: HANDLE_TINT }), face);
  }
}

/** Returns the transform of a leaf's cabin face in its wall's coordinates. */
function computeLeafTransform(leaf: DoorLeaf, { hingeEdge }: EntranceLayout, openFraction: number): Matrix4 {
  const trackIndex = hingeEdge ? HINGED_TRACK_INDEX : leaf.trackIndex;
  const depthMm = -JAMB_DEPTH_MM - TRACK_CLEARANCE_MM - trackIndex * (LEAF_THICKNESS_MM + TRACK_CLEARANCE_MM);
  if (!hingeEdge) {
    const travelMm = leaf.travelMm - Math.sign(leaf.travelMm) * OPEN_LEAF_PROJECTION_MM;
    return new Matrix4().makeTranslation(travelMm * openFraction, 0, depthMm);
  }
  const hingeXMm = leaf.outline[hingeEdge];
  const hinge = new Matrix4()
    .makeRotationY((hingeEdge === 'left' ? 1 : -1) * HINGED_OPEN_RADIANS * openFraction)
    .setPosition(hingeXMm, 0, depthMm - LEAF_THICKNESS_MM);
  return translatePlacement(hinge, -hingeXMm, 0, LEAF_THICKNESS_MM);
}

/** The second entrance stays closed, and is seen only from the cabin. */
function listEntranceLeafParts(
  { layout, placements }: SceneState,
  wall: WallName,
  openFraction: number,
): Part[] {
  const { entrance } = layout.walls[wall];
  if (!entrance) {
    return [];
  }
  const isFront = wall === 'front';
  const lastTrackIndex = Math.max(...entrance.leaves.map((leaf) => leaf.trackIndex));
  return entrance.leaves.flatMap((leaf, index): Part[] => {
    const { outline, window, trackIndex } = leaf;
    const face = {
      outline,
      window,
      doorCenterXMm: getCenter(entrance.opening).x,
      hingeEdge: entrance.hingeEdge,
    };
    const placement = computeLeafTransform(leaf, entrance, isFront ? openFraction : 0).premultiply(
      placements[wall],
    );
    const cabinFace: Part = {
      name: `${wall}Leaf${index}`,
      group: wall,
      placement,
      shape: defineShape(buildLeafFace, { ...face, room: 'cabin', isRecessed: trackIndex > 0 }),
    };
    if (!isFront) {
      return [cabinFace];
    }
    const landingFace: Part = {
      name: `landingLeaf${index}`,
      group: 'landing',
      placement: translatePlacement(placement, 0, 0, -LEAF_THICKNESS_MM).scale(new Vector3(1, 1, -1)),
      shape: defineShape(buildLeafFace, {
        ...face,
        room: 'landing',
        isRecessed: trackIndex < lastTrackIndex,
      }),
    };
    return [cabinFace, landingFace];
  });
}

/** Only the placements depend on `openFraction`, so a moving door rebuilds no geometry. */
export function listDoorLeafParts(state: SceneState, openFraction: number): Part[] {
  return WALL_NAMES.flatMap((wall) => listEntranceLeafParts(state, wall, openFraction));
}
