import { type PropsWithChildren, type ReactNode, useState } from 'react';

import { Dialog, type DialogProps } from './Dialog';
import { DiscardDialog } from './DiscardDialog';

/** A Dialog that asks before a tap outside or Android's back button discards its input. Cancel does not ask. */
export function FormDialog({
  hasUnsavedChanges,
  onClose,
  children,
  ...dialogProps
}: PropsWithChildren<DialogProps & { hasUnsavedChanges: boolean }>): ReactNode {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  return (
    <Dialog
      {...dialogProps}
      onClose={hasUnsavedChanges ? () => setIsConfirmingDiscard(true) : onClose}
      onCancel={onClose}
    >
      {children}
      <DiscardDialog
        isVisible={isConfirmingDiscard}
        onClose={() => setIsConfirmingDiscard(false)}
        onDiscard={onClose}
      />
    </Dialog>
  );
}
