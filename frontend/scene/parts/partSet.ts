import { Mesh, type Object3D } from 'three';

import type { Part, PartGroup } from './part';
import { buildGeometries } from '../geometry/partBuilder';
import type { Materials } from '../materials/createMaterials';
import { getRenderOrder } from '../materials/slots';

interface PartSet {
  /** Makes the meshes match `parts`, rebuilding only those whose shape has changed. */
  update(parts: Part[]): void;
}

export function createPartSet(groups: Record<PartGroup, Object3D>, materials: Materials): PartSet {
  let meshesByKey = new Map<string, Mesh[]>();

  function createMeshes({ name, shape }: Part): Mesh[] {
    return buildGeometries(shape.build).map(([slot, geometry]) => {
      const mesh = new Mesh(geometry, materials[slot]);
      mesh.name = name;
      mesh.renderOrder = getRenderOrder(slot);
      mesh.matrixAutoUpdate = false;
      // The backdrop's vertices are in clip space.
      mesh.frustumCulled = slot !== 'backdrop';
      return mesh;
    });
  }

  return {
    update(parts): void {
      const unusedMeshesByKey = meshesByKey;
      meshesByKey = new Map();
      for (const part of parts) {
        const key = part.name + part.shape.cacheKey;
        const meshes = unusedMeshesByKey.get(key) ?? createMeshes(part);
        unusedMeshesByKey.delete(key);
        meshesByKey.set(key, meshes);
        for (const mesh of meshes) {
          mesh.matrix.copy(part.placement);
          mesh.matrixWorldNeedsUpdate = true;
          if (mesh.parent !== groups[part.group]) {
            groups[part.group].add(mesh);
          }
        }
      }
      for (const mesh of [...unusedMeshesByKey.values()].flat()) {
        mesh.removeFromParent();
        mesh.geometry.dispose();
      }
    },
  };
}
