import mapValues from 'lodash/mapValues';
import { CustomBlending, NoBlending, OneFactor, ShaderMaterial, ZeroFactor } from 'three';

import { MATERIAL_SLOTS, SLOT_NAMES, type MaterialSlot, type SlotDefinition } from './slots';
import { createUniforms, type Uniforms } from './uniforms';
import type { Rooms } from '../lighting/room';
import { createMaterialData } from '../shaders/materialData';
import { PROGRAMS } from '../shaders/programs';

export type Materials = Record<MaterialSlot, ShaderMaterial>;

function isTranslucent({ program }: SlotDefinition): boolean {
  return program === 'doorGlass' || program === 'overlay';
}

// three compiles a second program for an opaque material with NormalBlending; these two modes share one.
function setBlending(material: ShaderMaterial, isBlended: boolean): void {
  material.transparent = isBlended;
  material.blending = isBlended ? CustomBlending : NoBlending;
}

export function createMaterials(passUniforms: Uniforms, rooms: Rooms): Materials {
  return mapValues(MATERIAL_SLOTS, (slot) => {
    const materialData = createMaterialData();
    rooms[slot.room].materialDataArrays.push(materialData);
    const material = new ShaderMaterial({
      ...PROGRAMS[slot.program],
      uniforms: {
        ...passUniforms,
        ...rooms[slot.room].uniforms,
        ...createUniforms({ materialData, colorMap: null, patternMap: null }),
      },
      depthWrite: !isTranslucent(slot),
      // Preserves the framebuffer's alpha; the view behind a GLView would show through otherwise.
      blendSrcAlpha: ZeroFactor,
      blendDstAlpha: OneFactor,
    });
    setBlending(material, isTranslucent(slot));
    return material;
  });
}

/** Below 1, the landing is blended over the cut-away cabin. */
export function setLandingOpacity(materials: Materials, rooms: Rooms, roomOpacity: number): void {
  if (rooms.landing.uniforms.roomOpacity?.value === roomOpacity) {
    return;
  }
  rooms.landing.set({ roomOpacity });
  for (const slot of SLOT_NAMES) {
    const definition = MATERIAL_SLOTS[slot];
    if (definition.room === 'landing') {
      setBlending(materials[slot], roomOpacity < 1 || isTranslucent(definition));
    }
  }
}
