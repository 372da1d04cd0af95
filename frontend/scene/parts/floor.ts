import range from 'lodash/range';
import type { Matrix4, Vector3Tuple } from 'three';

import {
  getCenter,
  insetRectangle,
  subtractRectangle,
  type Circle,
  type Point,
} from '@/domain/cabinLayout/shapes';
import type { FloorLayout } from '@/domain/cabinLayout/types';

import { defineShape, type Part } from './part';
import { addShell, SHELL_THICKNESS_MM } from './shell';
import type { PartBuilder } from '../geometry/partBuilder';
import type { Profile } from '../geometry/profiles';
import { addFrame, addPlane, addPolygon, addRing } from '../geometry/shapes';

const INLAY_DEPTH_MM = 1.5;
const DIVIDER_WIDTH_MM = 7;
/** Turns the black inlay stone brown. */
const BROWN_TINT: Vector3Tuple = [11, 5, 2.2];
const STAR_POINT_COUNT = 8;
/** Fractions of the medallion's radius. */
const MEDALLION = {
  blackRingInset: 0.05,
  brownRingInset: 0.12,
  longPoint: 0.86,
  shortPoint: 0.6,
  notch: 0.25,
};

function createBandProfile(startInsetMm: number, endInsetMm: number): Profile {
  return [startInsetMm, endInsetMm].map((insetMm) => ({ insetMm, depthMm: INLAY_DEPTH_MM }));
}

function addMedallion(builder: PartBuilder, circle: Circle): void {
  const blackWriter = builder.getWriter('floorInlay');
  const brownWriter = builder.getWriter('floorInlay', { tint: BROWN_TINT });
  const blackInsetMm = circle.radius * MEDALLION.blackRingInset;
  addRing(blackWriter, circle, createBandProfile(0, blackInsetMm));
  addRing(brownWriter, circle, createBandProfile(blackInsetMm, circle.radius * MEDALLION.brownRingInset));

  const computeStarPoint = (pointIndex: number, radiusFraction: number): Point => {
    const angle = (2 * Math.PI * pointIndex) / STAR_POINT_COUNT;
    const radius = circle.radius * radiusFraction;
    return { x: circle.x + radius * Math.cos(angle), y: circle.y + radius * Math.sin(angle) };
  };
  for (const index of range(STAR_POINT_COUNT)) {
    const tip = computeStarPoint(index, index % 2 === 0 ? MEDALLION.longPoint : MEDALLION.shortPoint);
    addPolygon(blackWriter, [circle, computeStarPoint(index - 0.5, MEDALLION.notch), tip], INLAY_DEPTH_MM);
    addPolygon(brownWriter, [circle, tip, computeStarPoint(index + 0.5, MEDALLION.notch)], INLAY_DEPTH_MM);
  }
}

function buildFloor(builder: PartBuilder, { outline, field, borderWidthMm, medallion }: FloorLayout): void {
  addShell(builder, insetRectangle(outline, -SHELL_THICKNESS_MM));
  addPlane(builder.getWriter('floor', { textureOrigin: getCenter(field) }), field, 0);
  if (borderWidthMm > 0) {
    for (const strip of subtractRectangle(outline, field)) {
      addPlane(builder.getWriter('floorInlay'), strip, 0);
    }
    addFrame(
      builder.getWriter('trim'),
      field,
      createBandProfile(-DIVIDER_WIDTH_MM / 2, DIVIDER_WIDTH_MM / 2),
    );
  }
  if (medallion) {
    addMedallion(builder, medallion);
  }
}

export function createFloorPart(floor: FloorLayout, placement: Matrix4): Part {
  return { name: 'floor', group: 'floor', placement, shape: defineShape(buildFloor, floor) };
}
