import { getPlateOutline } from '@/domain/cabinLayout/controlPanel';
import {
  getHeight,
  insetRectangle,
  subtractRectangle,
  type Circle,
  type Rectangle,
} from '@/domain/cabinLayout/shapes';
import type { WallLayout } from '@/domain/cabinLayout/types';
import { WALL_SIDES } from '@/domain/design/walls';

import type { PartBuilder, ShapeWriter } from '../geometry/partBuilder';
import { createHaloProfile } from '../geometry/profiles';
import { addPanel, addRing } from '../geometry/shapes';
import { isMirrorFinish } from '../materials/materialPresets';
import { defineShape, type Part } from '../parts/part';
import type { SceneState } from '../sceneState';

interface ShadowStyle {
  opacity: number;
  /** How far below its caster the shadow lies. */
  dropMm: number;
  penumbraMm: number;
}

const HANDRAIL_SHADOW: ShadowStyle = { opacity: 0.2, dropMm: 95, penumbraMm: 150 };
const BUMPER_SHADOW: ShadowStyle = { opacity: 0.4, dropMm: 26, penumbraMm: 70 };
const PLATE_SHADOW: ShadowStyle = { opacity: 0.36, dropMm: 14, penumbraMm: 50 };
const BRACKET_SHADOW: ShadowStyle = { opacity: 0.36, dropMm: 6, penumbraMm: 36 };
/** In front of the deepest panel profile, and behind the faces of the fittings. */
const SHADOW_DEPTH_MM = 9;
/** The visible part of a penumbra, by which a rail's shadow is shortened at each end. */
const VISIBLE_PENUMBRA_FRACTION = 0.5;

/** Elevation coordinates. */
interface ShadowCasters extends Pick<WallLayout, 'mirror' | 'bumperRails'> {
  handrails: Rectangle[];
  brackets: Circle[];
  plate: Rectangle | null;
}

function getShadowWriter(builder: PartBuilder, { opacity }: ShadowStyle): ShapeWriter {
  // The overlay shader cubes the tint.
  const level = Math.cbrt(opacity);
  return builder.getWriter('shadow', { tint: [level, level, level] });
}

function addShadow(builder: PartBuilder, caster: Rectangle, style: ShadowStyle): void {
  const outline = { ...caster, bottom: caster.bottom - style.dropMm, top: caster.top - style.dropMm };
  addPanel(getShadowWriter(builder, style), outline, createHaloProfile(style.penumbraMm, SHADOW_DEPTH_MM));
}

function addRailShadow(
  builder: PartBuilder,
  rail: Rectangle,
  mirror: Rectangle | null,
  style: ShadowStyle,
): void {
  const marginMm = style.penumbraMm * VISIBLE_PENUMBRA_FRACTION;
  for (const section of subtractRectangle(rail, mirror)) {
    const { left, right } = insetRectangle(section, marginMm);
    if (left < right && getHeight(section) === getHeight(rail)) {
      addShadow(builder, { ...section, left, right }, style);
    }
  }
}

function buildShadows(builder: PartBuilder, casters: ShadowCasters): void {
  casters.handrails.forEach((rail) => addRailShadow(builder, rail, casters.mirror, HANDRAIL_SHADOW));
  casters.bumperRails.forEach((rail) => addRailShadow(builder, rail, casters.mirror, BUMPER_SHADOW));
  for (const { x, y, radius } of casters.brackets) {
    const { dropMm, penumbraMm } = BRACKET_SHADOW;
    const circle = { x, y: y - dropMm, radius: radius - dropMm };
    addRing(getShadowWriter(builder, BRACKET_SHADOW), circle, createHaloProfile(penumbraMm, SHADOW_DEPTH_MM));
  }
  if (casters.plate) {
    addShadow(builder, casters.plate, PLATE_SHADOW);
  }
}

/** Translucent halos behind the fittings. Glass and mirror finishes scatter no light, so they show no shadow. */
export function listContactShadowParts({ layout, placements }: SceneState): Part[] {
  const sides = WALL_SIDES.filter(
    (side) => layout.walls[side].kind === 'paneled' && !isMirrorFinish(layout.cabin.walls[side]),
  );
  return sides.map((side) => {
    const { mirror, bumperRails, handrails } = layout.walls[side];
    const shape = defineShape(buildShadows, {
      mirror,
      bumperRails,
      handrails: handrails.map((handrail) => handrail.outline),
      brackets: handrails.flatMap((handrail) => handrail.brackets),
      plate: getPlateOutline(layout.walls[side]),
    });
    return { name: `${side}Shadows`, group: side, placement: placements[side], shape };
  });
}
