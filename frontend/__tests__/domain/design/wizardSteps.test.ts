import { ALL_SURFACES, buildCatalogOption, buildProject } from '@/__tests__/support/factories';
import {
  buildSelectionChanges,
  findFirstIncompleteStep,
  getWallOptionId,
  hasSelection,
} from '@/domain/design/wizardSteps';

const marble = buildCatalogOption({ id: 'marble', surface: 'wall' });

test.each([
  [
    'all',
    { wallOptionId: 'oak', rearWallOptionId: 'glass' },
    { wallOptionId: 'marble', rearWallOptionId: null },
  ],
  ['sides', { wallOptionId: 'oak' }, { wallOptionId: 'marble', rearWallOptionId: 'oak' }],
  [
    'sides',
    { wallOptionId: 'oak', rearWallOptionId: 'marble' },
    { wallOptionId: 'marble', rearWallOptionId: null },
  ],
  ['rear', { wallOptionId: 'oak' }, { wallOptionId: 'oak', rearWallOptionId: 'marble' }],
  [
    'rear',
    { wallOptionId: 'marble', rearWallOptionId: 'oak' },
    { wallOptionId: 'marble', rearWallOptionId: null },
  ],
])('marble for the target "%s" turns %j into %j', (wallTarget, walls, expected) => {
  expect(buildSelectionChanges(buildProject(walls), marble, wallTarget)).toEqual(expected);
});

test('no option is selected for all walls while the rear wall differs', () => {
  const project = buildProject({ wallOptionId: 'oak', rearWallOptionId: 'marble' });

  expect(getWallOptionId(project, 'all')).toBeNull();
});

test('a print completes the ceiling step', () => {
  expect(hasSelection(buildProject({ ceilingUploadId: 'print-1' }), 'ceiling')).toBe(true);
});

test('the first incomplete step is the earliest one without a selection', () => {
  const project = buildProject({ ...ALL_SURFACES, wallOptionId: null, floorOptionId: null });

  expect(findFirstIncompleteStep(project).surface).toBe('wall');
});
