import type { Matrix4 } from 'three';

import { HANDRAIL_OFFSET_MM, HANDRAIL_SECTIONS, listHandrailBrackets } from '@/domain/cabinLayout/fittings';
import type { Circle, Rectangle } from '@/domain/cabinLayout/shapes';
import type { WallSide } from '@/domain/cabinLayout/types';

import { defineShape, type Part } from './part';
import type { PartBuilder, ShapeWriter } from '../geometry/partBuilder';
import { createRodProfile, createSlabProfile, type Profile } from '../geometry/profiles';
import { addPanel, addRing } from '../geometry/shapes';

type HandrailSection = keyof typeof HANDRAIL_SECTIONS;

interface Handrail {
  outline: Rectangle;
  section: HandrailSection;
}

const BRACKET = { plateDepthMm: 12, stemRadiusMm: 8 };
const FLAT_BEVEL_MM = 5;

function createFlatBarProfile(): Profile {
  const { heightMm, depthMm } = HANDRAIL_SECTIONS.flat;
  const backDepthMm = HANDRAIL_OFFSET_MM - depthMm / 2;
  // The back face shows in the mirror.
  return [
    { insetMm: heightMm / 2, depthMm: backDepthMm, tiltDegrees: 180 },
    { insetMm: 0, depthMm: backDepthMm, tiltDegrees: 180 },
    ...createSlabProfile(backDepthMm + depthMm, depthMm, FLAT_BEVEL_MM),
  ];
}

const BAR_PROFILES: Record<HandrailSection, Profile> = {
  round: createRodProfile(HANDRAIL_SECTIONS.round.heightMm / 2, HANDRAIL_OFFSET_MM),
  flat: createFlatBarProfile(),
};

/** A round plate with a stem that ends at `stemDepthMm`. */
export function addBracket(writer: ShapeWriter, plate: Circle, stemDepthMm: number): void {
  const stemInsetMm = plate.radius - BRACKET.stemRadiusMm;
  addRing(writer, plate, [
    ...createSlabProfile(BRACKET.plateDepthMm, BRACKET.plateDepthMm, 2),
    { insetMm: stemInsetMm, depthMm: BRACKET.plateDepthMm, tiltDegrees: 45, shade: 0.6 },
    { insetMm: stemInsetMm, depthMm: stemDepthMm, tiltDegrees: 90 },
  ]);
}

function buildHandrail(builder: PartBuilder, { outline, section }: Handrail): void {
  const writer = builder.getWriter('trim');
  addPanel(writer, outline, BAR_PROFILES[section]);
  for (const plate of listHandrailBrackets(outline)) {
    addBracket(writer, plate, HANDRAIL_OFFSET_MM);
  }
}

export function createHandrailPart(side: WallSide, handrail: Handrail, placement: Matrix4): Part {
  const group = `${side}Fittings` as const;
  return { name: `${side}Handrail`, group, placement, shape: defineShape(buildHandrail, handrail) };
}
