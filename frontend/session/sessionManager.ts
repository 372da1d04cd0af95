import { type AxiosInstance, HttpStatusCode } from 'axios';
import isEqual from 'lodash/isEqual';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SessionStorage } from '@/adapters/storage/types';
import type { TokenSource } from '@/services/apiClient';
import { refreshTokens, requestCode, revokeTokens, verifyCode } from '@/services/auth';
import { getApiError, getResponseStatus } from '@/services/errors';
import { authSessionSchema } from '@/services/schemas';
import type { AuthSession, CodeDelivery, User } from '@/types/api';
import { createErrorLogger } from '@/utils/logger';
import { parseJson } from '@/utils/parseJson';

export type Session =
  { status: 'loading' } | { status: 'signedOut'; isExpired: boolean } | { status: 'signedIn'; user: User };

export interface SessionManager {
  store: StoreApi<Session>;
  restore: () => Promise<void>;
  requestCode: (phone: string) => Promise<CodeDelivery>;
  verifyCode: (phone: string, code: string) => Promise<void>;
  signOut: () => Promise<void>;
  updateUser: (user: User) => Promise<void>;
  /** The source yields tokens only while `userId` is signed in, so no request is sent as another user. */
  createTokenSource: (userId: string) => TokenSource;
}

export function createSessionManager(httpClient: AxiosInstance, storage: SessionStorage): SessionManager {
  const store = createStore<Session>(() => ({ status: 'loading' }));
  const pendingRefreshes = new Map<string, Promise<void>>();
  let authSession: AuthSession | undefined;

  function setAuthSession(nextAuthSession: AuthSession | undefined, isExpired = false): void {
    authSession = nextAuthSession;
    const session: Session = authSession
      ? { status: 'signedIn', user: authSession.user }
      : { status: 'signedOut', isExpired };
    if (!isEqual(session, store.getState())) {
      store.setState(session, true);
    }
  }

  async function saveSession(nextAuthSession: AuthSession): Promise<void> {
    setAuthSession(nextAuthSession);
    // After a failed write, the session lasts until the app ends.
    await storage.write(JSON.stringify(nextAuthSession)).catch(createErrorLogger('Session write'));
  }

  async function endSession({ isExpired }: { isExpired: boolean }): Promise<void> {
    setAuthSession(undefined, isExpired);
    await storage.clear().catch(createErrorLogger('Session removal'));
  }

  async function rotateTokens(refreshToken: string): Promise<void> {
    // The user can sign out, and another can sign in, while the request is in flight.
    const isCurrentSession = (): boolean => authSession?.refreshToken === refreshToken;
    try {
      const refreshedSession = await refreshTokens(httpClient, refreshToken);
      if (isCurrentSession()) {
        await saveSession(refreshedSession);
      }
    } catch (error) {
      const isRejected = getResponseStatus(error) === HttpStatusCode.Unauthorized && getApiError(error);
      if (isRejected && isCurrentSession()) {
        await endSession({ isExpired: true });
      }
      throw error;
    } finally {
      pendingRefreshes.delete(refreshToken);
    }
  }

  function createTokenSource(userId: string): TokenSource {
    return {
      getAccessToken: () => (authSession?.user.id === userId ? authSession.accessToken : null),

      async refreshSession(): Promise<void> {
        if (authSession?.user.id !== userId) {
          throw new Error(`Cannot refresh the session: user ${userId} is not signed in.`);
        }
        const { refreshToken } = authSession;
        if (!pendingRefreshes.has(refreshToken)) {
          pendingRefreshes.set(refreshToken, rotateTokens(refreshToken));
        }
        await pendingRefreshes.get(refreshToken);
      },
    };
  }

  return {
    store,
    createTokenSource,
    requestCode: (phone) => requestCode(httpClient, phone),
    verifyCode: async (phone, code) => saveSession(await verifyCode(httpClient, phone, code)),

    async restore(): Promise<void> {
      // SecureStore throws when it cannot decrypt the value, for example after a restore from backup.
      setAuthSession(
        parseJson(await storage.read().catch(createErrorLogger('Session read')), authSessionSchema),
      );
    },

    async signOut(): Promise<void> {
      if (authSession) {
        // Signing out must work offline; tokens that were not revoked expire on the server.
        revokeTokens(httpClient, authSession.refreshToken).catch(createErrorLogger('Token revocation'));
      }
      await endSession({ isExpired: false });
    },

    async updateUser(user: User): Promise<void> {
      if (authSession?.user.id === user.id) {
        await saveSession({ ...authSession, user });
      }
    },
  };
}
