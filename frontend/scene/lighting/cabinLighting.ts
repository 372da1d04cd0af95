import { Color, type Vector2Tuple, type Vector4Tuple } from 'three';

import { HANDRAIL_HEIGHT_MM, HANDRAIL_OFFSET_MM } from '@/domain/cabinLayout/handrails';
import {
  createCenteredRectangle,
  getArea,
  insetRectangle,
  type Point,
  type Rectangle,
} from '@/domain/cabinLayout/shapes';
import type { CabinLayout, CeilingLayout, CeilingStyle } from '@/domain/cabinLayout/types';
import type { CabinDesign } from '@/types/design';

import { METERS_PER_MM } from '../units';
import { getLampColor, UNLIT_AMBIENT_COLOR } from './lampColors';
import { packDownlights, WIDE_BEAM_COSINES, type RoomValues } from './room';

/** Relative intensities for a cabin of REFERENCE_AREA_MM2. */
interface LightingScheme {
  ambient: number;
  downlight?: number;
  area?: number;
  cove?: number;
  beamCosines?: Vector2Tuple;
}

const LIGHTING_SCHEMES: Record<CeilingStyle, LightingScheme> = {
  fourDownlights: { ambient: 0.56, downlight: 0.85, area: 0.4 },
  sixDownlights: { ambient: 0.56, downlight: 0.62, area: 0.4 },
  pinSpots: { ambient: 0.36, downlight: 0.85, beamCosines: [0.8, 0.9] },
  fullLightPanel: { ambient: 0.86, area: 1.7 },
  framedLightPanel: { ambient: 0.68, area: 7 },
  cove: { ambient: 0.66, area: 0.25, cove: 1.6 },
  linearStrips: { ambient: 0.66, area: 3.6 },
  haloRing: { ambient: 0.7, area: 5.4 },
  backlitScreen: { ambient: 0.68, area: 2.2 },
  starlight: { ambient: 0.44, area: 0.2, cove: 1.3 },
  backlitPrint: { ambient: 0.8, area: 2.6 },
};

const REFERENCE_AREA_MM2 = 1100 * 1400;
const AMBIENT_NEUTRALITY = 0.3;
const FLOOR_BOUNCE = { intensity: 0.5, floorColorWeight: 0.4 };
/** A ceiling without a luminous surface scatters light from its body, inset by this distance. */
const SCATTER_INSET_MM = 120;
const HANDRAIL_SHADOW_STRENGTHS = { downlights: 0.6, diffuse: 0.36 };

function convertPlanToWorld({ x, y }: Point, plan: Rectangle): Vector2Tuple {
  return [(x - plan.right / 2) * METERS_PER_MM, (plan.top / 2 - y) * METERS_PER_MM];
}

/** One rectangle stands for all luminous surfaces of the ceiling. */
function computeAreaLight({ lightPanels, lightRing, body }: CeilingLayout): Rectangle {
  if (lightRing) {
    return createCenteredRectangle(lightRing, 2 * lightRing.radius, 2 * lightRing.radius);
  }
  const [firstPanel] = lightPanels;
  if (!firstPanel) {
    return insetRectangle(body, SCATTER_INSET_MM);
  }
  return { ...firstPanel, right: Math.max(...lightPanels.map((panel) => panel.right)) };
}

function computeAreaLightBounds(ceiling: CeilingLayout): Vector4Tuple {
  const { left, bottom, right, top } = computeAreaLight(ceiling);
  return [
    ...convertPlanToWorld({ x: left, y: top }, ceiling.outline),
    ...convertPlanToWorld({ x: right, y: bottom }, ceiling.outline),
  ];
}

function computeHandrailShadow({ walls, floor, ceiling }: CabinLayout): Partial<RoomValues> {
  const { right, top: rearY } = insetRectangle(floor.outline, HANDRAIL_OFFSET_MM);
  const leftEndY = walls.left.handrails[0]?.outline.left ?? rearY;
  const rightRail = walls.right.handrails.at(-1);
  const rightEndY = rightRail ? floor.outline.top - rightRail.outline.right : rearY;
  const strength = HANDRAIL_SHADOW_STRENGTHS[ceiling.downlights.length > 0 ? 'downlights' : 'diffuse'];
  const toWorld = (y: number): Vector2Tuple => convertPlanToWorld({ x: right, y }, floor.outline);
  return {
    handrailPlan: [...toWorld(rearY), toWorld(leftEndY)[1], toWorld(rightEndY)[1]],
    handrailSection: [HANDRAIL_HEIGHT_MM * METERS_PER_MM, walls.rear.handrails.length > 0 ? strength : 0],
  };
}

export function computeCabinLighting(design: CabinDesign, layout: CabinLayout): Partial<RoomValues> {
  if (!design.lightsOn) {
    return {
      ...packDownlights([]),
      ambientColor: new Color(...UNLIT_AMBIENT_COLOR),
      floorBounceColor: new Color('black'),
      lampIntensities: [0, 0, 0],
      handrailSection: [0, 0],
    };
  }

  const { ceiling } = layout;
  const {
    ambient,
    downlight = 0,
    area = 0,
    cove = 0,
    beamCosines = WIDE_BEAM_COSINES,
  } = LIGHTING_SCHEMES[ceiling.style];
  // Keeps the exposure across sizes: the number of downlights is fixed, while a luminous surface grows.
  const sizeFactor = Math.cbrt(getArea(ceiling.outline) / REFERENCE_AREA_MM2);
  const ambientColor = getLampColor(design, AMBIENT_NEUTRALITY).multiplyScalar(ambient);
  const floorColor = new Color('white').lerp(
    new Color(design.floor?.baseColor ?? 'gray'),
    FLOOR_BOUNCE.floorColorWeight,
  );
  return {
    ...packDownlights(ceiling.downlights.map((light) => convertPlanToWorld(light, ceiling.outline))),
    ...computeHandrailShadow(layout),
    ambientColor,
    floorBounceColor: floorColor.multiply(getLampColor(design)).multiplyScalar(FLOOR_BOUNCE.intensity),
    lampColor: getLampColor(design),
    lampIntensities: [downlight * sizeFactor, area / sizeFactor, cove],
    beamCosines,
    areaLightBounds: computeAreaLightBounds(ceiling),
  };
}
