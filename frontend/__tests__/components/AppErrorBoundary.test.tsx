import { fireEventAsync, screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';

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

  await fireEventAsync.press(screen.getByRole('button', { name: 'Restart Liftelier' }));

  expect(screen.getByText('My Projects')).toBeVisible();
});
