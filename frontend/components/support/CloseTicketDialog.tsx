import type { ReactNode } from 'react';

import { Dialog } from '@/components/ui/modals/Dialog';
import type { ModalProps } from '@/components/ui/modals/ModalLayer';
import { useUpdateTicketStatus } from '@/hooks/tickets/useTicket';
import { describeError } from '@/services/errors';

export function CloseTicketDialog({
  ticketId,
  isVisible,
  onClose,
}: ModalProps & { ticketId: string }): ReactNode {
  const { mutate, reset, error, isPending } = useUpdateTicketStatus(ticketId);

  return (
    <Dialog
      isVisible={isVisible}
      title="Close this ticket?"
      message="Its messages stay readable, but nobody can reply to it or reopen it."
      error={error ? describeError(error) : undefined}
      confirmLabel="Close ticket"
      isDestructive
      isConfirming={isPending}
      onConfirm={() => mutate('Closed', { onSuccess: onClose })}
      onClose={onClose}
      onDismissed={reset}
    />
  );
}
