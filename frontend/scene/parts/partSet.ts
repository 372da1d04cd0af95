import { Mesh, type Matrix4, type Object3D } from 'three';

import { computeGroupMask, PART_GROUPS, type Part, type PartGroup } from './part';
import { buildVertexData } from '../geometry/partBuilder';
import { createGeometry, transformVertexData, type VertexData } from '../geometry/vertexData';
import type { Materials } from '../materials/createMaterials';
import { getRenderOrder, type MaterialSlot } from '../materials/slots';

interface PartSet {
  /** Makes the meshes match `parts`. Rebuilds only the changed shapes, and the meshes that contain them. */
  update(parts: Part[]): void;
}

interface BuiltPart {
  group: PartGroup;
  placement: Matrix4;
  localData: Map<MaterialSlot, VertexData>;
  worldData: Map<MaterialSlot, VertexData>;
}

function buildPart({ group, placement, shape }: Part, cachedPart: BuiltPart | undefined): BuiltPart {
  if (cachedPart?.placement.equals(placement)) {
    return cachedPart;
  }
  const localData = cachedPart?.localData ?? buildVertexData(shape.build, PART_GROUPS.indexOf(group));
  const worldData = new Map(
    [...localData].map(([slot, data]) => [slot, transformVertexData(data, placement)]),
  );
  return { group, placement, localData, worldData };
}

/** Lists the slots of the parts that are in `parts` but not in `otherParts`. */
function listUnmatchedSlots(
  parts: Map<string, BuiltPart>,
  otherParts: Map<string, BuiltPart>,
): MaterialSlot[] {
  const slots: MaterialSlot[] = [];
  parts.forEach((part, key) => {
    if (otherParts.get(key) !== part) {
      slots.push(...part.worldData.keys());
    }
  });
  return slots;
}

/** Keeps one mesh per material slot in `root`, because each draw call costs JavaScript time in every pass. */
export function createPartSet(root: Object3D, materials: Materials): PartSet {
  const meshesBySlot = new Map<MaterialSlot, Mesh>();
  let partsByKey = new Map<string, BuiltPart>();

  function replaceMesh(slot: MaterialSlot): void {
    meshesBySlot.get(slot)?.removeFromParent().geometry.dispose();
    meshesBySlot.delete(slot);
    const parts = [...partsByKey.values()].filter((part) => part.worldData.has(slot));
    if (parts.length === 0) {
      return;
    }
    const mesh = new Mesh(
      createGeometry(parts.flatMap((part) => part.worldData.get(slot) ?? [])),
      materials[slot],
    );
    // three.js skips a mesh without a visible group; the vertex shader hides the groups within a mesh.
    mesh.layers.mask = computeGroupMask(parts.map((part) => part.group));
    mesh.renderOrder = getRenderOrder(slot);
    mesh.frustumCulled = false;
    meshesBySlot.set(slot, mesh);
    root.add(mesh);
  }

  return {
    update(parts): void {
      const previousParts = partsByKey;
      partsByKey = new Map(
        parts.map((part) => {
          const key = part.group + part.name + part.shape.cacheKey;
          return [key, buildPart(part, previousParts.get(key))];
        }),
      );
      const changedSlots = new Set([
        ...listUnmatchedSlots(previousParts, partsByKey),
        ...listUnmatchedSlots(partsByKey, previousParts),
      ]);
      changedSlots.forEach(replaceMesh);
      root.children.sort((first, second) => first.renderOrder - second.renderOrder);
    },
  };
}
