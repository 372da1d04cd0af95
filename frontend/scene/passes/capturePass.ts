import { CubeCamera, LinearMipmapLinearFilter, Vector3, WebGLCubeRenderTarget } from 'three';

import { HANDRAIL_HEIGHT_MM } from '@/domain/cabinLayout/fittings';
import type { Material } from '@/types/api';

import type { RoomName } from '../lighting/room';
import { preparePass, type SceneGraph } from '../sceneGraph';
import type { SceneState } from '../sceneState';
import { METERS_PER_MM } from '../units';
import { computeRoomVisibility } from './visibility';

const CAPTURE_SIZE_PIXELS = 256;
const FIRST_BOUNCE_SIZE_PIXELS = 128;
const NEAR_PLANE_METERS = 0.2;
const FAR_PLANE_METERS = 10;
const MIRROR_MATERIALS: Material[] = ['polishedMetal', 'etchedMetal', 'mirror'];

export interface CapturePass {
  /** Renders the cube map that the materials of `room` reflect. Leaves the render target unchanged. */
  render(room: RoomName, state: SceneState, isOtherRoomVisible: boolean): void;
  dispose(): void;
}

// RGBA8, because expo-gl has no float targets.
function createCubeCamera(sizePixels: number): CubeCamera {
  const target = new WebGLCubeRenderTarget(sizePixels, {
    generateMipmaps: true,
    minFilter: LinearMipmapLinearFilter,
  });
  return new CubeCamera(NEAR_PLANE_METERS, FAR_PLANE_METERS, target);
}

function hasMirrorWalls({ design }: SceneState): boolean {
  return [design.wall, design.rearWall].some((wall) => wall && MIRROR_MATERIALS.includes(wall.material));
}

export function createCapturePass(graph: SceneGraph): CapturePass {
  const cameras = {
    cabin: createCubeCamera(CAPTURE_SIZE_PIXELS),
    landing: createCubeCamera(CAPTURE_SIZE_PIXELS),
    firstBounce: createCubeCamera(FIRST_BOUNCE_SIZE_PIXELS),
  };

  return {
    render(room, state, isOtherRoomVisible): void {
      const isCabin = room === 'cabin';
      // From this height, the handrails project onto the walls at their true height.
      const captureOrigin = state.bounds[room]
        .getCenter(new Vector3())
        .setY(HANDRAIL_HEIGHT_MM * METERS_PER_MM);
      const visibility = computeRoomVisibility(isCabin || isOtherRoomVisible, !isCabin || isOtherRoomVisible);
      preparePass(graph, visibility, { eyePosition: captureOrigin, isCapturePass: true });
      graph.rooms[room].set({ captureOrigin, captureMap: null, captureSize: 0 });

      // Facing mirrors need a second bounce; with one, each shows the other as flat paint.
      const bounces =
        isCabin && hasMirrorWalls(state) ? [cameras.firstBounce, cameras.cabin] : [cameras[room]];
      for (const camera of bounces) {
        camera.position.copy(captureOrigin);
        camera.update(graph.renderer, graph.root);
        graph.rooms[room].set({
          captureMap: camera.renderTarget.texture,
          captureSize: camera.renderTarget.width,
        });
      }
    },
    dispose(): void {
      for (const camera of Object.values(cameras)) {
        camera.renderTarget.dispose();
      }
    },
  };
}
