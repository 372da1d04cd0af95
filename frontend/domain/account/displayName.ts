import { createOptionalTextSchema } from '@/domain/textSchema';

const MAX_DISPLAY_NAME_LENGTH = 60;

/** A blank name removes the display name. */
export const displayNameSchema = createOptionalTextSchema(MAX_DISPLAY_NAME_LENGTH);

/** Returns the initials of the first and last words, ignoring words without a letter or digit. */
export function getInitials(displayName: string): string {
  const words = displayName.normalize().split(/\s+/);
  const [firstInitial, ...otherInitials] = words.flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return [firstInitial, otherInitials.at(-1)].join('').toUpperCase();
}
