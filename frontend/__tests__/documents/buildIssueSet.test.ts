import range from 'lodash/range';

import { buildBlankDesign, buildRecord, NO_IMAGES } from '@/__tests__/support/documentFactories';
import { extractText, readTableRows, splitPages } from '@/__tests__/support/documentReaders';
import { buildCabinSize, buildCatalogOption, buildDesign } from '@/__tests__/support/factories';
import { buildIssueSet } from '@/documents/pdf/buildIssueSet';
import { getPageSetup } from '@/documents/pdf/pageSetup';

const IMAGE_URI = 'data:image/jpeg;base64,cHJpbnQ=';
const PRINT_INPUT = {
  design: buildDesign({ ceiling: null, print: { fileId: 'print-1', transform: null } }),
  images: { print: { uri: IMAGE_URI, storedSize: { width: 2048, height: 1536 } } },
};

function buildHtml({ images, regionCode = 'GB', ...content } = {}) {
  return buildIssueSet(buildRecord(content), { ...NO_IMAGES, ...images }, getPageSetup(regionCode)).html;
}

function findPage(text, input) {
  return splitPages(buildHtml(input)).find((page) => page.includes(text));
}

function buildPageTexts(input) {
  return splitPages(buildHtml(input)).map(extractText);
}

function readScheduleRow(label, input) {
  return readTableRows(findPage('Finish schedule', input)).find((cells) => cells[1].startsWith(label));
}

function buildFloorInput(values) {
  return { design: buildDesign({ floor: buildCatalogOption({ surface: 'floor', ...values }) }) };
}

describe('cover', () => {
  test('names the project, size, date and designer', () => {
    expect(buildPageTexts()[0]).toMatch(
      /Lobby A .* 1100 × 1400 × 2300 mm Date 9 Jan 2027 Designer Studio North · \+1 ••• ••• 0123/,
    );
  });

  test('has only the job details that were given', () => {
    const [cover] = buildPageTexts({ job: { clientName: 'Harbour Ltd', cabinCount: 2 } });

    expect(cover).toContain('Client Harbour Ltd Quantity 2 cabins Cabin');
  });

  test("carries the company's letterhead instead of Liftelier's", () => {
    const company = { companyName: 'Example Lifts', companyAddress: '2 Sample Street\nLondon' };

    expect(buildPageTexts({ company })[0]).toMatch(/^Example Lifts 2 Sample Street, London/);
  });

  test('lists what each revision changed', () => {
    expect(readTableRows(findPage('What changed'))).toEqual([
      ['B', '9 Jan 2027', 'Walls to Walnut; Notes updated'],
      ['A', '6 Jan 2027', 'First issue'],
    ]);
  });

  test('counts the changes that it has no room to name', () => {
    const record = { ...buildRecord(), changes: range(20).map(() => 'Rear wall to White marble') };

    expect(buildIssueSet(record, NO_IMAGES, getPageSetup('GB')).html).toMatch(/White marble; and \d+ more/);
  });

  test('says so when there is no 3D view', () => {
    expect(buildPageTexts()[0]).toContain('3D view was not available');
  });
});

describe('finish schedule', () => {
  test('lists a surface with its key, step, option, code, finish, print flag, area and mass', () => {
    expect(readScheduleRow('Floors')).toEqual([
      'D',
      'Floors Step 4',
      'Black marble',
      'FL-01',
      'Polished',
      'No',
      '1.54 m²',
      '15 kg',
    ]);
  });

  test('marks a retired option as discontinued', () => {
    expect(readScheduleRow('Floors', buildFloorInput({ active: false }))).toContain(
      'Black marble Discontinued',
    );
  });

  test('gives the thickness and fire class of an option that has them', () => {
    const cells = readScheduleRow('Floors', buildFloorInput({ thicknessMm: 20, fireClass: 'A1fl' }));

    expect(cells).toEqual(expect.arrayContaining(['Black marble 20 mm thick', 'A1fl']));
  });

  test('explains an own sample', () => {
    const page = extractText(findPage('Finish schedule', buildFloorInput({ ownerId: 'user-1' })));

    expect(page).toMatch(/Black marble \(own sample\).* the designer’s own material/);
  });

  test('flags a custom print, below its image', () => {
    expect(readScheduleRow('Ceiling', PRINT_INPUT)).toContain('Yes');
    expect(findPage('Finish schedule', PRINT_INPUT)).toContain(IMAGE_URI);
  });

  test.each([
    [null, undefined],
    [6, expect.arrayContaining([expect.stringContaining('Quantity: 6')])],
  ])('lists landing doors only with a count (%s)', (landingDoorCount, expected) => {
    expect(readScheduleRow('Landing doors', { job: { landingDoorCount } })).toEqual(expected);
  });
});

describe('drawings', () => {
  test.each([
    [700, 700, 2000],
    [1100, 1400, 2300],
    [2400, 3100, 3000],
  ])(
    'of a %d × %d × %d mm cabin are at the stated scale, which is on a scale rule',
    (widthMm, depthMm, cabinHeightMm) => {
      const size = buildCabinSize(widthMm, depthMm, { cabinHeightMm, doorWidthMm: 600, doorHeightMm: 1900 });
      const sheet = findPage('Front wall', { design: buildDesign({ size }) });

      const [, scaleDenominator] = extractText(sheet).match(/Scale 1:(20|25|50) at A4/);
      const [, leftPx, rightPx] = sheet.match(
        /<polygon class="wall" points="([\d.]+),\S+ ([\d.]+),[^>]*>(?!.*<polygon class="wall")/s,
      );

      expect(((rightPx - leftPx) / 96) * 25.4 * scaleDenominator).toBeCloseTo(widthMm, 0);
    },
  );

  test.each([
    ['80 × 51 in passenger lift', 2032, 1295],
    ['68 × 108 in bed lift', 1727, 2743],
  ])('of a %s are larger than 1:50 on Letter paper', (_name, widthMm, depthMm) => {
    const design = buildDesign({ size: buildCabinSize(widthMm, depthMm, { cabinHeightMm: 2438 }) });

    const sheet = findPage('Front wall', { design, units: 'inches', regionCode: 'US' });

    expect(extractText(sheet)).toMatch(/Scale 1:(20|25) at Letter/);
  });

  test("give the skirting's finish in the key of the side walls", () => {
    expect(extractText(findPage('Right wall'))).toContain('Trim: Hairline steel');
  });

  test('explain no dashed lines while no door is drawn', () => {
    expect(buildHtml({ design: buildBlankDesign() })).not.toContain('Dashed lines');
  });

  test('follow the units setting', () => {
    expect(extractText(findPage('Front wall', { units: 'inches' }))).toContain(`7'-6 9/16" Ceiling`);
  });

  test('of a blank Draft say that the doors, walls, ceiling and floor are not selected', () => {
    const drawings = buildHtml({ design: buildBlankDesign() }).match(/<svg width.*?<\/svg>/gs);

    expect(drawings.map(extractText)).toEqual(Array(6).fill(expect.stringContaining('Not selected')));
  });

  test('omit the print, which a reflected ceiling plan would mirror', () => {
    expect(findPage('Reflected ceiling plan', PRINT_INPUT)).not.toContain(IMAGE_URI);
  });
});

test("the print's page gives its crop and the size of an original for 100 ppi", () => {
  expect(extractText(findPage('Door side', PRINT_INPUT))).toMatch(
    /900 × 1200 mm .* Left 0.219, top 0.000, width 0.563, height 1.000 .* 33 ppi .* 100 ppi 6300 × 4725 px/,
  );
});

describe('notes', () => {
  test('continue on further pages without losing a line', () => {
    const lines = range(100).map((index) => `Item ${index}`);

    const pageTexts = buildPageTexts({ notes: lines.join('\n') });

    expect(pageTexts.join(' ').match(/Item \d+/g)).toEqual(lines);
    expect(pageTexts.at(-1)).toMatch(/Notes, continued .* Sign-off/);
  });

  test('with hundreds of empty lines take the pages of one empty line', () => {
    expect(buildPageTexts({ notes: `first${'\r\n'.repeat(490)}last` })).toEqual(
      buildPageTexts({ notes: 'first\n\nlast' }),
    );
  });

  test('that are blank get no heading', () => {
    expect(buildPageTexts({ notes: ' \n' }).at(-1)).not.toContain('Notes');
  });
});

test('every page has the revision, its date and its page number', () => {
  const pageTexts = buildPageTexts(PRINT_INPUT);

  pageTexts.forEach((text, index) => {
    expect(text).toMatch(/Revision B \(?3F9A2C/);
    expect(text).toContain('9 Jan 2027');
    expect(text).toContain(`${index + 1} of ${pageTexts.length}`);
  });
});

test('text from designers and staff creates no element', () => {
  const text = '<u>A&B</u> / "1"';

  const html = buildHtml({
    ...buildFloorInput({ name: text, code: text, fireClass: text }),
    projectName: text,
    notes: text,
    job: { clientName: text, siteAddress: text, liftReference: text },
    company: { companyName: text, companyAddress: text },
  });

  expect(html).not.toContain('<u>');
  expect(extractText(html)).toContain(text);
});

test.each([
  ['GB', '595pt 842pt'],
  ['IN', '595pt 842pt'],
  [null, '595pt 842pt'],
  ['US', '612pt 792pt'],
  ['MX', '612pt 792pt'],
])('region %s has the page size %s, with the margins that Android reads', (regionCode, expected) => {
  expect(buildHtml({ regionCode })).toContain(`@page { size: ${expected}; margin: 28pt; }`);
});
