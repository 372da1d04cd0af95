import { screen } from '@testing-library/react-native';

import { ALL_SURFACES, buildProject } from '@/__tests__/support/factories';
import { createFakeGraphics } from '@/__tests__/support/fakeGraphics';
import { fillField, pressButton } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/renderSignedIn';
import { startStaffCatalogServer } from '@/__tests__/support/staffCatalogServer';
import { advanceTime } from '@/__tests__/support/timers';
import { NewTemplateScreen } from '@/app/staff/NewTemplateScreen';

jest.mock('@/components/cabin/CabinView', () => ({ CabinView: () => null }));
jest.mock('@/utils/showToast');
jest.useFakeTimers();

function renderNewTemplate(projects) {
  return renderScreen('NewTemplate', NewTemplateScreen, {
    params: { projectId: 'project-2' },
    server: startStaffCatalogServer({ projects }),
    adapters: { graphics: createFakeGraphics() },
  });
}

test('a project is saved as a template with a rendered picture', async () => {
  const { server } = await renderNewTemplate([
    buildProject(),
    buildProject({ ...ALL_SURFACES, id: 'project-2' }),
  ]);
  await fillField('Template name', 'Hotel');

  await pressButton('Save template');
  await advanceTime(1_000);

  expect(server.listBodies('POST /staff/templates')).toMatchObject([
    { name: 'Hotel', projectId: 'project-2', thumbnailFileId: 'file-1' },
  ]);
});

test('staff without a project are asked to design one', async () => {
  await renderNewTemplate([]);

  expect(screen.getByText('Design a cabin first')).toBeOnTheScreen();
});
