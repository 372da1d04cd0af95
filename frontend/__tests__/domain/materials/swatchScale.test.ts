import { computeScaleBar } from '@/domain/materials/swatchScale';

const FRAME = { width: 400, height: 200 };
const SQUARE_TEXTURE = { width: 1024, height: 1024, widthMm: 800 };

test("the bar is to scale for a texture that spans the frame's width", () => {
  expect(computeScaleBar(SQUARE_TEXTURE, FRAME, 'millimeters')).toEqual({ lengthMm: 200, widthPoints: 100 });
});

test('the bar is to scale for a wide texture whose sides are cropped', () => {
  const texture = { ...SQUARE_TEXTURE, height: 256 };

  expect(computeScaleBar(texture, FRAME, 'millimeters')).toEqual({ lengthMm: 100, widthPoints: 100 });
});

test('the bar is a round number of inches for a user of inches', () => {
  expect(computeScaleBar(SQUARE_TEXTURE, FRAME, 'inches').lengthMm).toBeCloseTo(152.4);
});
