import type { ExpoWebGLRenderingContext } from 'expo-gl';
import debounce from 'lodash/debounce';
import { type RefObject, useEffect, useEffectEvent, useState } from 'react';

import { isAppActive, subscribeToActivation } from '@/adapters/graphics/appState';
import { createViewContext, isContextDestroyed } from '@/adapters/graphics/viewContext';
import { CONTEXT_TIMEOUT_MS } from '@/config/graphics';
import { listTextureFileIds } from '@/scene/listTextureFileIds';
import { createLiveView, type LiveView } from '@/scene/runtime/liveView';
import type { ViewState } from '@/scene/runtime/types';

import { useTextureSourceLoader } from './useTextureSourceLoader';

/** `loading` until the first frame; `settled` once the state is fully drawn and nothing moves. */
type LiveViewStatus = 'loading' | 'drawing' | 'settled';

interface LiveViewOptions {
  gl: ExpoWebGLRenderingContext | undefined;
  state: ViewState | undefined;
  upcomingTextureIds: string[] | undefined;
  viewRef: RefObject<LiveView | null>;
  onFailure: (error: unknown) => void;
}

interface LiveViewResult {
  status: LiveViewStatus;
  /** The files of the current design that have failed to load. */
  missingFileIds: string[];
}

function useContextTimeout(hasContext: boolean, onTimeout: () => void): void {
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    if (hasContext) {
      return;
    }
    // No context arrives while the app is inactive, so that time does not count.
    const restartTimer = debounce(() => isAppActive() && handleTimeout(), CONTEXT_TIMEOUT_MS);
    const unsubscribe = subscribeToActivation(restartTimer);
    restartTimer();
    return () => {
      unsubscribe();
      restartTimer.cancel();
    };
  }, [hasContext]);
}

/** Draws `state` on `gl`. Each new context gets a new view in `viewRef`, which keeps the previous one's camera. */
export function useLiveView({
  gl,
  state,
  upcomingTextureIds,
  viewRef,
  onFailure,
}: LiveViewOptions): LiveViewResult {
  const loadSource = useTextureSourceLoader();
  const [drawnContext, setDrawnContext] = useState<ExpoWebGLRenderingContext | null>(null);
  const [settledState, setSettledState] = useState<ViewState | null>(null);
  const [failedFileIds, setFailedFileIds] = useState<string[]>([]);
  const hasState = state !== undefined;

  useContextTimeout(gl !== undefined, () =>
    onFailure(new Error(`onContextCreate did not fire within ${CONTEXT_TIMEOUT_MS} ms.`)),
  );

  const getState = useEffectEvent(() => state);
  const handleFailure = useEffectEvent(onFailure);

  useEffect(() => {
    const initialState = getState();
    if (!gl || !initialState) {
      return;
    }
    let lastSettledState: ViewState | null = null;
    const view = createLiveView({
      context: createViewContext(gl),
      initialState,
      previousViewpoint: viewRef.current?.getViewpoint(),
      loadSource,
      onFrame(frameState, isSettled): void {
        setDrawnContext(gl);
        if (isSettled) {
          setFailedFileIds(view.listMissingFileIds());
        }
        // A new state already counts as drawing, so its drafts need no React render.
        if (isSettled || frameState === lastSettledState) {
          lastSettledState = isSettled ? frameState : null;
          setSettledState(lastSettledState);
        }
      },
      onError(error): void {
        if (!isContextDestroyed(gl)) {
          handleFailure(error);
        }
      },
    });
    viewRef.current = view;
    const unsubscribe = subscribeToActivation(view.requestFrame);
    return () => {
      unsubscribe();
      view.dispose();
    };
  }, [gl, hasState, loadSource, viewRef]);

  useEffect(() => {
    // Without a context, `viewRef` holds a view that has been disposed of.
    if (gl && state) {
      viewRef.current?.setState(state);
    }
  }, [gl, state, viewRef]);

  useEffect(() => {
    if (drawnContext) {
      viewRef.current?.setUpcomingTextures(upcomingTextureIds ?? []);
    }
  }, [drawnContext, upcomingTextureIds, viewRef]);

  const missingFileIds = failedFileIds.filter(
    (fileId) => state && listTextureFileIds(state.design).includes(fileId),
  );
  const drawnStatus = settledState === state ? 'settled' : 'drawing';
  return { status: drawnContext === gl ? drawnStatus : 'loading', missingFileIds };
}
