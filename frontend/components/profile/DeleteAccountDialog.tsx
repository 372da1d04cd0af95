import type { ReactNode } from 'react';

import { Dialog } from '@/components/ui/modals/Dialog';
import type { ModalProps } from '@/components/ui/modals/ModalLayer';
import { useDeleteAccount } from '@/hooks/account/useAccountMutations';
import { describeError } from '@/services/errors';

export function DeleteAccountDialog(modalProps: ModalProps): ReactNode {
  const deletion = useDeleteAccount();

  return (
    <Dialog
      {...modalProps}
      onDismissed={deletion.reset}
      title="Delete your account?"
      message="All your projects, uploaded images and support tickets will be removed from Liftelier and from this phone. This can't be undone."
      error={deletion.error ? describeError(deletion.error) : undefined}
      confirmLabel="Delete account"
      isDestructive
      isConfirming={deletion.isPending}
      onConfirm={() => deletion.mutate()}
    />
  );
}
