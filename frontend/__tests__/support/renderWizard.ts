import { WizardScreen } from '@/app/wizard/WizardScreen';

import { buildCatalog, buildProject } from './factories';
import { renderScreen } from './renderSignedIn';

export async function renderWizard(values = {}, extraOptions = [], params = {}) {
  const project = buildProject(values);
  const catalog = buildCatalog({ options: [...buildCatalog().options, ...extraOptions] });
  const { server, navigation } = await renderScreen('Wizard', WizardScreen, {
    params: { ...params, projectId: project.id },
    projects: [project],
    catalog,
  });
  return { navigation, getSavedProject: () => server.projectsById.get(project.id) };
}
