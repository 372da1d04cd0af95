import { act, screen } from '@testing-library/react-native';

import { buildCatalog, buildDoorFinish, buildTemplate } from '@/__tests__/support/factories';
import { buildErrorResponse } from '@/__tests__/support/fakeApi';
import { chooseOption, fillField, pressButton, pressControl } from '@/__tests__/support/interactions';
import { setOffline } from '@/__tests__/support/network';
import { renderOptionEditor, uploadTexture } from '@/__tests__/support/renderOptionEditor';

jest.mock('@/components/cabin/CabinView', () => ({ CabinView: () => null }));
jest.mock('@/utils/showToast');
jest.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: 'GB' }] }));

describe('a new option', () => {
  test('is created with every field as entered', async () => {
    const { server, navigation } = await renderOptionEditor({ surface: 'wall' });
    await fillField('Name', ' Smoked oak ');
    await pressButton('Material: Laminate');
    await chooseOption('Leather');
    await pressButton('Layout: Three panels');
    await chooseOption('Fluted');
    await uploadTexture();
    await fillField('Real width', '90 cm');
    await pressControl('switch', 'Regular pattern');
    await chooseOption('Wood');
    await pressButton(/Add specifications/);
    await fillField('Description', 'Dark and matt.');
    await fillField('Thickness', '1,5');
    await fillField('Mass', '11.5');
    await fillField('Fire class', 'B-s1, d0');
    await pressButton('Price band: Not given');
    await chooseOption('Premium');

    await pressButton('Add to catalogue');

    expect(server.listBodies('POST /staff/catalog')).toEqual([
      {
        id: expect.any(String),
        surface: 'wall',
        name: 'Smoked oak',
        code: 'WL-03',
        category: 'Wood',
        material: 'leather',
        layout: 'fluted',
        textureFileId: 'file-1',
        textureWidthMm: 900,
        repeatMode: 'pattern',
        finishes: [],
        description: 'Dark and matt.',
        thicknessMm: 1.5,
        massKgPerM2: 11.5,
        fireClass: 'B-s1, d0',
        priceBand: 3,
        active: true,
      },
    ]);
    expect(navigation.getCurrentRoute().name).toBe('Tabs');
  });

  test('is updated under the same id when a retry finds that the first attempt was saved', async () => {
    const { server } = await renderOptionEditor({ surface: 'wall' });
    await chooseOption('Colour');
    await fillField('Name', 'Gray');
    server.once('POST /staff/catalog', () => ({ status: 504 }));
    await pressButton('Add to catalogue');
    server.once('POST /staff/catalog', () => ({ status: 200, data: {} }));
    await fillField('Name', 'Grey');

    await pressButton('Add to catalogue');

    const [{ id }, retryBody] = server.listBodies('POST /staff/catalog');
    expect(retryBody.id).toBe(id);
    expect(server.listBodies(`PATCH /staff/catalog/${id}`)).toMatchObject([{ name: 'Grey' }]);
  });
});

describe('an existing option', () => {
  const renderOak = (catalog?) => renderOptionEditor({ surface: 'wall', optionId: 'wall-2' }, catalog);

  test('is retired by sending only the changed field', async () => {
    const { server } = await renderOak();

    await pressControl('switch', 'Active');
    await pressButton('Save changes');

    expect(server.listBodies('PATCH /staff/catalog/wall-2')).toEqual([{ active: false }]);
  });

  test('names the templates that its retirement hides', async () => {
    await renderOak(
      buildCatalog({ templates: [buildTemplate(), buildTemplate({ name: 'Clinic', design: {} })] }),
    );

    await pressControl('switch', 'Active');

    expect(screen.getByText(/no longer see the template “Boardroom”\./)).toBeOnTheScreen();
  });

  test('is duplicated with its texture and color under the next free code', async () => {
    const { server } = await renderOak();

    await pressButton('Duplicate');
    await pressButton('Add to catalogue');

    expect(server.listBodies('POST /staff/catalog')).toMatchObject([
      { name: 'Oak (copy)', code: 'WL-03', textureFileId: 'wall-2-texture', baseColor: '#8A8D91' },
    ]);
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
  const renderDoor = (catalog?) => renderOptionEditor({ surface: 'door', optionId: 'door-1' }, catalog);

  test('needs at least one finish', async () => {
    await renderDoor();
    await pressControl('checkbox', 'Hairline steel');
    await pressControl('checkbox', 'Brass');

    await pressButton('Save changes');

    expect(screen.getByText('Choose at least one finish.')).toBeOnTheScreen();
  });

  test('adds a finish that was created from its form, without sending the others', async () => {
    const { server, navigation } = await renderDoor();

    await act(async () => navigation.setParams({ createdFinishName: 'Copper' }));
    await pressButton('Save changes');

    expect(server.listBodies('PATCH /staff/catalog/door-1')).toEqual([{ addedFinishes: ['Copper'] }]);
  });

  test('gets a new default finish when its first is checked last', async () => {
    const { server } = await renderDoor();
    await pressControl('checkbox', 'Hairline steel');
    await pressControl('checkbox', 'Hairline steel');

    await pressButton('Save changes');

    expect(server.listBodies('PATCH /staff/catalog/door-1')).toEqual([{ defaultFinish: 'Brass' }]);
  });

  test('names the templates that the removal of a finish hides', async () => {
    await renderDoor(buildCatalog({ templates: [buildTemplate()] }));

    await pressControl('checkbox', 'Hairline steel');

    expect(screen.getByText('Removing it hides the template “Boardroom”.')).toBeOnTheScreen();
  });

  test('is not offered a retired finish', async () => {
    await renderDoor(buildCatalog({ doorFinishes: [buildDoorFinish({ name: 'Copper', active: false })] }));

    expect(screen.queryByText('Copper')).not.toBeOnTheScreen();
  });
});
