import { screen } from '@testing-library/react-native';

import { buildErrorResponse } from '@/__tests__/support/fakeApi';
import { chooseOption, fillField, pressButton, pressControl } from '@/__tests__/support/interactions';
import { renderOptionEditor, uploadTexture } from '@/__tests__/support/renderOptionEditor';
import { pickPhoto } from '@/__tests__/support/renderOwnSample';
import { UPLOAD_COLOR } from '@/__tests__/support/staffCatalogServer';
import { CabinView } from '@/components/cabin/CabinView';

jest.mock('@/components/cabin/CabinView', () => ({ CabinView: jest.fn(() => null) }));
jest.mock('@/utils/showToast');
jest.useFakeTimers();

const getPreviewDesign = () => CabinView.mock.lastCall[0].design;

describe('a photographed sample', () => {
  async function renderNamedWall() {
    const environment = await renderOptionEditor({ surface: 'wall' });
    await fillField('Name', 'Verde');
    return environment;
  }

  test('is saved as its prepared texture', async () => {
    const { server } = await renderNamedWall();
    await pressButton('Add photo');
    await pickPhoto();
    await pressButton('Next');

    await pressButton('Add to catalogue');

    expect(server.listBodies('POST /staff/catalog')).toMatchObject([
      { name: 'Verde', textureFileId: 'prepared-1', baseColor: '#2D4E61', repeatMode: 'natural' },
    ]);
  });

  test('is not saved without a photo', async () => {
    const { server } = await renderNamedWall();

    await pressButton('Add to catalogue');

    expect(screen.getByText('Add a photo and mark its corners.')).toBeOnTheScreen();
    expect(server.listBodies('POST /staff/catalog')).toEqual([]);
  });

  test('returns to the form as it was when the photo step is left', async () => {
    await renderNamedWall();
    await pressButton('Add photo');

    await pressButton('Go back');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Verde');
  });
});

test('a failed texture upload offers Retry', async () => {
  const { server } = await renderOptionEditor({ surface: 'wall' });
  server.once('POST /files', () => buildErrorResponse(500, 'internal_error'));
  await uploadTexture();

  await pressButton('Retry');

  expect(screen.getByRole('img', { name: 'Current texture' })).toBeOnTheScreen();
});

describe('the 3D preview', () => {
  test('shows an unsaved texture, with its computed color, on every wall', async () => {
    await renderOptionEditor({ surface: 'wall' });

    await uploadTexture();

    const draft = { textureFileId: 'file-1', baseColor: UPLOAD_COLOR };
    expect(getPreviewDesign()).toMatchObject({ walls: { left: draft, rear: draft, right: draft } });
  });

  test('keeps a valid color while one is being typed', async () => {
    await renderOptionEditor({ surface: 'floor', optionId: 'floor-1' });
    await chooseOption('Colour');

    await fillField('Colour code', '#12');

    expect(getPreviewDesign().floor.baseColor).toBe('#8A8D91');
  });

  test('shows a door in the finish that was checked last', async () => {
    await renderOptionEditor({ surface: 'door' });

    await pressControl('checkbox', 'Hairline steel');
    await pressControl('checkbox', 'Brass');

    expect(getPreviewDesign().doorFinish.name).toBe('Brass');
  });

  test('receives no new design when the name changes', async () => {
    await renderOptionEditor({ surface: 'wall' });
    const initialDesign = getPreviewDesign();

    await fillField('Name', 'Smoked oak');

    expect(getPreviewDesign()).toBe(initialDesign);
  });
});
