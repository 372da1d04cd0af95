import noop from 'lodash/noop';
import once from 'lodash/once';

import type { CabinDesign } from '@/types/design';
import type { TextureSourceLoader, ViewContext } from '@/types/graphics';

import { listTextureFileIds } from '../listTextureFileIds';
import { createFrameRenderer } from './frameRenderer';
import { createFrameScheduler, type FrameQuality } from './frameScheduler';
import { createTextureCache } from './textureCache';
import { startTextureLoading } from './textureLoading';
import { startTexturePreloading } from './texturePreloading';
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
  /** Names the textures that the next design is likely to use. They are loaded while the view is settled. */
  setUpcomingTextures(fileIds: string[]): void;
  /** Returns the files that the displayed design shows as a base color. */
  listMissingFileIds(): string[];
  requestFrame(): void;
  getViewpoint(): Viewpoint;
  /** Stops all work. Makes no GL call: the context frees its objects when it is destroyed. */
  dispose(): void;
}

/** Keeps one GL context showing the latest state. Every GL call happens in a scheduled frame or preload. */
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
  let upcomingFileIds: string[] = [];
  let cancelPreloading = noop;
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

  function isSettled(): boolean {
    return scheduler.isIdle() && !isLoadingTextures;
  }

  function restartPreloading(): void {
    cancelPreloading();
    if (isSettled()) {
      cancelPreloading = startTexturePreloading({
        fileIds: upcomingFileIds,
        usedFileIds: listTextureFileIds(state.design),
        cache,
        loadSource,
        canUpload: () => isSettled() && context.isActive(),
        uploadTexture(texture): void {
          getFrameRenderer().uploadTexture(texture);
          context.flushCommands();
        },
      });
    }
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
      restartPreloading();
      onFrame(state, isSettled());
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

  function setUpcomingTextures(fileIds: string[]): void {
    upcomingFileIds = fileIds;
    restartPreloading();
  }

  function dispose(): void {
    cancelLoading();
    scheduler.dispose();
  }

  return {
    controls: motion.controls,
    getViewpoint: motion.getViewpoint,
    setState,
    setUpcomingTextures,
    listMissingFileIds: () => listTextureFileIds(state.design).filter((fileId) => !cache.has(fileId)),
    requestFrame: scheduler.requestFrame,
    dispose,
  };
}
