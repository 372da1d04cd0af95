import sumBy from 'lodash/sumBy';
import type { Texture } from 'three';

import type { TextureSource } from '@/types/graphics';

import { createTexture } from './createTexture';

// Nine catalog textures of 1024 × 1024 pixels.
const MAX_CACHE_BYTES = 48 * 1024 * 1024;
// RGBA8, plus one third for mipmaps.
const BYTES_PER_TEXEL = (4 * 4) / 3;

export interface TextureCache {
  has(fileId: string): boolean;
  /** Whether `source` and the cached textures of `retainedFileIds` are together within the limit. */
  hasCapacity(source: TextureSource, retainedFileIds: string[]): boolean;
  /** Adds the texture of `fileId` unless it is cached, and returns it. Makes no GL call. */
  add(fileId: string, source: TextureSource): Texture;
  /** Returns the cached textures of `fileIds`, and disposes of the least recently used others over the limit. */
  retainTextures(fileIds: string[]): Map<string, Texture>;
}

function computeTextureBytes({ width, height }: TextureSource): number {
  return Math.floor(width * height * BYTES_PER_TEXEL);
}

/** Holds the textures of one GL context, because expo-gl decodes an image on the JavaScript thread. */
export function createTextureCache(): TextureCache {
  // Iteration order is least recently used first.
  const textures = new Map<string, Texture>();

  function hasCapacity(source: TextureSource, retainedFileIds: string[]): boolean {
    const retainedBytes = sumBy([...textures], ([fileId, { image }]) =>
      retainedFileIds.includes(fileId) ? computeTextureBytes(image) : 0,
    );
    return retainedBytes + computeTextureBytes(source) <= MAX_CACHE_BYTES;
  }

  function add(fileId: string, source: TextureSource): Texture {
    const texture = textures.get(fileId) ?? createTexture(source);
    textures.set(fileId, texture);
    return texture;
  }

  function evictUnused(usedFileIds: string[]): void {
    let totalBytes = sumBy([...textures.values()], ({ image }) => computeTextureBytes(image));
    for (const [fileId, texture] of textures) {
      if (totalBytes > MAX_CACHE_BYTES && !usedFileIds.includes(fileId)) {
        totalBytes -= computeTextureBytes(texture.image);
        textures.delete(fileId);
        texture.dispose();
      }
    }
  }

  function retainTextures(fileIds: string[]): Map<string, Texture> {
    const retainedTextures = new Map<string, Texture>();
    for (const fileId of fileIds) {
      const texture = textures.get(fileId);
      if (texture) {
        textures.delete(fileId);
        textures.set(fileId, texture);
        retainedTextures.set(fileId, texture);
      }
    }
    evictUnused(fileIds);
    return retainedTextures;
  }

  return { has: (fileId) => textures.has(fileId), hasCapacity, add, retainTextures };
}
