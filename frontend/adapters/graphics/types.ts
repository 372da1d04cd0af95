import type { LocalImage } from '@/types/design';
import type { PixelSize, TextureSource } from '@/types/graphics';

/** A GL context without a view. */
export interface OffscreenContext {
  gl: WebGL2RenderingContext;
  /** Encodes the bound `framebuffer` as a JPEG `data:` URI. `quality` is from 0 to 1. */
  captureJpeg(framebuffer: WebGLFramebuffer, size: PixelSize, quality: number): Promise<string>;
  /** Frees the context and every GL object in it. */
  destroy(): Promise<void>;
}

export interface GraphicsAdapter {
  loadTextureSource(image: LocalImage): Promise<TextureSource>;
  createOffscreenContext(): Promise<OffscreenContext>;
}
