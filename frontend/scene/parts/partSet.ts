import { Mesh, type Object3D } from 'three';

import { computeGroupMask, PART_GROUPS, type Part, type PartGroup } from './part';
import { buildVertexData } from '../geometry/partBuilder';
import { createGeometry, transformVertexData, type VertexData } from '../geometry/vertexData';
import type { Materials } from '../materials/createMaterials';
import { getRenderOrder, type MaterialSlot, type SlotAliases } from '../materials/slots';

/** Several designs' worth, at about 40 kB a part, so that returning to a layout builds nothing. */
const MAX_CACHED_PART_COUNT = 120;

interface PartSet {
  /** Makes the meshes match `parts`, replacing only those whose content has changed. */
  update(parts: Part[], slotAliases?: SlotAliases): void;
}

/** The geometry of one part in one material slot, in world coordinates. */
interface Primitive {
  slot: MaterialSlot;
  group: PartGroup;
  data: VertexData;
}

interface CachedPart extends Pick<Part, 'group' | 'placement'> {
  localData: [MaterialSlot, VertexData][];
  primitives: Primitive[];
}

/** Returns a function that gives the same primitives for a part until its shape, placement or group changes. */
function createPrimitiveCache(): (part: Part) => Primitive[] {
  // Iteration order is least recently used first.
  const cache = new Map<string, CachedPart>();

  return ({ name, group, placement, shape }) => {
    const key = name + shape.cacheKey;
    let part = cache.get(key);
    if (part?.group !== group || !part.placement.equals(placement)) {
      const localData = part?.localData ?? buildVertexData(shape.build);
      const groupIndex = PART_GROUPS.indexOf(group);
      const primitives = localData.map(([slot, data]) => ({
        slot,
        group,
        data: transformVertexData(data, placement, groupIndex),
      }));
      part = { group, placement, localData, primitives };
    }
    cache.delete(key);
    cache.set(key, part);
    if (cache.size > MAX_CACHED_PART_COUNT) {
      const [oldestKey = key] = cache.keys();
      cache.delete(oldestKey);
    }
    return part.primitives;
  };
}

function createMesh(slot: MaterialSlot, primitives: Primitive[], materials: Materials): Mesh {
  const mesh = new Mesh(createGeometry(primitives.map(({ data }) => data)), materials[slot]);
  // three.js skips a mesh without a visible group; the vertex shader hides the groups within a mesh.
  mesh.layers.mask = computeGroupMask(primitives.map(({ group }) => group));
  mesh.renderOrder = getRenderOrder(slot);
  mesh.frustumCulled = false;
  return mesh;
}

function hasSameItems<Item>(items: Item[], otherItems: Item[] = []): boolean {
  return items.length === otherItems.length && items.every((item, index) => item === otherItems[index]);
}

/** Keeps one mesh per material slot in `root`, because each draw call costs JavaScript time in every pass. */
export function createPartSet(root: Object3D, materials: Materials): PartSet {
  const listPrimitives = createPrimitiveCache();
  const batches = new Map<MaterialSlot, { mesh: Mesh; primitives: Primitive[] }>();

  function update(parts: Part[], slotAliases: SlotAliases = {}): void {
    const primitivesBySlot = new Map<MaterialSlot, Primitive[]>();
    parts.flatMap(listPrimitives).forEach((primitive) => {
      const slot = slotAliases[primitive.slot] ?? primitive.slot;
      primitivesBySlot.set(slot, (primitivesBySlot.get(slot) ?? []).concat(primitive));
    });
    batches.forEach(({ mesh, primitives }, slot) => {
      if (!hasSameItems(primitives, primitivesBySlot.get(slot))) {
        mesh.removeFromParent().geometry.dispose();
        batches.delete(slot);
      }
    });
    primitivesBySlot.forEach((primitives, slot) => {
      if (!batches.has(slot)) {
        const mesh = createMesh(slot, primitives, materials);
        batches.set(slot, { mesh, primitives });
        root.add(mesh);
      }
    });
    root.children.sort((first, second) => first.renderOrder - second.renderOrder);
  }

  return { update };
}
