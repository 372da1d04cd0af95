import { fireEventAsync, screen, within } from '@testing-library/react-native';

import { CabinDetailsScreen } from '@/app/details/CabinDetailsScreen';
import { savePreference } from '@/services/preferences';

import { ALL_SURFACES, buildProject } from './factories';
import { pressButton } from './interactions';
import { renderScreen } from './renderSignedIn';

export async function renderDetails({ section = 'size', units = 'millimeters', ...projectValues } = {}) {
  const project = buildProject({ ...ALL_SURFACES, ...projectValues });
  await savePreference('units', units);
  const { server, navigation } = await renderScreen('CabinDetails', CabinDetailsScreen, {
    params: { projectId: project.id, section },
    projects: [project],
  });

  /** Returns the server's project. */
  async function saveDetails() {
    await pressButton('Save details');
    return server.projectsById.get(project.id);
  }

  return { project, server, navigation, saveDetails };
}

export function getTile(groupLabel, name) {
  return within(screen.getByLabelText(groupLabel)).getByLabelText(name);
}

export async function pressTile(groupLabel, name) {
  await fireEventAsync.press(getTile(groupLabel, name));
}
