import { z } from 'zod';

import { createLengthSchema, formatLengthInput } from '@/domain/cabin/lengthInput';
import type { LengthUnits } from '@/types/design';
import type { RepeatMode, TextureSettings } from '@/types/textures';

const SAMPLE_SIDE_RANGE = { minMm: 50, maxMm: 3000 };
// 305 mm is displayed as one foot.
const DEFAULT_WIDTHS_MM: Record<LengthUnits, number> = { millimeters: 300, inches: 305 };

export const MAX_BRIGHTNESS_STOPS = 2;
export const BRIGHTNESS_STEP_STOPS = 0.25;

/** The settings as typed. With an empty height, the server estimates it from the photo. */
export interface TextureSettingsInput {
  sampleWidthMm: string;
  sampleHeightMm: string;
  repeatMode: RepeatMode;
  quarterTurns: number;
  brightnessStops: number;
}

export function createTextureSettingsSchema(
  units: LengthUnits,
): z.ZodType<TextureSettings, TextureSettingsInput> {
  const sideSchema = createLengthSchema(units, SAMPLE_SIDE_RANGE);
  return z.object({
    sampleWidthMm: sideSchema,
    sampleHeightMm: z
      .string()
      .transform((text) => text.trim() || undefined)
      .pipe(sideSchema.optional()),
    repeatMode: z.custom<RepeatMode>(),
    quarterTurns: z.number(),
    brightnessStops: z.number(),
  });
}

export function getDefaultSettings(units: LengthUnits): Required<Omit<TextureSettings, 'sampleHeightMm'>> {
  return {
    sampleWidthMm: DEFAULT_WIDTHS_MM[units],
    repeatMode: 'natural',
    quarterTurns: 0,
    brightnessStops: 0,
  };
}

export function getDefaultSettingsInput(units: LengthUnits): TextureSettingsInput {
  const settings = getDefaultSettings(units);
  return { ...settings, sampleWidthMm: formatLengthInput(settings.sampleWidthMm, units), sampleHeightMm: '' };
}

export function describeBrightness(brightnessStops: number): string {
  if (brightnessStops === 0) {
    return 'As in the photo';
  }
  const stepCount = Math.abs(brightnessStops) / BRIGHTNESS_STEP_STOPS;
  return `${stepCount} ${stepCount === 1 ? 'step' : 'steps'} ${brightnessStops > 0 ? 'lighter' : 'darker'}`;
}

export function describeRotation(quarterTurns: number): string {
  return quarterTurns === 0 ? 'As in the photo' : `Turned ${quarterTurns * 90}°`;
}
