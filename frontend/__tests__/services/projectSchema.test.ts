import omit from 'lodash/omit';

import { buildCatalog, buildProject } from '@/__tests__/support/factories';
import {
  applyProjectChanges,
  normalizeProjectChanges,
  pickDesignValues,
} from '@/domain/projects/projectRules';
import { projectSchema } from '@/services/schemas';
import { pickInitialValues } from '@/sync/queuedEdit';

test('an absent field gets its default', () => {
  const project = buildProject();

  const cachedProject = omit(project, ['handrailWalls', 'trimFinish', 'clientName']);

  expect(projectSchema.parse(cachedProject)).toStrictEqual(project);
});

test('an object that is not a project is refused', () => {
  expect(projectSchema.safeParse({ id: 'portal', name: 'Hotel Wi-Fi' }).success).toBe(false);
});

test('a cached value that an earlier version did not recognize is restored', () => {
  const project = projectSchema.parse(buildProject({ unrecognizedValues: { mirrorStyle: 'fullWidth' } }));

  expect(project).toStrictEqual(buildProject({ id: project.id, mirrorStyle: 'fullWidth' }));
});

describe('an unknown enum member', () => {
  const project = projectSchema.parse(buildProject({ handrailStyle: 'oval' }));

  test('is displayed as the default', () => {
    expect(project.handrailStyle).toBe('round');
  });

  test('survives the cache', () => {
    expect(projectSchema.parse(JSON.parse(JSON.stringify(project)))).toEqual(project);
  });

  test('is copied to a duplicate', () => {
    expect(pickInitialValues(project).handrailStyle).toBe('oval');
  });

  test('is not overwritten by an edit that repeats the displayed values', () => {
    const values = { ...pickDesignValues(project), mirrorStyle: 'none' };

    expect(normalizeProjectChanges(project, values, buildCatalog())).toEqual({ mirrorStyle: 'none' });
  });

  test("is replaced by the user's choice", () => {
    const editedProject = applyProjectChanges(project, { handrailStyle: 'flat' });

    expect(pickInitialValues(editedProject).handrailStyle).toBe('flat');
  });
});

test('an edit of a whole group sends the stored value of an unrecognized field', () => {
  const project = projectSchema.parse(buildProject({ doorHeightMm: null }));

  const changes = normalizeProjectChanges(project, { cabinWidthMm: 1600 }, buildCatalog());

  expect(changes).toMatchObject({ cabinWidthMm: 1600, doorHeightMm: null });
});
