import { ALL_SURFACES, buildCatalog, buildProject } from '@/__tests__/support/factories';
import {
  applyProjectChanges,
  normalizeProjectChanges,
  pickDesignValues,
  projectNameSchema,
} from '@/domain/projects/projectRules';

import ruleCases from '../../../../backend/tests/project_rule_cases.json';

const catalog = buildCatalog();

describe('rules shared with the server', () => {
  test.each(ruleCases)('$name', ({ project: values, changes, expected }) => {
    const project = buildProject(values);

    const updatedProject = applyProjectChanges(project, normalizeProjectChanges(project, changes, catalog));

    expect(updatedProject).toMatchObject(expected);
  });
});

describe('normalizeProjectChanges', () => {
  const project = buildProject(ALL_SURFACES);
  const printTransform = { zoom: 2, centerX: 0.5, centerY: 0.5, rotationDegrees: 0 };

  test('sends a finish with its door', () => {
    const changes = normalizeProjectChanges(project, { doorFinish: 'Brass' }, catalog);

    expect(changes).toEqual({ doorOptionId: 'door-1', doorFinish: 'Brass' });
  });

  test('keeps a given finish that staff have removed from the door', () => {
    const changes = normalizeProjectChanges(project, { doorOptionId: 'door-2', doorFinish: 'Gold' }, catalog);

    expect(changes.doorFinish).toBe('Gold');
  });

  test('sends one dimension with the other four', () => {
    const changes = normalizeProjectChanges(project, { cabinWidthMm: 1600 }, catalog);

    expect(changes).toEqual({
      cabinWidthMm: 1600,
      cabinDepthMm: 1400,
      cabinHeightMm: 2300,
      doorWidthMm: 900,
      doorHeightMm: 2000,
    });
  });

  test('sends a framing with its print', () => {
    const printProject = buildProject({ ceilingUploadId: 'upload-1' });

    const changes = normalizeProjectChanges(printProject, { printTransform }, catalog);

    expect(changes).toEqual({ ceilingOptionId: null, ceilingUploadId: 'upload-1', printTransform });
  });

  test('reduces a whole earlier design to the group that differs', () => {
    const ceiling = { ceilingOptionId: null, ceilingUploadId: 'upload-1', printTransform };

    const changes = normalizeProjectChanges(project, pickDesignValues({ ...project, ...ceiling }), catalog);

    expect(changes).toEqual(ceiling);
  });

  test('a choice for all walls clears overrides that this phone does not have', () => {
    const allWalls = {
      wallOptionId: 'wall-2',
      leftWallOptionId: null,
      rearWallOptionId: null,
      rightWallOptionId: null,
    };

    expect(normalizeProjectChanges(project, allWalls, catalog)).toEqual(allWalls);
  });

  test('ignores an undefined value', () => {
    expect(normalizeProjectChanges(project, { floorOptionId: undefined }, catalog)).toStrictEqual({});
  });
});

describe('projectNameSchema', () => {
  test('trims the name', () => {
    expect(projectNameSchema.parse('  Tower B ')).toBe('Tower B');
  });

  test.each([
    ['a blank name', '   ', false],
    ['60 emoji', '🛗'.repeat(60), true],
    ['61 letters', 'a'.repeat(61), false],
  ])('validates %s', (_description, name, isValid) => {
    expect(projectNameSchema.safeParse(name).success).toBe(isValid);
  });
});
