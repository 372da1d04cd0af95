import noop from 'lodash/noop';
import type { WebGLRenderer } from 'three';

import { CONTEXT_TIMEOUT_MS } from '@/config/graphics';
import type { CabinDesign, LocalImage } from '@/types/design';
import type {
  OffscreenContext,
  Snapshot,
  SnapshotView,
  TextureSource,
  TextureSourceLoader,
} from '@/types/graphics';
import { createErrorLogger } from '@/utils/logger';
import { applyTimeout, delay } from '@/utils/promises';
import { createSerialQueue } from '@/utils/serialQueue';

import { listTextureFileIds } from '../listTextureFileIds';
import { createSnapshotRenderer, type SnapshotJob, type SnapshotRenderer } from './snapshotRenderer';
import { loadTextureSources } from './textureLoading';

// A scrolling list requests thumbnails more often than this, so none is rendered until it stops.
const DEBOUNCE_MS = 400;

interface SnapshotQueueOptions {
  createContext(): Promise<OffscreenContext>;
  createRenderer(gl: WebGL2RenderingContext): WebGLRenderer;
  /** Resolves once GL calls are allowed. */
  waitUntilActive(): Promise<void>;
}

export interface SnapshotOptions {
  signal?: AbortSignal;
  /** Pauses this request while other debounced requests keep arriving. */
  isDebounced?: boolean;
}

interface SnapshotRequest extends SnapshotOptions {
  design: CabinDesign;
  views: SnapshotView[];
  loadSource: TextureSourceLoader;
}

export interface SnapshotQueue {
  renderSnapshots(request: SnapshotRequest): Promise<Snapshot[]>;
}

/** Renders one request at a time. Consecutive requests share a context, which is destroyed after the last. */
export function createSnapshotQueue({
  createContext,
  createRenderer,
  waitUntilActive,
}: SnapshotQueueOptions): SnapshotQueue {
  const { enqueueTask } = createSerialQueue();
  let context: OffscreenContext | null = null;
  let renderViews: SnapshotRenderer | null = null;
  let jobCount = 0;
  let debounceEndTimeMs = 0;

  async function waitBeforeStep({ signal, isDebounced }: SnapshotOptions): Promise<void> {
    await delay(0, signal);
    while (isDebounced && performance.now() < debounceEndTimeMs) {
      await delay(debounceEndTimeMs - performance.now(), signal);
    }
    await waitUntilActive();
  }

  async function openContext(): Promise<OffscreenContext> {
    const creation = createContext();
    try {
      return await applyTimeout(creation, CONTEXT_TIMEOUT_MS, 'createContext');
    } catch (error) {
      creation.then((lateContext) => lateContext.destroy()).catch(noop);
      throw error;
    }
  }

  async function runJob(job: SnapshotJob): Promise<LocalImage[]> {
    try {
      await job.waitBeforeStep();
      context ??= await openContext();
      await job.waitBeforeStep();
      renderViews ??= createSnapshotRenderer(context, createRenderer(context.gl));
      return await renderViews(job);
    } finally {
      jobCount -= 1;
      if (jobCount === 0) {
        const unusedContext = context;
        context = null;
        renderViews = null;
        await unusedContext?.destroy();
      }
    }
  }

  async function renderSnapshots({
    design,
    views,
    loadSource,
    ...options
  }: SnapshotRequest): Promise<Snapshot[]> {
    if (options.isDebounced) {
      debounceEndTimeMs = performance.now() + DEBOUNCE_MS;
      await waitBeforeStep(options);
    }
    // Textures load outside the queue, so that a slow download delays no other request.
    const fileIds = listTextureFileIds(design);
    const sources = new Map<string, TextureSource>();
    await loadTextureSources(fileIds, loadSource, (fileId, source) => sources.set(fileId, source));

    jobCount += 1;
    const images = enqueueTask(() =>
      runJob({ design, sources, views, waitBeforeStep: () => waitBeforeStep(options) }),
    );
    images.catch(createErrorLogger('Snapshot rendering', options.signal));
    const hasAllTextures = fileIds.every((fileId) => sources.has(fileId));
    return (await images).map((image) => ({ ...image, hasAllTextures }));
  }

  return { renderSnapshots };
}
