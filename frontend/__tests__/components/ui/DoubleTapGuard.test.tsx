import { act, screen } from '@testing-library/react-native';

import { renderScreen } from '@/__tests__/support/renderSignedIn';
import { advanceTime } from '@/__tests__/support/timers';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';

jest.unmock('@/components/ui/DoubleTapGuard');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('blocks touches for the length of a double tap', async () => {
  await renderScreen('Tabs', DoubleTapGuard);

  await advanceTime(300);

  expect(screen.getByTestId('double-tap-guard')).toBeOnTheScreen();
});

test('leaves no view behind after half a second', async () => {
  await renderScreen('Tabs', DoubleTapGuard);

  await advanceTime(500);

  expect(screen.queryByTestId('double-tap-guard', { includeHiddenElements: true })).toBeNull();
});

test('blocks again when its screen regains the focus', async () => {
  const { navigation } = await renderScreen('Tabs', DoubleTapGuard);
  await advanceTime(500);

  await act(async () => navigation.navigate('CompanyDetails'));
  await act(async () => navigation.goBack());

  expect(screen.getByTestId('double-tap-guard')).toBeOnTheScreen();
});
