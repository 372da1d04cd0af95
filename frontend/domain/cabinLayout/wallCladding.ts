import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import {
  createGrid,
  createRectangle,
  divideEvenly,
  getWidth,
  listSpans,
  subtractRectangles,
  subtractSpan,
  type Rectangle,
  type Span,
} from './shapes';
import type { WallLayout } from './types';
import { SKIRTING_HEIGHT_MM } from './wallGeometry';
import type { WallPattern } from './wallPatterns';

/** A wall and the fittings around which its cladding is cut, in elevation coordinates. */
export interface CladdingInput {
  outline: Rectangle;
  mirror: Rectangle | null;
  /** The control panel's full-height strip. */
  bay: Span | null;
  flushControlPanel: Rectangle | null;
}

const INLAY_HALF_WIDTH_MM = 7;
const JOINT_SNAP_FRACTION = 0.15;
const GLAZING_FRAME_WIDTH_MM = 55;
const MAX_PANE_WIDTH_MM = 1500;

/** Moves joints that are near a side of `mirror` onto it, so that the mirror leaves no narrow offcut. */
function snapToMirror(columnEdges: number[], { outline, mirror }: CladdingInput): number[] {
  const [startMm = 0] = columnEdges;
  const endMm = columnEdges.at(-1) ?? 0;
  if (!mirror || mirror.right <= startMm || mirror.left >= endMm) {
    return columnEdges;
  }
  const snapDistanceMm = getWidth(outline) * JOINT_SNAP_FRACTION;
  const joints = columnEdges
    .slice(1, -1)
    .map((x) => [mirror.left, mirror.right].find((edge) => Math.abs(edge - x) < snapDistanceMm) ?? x);
  return uniq([startMm, ...joints, endMm]);
}

function listInlays(
  { inlayDirection }: WallPattern,
  area: Rectangle,
  columnEdges: number[],
  rowEdges: number[],
): Rectangle[] {
  switch (inlayDirection) {
    case 'none':
      return [];
    case 'vertical':
      return columnEdges
        .slice(1, -1)
        .map((x) => ({ ...area, left: x - INLAY_HALF_WIDTH_MM, right: x + INLAY_HALF_WIDTH_MM }));
    case 'horizontal':
      return rowEdges
        .slice(1, -1)
        .map((y) => ({ ...area, bottom: y - INLAY_HALF_WIDTH_MM, top: y + INLAY_HALF_WIDTH_MM }));
  }
}

/** Returns the panel behind a plate; a flush control panel fills its bay itself. */
function listBayPanels({ outline, bay, flushControlPanel }: CladdingInput): Rectangle[] {
  return bay && !flushControlPanel
    ? [createRectangle(bay.left, SKIRTING_HEIGHT_MM, bay.right, outline.top)]
    : [];
}

export function computePaneling(wall: CladdingInput, pattern: WallPattern): Partial<WallLayout> {
  const { outline, mirror, bay } = wall;
  const rowEdges = pattern.computeRowEdges(outline.top);
  const sections = subtractSpan(outline, bay).map((span) => {
    const columnEdges = snapToMirror(pattern.computeColumnEdges(span, getWidth(outline)), wall);
    const area = createRectangle(span.left, SKIRTING_HEIGHT_MM, span.right, outline.top);
    return {
      panels: createGrid(columnEdges, rowEdges),
      inlays: listInlays(pattern, area, columnEdges, rowEdges),
    };
  });
  const panels = [...sections.flatMap((section) => section.panels), ...listBayPanels(wall)];
  return {
    skirting: { ...outline, top: SKIRTING_HEIGHT_MM },
    panels: sortBy(subtractRectangles(panels, [mirror]), (panel) => panel.left),
    panelProfile: pattern.panelProfile,
    inlays: subtractRectangles(
      sections.flatMap((section) => section.inlays),
      [mirror],
    ),
  };
}

/** The joints and skirting of an existing wall are unknown, so it is one plain area. */
export function computeExistingCladding({
  outline,
  mirror,
  flushControlPanel,
}: CladdingInput): Partial<WallLayout> {
  return { panels: subtractRectangles([outline], [mirror, flushControlPanel]) };
}

/** Divides `span` into panes, with a post at each end and between them. A mirror replaces the inner posts. */
function listPaneSpans(span: Span, hasMirror: boolean): Span[] {
  const paneCount = hasMirror ? 1 : Math.ceil(getWidth(span) / MAX_PANE_WIDTH_MM);
  return listSpans(divideEvenly(span.left, span.right - GLAZING_FRAME_WIDTH_MM, paneCount)).map(
    ({ left, right }) => ({ left: left + GLAZING_FRAME_WIDTH_MM, right }),
  );
}

/** The frame's bottom rail is as high as the skirting of a paneled wall. */
export function computeGlazing(wall: CladdingInput): Partial<WallLayout> {
  const { outline, mirror, bay, flushControlPanel } = wall;
  const panes = subtractSpan(outline, bay)
    .flatMap((span) => listPaneSpans(span, mirror !== null))
    .map(({ left, right }) =>
      createRectangle(left, SKIRTING_HEIGHT_MM, right, outline.top - GLAZING_FRAME_WIDTH_MM),
    );
  const trimPanels = listBayPanels(wall);
  return {
    panes: subtractRectangles(panes, [mirror]),
    trimPanels,
    frame: subtractRectangles([outline], [...panes, ...trimPanels, flushControlPanel, mirror]),
  };
}
