import { act, screen } from '@testing-library/react-native';

import { buildProject } from '@/__tests__/support/factories';
import { setOffline } from '@/__tests__/support/network';
import { renderScreen } from '@/__tests__/support/renderSignedIn';
import { WizardScreen } from '@/app/wizard/WizardScreen';

test('a deleted project is reported', async () => {
  await renderScreen('Wizard', WizardScreen, { params: { projectId: 'deleted-project' } });

  expect(screen.getByText('Project deleted')).toBeVisible();
});

describe('a project that this phone has not fetched', () => {
  async function renderWithUnfetchedProject() {
    const fetchedProject = buildProject();
    const { server, navigation } = await renderScreen('Wizard', WizardScreen, {
      params: { projectId: fetchedProject.id },
      projects: [fetchedProject],
    });
    const project = buildProject({ name: 'Tower B' });
    server.projectsById.set(project.id, project);
    return { openProject: () => act(async () => navigation.navigate('Wizard', { projectId: project.id })) };
  }

  test('is fetched and opened', async () => {
    const { openProject } = await renderWithUnfetchedProject();

    await openProject();

    expect(screen.getByRole('heading', { name: 'Tower B' })).toBeVisible();
  });

  test('is not reported as deleted while offline', async () => {
    const { openProject } = await renderWithUnfetchedProject();
    await setOffline(true);

    await openProject();

    expect(screen.getByRole('heading')).toHaveTextContent("We couldn't load this project");
  });
});
