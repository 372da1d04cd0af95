import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { LOGO_BACKGROUND_COLOR, LOGO_GLYPH, LOGO_SVG } from '@/config/logo';

const OUTPUT_DIRECTORY = 'frontend/assets/icons';
const ICON_SIZE_PIXELS = 1024;
// Android's launcher masks keep only the central two thirds of an adaptive icon.
const ADAPTIVE_VIEW_BOX = '-20 -20 104 104';

function rasterizeSvg(svg: string): ReturnType<typeof sharp> {
  return sharp(Buffer.from(svg)).resize(ICON_SIZE_PIXELS).png();
}

function createGlyphSvg(viewBox: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${LOGO_GLYPH}</svg>`;
}

async function generateIcons(): Promise<void> {
  const icons = {
    // iOS rounds the corners itself and rejects transparency.
    'icon.png': rasterizeSvg(createGlyphSvg('0 0 64 64')).flatten({ background: LOGO_BACKGROUND_COLOR }),
    'adaptive-icon.png': rasterizeSvg(createGlyphSvg(ADAPTIVE_VIEW_BOX)),
    'splash-icon.png': rasterizeSvg(LOGO_SVG),
  };
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const [fileName, image] of Object.entries(icons)) {
    await image.toFile(path.join(OUTPUT_DIRECTORY, fileName));
  }
}

void generateIcons();
