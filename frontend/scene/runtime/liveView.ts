import once from 'lodash/once';

import type { CabinDesign } from '@/types/design';
import type { TextureSourceLoader, ViewContext } from '@/types/graphics';

import { listTextureFileIds } from '../listTextureFileIds';
import { createFrameRenderer } from './frameRenderer';
import { createFrameScheduler, type FrameQuality } from './frameScheduler';
import { createTextureCache } from './textureCache';
import { startTextureLoading } from './textureLoading';
import type { CameraGestureHandlers, Viewpoint, ViewState } from './types';
import { createViewMotion } from './viewMotion';

interface LiveViewOptions {
  context: ViewContext;
  initialState: ViewState;
  /** Of the view that this one replaces. */
  previousViewpoint?: Viewpoint;
  loadSource: TextureSourceLoader;
  /** Called after every frame. `isSettled` is true for the last frame of `state`. */
  onFrame(state: ViewState, isSettled: boolean): void;
  /** Called once when drawing throws; the view is then disposed of. */
  onError(error: unknown): void;
}

export interface LiveView {
  controls: CameraGestureHandlers;
  setState(state: ViewState): void;
  requestFrame(): void;
  getViewpoint(): Viewpoint;
  /** Stops all work. Makes no GL call: the context frees its objects when it is destroyed. */
  dispose(): void;
}

/** Keeps one GL context showing the latest state. Every GL call happens inside a scheduled frame. */
export function createLiveView({
  context,
  initialState,
  previousViewpoint,
  loadSource,
  onFrame,
  onError,
}: LiveViewOptions): LiveView {
  const cache = createTextureCache();
  const getFrameRenderer = once(() => createFrameRenderer(context.createRenderer()));
  const motion = createViewMotion(initialState, () => scheduler.requestFrame(), previousViewpoint);
  const scheduler = createFrameScheduler({
    canDraw: () => hasDesign && context.isActive(),
    isAnimating: motion.isAnimating,
    drawFrame,
  });
  let state = initialState;
  let hasDesign = false;
  let pendingDesign: CabinDesign | null = null;
  let isLoadingTextures = true;
  let cancelLoading = loadDesign(state.design);

  function loadDesign(design: CabinDesign): () => void {
    isLoadingTextures = true;
    return startTextureLoading({
      fileIds: listTextureFileIds(design),
      cache,
      loadSource,
      onProgress(isLoading): void {
        isLoadingTextures = isLoading;
        hasDesign = true;
        pendingDesign = design;
        scheduler.requestImmediateFrame();
      },
    });
  }

  function drawFrame(quality: FrameQuality): void {
    try {
      context.presentFrame(() => {
        const frameRenderer = getFrameRenderer();
        if (pendingDesign) {
          frameRenderer.setDesign(pendingDesign, cache.retainTextures(listTextureFileIds(pendingDesign)));
          pendingDesign = null;
        }
        frameRenderer.renderFrame(motion.getFrame(), quality);
      });
      onFrame(state, quality === 'final' && !isLoadingTextures);
    } catch (error) {
      dispose();
      onError(error);
    }
  }

  function setState(nextState: ViewState): void {
    if (nextState.design !== state.design) {
      cancelLoading();
      cancelLoading = loadDesign(nextState.design);
    } else if (nextState !== state) {
      scheduler.requestFrame();
    }
    state = nextState;
    motion.setState(state);
  }

  function dispose(): void {
    cancelLoading();
    scheduler.dispose();
  }

  return {
    controls: motion.controls,
    getViewpoint: motion.getViewpoint,
    setState,
    requestFrame: scheduler.requestFrame,
    dispose,
  };
}
