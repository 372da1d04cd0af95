import { ALL_SURFACES, buildCatalogOption, buildProject } from '@/__tests__/support/factories';
import {
  buildSelectionChanges,
  findFirstIncompleteStep,
  getSelectedOptionId,
  hasSelection,
} from '@/domain/design/wizardSteps';

const marble = buildCatalogOption({ id: 'marble', surface: 'wall' });

test.each([
  [
    'all',
    { wallOptionId: 'marble', leftWallOptionId: null, rearWallOptionId: null, rightWallOptionId: null },
  ],
  ['sides', { leftWallOptionId: 'marble', rightWallOptionId: 'marble' }],
  ['rear', { rearWallOptionId: 'marble' }],
])('marble for the target "%s" sets %j', (wallTarget, expected) => {
  expect(buildSelectionChanges(buildProject(), marble, wallTarget)).toEqual(expected);
});

test('no option is selected for all walls while the rear wall differs', () => {
  const project = buildProject({ wallOptionId: 'oak', rearWallOptionId: 'marble' });

  expect(getSelectedOptionId(project, 'wall', 'all')).toBeNull();
});

test('a print completes the ceiling step', () => {
  expect(hasSelection(buildProject({ ceilingUploadId: 'print-1' }), 'ceiling')).toBe(true);
});

test('the first incomplete step is the earliest one without a selection', () => {
  const project = buildProject({ ...ALL_SURFACES, wallOptionId: null, floorOptionId: null });

  expect(findFirstIncompleteStep(project).surface).toBe('wall');
});
