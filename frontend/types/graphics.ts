import type { WebGLRenderer } from 'three';

import type { CameraPose } from './camera';
import type { CameraFraming, CameraPreset, LocalImage, ScaleFigure } from './design';
import type { Size } from './size';

export type PixelSize = Size;

/** A value that the platform's `gl.texSubImage2D` decodes. JavaScript can read only its size. */
export type TextureSource = PixelSize;

export type TextureSourceLoader = (fileId: string) => Promise<TextureSource>;

export interface SnapshotView extends PixelSize {
  preset: CameraPreset;
  framing?: CameraFraming;
  /** Replaces the pose of `preset`. */
  pose?: CameraPose;
  isDoorOpen?: boolean;
  figure?: ScaleFigure;
}

/** A rendered picture; `uri` is a JPEG `data:` URI. */
export interface Snapshot extends LocalImage {
  /** False when a surface shows its base color because its texture did not load. */
  hasAllTextures: boolean;
}

/** The GL context of a view on the screen. */
export interface ViewContext {
  /** No GL call is allowed while this returns false. */
  isActive(): boolean;
  createRenderer(): WebGLRenderer;
  /** Submits the batched GL calls without changing the picture. */
  flushCommands(): void;
  /** Runs `draw` and displays the result. */
  presentFrame(draw: () => void): void;
}

/** A GL context without a view. */
export interface OffscreenContext {
  gl: WebGL2RenderingContext;
  /** Encodes the bound `framebuffer` as a JPEG and returns its URI. `quality` is from 0 to 1. */
  captureJpeg(framebuffer: WebGLFramebuffer, size: PixelSize, quality: number): Promise<string>;
  /** Frees the context and every GL object in it. */
  destroy(): Promise<void>;
}
