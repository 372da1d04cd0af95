import { computeDraftSize, computeSupersampledSize } from '@/scene/runtime/resolution';

const WIZARD_AT_3X = { width: 1170, height: 1140 };
const FULL_SCREEN_AT_3X = { width: 1170, height: 2532 };

test("a draft of the wizard's view has the screen's resolution", () => {
  expect(computeDraftSize(WIZARD_AT_3X)).toEqual(WIZARD_AT_3X);
});

test('a draft of a full screen has about 2 pixels a point', () => {
  expect(computeDraftSize(FULL_SCREEN_AT_3X)).toEqual({ width: 804, height: 1741 });
});

test('a small picture is supersampled by 2', () => {
  expect(computeSupersampledSize({ width: 300, height: 360 })).toEqual({ width: 600, height: 720 });
});

test('a full screen is not supersampled', () => {
  expect(computeSupersampledSize(FULL_SCREEN_AT_3X)).toEqual(FULL_SCREEN_AT_3X);
});
