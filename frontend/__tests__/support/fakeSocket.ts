import { EventEmitter } from 'node:events';

/** Replaces socket.io-client's `io`. `receive` delivers an event as the library would. */
export function createFakeSocket() {
  const emitter = new EventEmitter();
  return {
    /** The library clears this when it will not reconnect by itself. */
    active: true,
    connect: jest.fn(),
    disconnect: jest.fn(),
    on: (event: string, listener: (payload: unknown) => void) => emitter.on(event, listener),
    off: () => emitter.removeAllListeners(),
    receive: (event: string, payload?: unknown) => emitter.emit(event, payload),
  };
}
