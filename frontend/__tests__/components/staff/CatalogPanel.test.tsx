import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { buildCatalog, buildCatalogOption } from '@/__tests__/support/factories';
import { buildErrorResponse } from '@/__tests__/support/fakeApi';
import { startFakeServer } from '@/__tests__/support/fakeServer';
import { chooseOption, pressButton } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/renderSignedIn';
import { CatalogPanel } from '@/components/staff/CatalogPanel';

jest.useFakeTimers();

function PanelScreen() {
  const [surface, setSurface] = useState('wall');
  return <CatalogPanel surface={surface} onSurfaceChange={setSurface} />;
}

const renderPanel = (options) =>
  renderScreen('Tabs', PanelScreen, { catalog: buildCatalog(options && { options }) });

test("a chip shows its surface's options only", async () => {
  await renderPanel();

  await chooseOption('Floors');

  expect(screen.getByText('FL-01 · Stone')).toBeOnTheScreen();
  expect(screen.queryByText('Walnut')).not.toBeOnTheScreen();
});

test('a retired option is listed with its badge', async () => {
  await renderPanel([buildCatalogOption({ name: 'Teak', active: false })]);

  expect(screen.getByRole('button', { name: 'Teak' })).toHaveTextContent(/Retired/);
});

test('a row opens its option in the editor', async () => {
  const { navigation } = await renderPanel();

  await pressButton('Oak');

  expect(navigation.getCurrentRoute().params).toEqual({ surface: 'wall', optionId: 'wall-2' });
});

test('a surface without options offers to add one', async () => {
  const { navigation } = await renderPanel([]);

  await pressButton('Add a wall');

  expect(navigation.getCurrentRoute().params).toEqual({ surface: 'wall' });
});

test('Retry loads the catalog after a failure', async () => {
  const server = startFakeServer();
  server.once('GET /catalog', () => buildErrorResponse(500, 'internal_error'));
  await renderScreen('Tabs', PanelScreen, { server });

  await pressButton('Retry');

  expect(screen.getByText('Walnut')).toBeOnTheScreen();
});
