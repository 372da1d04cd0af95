import { buildDocumentContent } from '@/__tests__/support/documentFactories';
import {
  buildCatalogOption,
  buildDesign,
  buildDoorFinish,
  buildWallsWithRear,
} from '@/__tests__/support/factories';
import { listChanges } from '@/domain/quotation/revisionChanges';

const OAK_REAR_WALL = buildDesign({
  walls: buildWallsWithRear(buildCatalogOption({ name: 'Oak', massKgPerM2: 30 })),
});

test.each([
  ['nothing', {}, []],
  ['a wall', { design: OAK_REAR_WALL }, ['Rear wall to Oak']],
  [
    'the trim finish',
    { design: buildDesign({ trimFinish: buildDoorFinish({ name: 'Brass' }) }) },
    ['Handrail to Brass', 'Control panel to Brass', 'Trim to Brass'],
  ],
  [
    'the texture of an option',
    { design: buildDesign({ floor: { ...buildDesign().floor, thumbnailFileId: 'new-thumbnail' } }) },
    ['Floors updated'],
  ],
  ['the notes', { notes: 'Send samples.' }, ['Notes updated']],
  [
    'the job',
    { job: { clientName: 'Harbour Ltd', cabinCount: 2 } },
    ['Client to Harbour Ltd', 'Cabins to 2'],
  ],
  ['a long address', { job: { siteAddress: 'Long Street, '.repeat(10) } }, ['Site updated']],
  ['the logo', { company: { logoFileId: 'logo-1' } }, ['Logo updated']],
])('a change of %s is summarised', (_name, overrides, expected) => {
  const changes = listChanges(buildDocumentContent(), buildDocumentContent(overrides));

  expect(changes.map(({ summary }) => summary)).toEqual(expected);
});

test('a change has the values before and after it', () => {
  const changes = listChanges(buildDocumentContent(), buildDocumentContent({ design: OAK_REAR_WALL }));

  expect(changes).toMatchObject([
    { label: 'Rear wall', before: { value: 'Walnut' }, after: { value: 'Oak' } },
  ]);
});
