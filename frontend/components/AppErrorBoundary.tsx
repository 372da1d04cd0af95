import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { PropsWithChildren, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { ScrollView } from 'react-native';

import { layoutStyles } from './ui/layoutStyles';
import { Screen } from './ui/Screen';
import { StateMessage } from './ui/StateMessage';

function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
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
