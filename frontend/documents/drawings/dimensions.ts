import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import { formatLengthValue } from '@/domain/cabin/lengths';
import { getWidth, listSpans, type Point, type Rectangle, type Span } from '@/domain/cabinLayout/shapes';

import { estimateTextWidth } from '../textMetrics';
import { drawText, FONT_SIZE_PX } from './annotations';
import { drawLine } from './shapes';
import type { DrawingContext, ShapeTree } from './types';

export interface DimensionChain {
  /** The coordinates between which lengths are stated, in any order. */
  stopsMm: number[];
  suffix?: string;
}

export interface Level {
  heightMm: number;
  label: string;
}

interface DimensionLabel extends Span {
  text: string;
  /** 1 is above the line as the text is read, and -1 below it. */
  lane: 1 | -1;
}

const LANES = [1, -1] as const;
const CHAIN_PITCH_PX = 21;
const TICK_PX = 2.5;
const LABEL_OFFSET_PX = 6;
const LABEL_GAP_PX = 2;
const LEVEL = { lineLengthPx: 6, labelOffsetPx: 13, pitchPx: 10 };

/**
 * A label that is too long for the first or last span goes beyond that end. One that would touch its
 * neighbour changes lane, or is omitted; the panel schedule has every size.
 */
function placeLabels({ units, mmPerPx }: DrawingContext, spans: Span[], suffix: string): DimensionLabel[] {
  const labels: DimensionLabel[] = [];
  spans.forEach((span, index) => {
    const text = formatLengthValue(getWidth(span), units) + suffix;
    const lengthMm = (estimateTextWidth(text, FONT_SIZE_PX) + LABEL_GAP_PX) * mmPerPx;
    const overhangMm = Math.max(0, lengthMm - getWidth(span)) / 2;
    const shiftMm = (index === spans.length - 1 ? overhangMm : 0) - (index === 0 ? overhangMm : 0);
    const left = (span.left + span.right - lengthMm) / 2 + shiftMm;
    const lane = LANES.find((candidate) =>
      labels.every((label) => label.lane !== candidate || label.right <= left),
    );
    if (lane) {
      labels.push({ text, lane, left, right: left + lengthMm });
    }
  });
  return labels;
}

/** Draws `chains` beside one edge of `outline`, the first nearest to it. */
export function drawDimensions(
  context: DrawingContext,
  outline: Rectangle,
  edge: keyof Rectangle,
  chains: DimensionChain[],
): ShapeTree {
  const { mmPerPx } = context;
  const isVertical = edge === 'left' || edge === 'right';
  const outwardSign = edge === 'top' || edge === 'right' ? 1 : -1;
  const tickMm = TICK_PX * mmPerPx;

  return chains.map(({ stopsMm, suffix = '' }, index) => {
    const stops = sortBy(uniq(stopsMm));
    const lineMm = outline[edge] + outwardSign * (index + 1) * CHAIN_PITCH_PX * mmPerPx;
    const toPoint = (alongMm: number, aboveMm: number): Point =>
      isVertical ? { x: lineMm - aboveMm, y: alongMm } : { x: alongMm, y: lineMm + aboveMm };
    return [
      drawLine(
        'dimension',
        stops.map((stop) => toPoint(stop, 0)),
      ),
      stops.map((stop) => [
        drawLine('dimension', [toPoint(stop - tickMm, -tickMm), toPoint(stop + tickMm, tickMm)]),
        drawLine('dimension', [toPoint(stop, -tickMm), toPoint(stop, tickMm)]),
      ]),
      placeLabels(context, listSpans(stops), suffix).map(({ text, lane, left, right }) =>
        drawText(context, 'dimension', text, {
          ...toPoint((left + right) / 2, lane * LABEL_OFFSET_PX * mmPerPx),
          isVertical,
        }),
      ),
    ];
  });
}

/** States heights above the floor to the right of `outline`. A label moves up to clear the one below it. */
export function drawLevels(context: DrawingContext, outline: Rectangle, levels: Level[]): ShapeTree {
  const { units, mmPerPx } = context;
  const toPoint = (offsetPx: number, y: number): Point => ({ x: outline.right + offsetPx * mmPerPx, y });
  let labelY = -Infinity;
  return sortBy(levels, 'heightMm').map(({ heightMm, label }) => {
    labelY = Math.max(heightMm, labelY + LEVEL.pitchPx * mmPerPx);
    const leaderEnd = toPoint(LEVEL.labelOffsetPx - LABEL_GAP_PX, labelY);
    const text = `${formatLengthValue(heightMm, units)} ${label}`;
    return [
      drawLine('dimension', [toPoint(0, heightMm), toPoint(LEVEL.lineLengthPx, heightMm), leaderEnd]),
      drawText(context, 'dimension', text, { ...toPoint(LEVEL.labelOffsetPx, labelY), anchor: 'start' }),
    ];
  });
}
