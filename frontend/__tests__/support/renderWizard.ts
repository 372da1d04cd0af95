import partition from 'lodash/partition';

import { WizardScreen } from '@/app/wizard/WizardScreen';

import { buildCatalog, buildProject } from './factories';
import { renderScreen } from './renderSignedIn';

export async function renderWizard(values = {}, extraOptions = [], params = {}) {
  const project = buildProject(values);
  const [materials, options] = partition(extraOptions, 'ownerId');
  const catalog = buildCatalog({ options: [...buildCatalog().options, ...options] });
  const { server, navigation } = await renderScreen('Wizard', WizardScreen, {
    params: { ...params, projectId: project.id },
    projects: [project],
    catalog,
    materials,
  });
  return { server, navigation, getSavedProject: () => server.projectsById.get(project.id) };
}
