import sumBy from 'lodash/sumBy';

import { estimateLineCount } from '../textMetrics';
import { renderSectionHeading, SECTION_HEADING_HEIGHT_PX } from './elements';
import { type Content, html, type Markup } from './markup';
import type { Block, Section } from './pagination';

export interface Cell {
  text: string;
  className?: string;
  /** Smaller text below `text`. */
  note?: string;
  /** A highlighted line below `note`. */
  warning?: string;
}

export interface Column<Row> {
  label: string;
  /** Omitted for the one column that takes the remaining width. */
  widthPx?: number;
  isNumeric?: boolean;
  getCell: (row: Row) => Cell | string;
}

interface Table<Row> {
  title: string;
  aside?: string;
  widthPx: number;
  columns: Column<Row>[];
  rows: Row[];
}

const TEXT = { fontSizePx: 10, lineHeightPx: 14 };
const NOTE = { fontSizePx: 9, lineHeightPx: 12 };
const CELL_PADDING = { verticalPx: 4, rightPx: 8 };
// The padding, the rule, and the height by which a key letter exceeds a line.
const ROW_SPACING_PX = 2 * CELL_PADDING.verticalPx + 2;
const HEADER_ROW_HEIGHT_PX = 30;

export const TABLE_CSS = `
  td { padding: ${CELL_PADDING.verticalPx}px ${CELL_PADDING.rightPx}px ${CELL_PADDING.verticalPx}px 0;
    font-size: ${TEXT.fontSizePx}px; line-height: ${TEXT.lineHeightPx}px; }
  td small { display: block; font-size: ${NOTE.fontSizePx}px; line-height: ${NOTE.lineHeightPx}px; }`;

function estimateCellHeight({ text, note, warning }: Cell, columnWidthPx: number): number {
  const widthPx = columnWidthPx - CELL_PADDING.rightPx;
  const noteLineCount = sumBy([note, warning], (line) => estimateLineCount(line, NOTE.fontSizePx, widthPx));
  return (
    estimateLineCount(text, TEXT.fontSizePx, widthPx) * TEXT.lineHeightPx + noteLineCount * NOTE.lineHeightPx
  );
}

function renderCell({ text, className, note, warning }: Cell): Content {
  return [
    html`<bdi class="${className}">${text}</bdi>`,
    note && html`<small class="muted">${note}</small>`,
    warning && html`<small class="warning">${warning}</small>`,
  ];
}

/** Returns a table that continues on further pages, under its repeated header. */
export function buildTableSection<Row>({ title, aside, widthPx, columns, rows }: Table<Row>): Section {
  const remainingWidthPx = widthPx - sumBy(columns, (column) => column.widthPx ?? 0);
  const sizedColumns = columns.map((column) => ({
    ...column,
    widthPx: column.widthPx ?? remainingWidthPx,
    className: column.isNumeric && 'number',
  }));

  function buildRowBlock(row: Row): Block {
    const cells = sizedColumns.map((column) => {
      const cell = column.getCell(row);
      return { column, cell: typeof cell === 'string' ? { text: cell } : cell };
    });
    return {
      markup: html`<tr>
        ${cells.map(({ column, cell }) => html`<td class="${column.className}">${renderCell(cell)}</td>`)}
      </tr>`,
      heightPx:
        Math.max(...cells.map(({ column, cell }) => estimateCellHeight(cell, column.widthPx))) +
        ROW_SPACING_PX,
    };
  }

  const headerCells = sizedColumns.map(
    (column) => html`<th class="${column.className}" style="width: ${column.widthPx}px">${column.label}</th>`,
  );
  return {
    headingHeightPx: SECTION_HEADING_HEIGHT_PX + HEADER_ROW_HEIGHT_PX,
    blocks: rows.map(buildRowBlock),
    renderPart: (content, isContinued): Markup =>
      html`${renderSectionHeading(title, { aside, isContinued })}
        <table>
          <thead>
            <tr>
              ${headerCells}
            </tr>
          </thead>
          <tbody>
            ${content}
          </tbody>
        </table>`,
  };
}
