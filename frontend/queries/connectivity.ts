import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { HttpStatusCode } from 'axios';
import { AppState } from 'react-native';
import { z } from 'zod';

import { parseJson } from '@/utils/parseJson';

const mediaOutageSchema = z.object({ code: z.literal('storage_unavailable') });

/** A server without its media directory still accepts everything but images. */
async function isMediaOutage(response: Response): Promise<boolean> {
  return (
    response.status === HttpStatusCode.ServiceUnavailable &&
    parseJson(await response.text(), mediaOutageSchema) !== undefined
  );
}

function handleNetworkState({ isConnected, isInternetReachable }: NetInfoState): void {
  // Reachability is null while it is being checked; keeping the last result avoids a flickering banner.
  onlineManager.setOnline(isConnected !== false && (isInternetReachable ?? onlineManager.isOnline()));
}

async function handleHealthResponse(response: Response): Promise<boolean> {
  const isReachable = response.status === HttpStatusCode.NoContent || (await isMediaOutage(response));
  // Android's events still carry the system's result, and NetInfo corrects it only when its own result changes.
  onlineManager.setOnline(isReachable);
  return isReachable;
}

/** Feeds `onlineManager` and `focusManager` until the returned function is called. */
export function monitorConnectivity(healthUrl: string): () => void {
  // Must precede the subscription: by default NetInfo polls a Google address on iOS.
  NetInfo.configure({
    reachabilityUrl: healthUrl,
    reachabilityMethod: 'GET',
    reachabilityTest: handleHealthResponse,
    // Android's own result describes the internet, not this server.
    useNativeReachability: false,
  });
  const unsubscribeFromNetInfo = NetInfo.addEventListener(handleNetworkState);
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    if (appState === 'active') {
      // iOS delivers no network events to a background app.
      void NetInfo.refresh();
    }
  });

  return () => {
    unsubscribeFromNetInfo();
    appStateSubscription.remove();
  };
}
