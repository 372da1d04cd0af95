import { buildBlankDesign, buildRecord } from '@/__tests__/support/documentFactories';
import { readCsv } from '@/__tests__/support/documentReaders';
import { buildCabinSize, buildCatalogOption, buildDesign, buildWalls } from '@/__tests__/support/factories';
import { buildPanelCsv } from '@/documents/buildPanelCsv';

function readRows(content) {
  const [header, ...rows] = readCsv(buildPanelCsv(buildRecord(content)));
  return rows.map((row) => Object.fromEntries(header.map((label, index) => [label, row[index]])));
}

function readWallFinish(name) {
  return readRows({ design: buildDesign({ walls: buildWalls(buildCatalogOption({ name })) }) })[0].Finish;
}

test('like panels of a wall are one row, counted for one cabin and for all', () => {
  const returns = readRows({ job: { cabinCount: 3 } }).find((row) => row.Wall === 'Front');

  expect(returns).toMatchObject({
    Finish: 'Hairline steel',
    'Nominal width (mm)': '100',
    'Nominal height (mm)': '2300',
    'Area each (m²)': '0.230',
    'Count per cabin': '2',
    'Total count': '6',
    Revision: 'B (3F9A2C)',
  });
});

test('inches are decimal numbers', () => {
  expect(readRows({ units: 'inches' }).at(-1)).toMatchObject({
    Mark: 'M1',
    'Nominal width (in)': '23.375',
    'Nominal height (in)': '51.9375',
    'Area each (ft²)': '8.44',
  });
});

test('the three 36 in panels of a 108 in wall are one row', () => {
  const rows = readRows({ units: 'inches', design: buildDesign({ size: buildCabinSize(1727, 2743) }) });

  expect(rows.filter((row) => row.Wall === 'Right')).toMatchObject([
    { 'Nominal width (in)': '36', 'Count per cabin': '3' },
  ]);
});

test.each(['=1+1', '+44 oak', '-oak', '@oak', ' =1+1', '=1+1\n'])('the name %j stays text', (name) => {
  expect(readWallFinish(name)).toBe(`'${name}`);
});

test.each(['Oak, "rift"; sawn', 'अखरोट', 'خشب الجوز'])('the name %j is unchanged', (name) => {
  expect(readWallFinish(name)).toBe(name);
});

test('the file starts with a byte order mark', () => {
  expect(buildPanelCsv(buildRecord())).toMatch(/^\uFEFFMark,/);
});

test('a blank Draft lists no panel, only its mirror', () => {
  expect(readRows({ design: buildBlankDesign() }).map((row) => row.Mark)).toEqual(['M1']);
});
