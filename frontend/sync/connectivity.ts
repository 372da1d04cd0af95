import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { HttpStatusCode } from 'axios';
import { AppState } from 'react-native';

/** Feeds `onlineManager` and `focusManager` until the returned function is called. */
export function monitorConnectivity(healthUrl: string): () => void {
  // Must precede the subscription: by default NetInfo polls a Google address on iOS.
  NetInfo.configure({
    reachabilityUrl: healthUrl,
    reachabilityTest: async (response) => response.status === HttpStatusCode.NoContent,
    // Android's own result describes the internet, not this server.
    useNativeReachability: false,
  });
  const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // Null means unknown, in which case a request is worth attempting.
    onlineManager.setOnline(isConnected !== false && isInternetReachable !== false);
  });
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
