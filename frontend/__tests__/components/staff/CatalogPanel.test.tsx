import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { buildCatalog, buildCatalogOption, buildTemplate } from '@/__tests__/support/factories';
import { buildErrorResponse } from '@/__tests__/support/fakeApi';
import { startFakeServer } from '@/__tests__/support/fakeServer';
import { chooseOption, pressButton } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/renderSignedIn';
import { startStaffCatalogServer } from '@/__tests__/support/staffCatalogServer';
import { CatalogPanel } from '@/components/staff/CatalogPanel';

jest.mock('@/utils/showToast');
jest.useFakeTimers();

function PanelScreen() {
  const [kind, setKind] = useState('wall');
  return <CatalogPanel kind={kind} onKindChange={setKind} />;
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

test.each([
  ['Teak', 'Put it above Ash', 'Ash'],
  ['Ash', 'Put it below Elm', 'Teak'],
  ['Ash', 'Put it below Teak', null],
])('moving %s with "%s" puts it before %s', async (optionName, buttonLabel, beforeOptionId) => {
  const options = ['Ash', 'Elm', 'Teak'].map((name) => buildCatalogOption({ id: name, name }));
  const server = startStaffCatalogServer({ catalog: buildCatalog({ options }) });
  await renderScreen('Tabs', PanelScreen, { server });

  await pressButton(`Move ${optionName}`);
  await pressButton(buttonLabel);

  expect(server.listBodies(`PUT /staff/catalog/${optionName}/position`)).toEqual([{ beforeOptionId }]);
});

test('a template is retired from its row', async () => {
  const server = startStaffCatalogServer({ catalog: buildCatalog({ templates: [buildTemplate()] }) });
  await renderScreen('Tabs', PanelScreen, { server });
  await chooseOption('Templates');

  await pressButton('Retire Boardroom');

  expect(server.listBodies('PATCH /staff/templates/template-1')).toEqual([{ active: false }]);
});

test('an active template that designers are not offered is marked as hidden', async () => {
  const { server } = await renderPanel();
  server.on('GET /staff/templates', () => ({ data: { items: [buildTemplate()] } }));

  await chooseOption('Templates');

  expect(screen.getByText('Hidden: it uses a discontinued part')).toBeOnTheScreen();
});
