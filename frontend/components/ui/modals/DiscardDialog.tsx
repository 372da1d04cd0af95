import type { ReactNode } from 'react';

import { useDeferredAction } from '@/hooks/ui/useDeferredAction';

import { Dialog } from './Dialog';

export interface DiscardDialogProps {
  isVisible: boolean;
  onClose: () => void;
  onDiscard: () => void;
}

export function DiscardDialog({ isVisible, onClose, onDiscard }: DiscardDialogProps): ReactNode {
  const { deferAction, runDeferredAction } = useDeferredAction();

  function confirmDiscard(): void {
    deferAction(onDiscard);
    onClose();
  }

  return (
    <Dialog
      isVisible={isVisible}
      title="Discard changes?"
      message="What you've entered here will be lost."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      isDestructive
      onConfirm={confirmDiscard}
      onClose={onClose}
      onDismissed={runDeferredAction}
    />
  );
}
