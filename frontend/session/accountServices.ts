import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import type { FileCache } from '@/adapters/storage/types';
import { createQueryClient } from '@/queries/queryClient';
import { createApiClient, type TokenSource } from '@/services/apiClient';
import { clearCacheStorage } from '@/sync/cacheStorage';
import { createProjectSync, type ProjectSync } from '@/sync/projectSync';
import type { ReportProblem } from '@/sync/syncMessages';

import { createTicketDrafts, type TicketDrafts } from './ticketDrafts';

/** Everything that holds or sends one user's data. */
export interface AccountServices extends TokenSource {
  apiUrl: string;
  apiClient: AxiosInstance;
  queryClient: QueryClient;
  fileCache: FileCache;
  sync: ProjectSync;
  ticketDrafts: TicketDrafts;
}

interface AccountDependencies {
  userId: string;
  apiUrl: string;
  tokens: TokenSource;
  fileCache: FileCache;
  /** Separate from `fileCache`, which a sign-out clears. */
  draftImageCache: FileCache;
  reportProblem: ReportProblem;
}

export function createAccountServices(dependencies: AccountDependencies): AccountServices {
  const { userId, apiUrl, tokens, fileCache, reportProblem } = dependencies;
  const apiClient = createApiClient(apiUrl, tokens);
  const queryClient = createQueryClient();
  const sync = createProjectSync({ userId, apiClient, queryClient, reportProblem });
  const ticketDrafts = createTicketDrafts(userId, dependencies.draftImageCache);
  return { ...tokens, apiUrl, apiClient, queryClient, fileCache, sync, ticketDrafts };
}

/** Stops replay. If the session has ended, also removes the cache and the files; the queue and drafts stay. */
export async function closeAccountServices(services: AccountServices): Promise<void> {
  services.sync.stop();
  if (services.getAccessToken() === null) {
    await Promise.allSettled([clearCacheStorage(), services.fileCache.clear()]);
  }
}
