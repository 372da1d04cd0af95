import { type QueryFunction, type QueryKey, type SkipToken, skipToken } from '@tanstack/react-query';

import { createTexture } from '@/services/textures';
import type { MarkedPhoto, PreparedTexture, TextureSettings } from '@/types/textures';

import { createImageQuery, type ImageQueryDependencies } from './imageQuery';

interface TextureQuery {
  queryKey: QueryKey;
  queryFn: QueryFunction<PreparedTexture> | SkipToken;
  staleTime: number;
}

/** Prepares a texture and downloads its image. The query is disabled without `photo` or `settings`. */
export function createTextureQuery(
  dependencies: ImageQueryDependencies,
  photo: MarkedPhoto | undefined,
  settings: TextureSettings | undefined,
): TextureQuery {
  return {
    queryKey: ['textures', photo, settings],
    queryFn:
      photo && settings
        ? async ({ client }): Promise<PreparedTexture> => {
            const texture = await createTexture(dependencies.apiClient, { ...photo, ...settings });
            await client.prefetchQuery(createImageQuery(dependencies, texture.textureFileId));
            return texture;
          }
        : skipToken,
    // Requests are rate limited, so a return to earlier settings must not send one.
    staleTime: Infinity,
  };
}
