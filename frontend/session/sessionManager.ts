import type { AxiosInstance } from 'axios';
import isEqual from 'lodash/isEqual';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StorageAdapter } from '@/adapters/storage/types';
import { fetchIsAccountDeleted, fetchUser } from '@/services/account';
import type { TokenSource } from '@/services/apiClient';
import { refreshTokens, requestCode, verifyCode } from '@/services/auth';
import { getApiError } from '@/services/errors';
import { authSessionSchema } from '@/services/schemas';
import type { AuthSession, CodeDelivery, User } from '@/types/api';
import { createErrorLogger } from '@/utils/logger';
import { parseJson } from '@/utils/parseJson';

import { recordAccount, resolvePreviousAccounts } from './previousAccount';
import { createRevocationQueue } from './revocationQueue';

export type SessionEndReason = 'signOut' | 'expiry' | 'accountDeletion';

export type Session =
  | { status: 'loading' }
  | { status: 'signedOut'; endReason?: SessionEndReason }
  | { status: 'signedIn'; user: User };

export interface SessionManager {
  store: StoreApi<Session>;
  restore: () => Promise<void>;
  requestCode: (phone: string) => Promise<CodeDelivery>;
  verifyCode: (phone: string, code: string) => Promise<void>;
  signOut: () => Promise<void>;
  endDeletedSession: () => Promise<void>;
  /** Returns the reason while signed out after a session. */
  getEndReason: () => SessionEndReason | undefined;
  /** Repeats the revocations of sign-outs that did not reach the server. */
  revokeEndedSessions: () => Promise<void>;
  updateUser: (user: User) => Promise<void>;
  refreshUser: (apiClient: AxiosInstance) => Promise<void>;
  /** The source yields tokens only while `userId` is signed in, so no request is sent as another user. */
  createTokenSource: (userId: string) => TokenSource;
}

export function createSessionManager(httpClient: AxiosInstance, storage: StorageAdapter): SessionManager {
  const store = createStore<Session>(() => ({ status: 'loading' }));
  const revocations = createRevocationQueue(httpClient, storage.revocations);
  const pendingRefreshes = new Map<string, Promise<void>>();
  let authSession: AuthSession | undefined;

  function setAuthSession(nextAuthSession: AuthSession | undefined, endReason?: SessionEndReason): void {
    authSession = nextAuthSession;
    const session: Session = authSession
      ? { status: 'signedIn', user: authSession.user }
      : { status: 'signedOut', endReason };
    if (!isEqual(session, store.getState())) {
      store.setState(session, true);
    }
  }

  async function saveSession(nextAuthSession: AuthSession): Promise<void> {
    setAuthSession(nextAuthSession);
    // After a failed write, the session lasts until the app ends.
    await storage.session.write(JSON.stringify(nextAuthSession)).catch(createErrorLogger('Session write'));
  }

  async function endSession(reason: SessionEndReason): Promise<void> {
    if (authSession && reason !== 'accountDeletion') {
      recordAccount(authSession.user).catch(createErrorLogger('Account record write'));
    }
    setAuthSession(undefined, reason);
    await storage.session.clear().catch(createErrorLogger('Session removal'));
  }

  async function updateUser(user: User): Promise<void> {
    if (authSession?.user.id === user.id && !isEqual(authSession.user, user)) {
      await saveSession({ ...authSession, user });
    }
  }

  async function rotateTokens({ refreshToken, user }: AuthSession): Promise<void> {
    // The user can sign out, and another can sign in, while the request is in flight.
    const isCurrentSession = (): boolean => authSession?.refreshToken === refreshToken;
    try {
      const refreshedSession = await refreshTokens(httpClient, refreshToken);
      if (isCurrentSession()) {
        await saveSession(refreshedSession);
      }
    } catch (error) {
      if (getApiError(error)?.code === 'unauthorized') {
        const isAccountDeleted = await fetchIsAccountDeleted(httpClient, user.id);
        if (isCurrentSession()) {
          await endSession(isAccountDeleted ? 'accountDeletion' : 'expiry');
        }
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
          pendingRefreshes.set(refreshToken, rotateTokens(authSession));
        }
        await pendingRefreshes.get(refreshToken);
      },
    };
  }

  return {
    store,
    createTokenSource,
    requestCode: (phone) => requestCode(httpClient, phone),
    endDeletedSession: () => endSession('accountDeletion'),
    revokeEndedSessions: revocations.revokeAll,
    updateUser,

    getEndReason(): SessionEndReason | undefined {
      const session = store.getState();
      return session.status === 'signedOut' ? session.endReason : undefined;
    },

    async verifyCode(phone: string, code: string): Promise<void> {
      const newSession = await verifyCode(httpClient, phone, code);
      await resolvePreviousAccounts(httpClient, storage, newSession.user);
      await saveSession(newSession);
    },

    async restore(): Promise<void> {
      // SecureStore throws when it cannot decrypt the value, for example after a restore from backup.
      const [storedText] = await Promise.all([
        storage.session.read().catch(createErrorLogger('Session read')),
        revocations.load(),
      ]);
      setAuthSession(parseJson(storedText, authSessionSchema));
      void revocations.revokeAll();
    },

    async signOut(): Promise<void> {
      await Promise.all([authSession && revocations.add(authSession.refreshToken), endSession('signOut')]);
      void revocations.revokeAll();
    },

    async refreshUser(apiClient: AxiosInstance): Promise<void> {
      const previousUser = authSession?.user;
      const user = await fetchUser(apiClient);
      // A profile edit or a token refresh that finished meanwhile may be newer than this response.
      if (authSession?.user === previousUser) {
        await updateUser(user);
      }
    },
  };
}
