import type { Material, Project, Surface } from '@/types/api';
import type { Choice } from '@/types/choice';
import type { CameraPreset } from '@/types/design';

export const SURFACE_LABELS: Record<Surface, string> = {
  door: 'Doors',
  wall: 'Walls',
  ceiling: 'Ceiling',
  floor: 'Floors',
};

/** The number of the wizard step in which each surface is chosen. */
export const SURFACE_STEPS = { door: 1, wall: 2, ceiling: 3, floor: 4 } as const satisfies Record<
  Surface,
  number
>;

/** The finish named for a wall, ceiling or floor. A door's finish is a catalog entry of its own. */
export const FINISH_LABELS: Record<Material, string> = {
  brushedMetal: 'Brushed',
  polishedMetal: 'Mirror polished',
  satinMetal: 'Satin',
  etchedMetal: 'Etched',
  paint: 'Painted',
  laminate: 'Matt',
  wood: 'Satin',
  glass: 'Gloss',
  clearGlass: 'See-through',
  mirror: 'Mirrored',
  polishedStone: 'Polished',
  honedStone: 'Honed',
  leather: 'Upholstered',
  textile: 'Textile',
  vinyl: 'Matt',
  rubber: 'Matt',
  diffuser: 'Backlit',
  existing: 'As existing',
};

export const HANDRAIL_LABELS: Record<Project['handrailStyle'], string> = {
  none: 'None',
  round: 'Round',
  flat: 'Flat',
};

export const MIRROR_LABELS: Record<Project['mirrorStyle'], string> = {
  none: 'None',
  half: 'Half height',
  full: 'Full height',
  fullWidth: 'Full width',
};

export const LIGHT_COLOR_LABELS: Record<Project['colorTemperatureKelvin'], string> = {
  3000: 'Warm',
  4000: 'Neutral',
  6000: 'Cool',
};

export const CAMERA_PRESET_CHOICES: Choice<CameraPreset>[] = [
  { value: 'entrance', label: 'Entrance' },
  { value: 'inside', label: 'Inside' },
  { value: 'corner', label: 'Corner' },
  { value: 'ceilingUp', label: 'Ceiling-up' },
];

export function formatLightColor(kelvin: Project['colorTemperatureKelvin']): string {
  return `${LIGHT_COLOR_LABELS[kelvin]}, ${kelvin} K`;
}
