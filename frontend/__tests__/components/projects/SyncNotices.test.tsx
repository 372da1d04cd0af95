import { screen } from '@testing-library/react-native';

import { pressButton } from '@/__tests__/support/interactions';
import { renderSignedIn } from '@/__tests__/support/renderSignedIn';
import { advanceTime } from '@/__tests__/support/timers';
import { SyncNotices } from '@/components/projects/SyncNotices';
import { createNotices } from '@/sync/notices';

jest.useFakeTimers();

beforeEach(() => ['First notice.', 'Second notice.'].forEach(createNotices('user-1').add));

test('a notice outlasts a restart and stays on screen', async () => {
  await renderSignedIn(<SyncNotices />);

  await advanceTime(60_000);

  expect(screen.getByText('1 of 2. First notice.')).toBeVisible();
});

test('a dismissed notice gives way to the next, also after a restart', async () => {
  await renderSignedIn(<SyncNotices />);

  await pressButton('Dismiss');
  await renderSignedIn(<SyncNotices />);

  expect(screen.getByText('Second notice.')).toBeVisible();
});
