import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import type { FileCache, StorageAdapter } from '@/adapters/storage/types';
import { createQueryClient } from '@/queries/queryClient';
import { createApiClient, type TokenSource } from '@/services/apiClient';
import { createProjectSync, type ProjectSync } from '@/sync/projectSync';
import { createResourceRecovery, type ResourceRecovery } from '@/sync/resourceRecovery';

import { openDraftImageCache, removeAccountData, removeCachedData } from './accountData';
import type { SessionEndReason } from './sessionManager';
import { createTicketDrafts, type TicketDrafts } from './ticketDrafts';

/** Everything that holds or sends one user's data. */
export interface AccountServices extends TokenSource, Pick<ResourceRecovery, 'recoverMaterial'> {
  apiUrl: string;
  apiClient: AxiosInstance;
  queryClient: QueryClient;
  fileCache: FileCache;
  sync: ProjectSync;
  ticketDrafts: TicketDrafts;
  /**
   * Stops replay and removes the data that `endReason` ends. An expiry removes none: a restored backup also expires
   * the session, and the cache then holds the only copy of newer work.
   */
  close(endReason: SessionEndReason | undefined): Promise<void>;
}

interface AccountDependencies {
  userId: string;
  apiUrl: string;
  tokens: TokenSource;
  storage: StorageAdapter;
}

export function createAccountServices({
  userId,
  apiUrl,
  tokens,
  storage,
}: AccountDependencies): AccountServices {
  const apiClient = createApiClient(apiUrl, tokens);
  const queryClient = createQueryClient();
  const fileCache = storage.openFileCache(userId);
  const resourceRecovery = createResourceRecovery({ apiClient, queryClient, fileCache, storage });
  const textStore = storage.openTextStore(userId);
  const sync = createProjectSync({ userId, apiClient, queryClient, textStore, resourceRecovery });
  const ticketDrafts = createTicketDrafts(userId, openDraftImageCache(storage, userId));

  async function close(endReason: SessionEndReason | undefined): Promise<void> {
    await sync.stop();
    if (endReason === 'signOut') {
      await removeCachedData(storage, userId);
    } else if (endReason === 'accountDeletion') {
      await removeAccountData(storage, userId);
    }
  }

  const { recoverMaterial } = resourceRecovery;
  return { ...tokens, apiUrl, apiClient, queryClient, fileCache, sync, ticketDrafts, recoverMaterial, close };
}
