import { fireEventAsync, screen } from '@testing-library/react-native';

import { OwnSampleScreen } from '@/app/materials/OwnSampleScreen';
import { savePreference } from '@/services/preferences';

import { ALL_SURFACES, buildProject } from './factories';
import { buildPreparedImage, createFakeImages } from './imageFixtures';
import { pressButton } from './interactions';
import { renderScreen } from './renderSignedIn';

const EDITOR_SIDE_POINTS = 400;

export async function renderOwnSample(params = {}) {
  const project = buildProject(ALL_SURFACES);
  await savePreference('units', 'millimeters');
  const images = createFakeImages();
  images.convertImage.mockResolvedValue(buildPreparedImage({ width: 1000, height: 1000 }));
  const { server, navigation } = await renderScreen('OwnSample', OwnSampleScreen, {
    params: { projectId: project.id, surface: 'wall', walls: ['rear'], ...params },
    projects: [project],
    adapters: { images },
  });
  return {
    server,
    navigation,
    images,
    getSavedProject: () => server.projectsById.get(project.id),
    listMaterials: () => [...server.materialsById.values()],
    listTextureRequests: () => server.findRequests('POST /textures').map(({ body }) => body),
  };
}

export async function pickPhoto() {
  await pressButton('Choose from gallery');
  await fireEventAsync(screen.getByTestId('corner-editor'), 'layout', {
    nativeEvent: { layout: { width: EDITOR_SIDE_POINTS, height: EDITOR_SIDE_POINTS } },
  });
}
