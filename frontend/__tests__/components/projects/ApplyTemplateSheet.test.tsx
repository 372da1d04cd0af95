import { ALL_SURFACES, buildCatalog, buildProject, buildTemplate } from '@/__tests__/support/factories';
import { chooseOption, pressButton } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/renderSignedIn';
import { ProjectsScreen } from '@/app/projects/ProjectsScreen';

const template = buildTemplate({
  design: { ...ALL_SURFACES, bumperRailCount: 2, cabinDepthMm: 2400, secondEntranceWall: 'rear' },
});

async function applyTemplate(projectValues) {
  const project = buildProject(projectValues);
  const { server } = await renderScreen('Tabs', ProjectsScreen, {
    projects: [project],
    catalog: buildCatalog({ templates: [template] }),
  });
  await pressButton(`Actions for ${project.name}`);
  await pressButton('Apply a template');
  await chooseOption(template.name);
  await pressButton('Apply template');
  return server.projectsById.get(project.id);
}

test('a template replaces every finish and fitting, including those that it leaves at their default', async () => {
  const project = await applyTemplate({ leftWallOptionId: 'wall-2', trimFinish: 'Brass' });

  expect(project).toMatchObject({
    ...ALL_SURFACES,
    bumperRailCount: 2,
    leftWallOptionId: null,
    trimFinish: null,
  });
});

test('a template keeps the size, the entrances and the floor labels', async () => {
  const values = {
    cabinDepthMm: 1500,
    secondEntranceWall: 'left',
    doorPosition: 'right',
    floorLabels: ['G', '1'],
  };

  expect(await applyTemplate(values)).toMatchObject(values);
});
