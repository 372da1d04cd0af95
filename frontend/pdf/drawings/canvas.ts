import { formatLengthValue } from '@/domain/cabin/lengths';
import { type Circle, getHeight, getWidth, type Point, type Rectangle } from '@/domain/cabinLayout/shapes';
import type { FinishSchedule, SchedulePart } from '@/domain/quotation/finishSchedule';
import type { LengthUnits } from '@/types/design';

import { type Content, html, type Markup } from '../markup';
import { DRAWING_MARGIN_PX, PX_PER_PAPER_MM } from './scale';

/** A class of the drawings' style sheet. A shape without one is a thin outline. */
type ShapeStyle = 'section' | 'opening' | 'fitting' | 'glass' | 'light' | 'movement';

interface Dimensions {
  /** Its width is dimensioned below the drawing. */
  bottom?: Pick<Rectangle, 'left' | 'right'> | null;
  /** Its height is dimensioned to the right of the drawing. */
  right?: Pick<Rectangle, 'bottom' | 'top'> | null;
}

/** Draws SVG at one scale from cabin layout coordinates: millimetres, with y upward. */
export interface Canvas {
  drawRectangle(rectangle: Rectangle, style?: ShapeStyle): Markup;
  drawCircle(circle: Circle, style?: ShapeStyle): Markup;
  drawPolyline(points: Point[], style?: ShapeStyle): Markup;
  /** Outlines `rectangles` and tints them with the colour of `part`. */
  drawFinish(rectangles: Rectangle[], part: SchedulePart): Markup;
  drawKey(center: Point, part: SchedulePart): Markup;
  /** Returns the `svg` element. `outline` starts at the origin, and is dimensioned at the top and left. */
  composeDrawing(outline: Rectangle, shapes: Content, dimensions: Dimensions): Markup;
}

const TINT_OPACITY = 0.22;
const KEY_RADIUS_PX = 8.5;
const KEY_BASELINE_PX = 3.4;
const TICK_PX = 2.5;
const LABEL_GAP_PX = 4;
// A label is above or to the left of its line, so the bottom and right lines leave room for it.
const DIMENSION_OFFSETS_PX = { top: -11, left: -11, bottom: 27, right: 21 };

export function createCanvas(scaleDenominator: number, units: LengthUnits, schedule: FinishSchedule): Canvas {
  const toPx = (lengthMm: number): number => (lengthMm / scaleDenominator) * PX_PER_PAPER_MM;
  // A rear wall without a row of its own belongs to the walls' row.
  const resolvePart = (part: SchedulePart): SchedulePart =>
    part === 'rearWall' && !schedule.keys.rearWall ? 'wall' : part;

  function drawRectangle(rectangle: Rectangle, style?: ShapeStyle): Markup {
    const [x, y] = [toPx(rectangle.left), -toPx(rectangle.top)];
    const [width, height] = [toPx(getWidth(rectangle)), toPx(getHeight(rectangle))];
    return html`<rect class="${style}" x="${x}" y="${y}" width="${width}" height="${height}" />`;
  }

  /** Draws a horizontal line at `y`; a rotation of -90° makes it a vertical line at that x. */
  function drawDimension(startMm: number, endMm: number, y: number, rotationDegrees: 0 | -90): Markup {
    const [start, end] = [toPx(startMm), toPx(endMm)];
    const ticks = [start, end].map(
      (x) => html`<line x1="${x - TICK_PX}" y1="${y + TICK_PX}" x2="${x + TICK_PX}" y2="${y - TICK_PX}" />`,
    );
    const label = formatLengthValue(endMm - startMm, units);
    return html`<g class="dimension" transform="rotate(${rotationDegrees})">
      <line x1="${start}" y1="${y}" x2="${end}" y2="${y}" />
      ${ticks}
      <text x="${(start + end) / 2}" y="${y - LABEL_GAP_PX}">${label}</text>
    </g>`;
  }

  return {
    drawRectangle,

    drawCircle({ x, y, radius }, style) {
      return html`<circle class="${style}" cx="${toPx(x)}" cy="${-toPx(y)}" r="${toPx(radius)}" />`;
    },

    drawPolyline(points, style) {
      const coordinates = points.map(({ x, y }) => [toPx(x), ',', -toPx(y), ' ']);
      return html`<polyline class="${style}" points="${coordinates}" />`;
    },

    drawFinish(rectangles, part) {
      const row = [...schedule.surfaces, ...schedule.fittings].find((row) => row.part === resolvePart(part));
      return html`<g fill="${row?.swatch?.color ?? 'none'}" fill-opacity="${TINT_OPACITY}">
        ${rectangles.map((rectangle) => drawRectangle(rectangle))}
      </g>`;
    },

    drawKey({ x, y }, part) {
      return html`<g class="marker" transform="translate(${toPx(x)} ${-toPx(y)})">
        <circle r="${KEY_RADIUS_PX}" />
        <text y="${KEY_BASELINE_PX}">${schedule.keys[resolvePart(part)]}</text>
      </g>`;
    },

    composeDrawing(outline, shapes, { bottom, right }) {
      const margin = DRAWING_MARGIN_PX;
      const offsets = DIMENSION_OFFSETS_PX;
      const [width, height] = [toPx(outline.right), toPx(outline.top)];
      const dimensionLines = [
        drawDimension(0, outline.right, offsets.top - height, 0),
        drawDimension(0, outline.top, offsets.left, -90),
        bottom && drawDimension(bottom.left, bottom.right, offsets.bottom, 0),
        right && drawDimension(right.bottom, right.top, offsets.right + width, -90),
      ];
      return html`<svg
        width="${width + 2 * margin.horizontal}"
        height="${height + margin.top + margin.bottom}"
      >
        <g transform="translate(${margin.horizontal} ${margin.top + height})">${shapes}${dimensionLines}</g>
      </svg>`;
    },
  };
}
