import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';

import { flushPromises } from '@/__tests__/support/timers';
import { monitorConnectivity } from '@/queries/connectivity';

const HEALTH_URL = 'https://api.liftelier.test/health';

// These tests run NetInfo's real JavaScript; only its native module is replaced.
jest.unmock('@react-native-community/netinfo');
jest.useFakeTimers();

const fetchMock = jest.fn();
let stopMonitoring: () => void;

async function emitNetworkState(state: object) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
  await flushPromises();
}

beforeEach(async () => {
  onlineManager.setOnline(true);
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ isConnected: true });
  globalThis.fetch = fetchMock.mockResolvedValue({ status: 204 });
  stopMonitoring = monitorConnectivity(HEALTH_URL);
  await flushPromises();
});

afterEach(() => stopMonitoring());

test("the reachability check contacts only the API's health route", async () => {
  await jest.advanceTimersByTimeAsync(120_000);

  expect(new Set(fetchMock.mock.calls.map(([url]) => url))).toEqual(new Set([HEALTH_URL]));
});

test('a lost connection is offline', async () => {
  await emitNetworkState({ isConnected: false });

  expect(onlineManager.isOnline()).toBe(false);
});

test("a captive portal's answer is offline", async () => {
  fetchMock.mockResolvedValue({ status: 200 });

  await emitNetworkState({ isConnected: true });

  expect(onlineManager.isOnline()).toBe(false);
});

test.each([
  ['storage_unavailable', true],
  ['database_unavailable', false],
])('a server that reports %s is online: %s', async (code, expected) => {
  fetchMock.mockResolvedValue({ status: 503, text: async () => JSON.stringify({ code }) });

  await emitNetworkState({ isConnected: true });

  expect(onlineManager.isOnline()).toBe(expected);
});

test('unknown reachability keeps the last result', async () => {
  await emitNetworkState({ isConnected: false });
  fetchMock.mockReturnValue(new Promise(() => {}));

  await emitNetworkState({ isConnected: true });

  expect(onlineManager.isOnline()).toBe(false);
});

test('a reachable server is online although Android reports no internet', async () => {
  await emitNetworkState({ isConnected: true, isInternetReachable: false });

  expect(onlineManager.isOnline()).toBe(true);
});

test.each([
  ['background', false],
  ['active', true],
])('the app state %s sets the focus to %s', (appState, isFocused) => {
  const [[, handleAppState]] = jest.mocked(AppState.addEventListener).mock.calls;

  handleAppState(appState);

  expect(focusManager.isFocused()).toBe(isFocused);
});
