import range from 'lodash/range';

import { createMemoryStorage } from '@/__tests__/support/memoryAdapters';
import { buildRevision } from '@/__tests__/support/revisionFactories';
import { createQueryClient } from '@/queries/queryClient';
import { REVISION_LISTS_QUERY_KEY } from '@/queries/revisionQueries';
import { createRevisionStorage } from '@/sync/cacheStorage';
import { createRevisionArchive } from '@/sync/revisionArchive';
import { createRevisionCache } from '@/sync/revisionCache';

test('only the lists of the 20 most recently used projects outlast a restart', async () => {
  const archive = createRevisionArchive(createMemoryStorage().openTextStore('user-1'));
  const cache = createRevisionCache(createQueryClient(), createRevisionStorage('user-1'), archive);
  cache.startSaving(jest.fn());
  for (const index of range(25)) {
    await cache.add(buildRevision({ projectId: String(index) }));
  }
  const queryClient = createQueryClient();

  await createRevisionCache(queryClient, createRevisionStorage('user-1'), archive).load();

  const lists = queryClient.getQueriesData({ queryKey: REVISION_LISTS_QUERY_KEY });
  expect(lists.map(([, { latest }]) => Number(latest.projectId))).toEqual(range(24, 4));
});
