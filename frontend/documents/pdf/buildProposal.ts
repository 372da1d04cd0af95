import compact from 'lodash/compact';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import {
  compareDesigns,
  type ComparisonCell,
  type ComparisonRow,
  describeCell,
  findCommonSize,
  listMasses,
  MASS_LABEL,
} from '@/domain/quotation/comparison';
import type { DocumentContent } from '@/types/documentRecord';
import type { PageSetup, PrintableDocument } from '@/types/documents';
import { formatDate } from '@/utils/dates';
import { formatList } from '@/utils/formatList';

import { estimateLineCount } from '../textMetrics';
import { renderSignatureLines, renderSwatch, renderTexts, renderTitle, renderView } from './elements';
import { type Content, html, type Markup } from './markup';
import { buildLetterhead, computeTextArea, renderTextPage } from './pageFrame';
import { packItems } from './pagination';
import { renderDocument } from './renderDocument';
import type { DocumentImages } from './types';

export interface ProposalOption {
  content: DocumentContent;
  images: DocumentImages;
}

// The title, the mass, the "Chosen" boxes, the footnote and the signature lines.
const FIXED_HEIGHT_PX = 310;
// The pictures shrink further to list a surface than to list any other difference.
const MIN_PICTURE_HEIGHTS_PX = { surface: 120, other: 190 };
const COLUMN_GAP_PX = 14;
const CELL = { fontSizePx: 10, lineHeightPx: 13, swatchWidthPx: 40, spacingPx: 24 };
const NAME = { fontSizePx: 14, lineHeightPx: 18 };

/** Returns the leading `rows` for which the page has room. */
function selectRows(
  rows: ComparisonRow[],
  options: ProposalOption[],
  widthPx: number,
  heightPx: number,
): ComparisonRow[] {
  const columnWidthPx = widthPx / options.length - COLUMN_GAP_PX;
  const nameLineCount = Math.max(
    ...options.map(({ content }) => estimateLineCount(content.projectName, NAME.fontSizePx, columnWidthPx)),
  );
  const estimateRowHeight = ({ cells }: ComparisonRow): number => {
    const lineCounts = cells.map((cell) =>
      estimateLineCount(describeCell(cell), CELL.fontSizePx, columnWidthPx - CELL.swatchWidthPx),
    );
    return Math.max(...lineCounts) * CELL.lineHeightPx + CELL.spacingPx;
  };
  const maxHeightPx = heightPx - FIXED_HEIGHT_PX - nameLineCount * NAME.lineHeightPx;
  function isWithinPage(group: ComparisonRow[]): boolean {
    const pictureHeightPx = MIN_PICTURE_HEIGHTS_PX[group.at(-1)?.kind === 'surface' ? 'surface' : 'other'];
    return sumBy(group, estimateRowHeight) + pictureHeightPx <= maxHeightPx;
  }
  return packItems(rows, isWithinPage)[0] ?? [];
}

/** A fitting that differs only in its finish is left to the row of the trim. */
function isProposalRow({ kind, cells }: ComparisonRow): boolean {
  return kind === 'surface' || (kind === 'setting' && uniqBy(cells, 'value').length > 1);
}

function renderCell({ label, kind }: ComparisonRow, cell: ComparisonCell, images: DocumentImages): Markup {
  const uri = cell.surface?.isCustomPrint
    ? images.print?.uri
    : images.sampleUrisByFileId[cell.swatch?.fileId ?? ''];
  return html`<div class="choice">
    ${kind === 'surface' && renderSwatch(uri, cell.swatch?.color)}
    <p>
      <span class="overline">${label}</span> <b><bdi>${describeCell(cell)}</bdi></b>
    </p>
  </div>`;
}

/** Returns the value that all `values` share, unless it is empty. */
function findCommonValue(values: (string | null)[]): string | undefined {
  const [value, ...otherValues] = uniq(values);
  return value && otherValues.length === 0 ? value : undefined;
}

function renderHeading(options: ProposalOption[], rows: ComparisonRow[], date: Date): Markup {
  const jobs = options.map(({ content }) => content.job);
  const clientName = findCommonValue(jobs.map((job) => job.clientName));
  const size = findCommonSize(rows);
  const title = `${options.length === 2 ? 'Two' : 'Three'} options for ${clientName ?? 'your lift'}`;
  return html`<div class="title">${renderTitle(`Proposal · ${formatDate(date)}`, title)}</div>
    <p class="subtitle">
      ${renderTexts(compact([findCommonValue(jobs.map((job) => job.liftReference)), size && `Cabin ${size}`]))}
    </p>`;
}

/** Builds one page on which a client chooses between two or three designs. */
export function buildProposal(
  options: ProposalOption[],
  date: Date,
  pageSetup: PageSetup,
): PrintableDocument {
  const [firstOption] = options;
  if (!firstOption) {
    throw new RangeError('options must not be empty.');
  }
  const { company, units } = firstOption.content;
  const { widthPx, heightPx } = computeTextArea(pageSetup);
  const letterhead = buildLetterhead(company, firstOption.images.logoUri);
  const allRows = compareDesigns(
    options.map(({ content }) => content),
    units,
  );
  const choiceRows = allRows.filter(isProposalRow);
  const printedRows = selectRows(choiceRows, options, widthPx, heightPx - letterhead.heightPx);
  const omittedLabels = choiceRows
    .slice(printedRows.length)
    .filter((row) => row.isDifferent)
    .map(({ label }) => label.toLowerCase());
  const masses = listMasses(allRows);

  function renderColumns(
    renderColumn: (option: ProposalOption, index: number) => Content,
    className = '',
  ): Markup {
    return html`<div class="columns ${className}">
      ${options.map((option, index) => html`<div>${renderColumn(option, index)}</div>`)}
    </div>`;
  }

  const page = [
    letterhead.markup,
    renderHeading(options, allRows, date),
    renderColumns(({ images }) => renderView(images.viewUri), 'views'),
    renderColumns(
      ({ content }, index) =>
        html`<p class="overline">Option ${index + 1}</p>
          <h3><bdi>${content.projectName}</bdi></h3>`,
      'names',
    ),
    printedRows.map((row) =>
      renderColumns(
        ({ images }, index) => row.cells[index] && renderCell(row, row.cells[index], images),
        'ruled',
      ),
    ),
    renderColumns((_option, index) => html`<p class="mass">${MASS_LABEL} <b>${masses[index]}</b></p>`),
    renderColumns(() => html`<p class="chosen"><i></i>Chosen</p>`),
    omittedLabels.length > 0 &&
      html`<p class="caption">The options also differ in: ${formatList(omittedLabels)}.</p>`,
    html`<div class="columns signatures">${renderSignatureLines()}</div>`,
  ];
  return renderDocument('Proposal', [(pageLabel) => renderTextPage(page, pageLabel)], pageSetup);
}
