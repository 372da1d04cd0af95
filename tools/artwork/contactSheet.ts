import escape from 'lodash/escape';
import sharp, { type OverlayOptions, type Sharp } from 'sharp';

import type { DesignValues } from '@/types/design';
import type { PixelSize } from '@/types/graphics';

import type { RenderCabin } from './cabinRenderer';
import { createDesign } from './starterCatalog';
import type { RenderRequest } from './types';

export interface Cell extends Omit<RenderRequest, 'design' | keyof PixelSize> {
  label: string;
  values: Partial<DesignValues>;
}

export interface ContactSheet {
  cellSize: PixelSize;
  columnCount: number;
  cells: Cell[];
}

const LABEL_HEIGHT_PIXELS = 20;
const GAP_PIXELS = 4;

function drawLabel(label: string, width: number): Buffer {
  const text = `<text x="2" y="14" font-family="sans-serif" font-size="13" fill="white">${escape(label)}</text>`;
  return Buffer.from(`<svg width="${width}" height="${LABEL_HEIGHT_PIXELS}">${text}</svg>`);
}

export async function renderContactSheet(
  { cellSize, columnCount, cells }: ContactSheet,
  renderCabin: RenderCabin,
): Promise<Sharp> {
  const columnWidth = cellSize.width + GAP_PIXELS;
  const rowHeight = cellSize.height + LABEL_HEIGHT_PIXELS;
  const overlays: OverlayOptions[] = [];
  for (const [index, { label, values, ...view }] of cells.entries()) {
    const image = await renderCabin({ ...view, ...cellSize, design: createDesign(values) });
    const left = (index % columnCount) * columnWidth;
    const top = Math.floor(index / columnCount) * rowHeight;
    overlays.push(
      { input: await image.toBuffer(), left, top },
      { input: drawLabel(label, cellSize.width), left, top: top + cellSize.height },
    );
  }
  const size = {
    width: columnCount * columnWidth,
    height: Math.ceil(cells.length / columnCount) * rowHeight,
  };
  return sharp({ create: { ...size, channels: 3, background: 'black' } }).composite(overlays);
}
