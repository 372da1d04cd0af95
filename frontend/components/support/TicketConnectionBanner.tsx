import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { NoConnectionBanner } from '@/components/ui/NoConnectionBanner';
import { useIsOffline } from '@/hooks/useIsOffline';

interface TicketConnectionBannerProps {
  hasRefreshFailed: boolean;
  onRetry: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Explains why displayed tickets may be stale. Renders nothing while they are current. */
export function TicketConnectionBanner({
  hasRefreshFailed,
  onRetry,
  style,
}: TicketConnectionBannerProps): ReactNode {
  const isOffline = useIsOffline();

  return hasRefreshFailed && !isOffline ? (
    <Banner
      tone="error"
      icon="alert-circle-outline"
      message="We couldn't check for updates."
      action={{ label: 'Retry', onPress: onRetry }}
      style={style}
    />
  ) : (
    <NoConnectionBanner message="Tickets need a connection." style={style} />
  );
}
