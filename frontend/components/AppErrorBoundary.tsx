import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { PropsWithChildren, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { clearCacheStorage } from '@/sync/cacheStorage';

import { layoutStyles } from './ui/layoutStyles';
import { Screen } from './ui/Screen';
import { StateMessage } from './ui/StateMessage';
import { Text } from './ui/Text';
import { TextButton } from './ui/TextButton';

function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { bottom } = useSafeAreaInsets();

  // If cached data causes the error, a plain restart fails again before a refetch can replace that data.
  function restartWithoutCache(): void {
    clearCacheStorage().then(resetErrorBoundary, resetErrorBoundary);
  }

  return (
    <Screen>
      <ScrollView contentContainerStyle={layoutStyles.scrollContent}>
        <StateMessage
          icon="construct-outline"
          tone="warning"
          title="Something went wrong"
          message="Liftelier ran into a problem. Your projects and saved changes are safe. Restart to carry on."
          action={{ label: 'Restart Liftelier', icon: 'refresh', onPress: () => resetErrorBoundary() }}
        />
        <View style={{ paddingBottom: bottom }}>
          <Text variant="caption" color="onSurfaceMuted" align="center">
            Keeps happening? Try this while online.
          </Text>
          <TextButton label="Download my projects again" onPress={restartWithoutCache} />
        </View>
      </ScrollView>
    </Screen>
  );
}

/** After a rendering error, offers to mount `children` again, which restores them from storage. */
export function AppErrorBoundary({ children }: PropsWithChildren): ReactNode {
  // An error during start-up would otherwise leave the splash screen above the recovery screen.
  return (
    <ErrorBoundary FallbackComponent={RecoveryScreen} onError={() => hideSplashScreen()}>
      {children}
    </ErrorBoundary>
  );
}
