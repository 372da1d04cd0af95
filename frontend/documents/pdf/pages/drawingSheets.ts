import chunk from 'lodash/chunk';
import compact from 'lodash/compact';
import minBy from 'lodash/minBy';
import sumBy from 'lodash/sumBy';
import upperFirst from 'lodash/upperFirst';

import { getHeight, getWidth } from '@/domain/cabinLayout/shapes';
import { listScheduleRows } from '@/domain/quotation/finishSchedule';
import { formatList } from '@/utils/formatList';

import { describeKey } from '../../documentText';
import { buildDrawings, computeMmPerPx } from '../../drawings/buildDrawings';
import type { Drawing } from '../../drawings/types';
import { estimateLineCount } from '../../textMetrics';
import { renderKey } from '../elements';
import { html } from '../markup';
import { computeContentSize } from '../pageSetup';
import { type Block, packItems } from '../pagination';
import { renderSvg } from '../renderSvg';
import type { IssueSet, PageRenderer } from '../types';
import { estimateTitleBlockHeight, renderTitleBlock } from './titleBlock';

/** A drawing, or a legend, which has no title. */
interface SheetItem extends Block {
  widthPx: number;
  title?: string;
}

/** Rows of items, from the top. */
type Sheet = SheetItem[][];

interface SheetSet {
  scaleDenominator: number;
  sheets: Sheet[];
}

// Only these scales are on a scale rule. At the smallest, the annotations of a narrow wall overlap.
const PREFERRED_SCALE_DENOMINATORS = [20, 25];
const SMALLEST_SCALE_DENOMINATOR = 50;
const SHEET_INSET_PX = 10;
const CAPTION = { minWidthPx: 200, heightPx: 26 };
const LEGEND = {
  widthPx: 260,
  textWidthPx: 236,
  fontSizePx: 9.5,
  lineHeightPx: 13,
  rowSpacingPx: 9,
  headingsHeightPx: 56,
};
const DRAWINGS_PER_LEGEND = 3;
const ELEVATION_NOTES = [
  'Walls are drawn from inside the cabin, and named as seen from the front landing.',
  'Heights are from the finished floor. Rails are measured to their centres.',
  'Panels are measured to the centres of their joints. Like panels on a wall share a mark; see the panel schedule.',
];

function listPlanNotes({ schedule: { layout } }: IssueSet): string[] {
  return compact([
    'Inside dimensions are nominal and must be confirmed on site.',
    layout.walls.front.entrance?.status === 'selected' &&
      'Dashed lines show the doors fully open. Check that the shaft and landing have room for them.',
    'The elevations show the walls from inside the cabin.',
  ]);
}

function buildDrawingItem(drawing: Drawing, scaleDenominator: number): SheetItem {
  const { number, title, bounds } = drawing;
  const mmPerPx = computeMmPerPx(scaleDenominator);
  return {
    title,
    markup: html`<figure>
      ${renderSvg(drawing, mmPerPx)}
      <figcaption><i>${number}</i> ${title} <small>1:${scaleDenominator}</small></figcaption>
    </figure>`,
    widthPx: Math.max(getWidth(bounds) / mmPerPx, CAPTION.minWidthPx),
    heightPx: getHeight(bounds) / mmPerPx + CAPTION.heightPx,
  };
}

/** Explains the keys that occur in `drawings`. */
function buildLegendItem({ schedule }: IssueSet, drawings: Drawing[], notes: string[]): SheetItem {
  const keyShapes = drawings.flatMap(({ shapes }) => shapes).filter(({ layer }) => layer === 'key');
  const rows = listScheduleRows(schedule).filter(({ key }) =>
    keyShapes.some((shape) => shape.type === 'text' && shape.text === key),
  );
  const estimateRowHeight = (text: string): number =>
    estimateLineCount(text, LEGEND.fontSizePx, LEGEND.textWidthPx) * LEGEND.lineHeightPx +
    LEGEND.rowSpacingPx;
  return {
    markup: html`<aside
      style="width: ${LEGEND.widthPx}px; font-size: ${LEGEND.fontSizePx}px; line-height: ${LEGEND.lineHeightPx}px"
    >
      <h4>Key</h4>
      ${rows.map((row) => html`<p>${renderKey(row.key)} ${describeKey(row)}</p>`)}
      <h4>Notes</h4>
      <ol>
        ${notes.map((note) => html`<li>${note}</li>`)}
      </ol>
    </aside>`,
    widthPx: LEGEND.widthPx,
    heightPx: LEGEND.headingsHeightPx + sumBy([...rows.map(describeKey), ...notes], estimateRowHeight),
  };
}

function getRowWidth(row: SheetItem[]): number {
  return sumBy(row, 'widthPx');
}

function getSheetHeight(sheet: Sheet): number {
  return sumBy(sheet, (row) => Math.max(...row.map(({ heightPx }) => heightPx)));
}

function isWithinBorder(issueSet: IssueSet, sheet: Sheet): boolean {
  const { widthPx, heightPx } = computeContentSize(issueSet.pageSetup);
  return (
    sheet.every((row) => getRowWidth(row) <= widthPx - 2 * SHEET_INSET_PX) &&
    getSheetHeight(sheet) <= heightPx - estimateTitleBlockHeight(issueSet) - 2 * SHEET_INSET_PX
  );
}

function arrangeSheets(issueSet: IssueSet, scaleDenominator: number): Sheet[] {
  const { schedule, panels, record } = issueSet;
  const drawings = buildDrawings({
    schedule,
    panels,
    units: record.content.units,
    mmPerPx: computeMmPerPx(scaleDenominator),
  });
  return chunk(drawings, DRAWINGS_PER_LEGEND).flatMap((group, index) => {
    const items = [
      ...group.map((drawing) => buildDrawingItem(drawing, scaleDenominator)),
      buildLegendItem(issueSet, group, index === 0 ? listPlanNotes(issueSet) : ELEVATION_NOTES),
    ];
    const rows = packItems(items, (row) => row.length <= 2 && isWithinBorder(issueSet, [row]));
    // Filling sheets from the end keeps the legend on a sheet with a drawing.
    return packItems(rows.reverse(), (sheet) => isWithinBorder(issueSet, sheet))
      .map((sheet) => sheet.reverse())
      .reverse();
  });
}

function listTitles(sheet: Sheet): string[] {
  return sheet.flat().flatMap(({ title }) => title?.toLowerCase() ?? []);
}

/** Uses the preferred scale that needs the fewest sheets, and the smallest only if neither fits the paper. */
function chooseScale(issueSet: IssueSet): SheetSet {
  const buildSheetSet = (scaleDenominator: number): SheetSet => ({
    scaleDenominator,
    sheets: arrangeSheets(issueSet, scaleDenominator),
  });
  const isUsable = (sheet: Sheet): boolean => isWithinBorder(issueSet, sheet) && listTitles(sheet).length > 0;
  const usableSets = PREFERRED_SCALE_DENOMINATORS.map(buildSheetSet).filter(({ sheets }) =>
    sheets.every(isUsable),
  );
  return minBy(usableSets, ({ sheets }) => sheets.length) ?? buildSheetSet(SMALLEST_SCALE_DENOMINATOR);
}

export function createDrawingSheets(issueSet: IssueSet): PageRenderer[] {
  const { scaleDenominator, sheets } = chooseScale(issueSet);
  return sheets.map((sheet, index) => (pageLabel) => {
    const title = upperFirst(formatList(listTitles(sheet)));
    const rows = sheet.map((row) => html`<div>${row.map(({ markup }) => markup)}</div>`);
    return html`<section class="page sheet">
      <div class="drawings">${rows}</div>
      ${renderTitleBlock(issueSet, { number: index + 1, title, scaleDenominator, pageLabel })}
    </section>`;
  });
}
