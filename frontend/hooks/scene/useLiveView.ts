import type { ExpoWebGLRenderingContext } from 'expo-gl';
import debounce from 'lodash/debounce';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';

import { isAppActive, subscribeToActivation } from '@/adapters/graphics/appState';
import { createViewContext, isContextDestroyed } from '@/adapters/graphics/viewContext';
import { CONTEXT_TIMEOUT_MS } from '@/config/graphics';
import { createLiveView, type LiveView } from '@/scene/runtime/liveView';
import type { CameraGestureHandlers, ViewState } from '@/scene/runtime/types';

import { useTextureSourceLoader } from './useTextureSourceLoader';

interface LiveViewBinding {
  /** `loading` until the first frame; `settled` once `state` is fully drawn and nothing moves. */
  status: 'loading' | 'drawing' | 'settled';
  getControls: () => CameraGestureHandlers | undefined;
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

/** Draws `state` on `gl`. Each new context gets a new renderer, and work for the previous one is discarded. */
export function useLiveView(
  gl: ExpoWebGLRenderingContext | undefined,
  state: ViewState | undefined,
  onFailure: (error: unknown) => void,
): LiveViewBinding {
  const loadSource = useTextureSourceLoader();
  const viewRef = useRef<LiveView>(null);
  const [drawnContext, setDrawnContext] = useState<ExpoWebGLRenderingContext | null>(null);
  const [settledState, setSettledState] = useState<ViewState | null>(null);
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
      loadSource,
      onFrame(frameState, isSettled): void {
        setDrawnContext(gl);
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
  }, [gl, hasState, loadSource]);

  useEffect(() => {
    if (state) {
      viewRef.current?.setState(state);
    }
  }, [state]);

  const getControls = useCallback(() => viewRef.current?.controls, []);

  if (drawnContext !== gl) {
    return { status: 'loading', getControls };
  }
  return { status: settledState === state ? 'settled' : 'drawing', getControls };
}
