import type { CameraPreset } from './design';

export interface PixelSize {
  width: number;
  height: number;
}

/** A value that the platform's `gl.texSubImage2D` decodes. JavaScript can read only its size. */
export type TextureSource = PixelSize;

export type TextureSourceLoader = (fileId: string) => Promise<TextureSource>;

export interface SnapshotView extends PixelSize {
  preset: CameraPreset;
}
