import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import type { Tone } from '@/config/theme';
import { getStatusLabel, type TicketRole, type TicketStatus } from '@/domain/tickets/tickets';

const STATUS_TONES: Record<TicketStatus, Tone> = {
  Open: 'primary',
  InProgress: 'tertiary',
  AwaitingUser: 'warning',
  Resolved: 'success',
  Closed: 'neutral',
};

interface TicketStatusBadgeProps {
  status: TicketStatus;
  viewerRole: TicketRole;
}

export function TicketStatusBadge({ status, viewerRole }: TicketStatusBadgeProps): ReactNode {
  return <Badge label={getStatusLabel(status, viewerRole)} tone={STATUS_TONES[status]} />;
}
