import { io } from 'socket.io-client';

import { createFakeSocket } from '@/__tests__/support/fakeSocket';
import { flushPromises } from '@/__tests__/support/timers';
import { subscribeToLiveUpdates } from '@/services/liveUpdates';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));
jest.useFakeTimers();

function startSubscription() {
  const socket = createFakeSocket();
  jest.mocked(io).mockReturnValue(socket);
  const tokens = { getAccessToken: jest.fn(() => 'token-1'), refreshSession: jest.fn(async () => {}) };
  const listeners = { onConnect: jest.fn(), onTicketChanged: jest.fn(), onCatalogChanged: jest.fn() };
  const unsubscribe = subscribeToLiveUpdates('https://api.liftelier.test', tokens, listeners);
  return { socket, tokens, unsubscribe };
}

async function refuseSocket(socket, event = 'connect_error') {
  socket.active = false;
  socket.receive(event);
  await flushPromises();
}

test('each connection attempt sends the current token', () => {
  const { tokens } = startSubscription();
  const sendCredentials = jest.fn();
  tokens.getAccessToken.mockReturnValue('token-2');

  jest.mocked(io).mock.lastCall[1].auth(sendCredentials);

  expect(sendCredentials).toHaveBeenCalledWith({ token: 'token-2' });
});

test.each(['connect_error', 'disconnect'])(
  'a %s from the server refreshes the session and reconnects',
  async (event) => {
    const { socket, tokens } = startSubscription();

    await refuseSocket(socket, event);

    expect(tokens.refreshSession).toHaveBeenCalledTimes(1);
    expect(socket.connect).toHaveBeenCalledTimes(1);
  },
);

test('a network failure rotates no token', () => {
  const { socket, tokens } = startSubscription();

  socket.receive('connect_error');

  expect(tokens.refreshSession).not.toHaveBeenCalled();
});

test('a failed refresh does not end the attempts', async () => {
  const { socket, tokens } = startSubscription();
  tokens.refreshSession.mockRejectedValue(new Error('Network Error'));

  await refuseSocket(socket);

  expect(socket.connect).toHaveBeenCalledTimes(1);
});

test.each([
  [9_999, 1],
  [10_000, 2],
])('%i ms after two refusals, the refresh count is %i', async (elapsedMs, expectedCount) => {
  const { socket, tokens } = startSubscription();
  await refuseSocket(socket);
  await refuseSocket(socket);

  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(tokens.refreshSession).toHaveBeenCalledTimes(expectedCount);
});

test('unsubscribing during a refresh prevents the reconnection', async () => {
  const { socket, tokens, unsubscribe } = startSubscription();
  tokens.refreshSession.mockImplementation(async () => unsubscribe());

  await refuseSocket(socket);

  expect(socket.connect).not.toHaveBeenCalled();
});
