import { ALL_SURFACES, buildCatalogOption, buildProject } from '@/__tests__/support/factories';
import {
  buildSelectionChanges,
  findFirstIncompleteStep,
  getSelectedOptionId,
  hasSelection,
} from '@/domain/design/wizardSteps';

const marble = buildCatalogOption({ id: 'marble', surface: 'wall' });

const ALL_MARBLE = {
  wallOptionId: 'marble',
  leftWallOptionId: null,
  rearWallOptionId: null,
  rightWallOptionId: null,
};

test.each([
  [['left', 'rear', 'right'], ALL_MARBLE],
  [['left', 'right'], { leftWallOptionId: 'marble', rightWallOptionId: 'marble' }],
  [['rear'], { rearWallOptionId: 'marble' }],
])('marble for the walls %j sets %j', (walls, expected) => {
  expect(buildSelectionChanges(buildProject(), marble, walls)).toEqual(expected);
});

test('both side walls of a through-car are all its walls', () => {
  const project = buildProject({ secondEntranceWall: 'rear' });

  expect(buildSelectionChanges(project, marble, ['left', 'right'])).toEqual(ALL_MARBLE);
});

test('no option is selected for all walls while the rear wall differs', () => {
  const project = buildProject({ wallOptionId: 'oak', rearWallOptionId: 'marble' });

  expect(getSelectedOptionId(project, 'wall', ['left', 'rear', 'right'])).toBeNull();
});

test('a print completes the ceiling step', () => {
  expect(hasSelection(buildProject({ ceilingUploadId: 'print-1' }), 'ceiling')).toBe(true);
});

test('the first incomplete step is the earliest one without a selection', () => {
  const project = buildProject({ ...ALL_SURFACES, wallOptionId: null, floorOptionId: null });

  expect(findFirstIncompleteStep(project).surface).toBe('wall');
});
