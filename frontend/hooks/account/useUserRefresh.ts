import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/contexts/AccountContext';
import { useSession } from '@/contexts/SessionContext';

/** Refetches the signed-in user at start, on reconnect and on return to the foreground. Mount it once. */
export function useUserRefresh(): void {
  const { apiClient } = useAccount();
  const { refreshUser } = useSession();
  // A query must not resolve with undefined.
  useQuery({ queryKey: ['user'], queryFn: () => refreshUser(apiClient).then(() => null) });
}
