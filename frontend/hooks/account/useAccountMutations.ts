import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAccount } from '@/contexts/AccountContext';
import { useSession } from '@/contexts/SessionContext';
import { deleteAccount, updateDisplayName } from '@/services/account';
import type { User } from '@/types/api';

export function useUpdateDisplayName(): UseMutationResult<User, Error, string | null> {
  const { apiClient } = useAccount();
  const { updateUser } = useSession();
  return useMutation({
    mutationFn: (displayName) => updateDisplayName(apiClient, displayName),
    onSuccess: (user) => updateUser(user),
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { apiClient } = useAccount();
  const { endDeletedSession } = useSession();
  return useMutation({ mutationFn: () => deleteAccount(apiClient), onSuccess: endDeletedSession });
}
