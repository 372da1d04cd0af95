import partition from 'lodash/partition';
import {
  BufferGeometry,
  Group,
  LinearSRGBColorSpace,
  Matrix4,
  Mesh,
  PerspectiveCamera,
  Vector2,
  type Color,
  type WebGLRenderer,
  type WebGLRenderTarget,
} from 'three';

import type { CameraPose } from '@/types/camera';
import type { CabinDesign, ScaleFigure } from '@/types/design';

import { applyPose } from './camera/applyPose';
import { createFigureLayer } from './figures/figureLayer';
import { applyLighting } from './lighting/applyLighting';
import { listContactShadowParts } from './lighting/contactShadows';
import type { RoomName } from './lighting/room';
import { applyFinishes, computeWallAliases } from './materials/applyFinishes';
import { findPrintTexture } from './materials/ceilingFinishes';
import { setLandingOpacity } from './materials/createMaterials';
import type { TextureMap } from './materials/finish';
import { createStoneTexture } from './materials/stoneTexture';
import { findMirror, type Mirror } from './mirror';
import { listDoorLeafParts } from './parts/doorLeaves';
import { listFixedParts } from './parts/listFixedParts';
import type { Part } from './parts/part';
import { createPartSet } from './parts/partSet';
import { createCapturePass } from './passes/capturePass';
import { renderMirrorPass } from './passes/mirrorPass';
import {
  computeRoomVisibility,
  listMirroredGroups,
  listViewGroups,
  type RoomVisibility,
} from './passes/visibility';
import { createSceneGraph, type SceneGraph } from './sceneGraph';
import { createSceneState, type SceneState } from './sceneState';

interface CabinScene {
  /** Links every program now. Without this call, each is linked by the first frame that uses it. */
  linkPrograms(): void;
  /** A file missing from `textures` shows its base color. The caller owns the textures. */
  setDesign(design: CabinDesign, textures: TextureMap): void;
  /** 0 is closed and 1 open. */
  setDoorOpenFraction(fraction: number): void;
  setFigure(figure: ScaleFigure | undefined): void;
  /**
   * Brings the reflections up to date with the design and the door. Until it is called, frames reuse the
   * previous reflections, which is much faster. Each room is captured by the first frame that shows it.
   */
  invalidateReflections(): void;
  /** Draws to `target`, or to the screen, once there is a design. A draft has less detailed reflections. */
  render(pose: CameraPose, target?: WebGLRenderTarget | null, isDraft?: boolean): void;
}

interface DrawnState extends SceneState {
  mirror: Mirror | null;
  ambientColors: Record<RoomName, Color>;
}

function linkPrograms({ renderer, materials }: SceneGraph, camera: PerspectiveCamera): void {
  const geometry = new BufferGeometry();
  const meshes = Object.values(materials).map((material) => new Mesh(geometry, material));
  renderer.compile(new Group().add(...meshes), camera);
  // three.js would otherwise query each program at its first use, with calls that block on expo-gl.
  renderer.info.programs?.forEach((program) => program.getUniforms());
}

function hasDoorWindow({ layout }: SceneState): boolean {
  return layout.walls.front.entrance?.leaves.some((leaf) => leaf.window) ?? false;
}

export function createCabinScene(renderer: WebGLRenderer): CabinScene {
  // The shaders encode sRGB themselves. With this setting, the screen and targets share their programs.
  renderer.outputColorSpace = LinearSRGBColorSpace;
  const graph = createSceneGraph(renderer);
  const { root, materials, rooms } = graph;
  const camera = new PerspectiveCamera();
  const stoneTexture = createStoneTexture();
  const cabinParts = createPartSet(root, materials);
  const landingParts = createPartSet(root, materials);
  const doorLeaves = createPartSet(root, materials);
  const figureLayer = createFigureLayer(graph);
  const renderCapture = createCapturePass(graph);
  const pendingCaptures = new Set<RoomName>();
  let pendingLandingParts: Part[] | null = null;
  let hasChangedSinceCapture = false;
  let doorOpenFraction = 0;
  let state: DrawnState | undefined;

  function updateDoorLeaves(): void {
    if (state) {
      doorLeaves.update(listDoorLeafParts(state, doorOpenFraction));
    }
    hasChangedSinceCapture = true;
  }

  function setDesign(design: CabinDesign, textures: TextureMap): void {
    const sceneState = createSceneState(design);
    const mirror = findMirror(sceneState);
    const lightTintMap = design.lightsOn ? findPrintTexture(sceneState.layout.cabin, textures) : undefined;
    state = { ...sceneState, mirror, ambientColors: applyLighting(rooms, sceneState, mirror, lightTintMap) };
    applyFinishes(materials, state, textures, stoneTexture);
    const [landing, cabin] = partition(listFixedParts(state), (part) => part.group === 'landing');
    cabinParts.update(cabin.concat(listContactShadowParts(state)), computeWallAliases(state.layout.cabin));
    pendingLandingParts = landing;
    figureLayer.setState(state);
    updateDoorLeaves();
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
      for (const room of ['cabin', 'landing'] as const) {
        pendingCaptures.add(room);
        // Part of a room can show from the other one, and must not reflect an earlier design or view.
        rooms[room].set({ captureMap: null, hasCapture: false });
      }
    }
    hasChangedSinceCapture = false;
  }

  function updateCapture(
    room: RoomName,
    { bounds, ambientColors }: DrawnState,
    isDoorSeeThrough: boolean,
  ): void {
    if (pendingCaptures.delete(room)) {
      renderCapture({ room, bounds: bounds[room], ambientColor: ambientColors[room], isDoorSeeThrough });
    }
  }

  /** The landing's meshes and each room's capture are updated by the first frame that needs them. */
  function updateVisibleRooms(drawnState: DrawnState, visibility: RoomVisibility): void {
    const { hasCabin, hasLanding, isDoorSeeThrough } = visibility;
    if (pendingLandingParts && (hasLanding || isDoorSeeThrough)) {
      landingParts.update(pendingLandingParts);
      pendingLandingParts = null;
    }
    if (hasCabin) {
      updateCapture('cabin', drawnState, isDoorSeeThrough);
    }
    if (hasLanding) {
      updateCapture('landing', drawnState, isDoorSeeThrough);
    }
  }

  function render(pose: CameraPose, target: WebGLRenderTarget | null = null, isDraft = false): void {
    if (!state) {
      return;
    }
    const { design, layout, bounds, mirror } = state;
    const size = target
      ? new Vector2(target.width, target.height)
      : renderer.getDrawingBufferSize(new Vector2());
    applyPose(camera, pose, design.size, size.width / size.height);
    const worldToClip = new Matrix4().multiplyMatrices(camera.projectionMatrix, camera.matrixWorldInverse);
    const isDoorSeeThrough = doorOpenFraction > 0 || hasDoorWindow(state);
    const visibility = computeRoomVisibility(
      pose,
      bounds.cabin.containsPoint(camera.position),
      isDoorSeeThrough,
    );

    // The landing fades in the main pass only.
    setLandingOpacity(materials, rooms, 1);
    updateVisibleRooms(state, visibility);
    renderer.setRenderTarget(target);
    renderer.clear();
    if (mirror && visibility.hasCabin) {
      const mirroredGroups = listMirroredGroups(layout.cabin.mirrorWall, isDoorSeeThrough);
      renderMirrorPass(graph, mirror, { camera, worldToClip, size, isDraft }, mirroredGroups);
    }

    if (visibility.hasLanding) {
      setLandingOpacity(materials, rooms, visibility.landingOpacity);
    }
    const roomGroups = listViewGroups(visibility, camera.position, bounds.cabin);
    const hasFigure = visibility.hasCabin && figureLayer.isVisibleFrom(camera.position);
    const visibleGroups = hasFigure ? roomGroups.concat('figure') : roomGroups;
    graph.renderPass({ worldToClip, eyePosition: camera.position, visibleGroups, isDraft });
  }

  return {
    linkPrograms: () => linkPrograms(graph, camera),
    setDesign,
    setDoorOpenFraction,
    setFigure: figureLayer.setFigure,
    invalidateReflections,
    render,
  };
}
