import type { ReactNode } from 'react';

import { useIsOffline } from '@/hooks/network/useIsOffline';
import { describeError } from '@/services/errors';

import { StateMessage } from './StateMessage';

interface ErrorStateProps {
  title: string;
  error: unknown;
  onRetry: () => void;
}

/** Replaces content that failed to load. */
export function ErrorState({ title, error, onRetry }: ErrorStateProps): ReactNode {
  const isOffline = useIsOffline();

  return (
    <StateMessage
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'warning' : 'error'}
      title={title}
      message={describeError(error)}
      action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
    />
  );
}
