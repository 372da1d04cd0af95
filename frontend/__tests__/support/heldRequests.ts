import type { FakeServer } from './fakeServer';

export function createDeferred() {
  let resolve: (value?: unknown) => void;
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

/** Keeps the next matching request from the server until the returned function is called. */
export function holdNextRequest(server: FakeServer, pattern: string) {
  const { promise, resolve } = createDeferred();
  server.once(pattern, (_request, forward) => promise.then(forward));
  return resolve;
}

/** Lets the server process the next matching request, and withholds its response in the same way. */
export function holdNextResponse(server: FakeServer, pattern: string) {
  const { promise, resolve } = createDeferred();
  server.once(pattern, async (_request, forward) => (await Promise.all([forward(), promise]))[0]);
  return resolve;
}
