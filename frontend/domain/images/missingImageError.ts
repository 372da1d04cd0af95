import type { Snapshot } from '@/types/graphics';

/** An export would misrepresent the design, because a texture or print is not on the phone. */
export class MissingImageError extends Error {}

export function assertAllTexturesLoaded(snapshot: Snapshot): void {
  if (!snapshot.hasAllTextures) {
    throw new MissingImageError('The snapshot has hasAllTextures=false.');
  }
}
