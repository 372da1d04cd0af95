import type { GraphicsAdapter } from '@/adapters/graphics/types';
import type { LocalImage } from '@/types/design';
import type { OffscreenContext, PixelSize } from '@/types/graphics';

/** Leaves decoding to the upload, which blocks JavaScript as it does on a phone. */
function loadTextureSource({ uri }: LocalImage): Promise<HTMLImageElement> {
  return new Promise((resolve, reject) => {
    const image = new Image();
    image.onload = () => resolve(image);
    image.onerror = () => reject(new Error(`Loading the image "${uri}" failed.`));
    image.src = uri;
  });
}

function encodeBoundFramebuffer(gl: WebGL2RenderingContext, size: PixelSize, quality: number): string {
  const { width, height } = size;
  const pixels = new ImageData(width, height);
  gl.readPixels(0, 0, width, height, gl.RGBA, gl.UNSIGNED_BYTE, pixels.data);

  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) {
    throw new Error('canvas.getContext("2d") returned null.');
  }
  context.putImageData(pixels, 0, 0);
  // GL rows run from bottom to top.
  context.scale(1, -1);
  context.drawImage(canvas, 0, -height);
  return canvas.toDataURL('image/jpeg', quality);
}

async function createOffscreenContext(): Promise<OffscreenContext> {
  const gl = document.createElement('canvas').getContext('webgl2', { antialias: false });
  if (!gl) {
    throw new Error('canvas.getContext("webgl2") returned null.');
  }
  return {
    gl,
    captureJpeg: async (_framebuffer, size, quality) => encodeBoundFramebuffer(gl, size, quality),
    destroy: async () => gl.getExtension('WEBGL_lose_context')?.loseContext(),
  };
}

export const browserGraphics: GraphicsAdapter = { loadTextureSource, createOffscreenContext };
