import type { LocalImage } from '@/types/design';
import type { OffscreenContext, TextureSource } from '@/types/graphics';

export interface GraphicsAdapter {
  loadTextureSource(image: LocalImage): Promise<TextureSource>;
  createOffscreenContext(): Promise<OffscreenContext>;
}
