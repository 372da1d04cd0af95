import compact from 'lodash/compact';

import type { FittingRow, SurfaceRow } from '@/domain/quotation/finishSchedule';
import { formatMass, formatSurfaceArea } from '@/domain/quotation/quantities';
import { isSupplied } from '@/domain/quotation/surfaceChoices';
import type { LengthUnits } from '@/types/design';

import { NO_VALUE } from '../elements';
import { computeTextArea } from '../pageFrame';
import type { Section } from '../pagination';
import { buildTableSection, type Cell } from '../table';
import type { IssueSet } from '../types';

const COLUMNS = [
  { id: 'key', label: 'Key', widthPx: 28 },
  { id: 'part', label: 'Surface', widthPx: 84 },
  { id: 'option', label: 'Option' },
  { id: 'code', label: 'Code', widthPx: 60 },
  { id: 'finish', label: 'Finish', widthPx: 118 },
  { id: 'fireClass', label: 'Fire class', widthPx: 64 },
  { id: 'print', label: 'Custom print', widthPx: 44 },
  { id: 'area', label: 'Area', widthPx: 58, isNumeric: true },
  { id: 'mass', label: 'Mass', widthPx: 48, isNumeric: true },
] as const;

type TableRow = Partial<Record<(typeof COLUMNS)[number]['id'], Cell | string>>;

function buildCommonCells(row: SurfaceRow | FittingRow, units: LengthUnits): TableRow {
  return {
    key: { text: row.key, className: 'key' },
    part: { text: row.label, className: 'strong' },
    option: {
      text: row.name,
      note: row.specification,
      warning: row.isDiscontinued ? 'Discontinued' : undefined,
    },
    finish: row.finish ?? NO_VALUE,
    area: row.areaM2 > 0 ? formatSurfaceArea(row.areaM2, units) : NO_VALUE,
  };
}

function buildSurfaceCells(row: SurfaceRow, units: LengthUnits): TableRow {
  return {
    ...buildCommonCells(row, units),
    part: { text: row.label, className: 'strong', note: `Step ${row.step}` },
    code: row.code ?? NO_VALUE,
    fireClass: isSupplied(row) ? row.option?.fireClass || 'To confirm' : NO_VALUE,
    print: row.isCustomPrint ? 'Yes' : 'No',
    mass: row.massKg === null ? NO_VALUE : formatMass(row.massKg, units),
  };
}

function buildLandingDoorCells(doorCount: number): TableRow {
  return {
    part: { text: 'Landing doors', className: 'strong' },
    option: { text: `Quantity: ${doorCount}`, note: 'Not drawn, and not in the areas or mass' },
  };
}

export function buildFinishTable({ schedule: { surfaces, fittings }, record, pageSetup }: IssueSet): Section {
  const { units, job } = record.content;
  const hasFireClass = surfaces.some(({ option }) => option?.fireClass);
  return buildTableSection<TableRow>({
    title: 'Finish schedule',
    aside: 'Areas and masses are for one cabin.',
    widthPx: computeTextArea(pageSetup).widthPx,
    columns: COLUMNS.filter(({ id }) => id !== 'fireClass' || hasFireClass).map((column) => ({
      ...column,
      getCell: (row) => row[column.id] ?? '',
    })),
    rows: compact([
      ...surfaces.map((row) => buildSurfaceCells(row, units)),
      ...fittings.map((row) => buildCommonCells(row, units)),
      job.landingDoorCount && buildLandingDoorCells(job.landingDoorCount),
    ]),
  });
}
