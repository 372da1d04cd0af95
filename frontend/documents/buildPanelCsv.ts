import upperFirst from 'lodash/upperFirst';
import { unparse } from 'papaparse';

import { convertMmToInches } from '@/domain/cabin/lengths';
import { buildFinishSchedule } from '@/domain/quotation/finishSchedule';
import { buildPanelSchedule, PANEL_AREA_DECIMALS, type PanelRow } from '@/domain/quotation/panelSchedule';
import { AREA_SYMBOLS, formatAreaValue } from '@/domain/quotation/quantities';
import type { DocumentRecord } from '@/types/documentRecord';

// Without it, Excel reads the file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa Parse's own pattern misses a value that has a line break or leading white space.
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;

/** Returns the rows of the PDF's panel schedule as CSV. */
export function buildPanelCsv({
  content: { design, units, job },
  letter,
  reference,
}: DocumentRecord): string {
  // A spreadsheet calculates with decimal inches, but not with feet and fractions.
  const [lengthSymbol, convertLength] = units === 'inches' ? ['in', convertMmToInches] : ['mm', Math.round];
  const columns: Record<string, (row: PanelRow) => string | number | null> = {
    Mark: (row) => row.mark,
    Wall: (row) => upperFirst(row.wall),
    Key: (row) => row.key,
    Code: (row) => row.code,
    Finish: (row) => row.finish,
    [`Nominal width (${lengthSymbol})`]: (row) => convertLength(row.widthMm),
    [`Nominal height (${lengthSymbol})`]: (row) => convertLength(row.heightMm),
    [`Area each (${AREA_SYMBOLS[units]})`]: (row) => formatAreaValue(row.areaM2, units, PANEL_AREA_DECIMALS),
    'Count per cabin': (row) => row.outlines.length,
    'Total count': (row) => row.outlines.length * (job.cabinCount ?? 1),
    Revision: () => `${letter} (${reference})`,
  };
  const rows = buildPanelSchedule(buildFinishSchedule(design, units), units).map((row) =>
    Object.values(columns).map((getValue) => getValue(row)),
  );
  return BYTE_ORDER_MARK + unparse([Object.keys(columns), ...rows], { escapeFormulae: FORMULA_PATTERN });
}
