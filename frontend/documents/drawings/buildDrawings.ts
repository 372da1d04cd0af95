import sortBy from 'lodash/sortBy';
import upperFirst from 'lodash/upperFirst';

import { MM_PER_INCH } from '@/domain/cabin/lengths';
import { insetRectangle } from '@/domain/cabinLayout/shapes';
import { WALL_NAMES } from '@/domain/cabinLayout/types';

import { drawElevation } from './elevation';
import { drawCeilingPlan, drawFloorPlan, ELEVATION_NUMBERS } from './plans';
import { computeBounds, flattenShapes } from './shapes';
import type { Drawing, DrawingContext, ShapeTree } from './types';
import { PX_PER_INCH } from '../pdf/pageSetup';

// Covers half of the widest stroke.
const BOUNDS_MARGIN_PX = 2;

export function computeMmPerPx(scaleDenominator: number): number {
  return (scaleDenominator * MM_PER_INCH) / PX_PER_INCH;
}

/** Returns both plans and the four elevations in number order. The PDF and the DXF both draw these shapes. */
export function buildDrawings(context: DrawingContext): Drawing[] {
  function buildDrawing(number: number, title: string, tree: ShapeTree): Drawing {
    const shapes = flattenShapes(tree);
    return {
      number,
      title,
      shapes,
      bounds: insetRectangle(computeBounds(shapes), -BOUNDS_MARGIN_PX * context.mmPerPx),
    };
  }

  const elevations = WALL_NAMES.map((wallName) =>
    buildDrawing(
      ELEVATION_NUMBERS[wallName],
      `${upperFirst(wallName)} wall`,
      drawElevation(context, wallName),
    ),
  );
  return [
    buildDrawing(1, 'Plan', drawFloorPlan(context)),
    buildDrawing(2, 'Reflected ceiling plan', drawCeilingPlan(context)),
    ...sortBy(elevations, 'number'),
  ];
}
