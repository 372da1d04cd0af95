import { Color, type Vector2Tuple, type Vector4Tuple } from 'three';

import {
  createCenteredRectangle,
  getArea,
  insetRectangle,
  type Point,
  type Rectangle,
} from '@/domain/cabinLayout/shapes';
import type { CabinLayout, CeilingLayout, CeilingStyle } from '@/domain/cabinLayout/types';
import { WALL_SIDES } from '@/domain/design/walls';

import { METERS_PER_MM } from '../units';
import { getLampColor, UNLIT_AMBIENT_COLOR } from './lampColors';
import type { RoomLighting } from './room';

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
  fullLightPanel: { ambient: 0.8, area: 1.7 },
  framedLightPanel: { ambient: 0.68, area: 8 },
  cove: { ambient: 0.62, area: 0.4, cove: 20 },
  linearStrips: { ambient: 0.66, area: 3.9 },
  haloRing: { ambient: 0.7, area: 6.2 },
  backlitScreen: { ambient: 0.68, area: 2.2 },
  starlight: { ambient: 0.48, area: 0.4, cove: 16 },
  backlitPrint: { ambient: 0.76, area: 2.6 },
};

const REFERENCE_AREA_MM2 = 1100 * 1400;
/** The ambient light that walls of albedo 1 add. */
const INTERREFLECTION_GAIN = 0.25;
const AMBIENT_NEUTRALITY = 0.3;
const FLOOR_BOUNCE_COLOR_WEIGHT = 0.4;
/** A ceiling without a luminous surface scatters light from its body, inset by this distance. */
const SCATTER_INSET_MM = 120;
/** Reduces the cove's radiance as the walls' albedo rises, so that pale walls are not overexposed. */
const COVE_ALBEDO_ATTENUATION = 7;
/** The ambient light that a glass wall adds, per unit of its transmittance. */
const DAYLIGHT_COLOR = new Color(0.125, 0.14, 0.16);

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

function computeMeanWallColor({ cabin }: CabinLayout): Color {
  const colors = WALL_SIDES.map(
    (side) => new Color((cabin.walls[side] ?? cabin.trimFinish)?.baseColor ?? 'silver'),
  );
  return colors.reduce((sum, color) => sum.add(color)).multiplyScalar(1 / colors.length);
}

function computeDaylight({ cabin }: CabinLayout): Color {
  return WALL_SIDES.filter((side) => cabin.wallKinds[side] === 'glazed')
    .reduce((sum, side) => sum.add(new Color(cabin.walls[side]?.baseColor)), new Color(0, 0, 0))
    .multiply(DAYLIGHT_COLOR);
}

export function computeCabinLighting(layout: CabinLayout): RoomLighting {
  const { cabin, ceiling } = layout;
  const wallColor = computeMeanWallColor(layout);
  if (!cabin.lightsOn) {
    return {
      downlights: [],
      ambientColor: new Color(...UNLIT_AMBIENT_COLOR).add(computeDaylight(layout)),
      wallColor,
    };
  }

  const { ambient, downlight = 0, area = 0, cove = 0, beamCosines } = LIGHTING_SCHEMES[ceiling.style];
  // Keeps the exposure across sizes: the number of downlights is fixed, while a luminous surface grows.
  const sizeFactor = Math.cbrt(getArea(ceiling.outline) / REFERENCE_AREA_MM2);
  const lampColor = getLampColor(cabin);
  const floorColor = new Color(1, 1, 1).lerp(
    new Color(cabin.floor?.baseColor ?? 'gray'),
    FLOOR_BOUNCE_COLOR_WEIGHT,
  );
  return {
    ambientColor: getLampColor(cabin, AMBIENT_NEUTRALITY)
      .multiplyScalar(ambient * (1 + INTERREFLECTION_GAIN * wallColor.g))
      .add(computeDaylight(layout)),
    wallColor,
    floorBounceColor: floorColor.multiply(lampColor),
    lampColor,
    downlights: ceiling.downlights.map((light) => convertPlanToWorld(light, ceiling.outline)),
    downlightIntensity: downlight * sizeFactor,
    beamCosines,
    areaLightRadiance: area / sizeFactor,
    areaLightBounds: computeAreaLightBounds(ceiling),
    coveRadiance: cove / (1 + COVE_ALBEDO_ATTENUATION * wallColor.g),
    coveWidth: ceiling.body.left * METERS_PER_MM,
  };
}
