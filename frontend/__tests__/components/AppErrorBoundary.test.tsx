import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import { pressButton } from '@/__tests__/support/interactions';
import { renderSignedIn } from '@/__tests__/support/renderSignedIn';
import { AppErrorBoundary } from '@/components/AppErrorBoundary';
import { Text } from '@/components/ui/Text';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

const Content = jest.fn();

beforeEach(async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  Content.mockImplementation(() => {
    throw new Error('Rendering failed.');
  });
  await renderSignedIn(
    <AppErrorBoundary>
      <Content />
    </AppErrorBoundary>,
  );
});

test('a rendering error shows the recovery screen instead of the splash screen', () => {
  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  expect(hideSplashScreen).toHaveBeenCalled();
});

test('Restart mounts the app again', async () => {
  Content.mockReturnValue(<Text>My Projects</Text>);

  await pressButton('Restart Liftelier');

  expect(screen.getByText('My Projects')).toBeVisible();
});

test('downloading the projects again removes the cache, keeps the queue and restarts', async () => {
  await AsyncStorage.setItem('cache/user-1/v1/projectIds', '[]');
  await AsyncStorage.setItem('queue/user-1/v1/edit-1', '{}');
  Content.mockReturnValue(<Text>My Projects</Text>);

  await pressButton('Download my projects again');

  expect(await AsyncStorage.getAllKeys()).toEqual(['queue/user-1/v1/edit-1']);
  expect(screen.getByText('My Projects')).toBeVisible();
});
