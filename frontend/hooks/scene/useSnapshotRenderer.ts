import memoize from 'lodash/memoize';

import { waitUntilAppIsActive } from '@/adapters/graphics/appState';
import { createRenderer } from '@/adapters/graphics/createRenderer';
import type { GraphicsAdapter } from '@/adapters/graphics/types';
import { useAdapters } from '@/contexts/AdaptersContext';
import { createSnapshotQueue, type SnapshotOptions } from '@/scene/runtime/snapshotQueue';
import type { CabinDesign } from '@/types/design';
import type { Snapshot, SnapshotView } from '@/types/graphics';

import { useTextureSourceLoader } from './useTextureSourceLoader';

type RenderSnapshots = (
  design: CabinDesign,
  views: SnapshotView[],
  options?: SnapshotOptions & { lightsOn?: boolean },
) => Promise<Snapshot[]>;

// All screens share one queue, so that at most one offscreen context exists.
const getSnapshotQueue = memoize((graphics: GraphicsAdapter) =>
  createSnapshotQueue({
    createContext: graphics.createOffscreenContext,
    createRenderer,
    waitUntilActive: waitUntilAppIsActive,
  }),
);

/** Returns a function that renders still pictures, by default with the lights on. It rejects without a GPU. */
export function useSnapshotRenderer(): RenderSnapshots {
  const queue = getSnapshotQueue(useAdapters().graphics);
  const loadSource = useTextureSourceLoader();

  return (design, views, { lightsOn = true, ...options } = {}) =>
    queue.renderSnapshots({ design: { ...design, lightsOn }, views, loadSource, ...options });
}
