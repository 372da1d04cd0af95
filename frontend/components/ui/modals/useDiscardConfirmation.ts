import { useState } from 'react';

import type { DiscardDialogProps } from './DiscardDialog';

interface DiscardConfirmation {
  /** Calls `onClose`, or opens the dialog first if `hasUnsavedChanges` is true. */
  requestClose: () => void;
  discardDialogProps: DiscardDialogProps;
}

export function useDiscardConfirmation(hasUnsavedChanges: boolean, onClose: () => void): DiscardConfirmation {
  const [isVisible, setIsVisible] = useState(false);

  return {
    requestClose: hasUnsavedChanges ? () => setIsVisible(true) : onClose,
    discardDialogProps: { isVisible, onClose: () => setIsVisible(false), onDiscard: onClose },
  };
}
