import type { ReactNode } from 'react';

import { Dialog } from '@/components/ui/modals/Dialog';
import { useMaterialMutation } from '@/hooks/materials/useMaterialMutation';
import { describeError } from '@/services/errors';
import { removeMaterial } from '@/services/materials';

import type { MaterialModalProps } from './types';

export function RemoveMaterialDialog({ material, isVisible, onClose }: MaterialModalProps): ReactNode {
  const removal = useMaterialMutation(removeMaterial);

  return (
    <Dialog
      title={`Remove ${material.name}?`}
      message="You won't be able to choose it again. Projects that use it keep it."
      confirmLabel="Remove"
      error={removal.error ? describeError(removal.error) : undefined}
      isDestructive
      isVisible={isVisible}
      isConfirming={removal.isPending}
      onConfirm={() => removal.mutate(material, { onSuccess: onClose })}
      onClose={onClose}
      onDismissed={removal.reset}
    />
  );
}
