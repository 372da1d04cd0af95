import { Group, Scene, Vector3, type Vector2Tuple, type Vector3Tuple, type WebGLRenderer } from 'three';

import { createRoomUniforms, type Rooms } from './lighting/room';
import { createMaterials, type Materials } from './materials/createMaterials';
import { createUniformGroup, type UniformGroup } from './materials/uniforms';
import { PART_GROUPS, type PartGroup } from './parts/part';

/** The uniforms that differ between the main, mirror and capture passes. */
interface PassValues {
  eyePosition: Vector3;
  passTint: Vector3Tuple;
  mirrorTransform: Vector2Tuple;
  isCapturePass: boolean;
}

export interface SceneGraph {
  renderer: WebGLRenderer;
  root: Scene;
  groups: Record<PartGroup, Group>;
  materials: Materials;
  rooms: Rooms;
  pass: UniformGroup<PassValues>;
}

export type GroupVisibility = Record<PartGroup, boolean>;

const MAIN_PASS_VALUES: Omit<PassValues, 'eyePosition'> = {
  passTint: [1, 1, 1],
  mirrorTransform: [1, 0],
  isCapturePass: false,
};

export function createSceneGraph(renderer: WebGLRenderer): SceneGraph {
  const groups = {
    left: new Group(),
    rear: new Group(),
    right: new Group(),
    leftFittings: new Group(),
    rearFittings: new Group(),
    rightFittings: new Group(),
    front: new Group(),
    ceiling: new Group(),
    floor: new Group(),
    landing: new Group(),
    backdrop: new Group(),
  };
  const root = new Scene().add(...Object.values(groups));
  // A change takes about ten passes, and three.js would otherwise recompute every world matrix in each.
  root.traverse((object) => (object.matrixAutoUpdate = false));
  const rooms = { cabin: createRoomUniforms(), landing: createRoomUniforms() };
  const pass = createUniformGroup<PassValues>({ ...MAIN_PASS_VALUES, eyePosition: new Vector3() });
  return { renderer, root, groups, materials: createMaterials(pass.uniforms, rooms), rooms, pass };
}

/** Sets all state that a pass depends on, so that no pass has to restore anything. */
export function preparePass(
  { root, groups, materials, pass }: SceneGraph,
  visibility: GroupVisibility,
  values: Pick<PassValues, 'eyePosition'> & Partial<PassValues>,
): void {
  const passValues = { ...MAIN_PASS_VALUES, ...values };
  pass.set(passValues);
  const [scaleZ, positionZ] = passValues.mirrorTransform;
  if (root.scale.z !== scaleZ || root.position.z !== positionZ) {
    root.scale.z = scaleZ;
    root.position.z = positionZ;
    root.updateMatrix();
  }
  for (const group of PART_GROUPS) {
    groups[group].visible = visibility[group];
  }
  // Downlights are reflected as analytic highlights; in a capture they would smear into blotches.
  materials.downlight.visible = !passValues.isCapturePass;
  materials.glow.visible = !passValues.isCapturePass;
  // The mirror writes depth only, which preserves the mirror pass's pixels inside its outline.
  materials.mirror.colorWrite = passValues.isCapturePass;
}
