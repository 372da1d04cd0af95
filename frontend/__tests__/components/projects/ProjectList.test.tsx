import { ViewHolder } from '@shopify/flash-list/dist/recyclerview/ViewHolder';
import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { setAppState } from '@/__tests__/support/appState';
import { buildProject } from '@/__tests__/support/factories';
import { fillField, pressButton } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/renderSignedIn';
import { advanceTime } from '@/__tests__/support/timers';
import { ProjectsScreen } from '@/app/projects/ProjectsScreen';

const lobby = buildProject({ name: 'Lobby A', updatedAt: new Date('2027-01-08T18:30').toISOString() });
const hotel = buildProject({ name: 'Hotel' });

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T23:59:50') }));

function renderList() {
  return renderScreen('Tabs', ProjectsScreen, { projects: [lobby, hotel] });
}

async function duplicateHotel() {
  await pressButton('Actions for Hotel');
  await pressButton('Duplicate');
}

test('"today" becomes "yesterday" at midnight', async () => {
  await renderList();
  expect(screen.getByText('Updated today, 18:30')).toBeOnTheScreen();

  await advanceTime(10_000);

  expect(screen.getByText('Updated yesterday')).toBeOnTheScreen();
});

test('dates are current after days in the background', async () => {
  await renderList();
  await setAppState('background');
  jest.setSystemTime(new Date('2027-01-11T08:00'));

  await setAppState('active');

  expect(screen.getByText('Updated 8 Jan 2027')).toBeOnTheScreen();
});

test.each([
  ['a search', () => fillField('Search projects', 'o')],
  ['a new copy', duplicateHotel],
])('%s scrolls the list to its top', async (_name, changeList) => {
  await renderList();
  ScrollView.prototype.scrollTo.mockClear();

  await changeList();

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
});

// Fails without the FlashList patch in patches/.
test('a late layout event of a row that has left the list is ignored', async () => {
  await renderList();
  const { index, onSizeChanged } = screen.UNSAFE_getAllByType(ViewHolder.type).at(-1).props;

  await fillField('Search projects', 'Lobby');

  expect(() => onSizeChanged(index, { width: 390, height: 150 })).not.toThrow();
});
