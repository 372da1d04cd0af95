import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { useOlderMessages } from '@/hooks/tickets/useTicket';
import { describeError } from '@/services/errors';

export function OlderMessagesButton({ ticketId, cursor }: { ticketId: string; cursor: string }): ReactNode {
  const { mutate, isPending, error } = useOlderMessages(ticketId);

  return (
    <>
      <Button
        label="Show earlier messages"
        variant="tonal"
        isCompact
        isLoading={isPending}
        onPress={() => mutate(cursor)}
      />
      <FieldError message={error && describeError(error)} />
    </>
  );
}
