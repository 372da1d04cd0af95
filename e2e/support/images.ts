import type { Page } from '@playwright/test';
import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import meanBy from 'lodash/meanBy';
import sortBy from 'lodash/sortBy';
import sharp, { type Sharp } from 'sharp';

export interface TestFile {
  name: string;
  buffer: Buffer;
}

// Muted, so that they lie near the CMYK gamut.
const QUADRANT_COLORS = { red: '#C83C32', green: '#3C9646', blue: '#325AAA', yellow: '#EBC83C' };

/** The colors of the test image's top left, top right, bottom left and bottom right quarters. */
export const UPRIGHT_QUADRANTS = ['red', 'green', 'blue', 'yellow'];

// The difference between channels above which a pixel counts as one of the test colors.
const MIN_CHANNEL_DIFFERENCE = 45;

/** Draws four colored quarters, so that every rotation and reflection of the image is distinct. */
export function createTestImage({ width = 900, height = 600, colors = {} } = {}): Sharp {
  const quarters = Object.values({ ...QUADRANT_COLORS, ...colors }).map(
    (color, index) =>
      `<rect x="${index % 2}" y="${Math.floor(index / 2)}" width="1" height="1" fill="${color}"/>`,
  );
  const attributes = `width="${width}" height="${height}" viewBox="0 0 2 2" preserveAspectRatio="none"`;
  return sharp(Buffer.from(`<svg ${attributes}>${quarters.join('')}</svg>`));
}

export async function createTestFile(name: string, image: Sharp): Promise<TestFile> {
  return { name, buffer: await image.toBuffer() };
}

function classifyPixel([red = 0, green = 0, blue = 0]: Uint8Array): string | undefined {
  const margins = {
    yellow: green - blue > red - green ? Math.min(red, green) - blue : 0,
    red: red - Math.max(green, blue),
    green: green - Math.max(red, blue),
    blue: blue - Math.max(red, green),
  };
  return Object.entries(margins).find(([, margin]) => margin > MIN_CHANNEL_DIFFERENCE)?.[0];
}

/** Finds the test image anywhere in `picture` and lists its colors in the order of UPRIGHT_QUADRANTS. */
export async function readQuadrants(picture: Sharp): Promise<string[]> {
  const { data, info } = await picture.resize(128).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  const pixels = Array.from({ length: info.width * info.height }, (_, index) => ({
    color: classifyPixel(data.subarray(index * 3)),
    x: index % info.width,
    y: Math.floor(index / info.width),
  }));
  const centers = Object.entries(
    groupBy(
      pixels.filter(({ color }) => color),
      'color',
    ),
  ).map(([color, group]) => ({
    color,
    x: meanBy(group, 'x'),
    y: meanBy(group, 'y'),
  }));
  return chunk(sortBy(centers, 'y'), 2).flatMap((row) => sortBy(row, 'x').map(({ color }) => color));
}

/** In the open image sheet, opens the gallery and gives `file` to the browser's file chooser. */
export async function pickImage(page: Page, file: TestFile): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from gallery' }).click();
  await (await fileChooser).setFiles({ mimeType: '', ...file });
}
