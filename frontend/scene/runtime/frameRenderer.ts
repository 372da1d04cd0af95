import type { Texture, WebGLRenderer, WebGLRenderTarget } from 'three';

import type { CabinDesign } from '@/types/design';
import type { PixelSize } from '@/types/graphics';

import { createCabinScene } from '../createCabinScene';
import type { FrameQuality } from './frameScheduler';
import { createResampler } from './resampler';
import { computeDraftSize, computeSupersampledSize } from './resolution';
import type { Frame } from './types';

export interface FrameRenderer {
  setDesign(design: CabinDesign, textures: ReadonlyMap<string, Texture>): void;
  uploadTexture(texture: Texture): void;
  renderFrame(frame: Frame, quality: FrameQuality): void;
}

/** Draws on the screen. A draft reuses the previous reflections; a final frame updates them and is anti-aliased. */
export function createFrameRenderer(renderer: WebGLRenderer): FrameRenderer {
  const gl = renderer.getContext();
  // expo-gl's context attributes always report `antialias: false`, although iOS multisamples.
  const isMultisampled = gl.getParameter(gl.SAMPLES) > 1;
  const scene = createCabinScene(renderer);
  const resampler = createResampler(renderer);
  scene.linkPrograms();
  let isFirstFrame = true;

  function computeRenderSize(size: PixelSize, quality: FrameQuality): PixelSize {
    if (quality === 'draft') {
      return computeDraftSize(size);
    }
    return isMultisampled ? size : computeSupersampledSize(size);
  }

  return {
    setDesign: scene.setDesign,
    uploadTexture: (texture) => renderer.initTexture(texture),
    renderFrame({ pose, doorOpenFraction, figure, size }, quality): void {
      renderer.setSize(size.width, size.height, false);
      scene.setDoorOpenFraction(doorOpenFraction);
      scene.setFigure(figure);
      if (isFirstFrame || quality === 'final') {
        scene.invalidateReflections();
      }
      isFirstFrame = false;
      const renderSize = computeRenderSize(size, quality);
      const draw = (target: WebGLRenderTarget | null): void =>
        scene.render(pose, target, quality === 'draft');
      if (renderSize.width === size.width) {
        draw(null);
      } else {
        resampler.render(renderSize, draw, null);
      }
    },
  };
}
