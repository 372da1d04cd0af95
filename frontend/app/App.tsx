import { preventAutoHideAsync as keepSplashScreen } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import type { Adapters } from '@/adapters/types';
import { AppErrorBoundary } from '@/components/AppErrorBoundary';
import { AppProviders } from '@/components/AppProviders';
import { SessionProvider } from '@/contexts/SessionContext';

import { RootNavigator } from './navigation/RootNavigator';

void keepSplashScreen();

interface AppProps {
  adapters: Adapters;
  apiUrl: string;
}

export function App({ adapters, apiUrl }: AppProps): ReactNode {
  return (
    <AppProviders adapters={adapters}>
      <AppErrorBoundary>
        <SessionProvider apiUrl={apiUrl}>
          <RootNavigator />
        </SessionProvider>
      </AppErrorBoundary>
    </AppProviders>
  );
}
