import { Color, type Vector3Tuple } from 'three';

import type { CabinDesign } from '@/types/design';

/** Linear RGB as an adapted eye sees each lamp; the black-body colors look far too saturated on a screen. */
const LAMP_COLORS: Record<CabinDesign['colorTemperatureKelvin'], Vector3Tuple> = {
  3000: [1.1, 0.88, 0.62],
  4000: [1, 0.96, 0.89],
  6000: [0.86, 0.97, 1.14],
};

/** The dim light that remains with the lamps off. */
export const UNLIT_AMBIENT_COLOR: Vector3Tuple = [0.16, 0.178, 0.21];

/** `neutrality` from 0 to 1 blends the color toward white. */
export function getLampColor(
  { colorTemperatureKelvin }: Pick<CabinDesign, 'colorTemperatureKelvin'>,
  neutrality = 0,
): Color {
  return new Color(...LAMP_COLORS[colorTemperatureKelvin]).lerp(new Color(1, 1, 1), neutrality);
}
