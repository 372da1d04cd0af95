import uniq from 'lodash/uniq';

import { buildBlankDesign, buildRecord } from '@/__tests__/support/documentFactories';
import { readDxfEntities } from '@/__tests__/support/documentReaders';
import { buildCatalogOption, buildDesign } from '@/__tests__/support/factories';
import { buildDxf } from '@/documents/buildDxf';

function readEntities(content) {
  return readDxfEntities(buildDxf(buildRecord(content)));
}

function readTexts(content) {
  return readEntities(content)
    .filter(({ type }) => type === 'TEXT')
    .map(({ text }) => text);
}

test('the drawing unit is the millimetre, whatever the setting', () => {
  expect(buildDxf(buildRecord({ units: 'inches' }))).toContain('$INSUNITS\n70\n4\n');
  expect(readTexts({ units: 'inches' })).toContain('2300 Ceiling');
});

test('both plans and the four walls are titled, under the revision', () => {
  expect(readTexts()).toEqual(
    expect.arrayContaining([
      ...['1 Plan', '2 Reflected ceiling plan', '3 Front wall', '4 Left wall', '5 Rear wall', '6 Right wall'],
      'Revision B (3F9A2C) · 9 Jan 2027',
    ]),
  );
});

test('a blank Draft has no door leaf, lamp or panel', () => {
  const layers = uniq(readEntities({ design: buildBlankDesign() }).map(({ layer }) => layer));

  expect(layers.filter((layer) => /DOOR|LIGHT|PANEL/.test(layer))).toEqual([]);
});

test.each([
  ['left', [-350, 100]],
  ['right', [1000, 1450]],
])('in plan, a side-opening door with the %s hand parks on that side', (doorHand, expectedXs) => {
  const door = buildCatalogOption({ surface: 'door', layout: 'sideOpening' });

  const openLeaves = readEntities({ design: buildDesign({ door, doorHand }) }).filter(
    ({ layer }) => layer === 'LIFT-DOOR-TRAVEL',
  );

  expect(new Set(openLeaves.flatMap(({ xs }) => xs))).toEqual(new Set(expectedXs));
});

test.each([
  ['Lobby\n0\nEOF', 'Lobby 0 EOF'],
  ['50%%d ^J', '50\\U+0025%d \\U+005EJ'],
  ['मुख्य लॉबी', 'मुख्य लॉबी'],
])('the project name %j stays text', (projectName, expected) => {
  expect(readTexts({ projectName })).toContain(expected);
});
