import range from 'lodash/range';
import unescape from 'lodash/unescape';

import {
  buildCabinSize,
  buildCatalogOption,
  buildDesign,
  buildProject,
  buildUser,
  buildWallsWithRear,
} from '@/__tests__/support/factories';
import { buildProjectDocument } from '@/pdf/buildProjectDocument';
import { getPageSetup } from '@/pdf/pageSetup';

const PRINT_SWATCH_URI = 'data:image/jpeg;base64,swatch';
const NO_IMAGES = { viewUris: [], swatchUrisByFileId: {}, print: undefined };
const PRINT_URI = 'data:image/jpeg;base64,cHJpbnQ=';
const PRINT_INPUT = {
  design: buildDesign({ ceiling: null, print: { fileId: 'print-1', transform: null } }),
  images: {
    ...NO_IMAGES,
    print: {
      uri: PRINT_URI,
      swatchUri: PRINT_SWATCH_URI,
      region: { width: 1600, height: 1200, rotationDegrees: 90 },
    },
  },
};

function buildHtml(overrides = {}) {
  return buildProjectDocument({
    project: buildProject(),
    design: buildDesign(),
    designer: { displayName: 'Studio North', maskedPhone: '+1 ••• ••• 0123' },
    date: new Date(2027, 0, 8),
    units: 'millimeters',
    pageSetup: getPageSetup('GB'),
    images: NO_IMAGES,
    ...overrides,
  }).html;
}

function buildPages(overrides = {}) {
  return buildHtml(overrides).split('<section class="page">').slice(1);
}

function extractText(html) {
  return unescape(html.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' '));
}

function buildPageTexts(overrides = {}) {
  return buildPages(overrides).map(extractText);
}

function buildDrawings(overrides = {}) {
  return buildPages(overrides)[1].match(/<figure>.*?<\/figure>/gs);
}

describe('first page', () => {
  test('names the project, date, designer, size and status', () => {
    expect(buildPageTexts()[0]).toContain(
      'Lobby A Date 8 Jan 2027 Designer Studio North · +1 ••• ••• 0123 Cabin (W × D × H) 1100 × 1400 × 2300 mm',
    );
  });

  test('lists a surface with its key, step, option, code, finish, print flag, area and mass', () => {
    expect(buildPageTexts()[0]).toContain('D 4 Floors Black marble FL-01 Polished No 1.54 m² 15 kg');
  });

  test('marks a retired option as discontinued', () => {
    const design = buildDesign({ floor: buildCatalogOption({ surface: 'floor', active: false }) });

    expect(buildPageTexts({ design })[0]).toContain('Black marble Discontinued');
  });

  test('flags a custom print and uses it as the swatch', () => {
    const ceilingRow = buildPages(PRINT_INPUT)[0]
      .split('<tr>')
      .find((row) => row.includes('3 Ceiling'));

    expect(extractText(ceilingRow)).toContain('Custom print – Backlit Yes');
    expect(ceilingRow).toContain(PRINT_SWATCH_URI);
  });

  test('shows the base colour of a swatch that has no image', () => {
    const design = buildDesign({ floor: buildCatalogOption({ surface: 'floor', baseColor: '#27463A' }) });

    expect(buildPages({ design })[0]).toContain('background: #27463A');
  });

  test('says so when there are no 3D views', () => {
    expect(buildPageTexts()[0]).toContain('3D views were not available');
  });
});

describe('drawings', () => {
  test('each carries its keys, dimensions and caption', () => {
    expect(buildDrawings().map((drawing) => extractText(drawing).trim())).toEqual([
      'D 1100 1400 900 Plan',
      'C 1100 1400 1068 1368 Reflected ceiling plan',
      'A H 1100 2300 900 2000 Front wall',
      'G E B 1400 2300 585 900 Left wall',
      'F E B 1100 2300 594 900 Rear wall',
      'E B 1400 2300 1190 900 Right wall',
    ]);
  });

  test('a separate rear wall has its own key', () => {
    const design = buildDesign({
      walls: buildWallsWithRear(buildCatalogOption()),
      mirrorStyle: 'none',
      handrailStyle: 'none',
    });

    expect(buildPageTexts({ design })[1]).toContain('C 1100 2300 Rear wall B 1400 2300 Right wall');
  });

  test.each([
    [800, 700],
    [2400, 2700],
  ])('all six of a %d × %d mm cabin are at the stated scale', (widthMm, depthMm) => {
    const design = buildDesign({ size: buildCabinSize(widthMm, depthMm, { doorWidthMm: 700 }) });
    const scaleDenominator = buildPageTexts({ design })[1].match(/Scale 1:(\d+)/)[1];

    const measuredWidthsMm = buildDrawings({ design })
      .map((drawing) => drawing.match(/<line x1="0" y1="\S+" x2="(\S+)"/)[1])
      .map((widthPx) => Math.round((widthPx / 96) * 25.4 * scaleDenominator));

    expect(measuredWidthsMm).toEqual([widthMm, widthMm, widthMm, depthMm, widthMm, depthMm]);
  });

  test('dimensions follow the units setting', () => {
    expect(buildPageTexts({ units: 'inches' })[1]).toMatch(/dimensions in feet and inches.*-7 5\/16.+ Plan/);
  });

  test('dimensions are declared nominal', () => {
    expect(buildPageTexts()[1]).toContain('They are nominal and must be confirmed on site.');
  });

  test('the reflected ceiling plan omits the print, which it would mirror', () => {
    expect(buildPages(PRINT_INPUT)[1]).not.toContain(PRINT_URI);
  });
});

describe('print page', () => {
  test('gives the panel size and the resolution of the rotated region', () => {
    expect(buildPageTexts(PRINT_INPUT)[2]).toContain(
      'Panel (W × D) 900 × 1200 mm Image as framed 1200 × 1600 px Resolution at full size 34 ppi Door side',
    );
  });
});

describe('closing pages', () => {
  test.each([
    ['no notes', ''],
    ['one paragraph of 1,000 characters', 'word '.repeat(200)],
    ['hundreds of empty lines', `first${'\r\n'.repeat(490)}last`],
  ])('with %s, the sign-off is on the third and last page', (_name, notes) => {
    expect(buildPageTexts({ project: buildProject({ notes }) })[2]).toMatch(/Sign-off .* 3 of 3/);
  });

  test('a long list continues on further pages without losing a line', () => {
    const lines = range(100).map((index) => `Item ${index}`);

    const pageTexts = buildPageTexts({ project: buildProject({ notes: lines.join('\n') }) });

    expect(pageTexts).toHaveLength(5);
    expect(pageTexts.join(' ').match(/Item \d+/g)).toEqual(lines);
  });

  test('blank notes get no heading', () => {
    expect(buildPageTexts({ project: buildProject({ notes: ' \n' }) })[2]).not.toContain('Notes');
  });
});

test('text from designers and staff creates no element', () => {
  const text = '<u>A&B</u> / "1"';

  const html = buildHtml({
    project: buildProject({ name: text, notes: text }),
    designer: buildUser({ displayName: text }),
    design: buildDesign({ floor: buildCatalogOption({ surface: 'floor', name: text, code: text }) }),
  });

  expect(html).not.toContain('<u>');
  expect(extractText(html)).toContain(text);
});

test("the designer's full phone number appears nowhere", () => {
  expect(buildHtml()).not.toMatch(/202\D*555/);
});

test.each([
  ['GB', '595pt 842pt'],
  ['IN', '595pt 842pt'],
  [null, '595pt 842pt'],
  ['US', '612pt 792pt'],
  ['MX', '612pt 792pt'],
])('region %s has the page size %s, with the margins that Android reads', (regionCode, expected) => {
  expect(buildHtml({ pageSetup: getPageSetup(regionCode) })).toContain(
    `@page { size: ${expected}; margin: 36pt; }`,
  );
});
