import {
  BufferGeometry,
  Group,
  LinearSRGBColorSpace,
  Mesh,
  PerspectiveCamera,
  Vector4,
  type WebGLRenderer,
  type WebGLRenderTarget,
} from 'three';

import type { CabinDesign } from '@/types/design';

import { applyPose, computeLandingOpacity } from './camera/applyPose';
import type { CameraPose } from './camera/types';
import { applyLighting } from './lighting/applyLighting';
import type { RoomName } from './lighting/room';
import { applyFinishes } from './materials/applyFinishes';
import { createBuiltInTextures } from './materials/builtInTextures';
import { findPrintTexture } from './materials/ceilingFinishes';
import { setLandingOpacity } from './materials/createMaterials';
import type { TextureMap } from './materials/finish';
import { listDoorLeafParts } from './parts/doorLeaves';
import { listFixedParts } from './parts/listFixedParts';
import { createPartSet } from './parts/partSet';
import { createCapturePass } from './passes/capturePass';
import { renderMirrorPass } from './passes/mirrorPass';
import { computeCutawayVisibility, computeRoomVisibility } from './passes/visibility';
import { createSceneGraph, preparePass, type SceneGraph } from './sceneGraph';
import { createSceneState, type SceneState } from './sceneState';

interface CabinScene {
  /** A file missing from `textures` shows its base color. The caller owns the textures. */
  setDesign(design: CabinDesign, textures: TextureMap): void;
  /** 0 is closed and 1 open. */
  setDoorOpenFraction(fraction: number): void;
  /**
   * Brings the reflections up to date with the design and the door. Until it is called, frames reuse the
   * previous reflections, which is much faster. Each room is captured by the first frame that shows it.
   */
  invalidateReflections(): void;
  /** Draws to `target`, or to the screen. Draws nothing before the first `setDesign`. */
  render(pose: CameraPose, target?: WebGLRenderTarget | null): void;
}

/** Links the programs of materials that the first design may not use, such as glass. */
function linkPrograms({ renderer, materials }: SceneGraph, camera: PerspectiveCamera): void {
  const geometry = new BufferGeometry();
  const meshes = Object.values(materials).map((material) => new Mesh(geometry, material));
  renderer.compile(new Group().add(...meshes), camera);
}

export function createCabinScene(renderer: WebGLRenderer): CabinScene {
  // The shaders encode sRGB themselves. With this setting, the screen and targets share their programs.
  renderer.outputColorSpace = LinearSRGBColorSpace;
  const graph = createSceneGraph(renderer);
  const { groups, materials, rooms } = graph;
  const camera = new PerspectiveCamera();
  const builtInTextures = createBuiltInTextures();
  const fixedParts = createPartSet(groups, materials);
  const doorLeaves = createPartSet(groups, materials);
  const capturePass = createCapturePass(graph);
  const pendingCaptures = new Set<RoomName>();
  let hasChangedSinceCapture = false;
  let doorOpenFraction = 0;
  let state: SceneState | undefined;
  linkPrograms(graph, camera);

  function updateDoorLeaves(): void {
    if (state) {
      doorLeaves.update(listDoorLeafParts(state, doorOpenFraction));
    }
    hasChangedSinceCapture = true;
  }

  function setDesign(design: CabinDesign, textures: TextureMap): void {
    state = createSceneState(design);
    fixedParts.update(listFixedParts(state));
    updateDoorLeaves();
    applyFinishes(materials, design, state.layout, textures, builtInTextures);
    const { white } = builtInTextures;
    applyLighting(rooms, state, {
      cabin: (design.lightsOn && findPrintTexture(design, textures)) || white,
      landing: white,
    });
  }

  function setDoorOpenFraction(fraction: number): void {
    if (fraction === doorOpenFraction) {
      return;
    }
    doorOpenFraction = fraction;
    updateDoorLeaves();
  }

  function invalidateReflections(): void {
    if (hasChangedSinceCapture) {
      pendingCaptures.add('cabin').add('landing');
    }
    hasChangedSinceCapture = false;
  }

  function render(pose: CameraPose, target: WebGLRenderTarget | null = null): void {
    if (!state) {
      return;
    }
    const landingOpacity = computeLandingOpacity(pose);
    const isDoorSeeThrough =
      doorOpenFraction > 0 || Boolean(state.layout.walls.front.entrance?.leaves.some((leaf) => leaf.window));
    const hasLanding = landingOpacity > 0;
    const hasCabin = landingOpacity < 1 || isDoorSeeThrough;

    setLandingOpacity(materials, rooms, 1);
    if (hasCabin && pendingCaptures.delete('cabin')) {
      capturePass.render('cabin', state, isDoorSeeThrough);
    }
    if (hasLanding && pendingCaptures.delete('landing')) {
      capturePass.render('landing', state, isDoorSeeThrough);
    }

    renderer.setRenderTarget(target);
    const { width, height } = renderer.getCurrentViewport(new Vector4());
    applyPose(camera, pose, state.design.size, width / height);
    renderer.clear();
    renderer.autoClear = false;
    if (hasCabin) {
      renderMirrorPass(graph, state, camera, isDoorSeeThrough);
    }

    const visibility =
      landingOpacity < 1
        ? computeCutawayVisibility(camera.position, state.bounds.cabin, hasLanding)
        : computeRoomVisibility(hasCabin, hasLanding);
    setLandingOpacity(materials, rooms, landingOpacity);
    preparePass(graph, visibility, { eyePosition: camera.position });
    renderer.render(graph.root, camera);
    renderer.autoClear = true;
  }

  return { setDesign, setDoorOpenFraction, invalidateReflections, render };
}
