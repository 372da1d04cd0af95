import { onlineManager } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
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
  const [httpClient] = useState(() => createHttpClient(apiUrl));
  const [manager] = useState(() => createSessionManager(httpClient, storage));
  const session = useStore(manager.store);

  useEffect(() => monitorConnectivity(httpClient.getUri({ url: '/health' })), [httpClient]);

  useEffect(() => {
    void manager.restore();
    return onlineManager.subscribe(() => void manager.revokeEndedSessions());
  }, [manager]);

  return <SessionContext value={{ ...manager, apiUrl, session }}>{children}</SessionContext>;
}
