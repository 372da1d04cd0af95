import { onlineManager } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { monitorConnectivity } from '@/queries/connectivity';
import { createHttpClient } from '@/services/httpClient';
import { createSessionManager, type Session, type SessionManager } from '@/session/sessionManager';

import { useAdapters } from './AdaptersContext';
import { createRequiredContext } from './createRequiredContext';

interface SessionContextValue extends Omit<SessionManager, 'store' | 'restore'> {
  apiUrl: string;
  session: Session;
}

interface SessionProviderProps {
  apiUrl: string;
  children: ReactNode;
}

const [SessionContext, useSession] = createRequiredContext<SessionContextValue>('SessionContext');

export { useSession };

export function SessionProvider({ apiUrl, children }: SessionProviderProps): ReactElement {
  const { storage } = useAdapters();
  const httpClient = useMemo(() => createHttpClient(apiUrl), [apiUrl]);
  const manager = useMemo(() => createSessionManager(httpClient, storage), [httpClient, storage]);
  const session = useStore(manager.store);

  useEffect(() => monitorConnectivity(httpClient.getUri({ url: '/health' })), [httpClient]);

  useEffect(() => {
    void manager.restore();
    return onlineManager.subscribe(() => void manager.revokeEndedSessions());
  }, [manager]);

  const value = useMemo(() => ({ ...manager, apiUrl, session }), [manager, apiUrl, session]);
  return <SessionContext value={value}>{children}</SessionContext>;
}
