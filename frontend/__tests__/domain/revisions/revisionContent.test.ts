import { ALL_SURFACES, buildCatalog, buildProject, buildUser } from '@/__tests__/support/factories';
import { buildRevisionContent } from '@/__tests__/support/revisionFactories';
import { resolveDesign } from '@/domain/design/resolveDesign';
import { PROJECT_FIELD_NAMES, PROJECT_FIELDS } from '@/domain/projects/projectFields';
import { applyProjectChanges, normalizeProjectChanges } from '@/domain/projects/projectRules';
import { getRestoreChanges, isSamePrintedContent, resolveContent } from '@/domain/revisions/revisionContent';

const VALUES = {
  ...ALL_SURFACES,
  leftWallOptionId: 'wall-2',
  trimFinish: 'Brass',
  accessibilityStandard: 'en8170',
} as const;

function buildContentWithOption(optionId, changes) {
  const options = buildCatalog().options.map((option) =>
    option.id === optionId ? { ...option, ...changes } : option,
  );
  return buildRevisionContent({}, { catalog: buildCatalog({ options }) });
}

test('frozen content resolves to the same design without the catalog', () => {
  const content = JSON.parse(JSON.stringify(buildRevisionContent(VALUES)));

  expect(resolveContent(content).design).toEqual(resolveDesign(buildProject(VALUES), buildCatalog()));
});

test('every design field is frozen and restored', () => {
  const designFields = PROJECT_FIELD_NAMES.filter((name) => PROJECT_FIELDS[name].kind === 'design');

  expect(Object.keys(getRestoreChanges(buildRevisionContent())).sort()).toEqual(designFields.sort());
});

test('an option that the project does not use is left out', () => {
  expect(buildRevisionContent().options.map(({ id }) => id)).toEqual([
    'ceiling-1',
    'door-1',
    'floor-1',
    'wall-1',
  ]);
});

test('the sign-in phone is frozen masked', () => {
  expect(JSON.stringify(buildRevisionContent())).not.toMatch(/202 ?555/);
});

test.each([
  ['the lights', buildRevisionContent({ lightsOn: false })],
  ['Finish and the wizard step', buildRevisionContent({ status: 'Complete', currentStep: 4 })],
  ['the order of the catalog', buildContentWithOption('wall-1', { sortOrder: 9 })],
  ["an option's description", buildContentWithOption('wall-1', { description: 'Warm.' })],
  ['an unused option', buildContentWithOption('wall-2', { name: 'Ash' })],
])('a change of %s prints the same', (_name, content) => {
  expect(isSamePrintedContent(buildRevisionContent(), content)).toBe(true);
});

test.each([
  ['a fitting', buildRevisionContent({ bumperRailCount: 1 })],
  ['the client', buildRevisionContent({ clientName: 'Harbour Ltd' })],
  ['the notes', buildRevisionContent({ notes: 'Samples first.' })],
  ['the logo', buildRevisionContent({}, { user: buildUser({ logoFileId: 'logo-1' }) })],
  ["an option's name", buildContentWithOption('wall-1', { name: 'Ash' })],
  ["an option's texture", buildContentWithOption('wall-1', { textureFileId: 'new-texture' })],
])('a change of %s prints differently', (_name, content) => {
  expect(isSamePrintedContent(buildRevisionContent(), content)).toBe(false);
});

test('restoring returns the design and keeps the job', () => {
  const content = buildRevisionContent({ ...VALUES, ceilingOptionId: null, ceilingUploadId: 'print-1' });
  const project = buildProject({
    ...ALL_SURFACES,
    wallOptionId: 'wall-2',
    doorFinish: 'Brass',
    clientName: 'Harbour Ltd',
  });

  const changes = normalizeProjectChanges(project, getRestoreChanges(content), buildCatalog());

  expect(applyProjectChanges(project, changes)).toMatchObject({
    ...getRestoreChanges(content),
    clientName: 'Harbour Ltd',
  });
});
