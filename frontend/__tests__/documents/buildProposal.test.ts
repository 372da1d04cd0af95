import { buildDocumentContent, NO_IMAGES } from '@/__tests__/support/documentFactories';
import { extractText, splitPages } from '@/__tests__/support/documentReaders';
import { buildCatalogOption, buildDesign } from '@/__tests__/support/factories';
import { buildProposal } from '@/documents/pdf/buildProposal';
import { getPageSetup } from '@/documents/pdf/pageSetup';

function buildPageTexts(...contents) {
  const options = contents.map((content) => ({ content: buildDocumentContent(content), images: NO_IMAGES }));
  return splitPages(buildProposal(options, new Date(2027, 0, 9), getPageSetup('GB')).html).map(extractText);
}

test('three designs share one page, each with a "Chosen" box', () => {
  expect(buildPageTexts({ projectName: 'Steel' }, { projectName: 'Oak' }, { projectName: 'Walnut' })).toEqual(
    [expect.stringMatching(/Option 1 Steel Option 2 Oak Option 3 Walnut .* Chosen Chosen Chosen/)],
  );
});

test.each([
  ['Harbour Hotel', 'Two options for Harbour Hotel'],
  ['Another client', 'Two options for your lift'],
])('the title names a client only if the designs share it (%s)', (clientName, expected) => {
  const [text] = buildPageTexts({ job: { clientName: 'Harbour Hotel' } }, { job: { clientName } });

  expect(text).toContain(expected);
});

test('every surface is listed for each design', () => {
  const floor = buildCatalogOption({ surface: 'floor', name: 'Terrazzo' });

  const [text] = buildPageTexts({}, { design: buildDesign({ floor }) });

  expect(text).toMatch(/Walls Walnut Walls Walnut .* Floors Black marble Floors Terrazzo/);
});

test('a fitting is listed only if it differs', () => {
  const [text] = buildPageTexts({}, { design: buildDesign({ mirrorStyle: 'none' }) });

  expect(text).toContain('Mirror Half height, rear wall Mirror None');
  expect(text).not.toContain('Handrail');
});
