import { getHeight, getWidth, type Point } from '@/domain/cabinLayout/shapes';

import { html, type Markup } from './markup';
import type { Drawing, Shape } from '../drawings/types';

// From the middle of a digit to its baseline. WebKit and Chromium disagree on `dominant-baseline`.
const BASELINE_OFFSET_EM = 0.35;

/** Renders `drawing` at the scale that `mmPerPx` gives. */
export function renderSvg({ shapes, bounds }: Drawing, mmPerPx: number): Markup {
  const toPaper = ({ x, y }: Point): Point => ({
    x: (x - bounds.left) / mmPerPx,
    y: (bounds.top - y) / mmPerPx,
  });

  function renderShape(shape: Shape): Markup {
    if (shape.type === 'polyline') {
      const points = shape.points.map(toPaper).map(({ x, y }) => [x, ',', y, ' ']);
      const tint = shape.tint && html`data-tinted fill="${shape.tint}"`;
      return shape.isClosed
        ? html`<polygon class="${shape.layer}" points="${points}" ${tint} />`
        : html`<polyline class="${shape.layer}" points="${points}" />`;
    }
    const { x, y } = toPaper(shape);
    if (shape.type === 'circle') {
      return html`<circle class="${shape.layer}" cx="${x}" cy="${y}" r="${shape.radius / mmPerPx}" />`;
    }
    const fontSizePx = shape.fontSizeMm / mmPerPx;
    return html`<text
      class="${shape.layer}"
      transform="translate(${x} ${y}) rotate(${shape.isVertical ? -90 : 0})"
      y="${fontSizePx * BASELINE_OFFSET_EM}"
      font-size="${fontSizePx}"
      text-anchor="${shape.anchor}"
      >${shape.text}</text
    >`;
  }

  return html`<svg width="${getWidth(bounds) / mmPerPx}" height="${getHeight(bounds) / mmPerPx}">
    ${shapes.map(renderShape)}
  </svg>`;
}
