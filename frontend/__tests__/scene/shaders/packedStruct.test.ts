import { Vector3 } from 'three';

import { definePackedStruct } from '@/scene/shaders/packedStruct';

const LAMP = definePackedStruct('lamp', { isOn: true, power: 2, position: new Vector3(3, 4, 5) }, 1);

test('a struct writes only its own range, with defaults for the omitted fields', () => {
  const data = new Float32Array(4 * LAMP.endIndex).fill(9);

  LAMP.write(data, { power: 0 });

  expect([...data]).toEqual([9, 9, 9, 9, 1, 0, 3, 4, 5, 9, 9, 9]);
});

test('a field that spans two vectors is read from both', () => {
  expect(LAMP.declaration).toContain('vec3(materialData[1].z, materialData[1].w, materialData[2].x)');
});
