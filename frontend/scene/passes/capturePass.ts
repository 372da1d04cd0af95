import {
  Color,
  LinearMipmapLinearFilter,
  Matrix4,
  Vector3,
  WebGLCubeRenderTarget,
  type Box3,
  type Vector3Tuple,
} from 'three';

import type { RoomName } from '../lighting/room';
import type { PartGroup } from '../parts/part';
import type { SceneGraph } from '../sceneGraph';
import { CABIN_GROUPS_BY_SIDE, listRoomGroups, type RoomSide } from './visibility';
import { CAPTURE_SIZE_PX } from '../shaders/capture';
import { CAPTURE_RANGE } from '../shaders/color';

/** In half depths of the room; from the smallest cabin, this reaches the far wall of the landing. */
const FAR_PLANE = 14;

interface CubeFace {
  side: RoomSide;
  /** An orthographic projection of that side of the cube from -1 to 1. */
  projection: Matrix4;
}

function createCubeFace(side: RoomSide, direction: Vector3Tuple, up: Vector3Tuple): CubeFace {
  const view = new Matrix4().lookAt(new Vector3(), new Vector3(...direction), new Vector3(...up)).invert();
  return { side, projection: new Matrix4().makeOrthographic(-1, 1, 1, -1, 0, FAR_PLANE).multiply(view) };
}

/** In the order and orientation that OpenGL specifies. */
const CUBE_FACES = [
  createCubeFace('right', [1, 0, 0], [0, -1, 0]),
  createCubeFace('left', [-1, 0, 0], [0, -1, 0]),
  createCubeFace('ceiling', [0, 1, 0], [0, 0, 1]),
  createCubeFace('floor', [0, -1, 0], [0, 0, -1]),
  createCubeFace('front', [0, 0, 1], [0, -1, 0]),
  createCubeFace('rear', [0, 0, -1], [0, -1, 0]),
];

interface CaptureRequest {
  room: RoomName;
  bounds: Box3;
  ambientColor: Color;
  isDoorSeeThrough: boolean;
}

/**
 * Renders the cube map that the materials of a room reflect, and changes the render target. The room's `captureMap`
 * must be null, because a texture cannot be sampled while it is the render target.
 */
type CapturePass = (request: CaptureRequest) => void;

function listFaceGroups({ room, isDoorSeeThrough }: CaptureRequest, side: RoomSide): PartGroup[] {
  if (room === 'landing') {
    return side === 'rear' ? listRoomGroups(isDoorSeeThrough, true) : ['landing'];
  }
  return side === 'front' ? listRoomGroups(false, isDoorSeeThrough) : CABIN_GROUPS_BY_SIDE[side];
}

// RGBA8, because expo-gl has no float targets.
function createTarget(): WebGLCubeRenderTarget {
  return new WebGLCubeRenderTarget(CAPTURE_SIZE_PX, { minFilter: LinearMipmapLinearFilter });
}

/** Each face is an elevation of one side, so a part is drawn once and appears at its true position. */
export function createCapturePass({ renderer, rooms, renderPass }: SceneGraph): CapturePass {
  const targets = { cabin: createTarget(), landing: createTarget() };

  return (request) => {
    const { room, bounds, ambientColor } = request;
    const eyePosition = bounds.getCenter(new Vector3());
    const halfSize = bounds.getSize(new Vector3()).divideScalar(2);
    const worldToCube = new Matrix4().scale(halfSize).setPosition(eyePosition).invert();
    const radianceScale = new Color().fromArray(
      ambientColor.toArray().map((level) => 1 / (CAPTURE_RANGE * level)),
    );
    const target = targets[room];

    for (const [faceIndex, face] of CUBE_FACES.entries()) {
      target.texture.generateMipmaps = face === CUBE_FACES.at(-1);
      renderer.setRenderTarget(target, faceIndex);
      renderer.clear();
      renderPass({
        worldToClip: new Matrix4().multiplyMatrices(face.projection, worldToCube),
        eyePosition,
        visibleGroups: listFaceGroups(request, face.side),
        radianceScale,
        isCapturePass: true,
      });
    }
    rooms[room].set({ captureMap: target.texture, hasCapture: true });
  };
}
