import mapValues from 'lodash/mapValues';
import type { Matrix4 } from 'three';

import {
  HANDRAIL_HEIGHT_MM,
  HANDRAIL_OFFSET_MM,
  HANDRAIL_SECTIONS,
  listCenterLinePoints,
} from '@/domain/cabinLayout/handrails';
import type { Circle, PathPoint } from '@/domain/cabinLayout/shapes';
import type { HandrailEnd, HandrailLayout } from '@/domain/cabinLayout/types';
import type { WallSide } from '@/types/design';

import { defineShape, type Part } from './part';
import type { PartBuilder, ShapeWriter } from '../geometry/partBuilder';
import { createSlabProfile } from '../geometry/profiles';
import { addDisc, addRing } from '../geometry/shapes';
import { addTube, addTubeCap, createSection } from '../geometry/tube';

interface WallHandrails {
  handrails: HandrailLayout[];
  style: keyof typeof HANDRAIL_SECTIONS;
}

const SECTIONS = mapValues(HANDRAIL_SECTIONS, createSection);
// A wall plate stands in front of the deepest panel profile.
const WALL_PLATE = { depthMm: 12, bevelMm: 2 };
const WALL_PLATE_PROFILE = createSlabProfile(WALL_PLATE.depthMm, WALL_PLATE.depthMm, WALL_PLATE.bevelMm);
const RETURN_PLATE_RADIUS_MM = 32;
const STEM_RADIUS_MM = 8;

function addWallPlate(writer: ShapeWriter, plate: Circle): void {
  addRing(writer, plate, WALL_PLATE_PROFILE);
  addDisc(writer, { ...plate, radius: plate.radius - WALL_PLATE.bevelMm / 2 }, WALL_PLATE.depthMm);
}

/** A round plate with a stem that ends at `stemDepthMm`. */
export function addBracket(writer: ShapeWriter, plate: Circle, stemDepthMm: number): void {
  addWallPlate(writer, plate);
  addRing(writer, { ...plate, radius: STEM_RADIUS_MM }, [
    { insetMm: 0, depthMm: WALL_PLATE.depthMm, tiltDegrees: 90, shade: 0.6 },
    { insetMm: 0, depthMm: stemDepthMm, tiltDegrees: 90 },
  ]);
}

function buildHandrails(builder: PartBuilder, { handrails, style }: WallHandrails): void {
  const writer = builder.getWriter('trim');
  const addEnd = (end: HandrailEnd, point: PathPoint | undefined, direction: -1 | 1): void => {
    if (point && end === 'return') {
      addWallPlate(writer, { x: point.x, y: HANDRAIL_HEIGHT_MM, radius: RETURN_PLATE_RADIUS_MM });
    } else if (point) {
      // The cap shows when a cut-away hides the adjoining wall and its half of the corner.
      addTubeCap(writer, point, HANDRAIL_HEIGHT_MM, SECTIONS[style], direction);
    }
  };
  for (const handrail of handrails) {
    const path = listCenterLinePoints(handrail);
    addTube(writer, path, HANDRAIL_HEIGHT_MM, SECTIONS[style]);
    addEnd(handrail.leftEnd, path.at(0), -1);
    addEnd(handrail.rightEnd, path.at(-1), 1);
    for (const plate of handrail.brackets) {
      addBracket(writer, plate, HANDRAIL_OFFSET_MM);
    }
  }
}

export function createHandrailPart(side: WallSide, handrails: WallHandrails, placement: Matrix4): Part {
  return {
    name: `${side}Handrail`,
    group: `${side}Fittings`,
    placement,
    shape: defineShape(buildHandrails, handrails),
  };
}
