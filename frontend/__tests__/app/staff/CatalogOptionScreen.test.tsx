import { screen } from '@testing-library/react-native';

import { buildCatalog, buildDoorFinish } from '@/__tests__/support/factories';
import { buildErrorResponse } from '@/__tests__/support/fakeApi';
import { startFakeServer } from '@/__tests__/support/fakeServer';
import { createFakeImages } from '@/__tests__/support/imageFixtures';
import { chooseOption, fillField, pressButton, pressControl } from '@/__tests__/support/interactions';
import { setOffline } from '@/__tests__/support/network';
import { renderScreen } from '@/__tests__/support/renderSignedIn';
import { CatalogOptionScreen } from '@/app/staff/CatalogOptionScreen';
import { CabinView } from '@/components/cabin/CabinView';

jest.mock('@/components/cabin/CabinView', () => ({ CabinView: jest.fn(() => null) }));
jest.mock('@/utils/showToast');

jest.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: 'GB' }] }));

const getPreviewDesign = () => CabinView.mock.lastCall[0].design;
const getRequestBodies = (server, route) => server.findRequests(route).map(({ body }) => body);

function renderEditor(params) {
  const catalog = buildCatalog();
  const server = startFakeServer({ catalog });
  server.on('POST /staff/catalog', ({ body }) => ({ data: body }));
  server.on('PATCH /staff/catalog/:id', ({ body }) => ({ data: body }));
  server.on('POST /staff/door-finishes', ({ body }) => {
    catalog.doorFinishes.push(buildDoorFinish(body));
    return { data: body };
  });
  return renderScreen('CatalogOption', CatalogOptionScreen, {
    params,
    server,
    adapters: { images: createFakeImages() },
  });
}

async function uploadTexture() {
  await pressButton('Upload texture');
  await pressButton('Choose from gallery');
}

describe('a new option', () => {
  test('is created with every field as entered', async () => {
    const { server, navigation } = await renderEditor({ surface: 'wall' });
    await fillField('Name', ' Smoked oak ');
    await fillField('Category', 'wood');
    await pressButton('Layout: Three panels');
    await chooseOption('Fluted');
    await uploadTexture();
    await fillField('Texture width', '90 cm');
    await fillField('Colour', '5a4632');
    await pressButton('Material: Laminate');
    await chooseOption('Leather');
    await fillField('Mass', '11,5');
    await fillField('Order', '25');

    await pressButton('Add to catalogue');

    expect(getRequestBodies(server, 'POST /staff/catalog')).toEqual([
      {
        surface: 'wall',
        name: 'Smoked oak',
        code: 'WL-03',
        category: 'Wood',
        layout: 'fluted',
        textureFileId: 'file-1',
        textureWidthMm: 900,
        baseColor: '#5A4632',
        material: 'leather',
        finishes: [],
        massKgPerM2: 11.5,
        sortOrder: 25,
        active: true,
      },
    ]);
    expect(navigation.getCurrentRoute().name).toBe('Tabs');
  });

  test('is not sent while required fields are empty', async () => {
    const { server } = await renderEditor({ surface: 'floor' });

    await pressButton('Add to catalogue');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(screen.getByText('Upload a texture.')).toBeOnTheScreen();
    expect(server.findRequests('POST /staff/catalog')).toEqual([]);
  });

  test('offers Retry after a failed texture upload', async () => {
    const { server } = await renderEditor({ surface: 'wall' });
    server.once('POST /files', () => buildErrorResponse(500, 'internal_error'));
    await uploadTexture();

    await pressButton('Retry');

    expect(screen.getByRole('img', { name: 'Current texture' })).toBeOnTheScreen();
  });
});

describe('an existing option', () => {
  const renderOak = () => renderEditor({ surface: 'wall', optionId: 'wall-2' });

  test('is retired by sending only the changed field', async () => {
    const { server } = await renderOak();

    await pressControl('switch', 'Active');
    await pressButton('Save changes');

    expect(getRequestBodies(server, 'PATCH /staff/catalog/wall-2')).toEqual([{ active: false }]);
  });

  test('shows a duplicate code as a field error', async () => {
    const { server } = await renderOak();
    server.on('PATCH /staff/catalog/:id', () => buildErrorResponse(422, 'duplicate_value'));
    await fillField('Code', 'wl-01');

    await pressButton('Save changes');

    expect(screen.getByText('Another option already has this code.')).toBeOnTheScreen();
  });

  test('keeps the entered text when saving fails offline', async () => {
    await renderOak();
    await fillField('Name', 'Limed oak');
    await setOffline(true);

    await pressButton('Save changes');

    expect(screen.getByRole('alert')).toHaveTextContent(/You're offline/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Limed oak');
  });

  test('asks before a changed form is left', async () => {
    const { navigation } = await renderOak();
    await fillField('Name', 'Limed oak');

    await pressButton('Go back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
    expect(navigation.getCurrentRoute().name).toBe('CatalogOption');
  });

  test('is left without a question while unchanged', async () => {
    const { navigation } = await renderOak();

    await pressButton('Go back');

    expect(navigation.getCurrentRoute().name).toBe('Tabs');
  });
});

describe('a door', () => {
  const renderDoor = () => renderEditor({ surface: 'door', optionId: 'door-1' });

  async function addFinish(name) {
    await pressButton('New finish');
    await fillField('Finish name', name);
    await pressButton('Add finish');
  }

  test('needs at least one finish', async () => {
    await renderDoor();
    await pressControl('checkbox', 'Hairline steel');
    await pressControl('checkbox', 'Brass');

    await pressButton('Save changes');

    expect(screen.getByText('Choose at least one finish.')).toBeOnTheScreen();
  });

  test('offers a finish that was created in its form', async () => {
    const { server } = await renderDoor();

    await addFinish('Copper');
    await pressButton('Save changes');

    expect(getRequestBodies(server, 'PATCH /staff/catalog/door-1')).toEqual([
      { finishes: ['Hairline steel', 'Brass', 'Copper'] },
    ]);
  });

  test('shows a duplicate finish name as a field error', async () => {
    const { server } = await renderDoor();
    server.on('POST /staff/door-finishes', () => buildErrorResponse(422, 'duplicate_value'));

    await addFinish('brass');

    expect(screen.getByText('Another finish already has this name.')).toBeOnTheScreen();
  });
});

describe('the 3D preview', () => {
  test('shows an unsaved texture and color on every wall', async () => {
    await renderEditor({ surface: 'wall' });

    await uploadTexture();
    await chooseOption('Green');

    const draft = { textureFileId: 'file-1', baseColor: '#4F7561' };
    expect(getPreviewDesign()).toMatchObject({ walls: { left: draft, rear: draft, right: draft } });
  });

  test('keeps a valid color while one is being typed', async () => {
    await renderEditor({ surface: 'floor', optionId: 'floor-1' });

    await fillField('Colour', '#12');

    expect(getPreviewDesign().floor.baseColor).toBe('#8A8D91');
  });

  test('shows a door in the finish that was checked last', async () => {
    await renderEditor({ surface: 'door' });

    await pressControl('checkbox', 'Hairline steel');
    await pressControl('checkbox', 'Brass');

    expect(getPreviewDesign().doorFinish.name).toBe('Brass');
  });

  test('receives no new design when the name changes', async () => {
    await renderEditor({ surface: 'wall' });
    const initialDesign = getPreviewDesign();

    await fillField('Name', 'Smoked oak');

    expect(getPreviewDesign()).toBe(initialDesign);
  });
});
