import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Dialog } from '@/components/ui/modals/Dialog';
import type { ModalProps } from '@/components/ui/modals/ModalLayer';
import { useSession } from '@/contexts/SessionContext';
import { useQueuedEditCount } from '@/hooks/projects/useSyncStatus';

function QueuedEditsWarning(): ReactNode {
  const editCount = useQueuedEditCount();
  if (editCount === 0) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="cloud-upload-outline"
      title={editCount === 1 ? "1 change hasn't synced yet." : `${editCount} changes haven't synced yet.`}
      message="Changes stay on this phone until you sign in here again with the same number."
    />
  );
}

export function SignOutDialog(modalProps: ModalProps): ReactNode {
  const { signOut } = useSession();

  return (
    <Dialog
      {...modalProps}
      title="Sign out?"
      message="You'll need a connection and a new code to see your projects again."
      confirmLabel="Sign out"
      onConfirm={signOut}
    >
      <QueuedEditsWarning />
    </Dialog>
  );
}
