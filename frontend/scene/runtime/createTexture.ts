import { RepeatWrapping, Texture } from 'three';

import type { TextureSource } from '@/types/graphics';

export function createTexture(source: TextureSource): Texture {
  const texture = new Texture();
  texture.image = source;
  texture.wrapS = RepeatWrapping;
  texture.wrapT = RepeatWrapping;
  texture.needsUpdate = true;
  return texture;
}
