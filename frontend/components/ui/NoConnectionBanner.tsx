import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useIsOffline } from '@/hooks/network/useIsOffline';

import { Banner } from './Banner';

interface NoConnectionBannerProps {
  /** What being offline means on this screen. */
  message: string;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing while the phone is online. */
export function NoConnectionBanner(props: NoConnectionBannerProps): ReactNode {
  return (
    useIsOffline() && (
      <Banner tone="warning" icon="cloud-offline-outline" title="You're offline." {...props} />
    )
  );
}
