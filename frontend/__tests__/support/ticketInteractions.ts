import { act } from '@testing-library/react-native';

import type { FakeServer } from './fakeServer';
import { pressButton } from './interactions';

export async function attachImage() {
  await pressButton('Add image');
  await pressButton(/Choose from gallery/);
}

/** Leaves the next request to `route` unanswered until the returned function is called. */
export function holdNextRequest(server: FakeServer, route: string) {
  let releaseRequest: () => void;
  const release = new Promise<void>((resolve) => {
    releaseRequest = resolve;
  });
  server.once(route, (_, forward) => release.then(forward));
  return () => act(async () => releaseRequest());
}
