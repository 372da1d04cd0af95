import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAccount } from '@/contexts/AccountContext';
import { useSession } from '@/contexts/SessionContext';
import { deleteAccount, updateProfile } from '@/services/account';
import type { User, UserChanges } from '@/types/api';

export function useUpdateProfile(): UseMutationResult<User, Error, UserChanges> {
  const { apiClient } = useAccount();
  const { updateUser } = useSession();
  return useMutation({
    mutationFn: (changes) => updateProfile(apiClient, changes),
    onSuccess: (user) => updateUser(user),
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { apiClient } = useAccount();
  const { endDeletedSession } = useSession();
  return useMutation({ mutationFn: () => deleteAccount(apiClient), onSuccess: endDeletedSession });
}
