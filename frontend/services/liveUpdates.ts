import throttle from 'lodash/throttle';
import { io, type Socket } from 'socket.io-client';

import { createErrorLogger } from '@/utils/logger';

import type { TokenSource } from './apiClient';

// Bounds the rate of token rotation if the server keeps refusing the socket.
const MIN_REAUTHENTICATION_INTERVAL_MS = 10_000;

interface ServerEvents {
  ticketChanged: (event: { ticketId: string }) => void;
  catalogChanged: (event: { revision: number }) => void;
}

interface LiveUpdateListeners {
  /** Called on every connection. The server does not replay events that were missed before it. */
  onConnect: () => void;
  onTicketChanged: (ticketId: string) => void;
  onCatalogChanged: () => void;
}

/** Keeps a socket connected until the returned function is called. */
export function subscribeToLiveUpdates(
  apiUrl: string,
  tokens: TokenSource,
  listeners: LiveUpdateListeners,
): () => void {
  let isSubscribed = true;
  const socket: Socket<ServerEvents> = io(apiUrl, {
    // Polling would need sticky routing between the server's workers.
    transports: ['websocket'],
    // A function, so that each reconnection sends the current token.
    auth: (sendCredentials) => sendCredentials({ token: tokens.getAccessToken() }),
  });

  const reauthenticate = throttle(async () => {
    // After a failed refresh the server refuses the socket again, which schedules the next attempt.
    await tokens.refreshSession().catch(createErrorLogger('Token refresh for the socket'));
    if (isSubscribed) {
      socket.connect();
    }
  }, MIN_REAUTHENTICATION_INTERVAL_MS);

  function handleConnectionLoss(): void {
    // Socket.IO retries network failures itself. It stops when the server refuses or revokes the token.
    if (!socket.active) {
      void reauthenticate();
    }
  }

  socket.on('connect', listeners.onConnect);
  socket.on('connect_error', handleConnectionLoss);
  socket.on('disconnect', handleConnectionLoss);
  socket.on('ticketChanged', ({ ticketId }) => listeners.onTicketChanged(ticketId));
  socket.on('catalogChanged', listeners.onCatalogChanged);

  return () => {
    isSubscribed = false;
    reauthenticate.cancel();
    socket.off();
    socket.disconnect();
  };
}
