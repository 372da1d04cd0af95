import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import type { FileCache, StorageAdapter } from '@/adapters/storage/types';
import { createQueryClient } from '@/queries/queryClient';
import { createApiClient, type TokenSource } from '@/services/apiClient';
import { uploadFile } from '@/services/files';
import { createProjectSync, type ProjectSync } from '@/sync/projectSync';
import { createErrorLogger } from '@/utils/logger';

import { openDraftImageCache, removeAccountData, removeCachedData } from './accountData';
import type { SessionEndReason } from './sessionManager';
import { createTicketDrafts, type TicketDrafts } from './ticketDrafts';

/** Everything that holds or sends one user's data. */
export interface AccountServices extends TokenSource {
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
  const sync = createProjectSync({ userId, apiClient, queryClient, uploadCachedPrint });
  const ticketDrafts = createTicketDrafts(userId, openDraftImageCache(storage, userId));

  async function uploadCachedPrint(fileId: string): Promise<boolean> {
    const image = await fileCache.find(fileId).catch(createErrorLogger('Cached print read'));
    if (image) {
      const filePart = await storage.createUploadPart({ uri: image.uri, mimeType: 'image/jpeg' });
      await uploadFile(apiClient, filePart, { id: fileId, purpose: 'ceilingPrint' });
    }
    return image !== undefined;
  }

  async function close(endReason: SessionEndReason | undefined): Promise<void> {
    await sync.stop();
    if (endReason === 'signOut') {
      await removeCachedData(storage, userId);
    } else if (endReason === 'accountDeletion') {
      await removeAccountData(storage, userId);
    }
  }

  return { ...tokens, apiUrl, apiClient, queryClient, fileCache, sync, ticketDrafts, close };
}
