import compact from 'lodash/compact';
import upperFirst from 'lodash/upperFirst';

import { STANDARD_NAMES } from '@/domain/cabin/accessibility/checklist';
import { UNIT_NAMES } from '@/domain/cabin/lengths';
import type { DocumentContent } from '@/types/documentRecord';

import { compareDesigns, type ComparisonCell } from './comparison';

export interface RevisionChange {
  label: string;
  before: ComparisonCell;
  after: ComparisonCell;
  /** A phrase for the revision history, such as "Rear wall to Oak". */
  summary: string;
}

interface TextField {
  label: string;
  getValue: (content: DocumentContent) => string | number | null;
}

const TEXT_FIELDS: TextField[] = [
  { label: 'Name', getValue: ({ projectName }) => projectName },
  { label: 'Client', getValue: ({ job }) => job.clientName },
  { label: 'Site', getValue: ({ job }) => job.siteAddress },
  { label: 'Lift reference', getValue: ({ job }) => job.liftReference },
  { label: 'Cabins', getValue: ({ job }) => job.cabinCount },
  { label: 'Landing doors', getValue: ({ job }) => job.landingDoorCount },
  { label: 'Designer', getValue: ({ designer }) => designer.displayName },
  { label: 'Company', getValue: ({ company }) => company.companyName },
  { label: 'Company email', getValue: ({ company }) => company.companyEmail },
  { label: 'Company phone', getValue: ({ company }) => company.companyPhone },
  { label: 'Company address', getValue: ({ company }) => company.companyAddress },
  { label: 'Accessibility standard', getValue: (content) => STANDARD_NAMES[content.accessibilityStandard] },
  { label: 'Units', getValue: ({ units }) => upperFirst(UNIT_NAMES[units]) },
];

// A longer value, such as an address, would crowd the other changes out of the history.
const MAX_SUMMARY_VALUE_LENGTH = 80;

function describeChange(label: string, before: ComparisonCell, after: ComparisonCell): RevisionChange {
  const newValue = compact([
    after.value !== before.value && after.value,
    after.finish !== before.finish &&
      (after.value === before.value || after.surface?.part === 'door') &&
      after.finish,
  ]).join(', ');
  const isNamed = newValue !== '' && newValue.length <= MAX_SUMMARY_VALUE_LENGTH;
  return { label, before, after, summary: isNamed ? `${label} to ${newValue}` : `${label} updated` };
}

function listDesignChanges(before: DocumentContent, after: DocumentContent): RevisionChange[] {
  return compareDesigns([before, after], after.units).flatMap(({ label, kind, cells, isDifferent }) => {
    const [beforeCell, afterCell] = cells;
    if (!isDifferent || kind === 'result' || !beforeCell || !afterCell) {
      return [];
    }
    const change = describeChange(label, beforeCell, afterCell);
    return kind === 'notes' ? { ...change, summary: `${label} updated` } : change;
  });
}

function listTextChanges(before: DocumentContent, after: DocumentContent): RevisionChange[] {
  return TEXT_FIELDS.flatMap(({ label, getValue }) => {
    const getCell = (content: DocumentContent): ComparisonCell => ({
      value: String(getValue(content) || 'None'),
    });
    const [beforeCell, afterCell] = [getCell(before), getCell(after)];
    return beforeCell.value === afterCell.value ? [] : describeChange(label, beforeCell, afterCell);
  });
}

function listLogoChanges(before: DocumentContent, after: DocumentContent): RevisionChange[] {
  const getCell = ({ company: { logoFileId } }: DocumentContent): ComparisonCell =>
    logoFileId ? { value: 'Image', swatch: { color: '#FFFFFF', fileId: logoFileId } } : { value: 'None' };
  return before.company.logoFileId === after.company.logoFileId
    ? []
    : [{ label: 'Logo', before: getCell(before), after: getCell(after), summary: 'Logo updated' }];
}

/** Lists everything printed that differs between two revisions, the design first. */
export function listChanges(before: DocumentContent, after: DocumentContent): RevisionChange[] {
  return [listDesignChanges, listTextChanges, listLogoChanges].flatMap((listGroup) =>
    listGroup(before, after),
  );
}
