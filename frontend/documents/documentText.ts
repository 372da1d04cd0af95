import { parseISO } from 'date-fns/parseISO';
import compact from 'lodash/compact';

import { type FinishSchedule, getMaterialName, type ScheduleRow } from '@/domain/quotation/finishSchedule';
import type { DocumentContent, DocumentRecord } from '@/types/documentRecord';
import { buildFileName } from '@/utils/buildFileName';
import { formatDate } from '@/utils/dates';

export const DISCLAIMER = 'For quotation, not for fabrication. Confirm colours on physical samples.';

export function formatIssueDate(issueDate: string): string {
  return formatDate(parseISO(issueDate));
}

export function formatRevision({ letter, reference, issueDate }: DocumentRecord): string {
  return `Revision ${letter} (${reference}) · ${formatIssueDate(issueDate)}`;
}

export function listProjectTitles({ projectName, job }: DocumentContent): string[] {
  return compact([projectName, job.liftReference]);
}

/** Explains the key letter of `row` beside a drawing. */
export function describeKey(row: ScheduleRow): string {
  return `${row.label}: ${getMaterialName(row)}`;
}

export function buildRevisionFileName({ content, letter }: DocumentRecord, extension: string): string {
  return buildFileName(`${content.projectName} Rev ${letter}`, extension);
}

/** Joins the lines of `address` with commas. */
export function formatAddress(address: string | null): string {
  return (address ?? '').trim().replace(/,?\s*\n\s*/g, ', ');
}

/** A design that lacks a surface cannot be quoted in full. */
export function describeIssueStatus({ surfaces }: FinishSchedule): string {
  return surfaces.every(({ isSelected }) => isSelected) ? 'For quotation' : 'Draft';
}
