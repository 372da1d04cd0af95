import { type WebGLRenderer, WebGLRenderTarget } from 'three';

import type { CabinDesign, LocalImage } from '@/types/design';
import type { OffscreenContext, SnapshotView, TextureSource } from '@/types/graphics';
import { applyTimeout } from '@/utils/promises';

import { computeViewPose } from '../camera/viewPose';
import { createCabinScene } from '../createCabinScene';
import { createResampler } from './resampler';
import { computeSupersampledSize } from './resolution';
import { createTextureCache } from './textureCache';

const JPEG_QUALITY = 0.88;
const CAPTURE_TIMEOUT_MS = 20_000;

export interface SnapshotJob {
  design: CabinDesign;
  sources: ReadonlyMap<string, TextureSource>;
  views: SnapshotView[];
  /** Awaited before each step that calls GL; rejecting cancels the job. */
  waitBeforeStep(): Promise<void>;
}

export type SnapshotRenderer = (job: SnapshotJob) => Promise<LocalImage[]>;

/** Renders in short steps, so that the JavaScript thread handles taps between them. Jobs must not overlap. */
export function createSnapshotRenderer(context: OffscreenContext, renderer: WebGLRenderer): SnapshotRenderer {
  const scene = createCabinScene(renderer);
  const resampler = createResampler(renderer);
  const cache = createTextureCache();
  // Snapshots of the default framebuffer need another call order on each platform; those of a target do not.
  const output = new WebGLRenderTarget(1, 1, { depthBuffer: false });

  async function captureView(design: CabinDesign, view: SnapshotView): Promise<LocalImage> {
    const size = { width: view.width, height: view.height };
    const pose = view.pose ?? computeViewPose({ ...view, design, size });
    scene.setFigure(view.figure);
    scene.setDoorOpenFraction(view.isDoorOpen ? 1 : 0);
    scene.invalidateReflections();
    output.setSize(size.width, size.height);
    resampler.render(computeSupersampledSize(size), (target) => scene.render(pose, target), output);
    // expo-gl throws on getParameter(FRAMEBUFFER_BINDING), and three.js has no other accessor.
    const framebuffer: WebGLFramebuffer = renderer.properties.get(output).__webglFramebuffer;
    const capture = context.captureJpeg(framebuffer, size, JPEG_QUALITY);
    return { uri: await applyTimeout(capture, CAPTURE_TIMEOUT_MS, 'captureJpeg'), ...size };
  }

  return async ({ design, sources, views, waitBeforeStep }) => {
    await waitBeforeStep();
    sources.forEach((source, fileId) => cache.add(fileId, source));
    const textures = cache.retainTextures([...sources.keys()]);
    scene.setDesign(design, textures);
    for (const texture of textures.values()) {
      await waitBeforeStep();
      renderer.initTexture(texture);
    }

    const images: LocalImage[] = [];
    for (const view of views) {
      await waitBeforeStep();
      images.push(await captureView(design, view));
    }
    return images;
  };
}
