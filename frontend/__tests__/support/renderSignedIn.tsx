import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { notifyManager } from '@tanstack/react-query';
import { act, renderAsync, renderHookAsync } from '@testing-library/react-native';
import type { ComponentType, PropsWithChildren, ReactElement } from 'react';
import { Animated } from 'react-native';
import AnimatedMock from 'react-native/Libraries/Animated/AnimatedMock';

import { AppProviders } from '@/components/AppProviders';
import { AccountProvider } from '@/contexts/AccountContext';
import { SessionProvider, useSession } from '@/contexts/SessionContext';
import { useProjectsQuery } from '@/hooks/projects/useProjects';
import type { ScreenProps, StackParamList } from '@/types/navigation';

import { buildAuthSession } from './factories';
import { API_URL } from './fakeApi';
import { type FakeServer, type ServerData, startFakeServer } from './fakeServer';
import { type AdapterOverrides, createMemoryAdapters } from './memoryAdapters';

type RouteName = keyof StackParamList;

export interface SignedInOptions extends ServerData {
  /** A server whose routes the test has prepared. Without one, a server is started with the ServerData. */
  server?: FakeServer;
  adapters?: AdapterOverrides;
}

const ROUTE_NAMES: RouteName[] = [
  'Tabs',
  'Wizard',
  'Visualizer',
  'Summary',
  'CompanyDetails',
  'JobDetails',
  'Revision',
  'QuoteRequest',
  'CabinDetails',
  'Compare',
  'PrintFraming',
  'OwnSample',
  'NewTicket',
  'Ticket',
  'CatalogOption',
  'DoorFinish',
  'NewTemplate',
];
const Stack = createNativeStackNavigator();

// On Android the toast animates with JavaScript timers, which would render outside `act`.
beforeEach(() => {
  jest.spyOn(Animated, 'spring').mockImplementation(AnimatedMock.spring);
});

// By default a timer delivers query results, which would render after `act` has returned.
notifyManager.setScheduler((notify) => void Promise.resolve().then(notify));

/** Fetches the projects, as My Projects does beneath every other screen. */
function EmptyScreen() {
  useProjectsQuery();
  return null;
}

function SignedInGate({ children }: PropsWithChildren) {
  const { session } = useSession();
  return (
    session.status === 'signedIn' && (
      <AccountProvider key={session.user.id} user={session.user}>
        {children}
      </AccountProvider>
    )
  );
}

async function createSignedInEnvironment(options: SignedInOptions) {
  const server = options.server ?? startFakeServer(options);
  const adapters = createMemoryAdapters(options.adapters);
  await adapters.storage.session.write(JSON.stringify(buildAuthSession({ user: server.user })));

  function Providers({ children }: PropsWithChildren) {
    return (
      <AppProviders adapters={adapters}>
        <SessionProvider apiUrl={API_URL}>
          <SignedInGate>{children}</SignedInGate>
        </SessionProvider>
      </AppProviders>
    );
  }
  return { server, adapters, wrapper: Providers };
}

/** Lets pending requests, storage calls and the renders that follow them complete. */
export async function flushUpdates() {
  await act(async () => {});
}

/** Renders `element` for a signed-in user, without a navigator, after its first requests have settled. */
export async function renderSignedIn(element: ReactElement, options: SignedInOptions = {}) {
  const { wrapper, ...environment } = await createSignedInEnvironment(options);
  await renderAsync(element, { wrapper });
  return environment;
}

export async function renderSignedInHook<Result>(useHook: () => Result, options: SignedInOptions = {}) {
  const { wrapper: Providers, ...environment } = await createSignedInEnvironment(options);
  const wrapper = ({ children }: PropsWithChildren) => (
    <Providers>
      <NavigationContainer>{children}</NavigationContainer>
    </Providers>
  );
  return { ...environment, ...(await renderHookAsync(useHook, { wrapper })) };
}

/**
 * Renders `component` as the route `name` above Tabs; use the name `Tabs` for a tab's screen. Every other
 * route is an empty screen, so `navigation.getCurrentRoute()` shows where the screen navigated.
 */
export async function renderScreen<Name extends RouteName>(
  name: Name,
  component: ComponentType<ScreenProps<Name>>,
  { params, ...options }: SignedInOptions & { params?: StackParamList[Name] } = {},
) {
  const navigation = createNavigationContainerRef<StackParamList>();
  const routes = name === 'Tabs' ? [{ name }] : [{ name: 'Tabs' }, { name, params }];
  const environment = await renderSignedIn(
    <NavigationContainer ref={navigation} initialState={{ routes }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {ROUTE_NAMES.map((routeName) => (
          <Stack.Screen
            key={routeName}
            name={routeName}
            component={routeName === name ? component : EmptyScreen}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>,
    options,
  );
  return { ...environment, navigation };
}
