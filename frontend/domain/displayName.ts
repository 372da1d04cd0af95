import { z } from 'zod';

import { countCodePoints } from '@/utils/text';

const MAX_DISPLAY_NAME_LENGTH = 60;

/** A blank name removes the display name. */
export const displayNameSchema = z
  .string()
  .trim()
  .refine(
    (name) => countCodePoints(name) <= MAX_DISPLAY_NAME_LENGTH,
    `Use ${MAX_DISPLAY_NAME_LENGTH} characters or fewer.`,
  )
  .transform((name) => name || null);

/** Returns the first letter or digit of each of the first two words that have one. */
export function getInitials(displayName: string): string {
  return displayName
    .normalize()
    .split(/\s+/)
    .flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();
}
