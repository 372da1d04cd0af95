import type { AxiosInstance } from 'axios';
import without from 'lodash/without';
import { z } from 'zod';

import type { SecretStorage } from '@/adapters/storage/types';
import { revokeTokens } from '@/services/auth';
import { getApiError } from '@/services/errors';
import { createErrorLogger, logError } from '@/utils/logger';
import { parseJson } from '@/utils/parseJson';

/** Keeps the refresh token of each signed-out session until the server has revoked it. */
interface RevocationQueue {
  load(): Promise<void>;
  add(refreshToken: string): Promise<void>;
  revokeAll: () => Promise<void>;
}

export function createRevocationQueue(httpClient: AxiosInstance, storage: SecretStorage): RevocationQueue {
  let refreshTokens: string[] = [];

  function saveTokens(nextTokens: string[]): Promise<void> {
    refreshTokens = nextTokens;
    const write = nextTokens.length > 0 ? storage.write(JSON.stringify(nextTokens)) : storage.clear();
    return write.catch(createErrorLogger('Revocation queue write'));
  }

  async function revokeToken(refreshToken: string): Promise<void> {
    try {
      await revokeTokens(httpClient, refreshToken);
    } catch (error) {
      if (getApiError(error)?.code !== 'unauthorized') {
        logError('Token revocation', error);
        return;
      }
    }
    await saveTokens(without(refreshTokens, refreshToken));
  }

  return {
    add: (refreshToken) => saveTokens([...refreshTokens, refreshToken]),

    async load(): Promise<void> {
      const storedText = await storage.read().catch(createErrorLogger('Revocation queue read'));
      refreshTokens = parseJson(storedText, z.array(z.string())) ?? [];
    },

    async revokeAll(): Promise<void> {
      await Promise.all(refreshTokens.map(revokeToken));
    },
  };
}
