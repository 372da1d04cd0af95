import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { type AccountServices, createAccountServices } from '@/session/accountServices';
import type { User } from '@/types/api';
import { createErrorLogger } from '@/utils/logger';

import { useAdapters } from './AdaptersContext';
import { createRequiredContext } from './createRequiredContext';
import { useSession } from './SessionContext';

interface Account extends AccountServices {
  user: User;
}

interface AccountProviderProps {
  user: User;
  children: ReactNode;
}

const [AccountContext, useAccount] = createRequiredContext<Account>('AccountContext');

export { useAccount };

/** Mount with `key={user.id}`. Renders `children` once the user's cache and queue have loaded. */
export function AccountProvider({ user, children }: AccountProviderProps): ReactElement | null {
  const { storage } = useAdapters();
  const { apiUrl, createTokenSource, getEndReason } = useSession();
  const [loadedServices, setLoadedServices] = useState<AccountServices>();
  const userId = user.id;

  useEffect(() => {
    const services = createAccountServices({ userId, apiUrl, storage, tokens: createTokenSource(userId) });
    let isMounted = true;
    void Promise.all([services.sync.load(), services.ticketDrafts.load()]).then(() => {
      if (isMounted) {
        services.sync.start();
        setLoadedServices(services);
      }
    });
    return (): void => {
      isMounted = false;
      services.close(getEndReason()).catch(createErrorLogger('Account data removal'));
    };
  }, [apiUrl, createTokenSource, getEndReason, storage, userId]);

  if (!loadedServices) {
    return null;
  }
  return (
    <AccountContext value={{ ...loadedServices, user }}>
      <QueryClientProvider client={loadedServices.queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}
