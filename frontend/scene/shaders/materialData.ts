import { ROOM_STRUCT } from '../lighting/room';
import { FINISH_STRUCT } from '../materials/finish';

/**
 * A material's room and finish share one uniform. three.js compares and uploads uniforms one by one for each
 * draw call, which otherwise dominates a frame's JavaScript time without a JIT.
 */
export const materialDeclarations = /* glsl */ `
uniform vec4 materialData[${FINISH_STRUCT.endIndex}];
${ROOM_STRUCT.declaration}
${FINISH_STRUCT.declaration}
`;

export function createMaterialData(): Float32Array {
  return new Float32Array(4 * FINISH_STRUCT.endIndex);
}
