import { Camera, Color, Scene, Vector3, type Matrix4, type WebGLRenderer } from 'three';

import { createRoom, type Rooms } from './lighting/room';
import { createMaterials, type Materials } from './materials/createMaterials';
import { createUniformGroup } from './materials/uniforms';
import { computeGroupMask, type PartGroup } from './parts/part';

/** Everything that differs between the main, mirror and capture passes. */
interface Pass {
  worldToClip: Matrix4;
  eyePosition: Vector3;
  visibleGroups: readonly PartGroup[];
  /** Multiplies the radiance before it is encoded. */
  radianceScale?: Color;
  isCapturePass?: boolean;
  /** Takes fewer samples of the capture. */
  isDraft?: boolean;
}

export interface SceneGraph {
  renderer: WebGLRenderer;
  /** Its children are meshes in world coordinates, in drawing order. */
  root: Scene;
  materials: Materials;
  rooms: Rooms;
  /** Draws to the current render target without clearing it. */
  renderPass(pass: Pass): void;
}

const UNIT_SCALE = new Color(1, 1, 1);

export function createSceneGraph(renderer: WebGLRenderer): SceneGraph {
  renderer.autoClear = false;
  renderer.sortObjects = false;
  const root = new Scene();
  root.matrixWorldAutoUpdate = false;
  const camera = new Camera();
  camera.matrixWorldAutoUpdate = false;
  const rooms = { cabin: createRoom(), landing: createRoom() };
  const passUniforms = createUniformGroup({
    eyePosition: new Vector3(),
    radianceScale: UNIT_SCALE,
    isCapturePass: false,
    isDraft: false,
    visibleGroupMask: 0,
  });
  const materials = createMaterials(passUniforms.uniforms, rooms);

  function renderPass(pass: Pass): void {
    const {
      worldToClip,
      eyePosition,
      visibleGroups,
      radianceScale = UNIT_SCALE,
      isCapturePass = false,
      isDraft = false,
    } = pass;
    camera.projectionMatrix = worldToClip;
    camera.layers.mask = computeGroupMask(visibleGroups);
    passUniforms.set({
      eyePosition,
      radianceScale,
      isCapturePass,
      isDraft,
      visibleGroupMask: camera.layers.mask,
    });
    // Downlights are reflected as analytic highlights; a capture would blur them into blotches.
    materials.downlight.visible = !isCapturePass;
    materials.glow.visible = !isCapturePass;
    // The mirror writes depth only, which preserves the mirror pass's pixels inside its outline.
    materials.mirror.colorWrite = isCapturePass;
    renderer.render(root, camera);
  }

  return { renderer, root, materials, rooms, renderPass };
}
