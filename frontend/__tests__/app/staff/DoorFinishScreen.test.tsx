import { screen } from '@testing-library/react-native';

import { buildCatalog, buildCatalogOption, buildTemplate } from '@/__tests__/support/factories';
import { buildErrorResponse } from '@/__tests__/support/fakeApi';
import { chooseOption, fillField, pressButton, pressControl } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/renderSignedIn';
import { startStaffCatalogServer } from '@/__tests__/support/staffCatalogServer';
import { DoorFinishScreen } from '@/app/staff/DoorFinishScreen';

jest.mock('@/components/cabin/CabinView', () => ({ CabinView: () => null }));
jest.mock('@/utils/showToast');

function renderFinish(finishName?, catalog = buildCatalog()) {
  catalog.doorFinishes[0].id = 'finish-1';
  return renderScreen('DoorFinish', DoorFinishScreen, {
    params: { finishName },
    server: startStaffCatalogServer({ catalog }),
  });
}

test('an edit sends only the changed field', async () => {
  const { server } = await renderFinish('Hairline steel');
  await fillField('Colour code', 'a0a4a8');

  await pressButton('Save changes');

  expect(server.listBodies('PATCH /staff/door-finishes/finish-1')).toEqual([{ baseColor: '#A0A4A8' }]);
});

test('a finish that a template uses is retired after a confirmation', async () => {
  const { server } = await renderFinish('Hairline steel', buildCatalog({ templates: [buildTemplate()] }));
  await pressControl('switch', 'Active');

  await pressButton('Retire');
  await pressButton('Save changes');

  expect(server.listBodies('PATCH /staff/door-finishes/finish-1')).toEqual([{ active: false }]);
});

test("retiring a door's only finish is refused with that door's name", async () => {
  const door = buildCatalogOption({ surface: 'door', name: 'Swing', finishes: ['Brass'] });
  await renderFinish('Brass', buildCatalog({ options: [door] }));
  await pressControl('switch', 'Active');

  await pressButton('Save changes');

  expect(screen.getByRole('alert')).toHaveTextContent(/only finish of “Swing”/);
});

test('a duplicate name is a field error', async () => {
  const { server } = await renderFinish();
  server.on('POST /staff/door-finishes', () => buildErrorResponse(422, 'duplicate_value'));
  await fillField('Name', 'brass');
  await chooseOption('Colour');

  await pressButton('Add to catalogue');

  expect(screen.getByText('Another finish already has this name.')).toBeOnTheScreen();
});
