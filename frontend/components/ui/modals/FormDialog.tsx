import type { PropsWithChildren, ReactNode } from 'react';

import { Dialog, type DialogProps } from './Dialog';
import { DiscardDialog } from './DiscardDialog';
import { useDiscardConfirmation } from './useDiscardConfirmation';

/** A Dialog that asks before a tap outside or Android's back button discards its input. Cancel does not ask. */
export function FormDialog({
  hasUnsavedChanges,
  onClose,
  children,
  ...dialogProps
}: PropsWithChildren<DialogProps & { hasUnsavedChanges: boolean }>): ReactNode {
  const { requestClose, discardDialogProps } = useDiscardConfirmation(hasUnsavedChanges, onClose);

  return (
    <Dialog {...dialogProps} onClose={requestClose} onCancel={onClose}>
      {children}
      <DiscardDialog {...discardDialogProps} />
    </Dialog>
  );
}
