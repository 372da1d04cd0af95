import type { AxiosInstance } from 'axios';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { z } from 'zod';

import type { NewTexture, PreparedTexture } from '@/types/textures';

import { describeError, getApiError, hasFieldError } from './errors';
import { parseResponse } from './schemas';

const preparedTextureSchema = z.object({
  textureFileId: z.string(),
  textureWidthMm: z.number(),
  baseColor: z.string(),
  sampleHeightMm: z.number(),
});

export async function createTexture(client: AxiosInstance, texture: NewTexture): Promise<PreparedTexture> {
  const response = await client.post('/textures', texture);
  return { ...parseResponse(response, preparedTextureSchema), repeatMode: texture.repeatMode };
}

/** Returns the message that the user sees for a failed request that makes or stores a texture. */
export function describeTextureError(error: unknown): string {
  const retryAfterSeconds = getApiError(error)?.retryAfterSeconds;
  if (retryAfterSeconds) {
    const duration = formatDistanceStrict(retryAfterSeconds * 1000, 0, { roundingMethod: 'ceil' });
    return `That's a lot of changes in a short time. Try again in ${duration}.`;
  }
  return hasFieldError(error, 'sampleWidthMm')
    ? "That width doesn't suit the shape you marked. Check it, or enter the height too."
    : describeError(error);
}
