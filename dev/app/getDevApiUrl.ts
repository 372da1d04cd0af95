import Constants from 'expo-constants';
import { Platform } from 'react-native';

/**
 * Returns the address of the dev server, which runs on the host that serves the app.
 * The `apiPort` query parameter lets one preview build use any server.
 */
export function getDevApiUrl(): string {
  const appUrl = new URL(
    Platform.OS === 'web' ? window.location.href : `http://${Constants.expoConfig?.hostUri}`,
  );
  const apiPort = appUrl.searchParams.get('apiPort') ?? String(Constants.expoConfig?.extra?.apiPort);
  return `http://${appUrl.hostname}:${apiPort}`;
}
