import { act } from '@testing-library/react-native';

import { ALL_SURFACES, buildProject } from '@/__tests__/support/factories';
import { renderSignedInHook } from '@/__tests__/support/renderSignedIn';
import { useCabinDesign } from '@/hooks/useCabinDesign';
import { useProjectActions } from '@/hooks/useProjectActions';
import { useProjects } from '@/hooks/useProjects';

const project = buildProject(ALL_SURFACES);

function useEditableDesign() {
  return { ...useProjectActions(), design: useCabinDesign(useProjects().projects?.[0]) };
}

test('keeps its identity after a rename', async () => {
  const { result } = await renderSignedInHook(useEditableDesign, { projects: [project] });
  const { design } = result.current;

  await act(async () => result.current.editProject(project.id, { name: 'Tower B' }));

  expect(result.current.design).toBe(design);
});

test('resolves a newly selected option', async () => {
  const { result } = await renderSignedInHook(useEditableDesign, { projects: [project] });

  await act(async () => result.current.editProject(project.id, { floorOptionId: 'floor-2' }));

  expect(result.current.design?.floor?.name).toBe('Terrazzo');
});
