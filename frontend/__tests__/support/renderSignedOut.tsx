import { NavigationContainer } from '@react-navigation/native';
import { renderAsync } from '@testing-library/react-native';

import { SignedOutNavigator } from '@/app/navigation/SignedOutNavigator';
import { AppProviders } from '@/components/AppProviders';
import { SessionProvider } from '@/contexts/SessionContext';

import { API_URL } from './fakeApi';
import { startFakeServer } from './fakeServer';
import { createMemoryAdapters } from './memoryAdapters';

/** Renders the sign-in screens without a stored session. */
export async function renderSignedOut() {
  const server = startFakeServer();
  const adapters = createMemoryAdapters();
  await renderAsync(
    <AppProviders adapters={adapters}>
      <SessionProvider apiUrl={API_URL}>
        <NavigationContainer>
          <SignedOutNavigator />
        </NavigationContainer>
      </SessionProvider>
    </AppProviders>,
  );
  return { server, adapters };
}
