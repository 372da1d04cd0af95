import compact from 'lodash/compact';
import upperFirst from 'lodash/upperFirst';

import {
  ACCESSIBILITY_DISCLAIMER,
  buildAccessibilityChecklist,
} from '@/domain/cabin/accessibility/checklist';
import { formatLengthValue, UNIT_NAMES } from '@/domain/cabin/lengths';
import { formatCabinCount } from '@/domain/projects/jobDetails';
import { PANEL_AREA_DECIMALS, type PanelRow } from '@/domain/quotation/panelSchedule';
import { formatSurfaceArea } from '@/domain/quotation/quantities';

import { estimateLineCount } from '../../textMetrics';
import { NO_VALUE, renderSectionHeading, renderSignatureLines, SECTION_HEADING_HEIGHT_PX } from '../elements';
import { html } from '../markup';
import { computeTextArea, createTitledPages } from '../pageFrame';
import { createPlainSection, type Section } from '../pagination';
import { buildTableSection, type Column } from '../table';
import type { IssueSet, PageRenderer } from '../types';

export const NOTE_TEXT = { fontSizePx: 10.5, lineHeightPx: 16 };
export const SIGN_OFF_HEIGHT_PX = 132;

function buildPanelTable({ panels, record }: IssueSet, widthPx: number): Section {
  const { units, job } = record.content;
  const cabinCount = job.cabinCount ?? 1;
  const defineNumberColumn = (
    label: string,
    getCell: (row: PanelRow) => string,
    columnWidthPx = 72,
  ): Column<PanelRow> => ({
    label,
    getCell,
    widthPx: columnWidthPx,
    isNumeric: true,
  });
  return buildTableSection<PanelRow>({
    title: 'Panel schedule',
    aside: `Nominal sizes in ${UNIT_NAMES[units]}.`,
    widthPx,
    rows: panels,
    columns: compact<Column<PanelRow>>([
      { label: 'Mark', widthPx: 40, getCell: (row) => ({ text: row.mark, className: 'strong' }) },
      { label: 'Wall', widthPx: 44, getCell: (row) => upperFirst(row.wall) },
      { label: 'Key', widthPx: 30, getCell: (row) => row.key },
      { label: 'Code', widthPx: 64, getCell: (row) => row.code ?? NO_VALUE },
      { label: 'Finish', getCell: (row) => row.finish },
      defineNumberColumn('Width', (row) => formatLengthValue(row.widthMm, units)),
      defineNumberColumn('Height', (row) => formatLengthValue(row.heightMm, units)),
      defineNumberColumn('Area each', (row) => formatSurfaceArea(row.areaM2, units, PANEL_AREA_DECIMALS)),
      defineNumberColumn('Per cabin', (row) => String(row.outlines.length), 60),
      cabinCount > 1 &&
        defineNumberColumn(
          formatCabinCount(cabinCount),
          (row) => String(row.outlines.length * cabinCount),
          60,
        ),
    ]),
  });
}

function buildChecklistTable({ record }: IssueSet, widthPx: number): Section {
  const { design, accessibilityStandard, units } = record.content;
  const { standardName, items } = buildAccessibilityChecklist(design, accessibilityStandard, units);
  return buildTableSection({
    title: `Accessibility checklist: ${standardName}`,
    aside: ACCESSIBILITY_DISCLAIMER,
    widthPx,
    rows: items,
    columns: [
      { label: 'Item', widthPx: 114, getCell: ({ label }) => ({ text: label, className: 'strong' }) },
      { label: 'Detail', getCell: ({ detail }) => detail },
      {
        label: 'Result',
        widthPx: 70,
        getCell: ({ isMet }) =>
          isMet
            ? { text: 'Matches', className: 'result success' }
            : { text: 'Review', className: 'result warning' },
      },
    ],
  });
}

/** Each line is a block. Consecutive empty lines become one, so that they cannot fill a page. */
function buildNotes({ record }: IssueSet, widthPx: number): Section {
  const text = record.content.notes.trim().replace(/\n\s*\n/g, '\n\n');
  return {
    headingHeightPx: SECTION_HEADING_HEIGHT_PX,
    blocks: (text ? text.split('\n') : []).map((line) => ({
      markup: html`<p class="note" dir="auto">${line}</p>`,
      heightPx: Math.max(1, estimateLineCount(line, NOTE_TEXT.fontSizePx, widthPx)) * NOTE_TEXT.lineHeightPx,
    })),
    renderPart: (content, isContinued) => html`${renderSectionHeading('Notes', { isContinued })}${content}`,
  };
}

function buildSignOff({ record }: IssueSet): Section {
  const boxes = ['Client', 'Designer', 'Manufacturer'].map(
    (role) => html`<div><b>${role}</b>${renderSignatureLines()}</div>`,
  );
  const aside = `Approves the finishes and layout of revision ${record.letter} only.`;
  return createPlainSection({
    markup: html`${renderSectionHeading('Sign-off', { aside })}
      <div class="sign-off">${boxes}</div>`,
    heightPx: SECTION_HEADING_HEIGHT_PX + SIGN_OFF_HEIGHT_PX,
  });
}

export function createClosingPages(issueSet: IssueSet): PageRenderer[] {
  const { widthPx } = computeTextArea(issueSet.pageSetup);
  return createTitledPages(issueSet, 'Schedule and sign-off', [
    buildPanelTable(issueSet, widthPx),
    buildChecklistTable(issueSet, widthPx),
    buildNotes(issueSet, widthPx),
    buildSignOff(issueSet),
  ]);
}
