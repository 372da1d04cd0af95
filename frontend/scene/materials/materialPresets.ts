import type { Material } from '@/types/api';

import type { Finish } from './finish';

interface MaterialPreset extends Partial<Finish> {
  /** A catalog color is how a sample looks; a metal's reflectance is this much higher. */
  colorGain?: number;
}

const POLISHED_METAL: MaterialPreset = {
  metalness: 0.97,
  roughness: 0.04,
  neutrality: 0.08,
  bandStrength: 0.24,
  waviness: 0.0018,
  colorGain: 1.15,
};

export const MATERIAL_PRESETS: Record<Material, MaterialPreset> = {
  brushedMetal: {
    metalness: 0.92,
    roughness: 0.19,
    brushSlope: 0.1,
    bumpSlopes: [0.22, 0],
    neutrality: 1,
    bandStrength: 0.4,
    colorGain: 1.35,
    seedWeight: 1,
  },
  polishedMetal: POLISHED_METAL,
  // Without a grain, the sheen is broad and slanted.
  satinMetal: {
    metalness: 0.8,
    roughness: 0.42,
    bumpSlopes: [0.1, 0.1],
    neutrality: 1,
    bandStrength: 0.42,
    bandFrequencies: [4.3, 1.4],
    colorGain: 1.35,
  },
  etchedMetal: POLISHED_METAL,
  mirror: { metalness: 1, roughness: 0, bandStrength: 0.08, colorGain: 1.9 },
  paint: { roughness: 0.55, reflectance: 0.03 },
  laminate: { roughness: 0.62, reflectance: 0.025, seedWeight: 1 },
  wood: { roughness: 0.42, reflectance: 0.04, seedWeight: 1 },
  glass: { roughness: 0.02, reflectance: 0.06, sheenStrength: 1.1 },
  clearGlass: { roughness: 0.02, reflectance: 0.08 },
  polishedStone: { roughness: 0.06, reflectance: 0.045, sheenStrength: 1, seedWeight: 1 },
  honedStone: { roughness: 0.45, reflectance: 0.03, seedWeight: 1 },
  leather: { roughness: 0.46, reflectance: 0.045, seedWeight: 1 },
  textile: { roughness: 1 },
  vinyl: { roughness: 0.38, reflectance: 0.03 },
  rubber: { roughness: 0.6, reflectance: 0.025 },
  diffuser: { roughness: 0.6, reflectance: 0.03 },
  existing: { roughness: 1 },
};

/** Whether a wall of this finish shows a sharp image of the cabin. */
export function isMirrorFinish(source: { material: Material } | null): boolean {
  return source?.material === 'mirror' || source?.material === 'polishedMetal';
}
