import type { ReactNode } from 'react';

import { StaleDataBanner, type StaleDataBannerProps } from '@/components/ui/StaleDataBanner';

export function TicketConnectionBanner(
  props: Omit<StaleDataBannerProps, 'offlineMessage' | 'failureMessage'>,
): ReactNode {
  return (
    <StaleDataBanner
      {...props}
      offlineMessage="Tickets need a connection."
      failureMessage="We couldn't check for updates."
    />
  );
}
