import range from 'lodash/range';
import upperFirst from 'lodash/upperFirst';

import { formatLength, MM_PER_INCH, UNIT_NAMES } from '@/domain/cabin/lengths';
import type { LengthUnits } from '@/types/design';

import { describeIssueStatus, formatIssueDate, listProjectTitles } from '../../documentText';
import { computeMmPerPx } from '../../drawings/buildDrawings';
import { estimateLineCount } from '../../textMetrics';
import { renderDefinition, renderTexts } from '../elements';
import { html, type Markup } from '../markup';
import { renderBrand } from '../pageFrame';
import type { IssueSet } from '../types';

export interface SheetDetails {
  number: number;
  title: string;
  scaleDenominator: number;
  pageLabel: string;
}

const SCALE_BAR_LENGTHS_MM: Record<LengthUnits, number> = { millimeters: 1000, inches: 48 * MM_PER_INCH };
const SCALE_BAR_SEGMENT_COUNT = 4;
const TEXT = { fontSizePx: 10, lineHeightPx: 13, companyWidthPx: 140, projectWidthPx: 250 };
// The scale bar, the labels and the second row; also the scale bar and a logo.
const FIXED_HEIGHT_PX = 78;

export function estimateTitleBlockHeight({ record: { content } }: IssueSet): number {
  const lineCount = Math.max(
    estimateLineCount(listProjectTitles(content).join(' · '), TEXT.fontSizePx, TEXT.projectWidthPx),
    estimateLineCount(content.company.companyName, TEXT.fontSizePx, TEXT.companyWidthPx),
  );
  return FIXED_HEIGHT_PX + lineCount * TEXT.lineHeightPx;
}

function renderScaleBar(scaleDenominator: number, units: LengthUnits): Markup {
  const lengthMm = SCALE_BAR_LENGTHS_MM[units];
  return html`<div class="scale-bar">
    <p>Print at actual size. Not for fabrication.</p>
    0
    <span style="width: ${lengthMm / computeMmPerPx(scaleDenominator)}px"
      >${range(SCALE_BAR_SEGMENT_COUNT).map(() => html`<i></i>`)}</span
    >
    ${formatLength(lengthMm, units)}
  </div>`;
}

export function renderTitleBlock(
  { record, images, schedule, pageSetup }: IssueSet,
  sheet: SheetDetails,
): Markup {
  const { company, units } = record.content;
  return html`${renderScaleBar(sheet.scaleDenominator, units)}
    <div class="title-block">
      ${renderBrand(company, images.logoUri)}
      <dl>
        ${renderDefinition('Project', renderTexts(listProjectTitles(record.content)))}
        ${renderDefinition('Scale', `1:${sheet.scaleDenominator} at ${pageSetup.paperName}`)}
        ${renderDefinition('Date', formatIssueDate(record.issueDate))}
        ${renderDefinition('Revision', `${record.letter} (${record.reference})`)}
        ${renderDefinition(`Drawing ${String(sheet.number).padStart(2, '0')}`, sheet.title)}
        ${renderDefinition('Status', describeIssueStatus(schedule))}
        ${renderDefinition('Units', upperFirst(UNIT_NAMES[units]))}
        ${renderDefinition('Page', sheet.pageLabel)}
      </dl>
    </div>`;
}
