import { CubeCamera, LinearMipmapLinearFilter, Vector3, WebGLCubeRenderTarget } from 'three';

import { HANDRAIL_HEIGHT_MM } from '@/domain/cabinLayout/handrails';

import type { RoomName } from '../lighting/room';
import { preparePass, type SceneGraph } from '../sceneGraph';
import type { SceneState } from '../sceneState';
import { METERS_PER_MM } from '../units';
import { computeRoomVisibility } from './visibility';

const CAPTURE_SIZE_PX = 256;
const NEAR_PLANE_METERS = 0.2;
const FAR_PLANE_METERS = 10;

interface CapturePass {
  /** Renders the cube map that the materials of `room` reflect. Leaves the render target unchanged. */
  render(room: RoomName, state: SceneState, isOtherRoomVisible: boolean): void;
}

// RGBA8, because expo-gl has no float targets.
function createCubeCamera(): CubeCamera {
  const target = new WebGLCubeRenderTarget(CAPTURE_SIZE_PX, {
    generateMipmaps: true,
    minFilter: LinearMipmapLinearFilter,
  });
  return new CubeCamera(NEAR_PLANE_METERS, FAR_PLANE_METERS, target);
}

export function createCapturePass(graph: SceneGraph): CapturePass {
  const cameras = { cabin: createCubeCamera(), landing: createCubeCamera() };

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

      const camera = cameras[room];
      camera.position.copy(captureOrigin);
      camera.update(graph.renderer, graph.root);
      graph.rooms[room].set({ captureMap: camera.renderTarget.texture, captureSize: CAPTURE_SIZE_PX });
    },
  };
}
