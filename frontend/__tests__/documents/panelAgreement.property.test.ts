import fc from 'fast-check';
import countBy from 'lodash/countBy';

import { designArbitrary } from '@/__tests__/support/designArbitraries';
import { buildRecord, NO_IMAGES } from '@/__tests__/support/documentFactories';
import { extractText, readCsv, readDxfEntities, readTableRows } from '@/__tests__/support/documentReaders';
import { buildDxf } from '@/documents/buildDxf';
import { buildPanelCsv } from '@/documents/buildPanelCsv';
import { buildIssueSet } from '@/documents/pdf/buildIssueSet';
import { getPageSetup } from '@/documents/pdf/pageSetup';

const MARK_PATTERN = /^[PGM]\d+$/;
// Mark, wall, key, code, finish, width, height, area, count per cabin and total count.
const SHARED_COLUMN_COUNT = 10;

function checkRecords(assertRecord, units = 'millimeters') {
  const recordArbitrary = designArbitrary.map((design) =>
    buildRecord({ design, units, job: { cabinCount: 3 } }),
  );
  fc.assert(fc.property(recordArbitrary, assertRecord), { numRuns: 40 });
}

function buildPdfHtml(record) {
  return buildIssueSet(record, NO_IMAGES, getPageSetup('GB')).html;
}

function readCsvRows(record) {
  return readCsv(buildPanelCsv(record))
    .slice(1)
    .map((row) => row.slice(0, SHARED_COLUMN_COUNT));
}

function readCsvCountsByMark(record) {
  return Object.fromEntries(readCsvRows(record).map((row) => [row[0], Number(row[8])]));
}

function isMark({ type, layer }) {
  return type === 'TEXT' && layer === 'LIFT-MARK';
}

function measureExtent(coordinates) {
  return Math.round(Math.max(...coordinates) - Math.min(...coordinates));
}

function isInside({ xs: [x], ys: [y] }, { xs, ys }) {
  return x > Math.min(...xs) && x < Math.max(...xs) && y > Math.min(...ys) && y < Math.max(...ys);
}

/** Describes each outline of a panel by the marks inside it and by its measured size. */
function measureDxfPanels(record) {
  const entities = readDxfEntities(buildDxf(record));
  const marks = entities.filter(isMark);
  return entities.flatMap((outline) => {
    if (!['LIFT-PANEL', 'LIFT-GLAZING'].includes(outline.layer)) {
      return [];
    }
    const texts = marks.filter((mark) => isInside(mark, outline)).map(({ text }) => text);
    const isPlanSymbol = outline.layer === 'LIFT-GLAZING' && texts.length === 0;
    return isPlanSymbol ? [] : `${texts} ${measureExtent(outline.xs)} × ${measureExtent(outline.ys)}`;
  });
}

test("the PDF's panel schedule has exactly the CSV's rows", () => {
  checkRecords((record) => {
    const pdfRows = readTableRows(buildPdfHtml(record)).filter(([mark]) => MARK_PATTERN.test(mark));

    // The PDF adds a unit to an area, and a dash for an absent code.
    expect(pdfRows.map((row) => row.map((cell) => cell.replace(/ m²$|^–$/, '')))).toEqual(
      readCsvRows(record),
    );
  });
});

test("the PDF's drawings show each mark as often as the CSV counts it", () => {
  checkRecords((record) => {
    const drawnMarks = (buildPdfHtml(record).match(/<text\s+class="mark".*?<\/text\s*>/gs) ?? []).map(
      extractText,
    );

    expect(countBy(drawnMarks)).toEqual(readCsvCountsByMark(record));
  });
});

test('in inches, the DXF shows each mark as often as the CSV counts it', () => {
  checkRecords((record) => {
    const marks = readDxfEntities(buildDxf(record)).filter(isMark);

    expect(countBy(marks, 'text')).toEqual(readCsvCountsByMark(record));
  }, 'inches');
});

test("the DXF draws exactly the CSV's panels, each at its size and with its mark", () => {
  checkRecords((record) => {
    const expectedCounts = readCsvRows(record).map(([mark, , , , , width, height, , count]) => [
      `${mark} ${width} × ${height}`,
      Number(count),
    ]);

    expect(countBy(measureDxfPanels(record))).toEqual(Object.fromEntries(expectedCounts));
  });
});
