import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useIsOffline } from '@/hooks/network/useIsOffline';

import { Banner } from './Banner';
import { NoConnectionBanner } from './NoConnectionBanner';

export interface StaleDataBannerProps {
  offlineMessage: string;
  failureMessage: string;
  hasRefreshFailed: boolean;
  onRetry: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Explains why displayed data may be stale. Renders nothing while it is current. */
export function StaleDataBanner({
  offlineMessage,
  failureMessage,
  hasRefreshFailed,
  onRetry,
  style,
}: StaleDataBannerProps): ReactNode {
  const isOffline = useIsOffline();

  return hasRefreshFailed && !isOffline ? (
    <Banner
      tone="error"
      icon="alert-circle-outline"
      message={failureMessage}
      action={{ label: 'Retry', onPress: onRetry }}
      style={style}
    />
  ) : (
    <NoConnectionBanner message={offlineMessage} style={style} />
  );
}
