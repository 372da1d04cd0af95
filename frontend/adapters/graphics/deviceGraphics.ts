import { File } from 'expo-file-system';
import { GLView } from 'expo-gl';

import type { LocalImage } from '@/types/design';
import type { OffscreenContext, PixelSize, TextureSource } from '@/types/graphics';

import type { GraphicsAdapter } from './types';

interface FileTextureSource extends TextureSource {
  localUri: string;
}

async function loadTextureSource({ uri, width, height }: LocalImage): Promise<FileTextureSource> {
  // expo-gl uploads a black texture, without an error, for a file that it cannot read.
  if (!uri.startsWith('file://') || !new File(uri).exists) {
    throw new Error(`Texture uri "${uri}" is not an existing file:// URI.`);
  }
  // expo-gl decodes "+" in a path as a space.
  return { localUri: uri.replaceAll('+', '%2B'), width, height };
}

async function createOffscreenContext(): Promise<OffscreenContext> {
  const gl = await GLView.createContextAsync();

  async function captureJpeg(
    framebuffer: WebGLFramebuffer,
    { width, height }: PixelSize,
    quality: number,
  ): Promise<string> {
    // takeSnapshotAsync does not submit the commands that are still batched on the JavaScript thread.
    gl.flushEXP();
    const { localUri } = await GLView.takeSnapshotAsync(gl, {
      framebuffer,
      rect: { x: 0, y: 0, width, height },
      format: 'jpeg',
      compress: quality,
    });
    return localUri;
  }

  async function destroy(): Promise<void> {
    await GLView.destroyContextAsync(gl);
  }

  return { gl, captureJpeg, destroy };
}

/** Its snapshots are files; see `addSnapshotInlining`. */
export const deviceGraphics: GraphicsAdapter = { loadTextureSource, createOffscreenContext };
