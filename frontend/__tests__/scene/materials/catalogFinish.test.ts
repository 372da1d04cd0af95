import { Color, Vector3 } from 'three';

import { buildCatalogOption } from '@/__tests__/support/factories';
import { createCatalogFinish, createFloorFinish, createSheetFinish } from '@/scene/materials/catalogFinish';
import { createTexture } from '@/scene/runtime/createTexture';

const OPTION = buildCatalogOption({ material: 'paint', baseColor: '#336699', textureWidthMm: 500 });
const TEXTURES = new Map([[OPTION.textureFileId, createTexture({ width: 512, height: 1024 })]]);

test('an unselected surface is matt gray', () => {
  const finish = createCatalogFinish(null, TEXTURES);

  expect(finish).toEqual({ colorScale: new Color('#b4b5b7') });
});

test('an existing surface is matt and ignores its texture', () => {
  const finish = createCatalogFinish({ ...OPTION, material: 'existing' }, TEXTURES);

  expect(finish).toEqual({ colorScale: new Color(OPTION.baseColor) });
});

test('a satin metal sheet keeps its mean color at a lower texture contrast', () => {
  const linen = { ...OPTION, material: 'satinMetal' } as const;
  const computeMeanAlbedo = ({ colorScale, colorOffset }) =>
    new Color(linen.baseColor).multiply(colorScale).add(colorOffset);

  const sheet = createSheetFinish(linen, TEXTURES);
  const plain = createCatalogFinish(linen, TEXTURES);

  expect(sheet.colorScale.g).toBeLessThanOrEqual(plain.colorScale.g / 2);
  expect(computeMeanAlbedo(sheet).getHexString()).toBe(computeMeanAlbedo(plain).getHexString());
});

test('an option whose texture is not loaded shows its base color', () => {
  const finish = createCatalogFinish(OPTION, new Map());

  expect(finish.colorScale?.getHexString()).toBe('336699');
});

test('a loaded texture is not multiplied by the base color', () => {
  const finish = createCatalogFinish(OPTION, TEXTURES);

  expect(finish.colorScale?.getHexString()).toBe('ffffff');
});

test('one repeat covers textureWidthMm, and the height that the aspect ratio gives', () => {
  const { mapTransform } = createCatalogFinish(OPTION, TEXTURES);

  expect(new Vector3(500, 1000, 0).applyMatrix3(mapTransform)).toEqual(new Vector3(1, 1, 0));
});

test.each([
  ['natural', 1],
  ['pattern', 0],
  ['tile', 0],
] as const)("a %s texture gives each panel's offset a weight of %d", (repeatMode, expectedWeight) => {
  const finish = createCatalogFinish({ ...OPTION, material: 'wood', repeatMode }, TEXTURES);

  expect(finish.seedWeight).toBe(expectedWeight);
});

test('a polished stone floor exaggerates its reflection', () => {
  const finish = createFloorFinish({ ...OPTION, material: 'polishedStone' }, TEXTURES);

  expect(finish.viewSlopeBias).toBeGreaterThan(0);
  expect(finish.reflectionContrast).toBeGreaterThan(0);
});

test.each(['honedStone', 'mirror'] as const)('a %s floor keeps its true reflection', (material) => {
  const finish = createFloorFinish({ ...OPTION, material }, TEXTURES);

  expect(finish.viewSlopeBias).toBeUndefined();
  expect(finish.reflectionContrast).toBeUndefined();
});

test('a dark metal has stronger bands than a pale one', () => {
  const metal = { ...OPTION, material: 'brushedMetal' } as const;

  const darkFinish = createCatalogFinish({ ...metal, baseColor: '#303030' }, TEXTURES);
  const paleFinish = createCatalogFinish({ ...metal, baseColor: '#C0C0C0' }, TEXTURES);

  expect(darkFinish.bandStrength).toBeGreaterThan(paleFinish.bandStrength);
});
