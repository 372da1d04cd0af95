import { Vector3 } from 'three';

import { definePackedStruct } from '@/scene/shaders/packedStruct';

const LAMP = definePackedStruct('lamp', { isOn: true, power: 2, position: new Vector3(3, 4, 5) });

test('omitted fields are packed with their defaults', () => {
  expect([...LAMP.pack({ power: 0 })]).toEqual([1, 0, 3, 4, 5, 0, 0, 0]);
});

test('a field that spans two vectors is read from both', () => {
  expect(LAMP.declaration).toContain('vec3(lampData[0].z, lampData[0].w, lampData[1].x)');
});
