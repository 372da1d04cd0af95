import { format } from 'date-fns/format';
import compact from 'lodash/compact';
import omit from 'lodash/omit';
import orderBy from 'lodash/orderBy';
import pick from 'lodash/pick';
import unionBy from 'lodash/unionBy';

import { ExportRefusedError } from '@/domain/quotation/exportRefusedError';
import { listChanges } from '@/domain/quotation/revisionChanges';
import type { DocumentRecord } from '@/types/documentRecord';
import type { Revision, RevisionContent, RevisionEntry, RevisionList } from '@/types/revisions';

import { isSamePrintedContent, resolveContent } from './revisionContent';
import { MAX_REVISION_COUNT, REVISION_LIMIT_MESSAGE } from './revisionLimit';

/** A project's revisions as far as this phone knows them, queued ones included. */
export interface RevisionHistory extends RevisionList {
  /** Revisions that the server has and this phone has not fetched. */
  unfetchedCount: number;
}

interface RevisionRequest extends Pick<Revision, 'id' | 'projectId' | 'reason' | 'content'> {
  date: Date;
}

export const EMPTY_REVISION_LIST: RevisionList = { items: [], latest: null, openTicketId: null };

const ALPHABET = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const LETTERS = ['', ...ALPHABET].flatMap((prefix) => ALPHABET.map((letter) => prefix + letter));
export const PRINTED_EARLIER_REVISION_COUNT = 3;
const REFERENCE_LENGTH = 6;

function sortNewestFirst<Entry extends RevisionEntry>(entries: Entry[]): Entry[] {
  return orderBy(entries, ({ letter }) => LETTERS.indexOf(letter), 'desc');
}

/** Returns `list` with `revisions`, in the server's order. */
export function mergeRevisions(list: RevisionList, revisions: Revision[]): RevisionList {
  const entries = revisions.map((revision) => omit(revision, 'content', 'earlierRevisions'));
  const [latest = null] = sortNewestFirst(compact([...revisions, list.latest]));
  return { ...list, items: sortNewestFirst(unionBy(entries, list.items, 'id')), latest };
}

/** `serverCount` is the project's `revisionCount`. */
export function buildHistory(
  list: RevisionList,
  queuedRevisions: Revision[],
  serverCount: number,
): RevisionHistory {
  return {
    ...mergeRevisions(list, queuedRevisions),
    unfetchedCount: Math.max(serverCount - list.items.length, 0),
  };
}

/** Returns the newest revision if nothing printed has changed since it. */
export function findCurrentRevision({ latest }: RevisionHistory, content: RevisionContent): Revision | null {
  return latest && isSamePrintedContent(latest.content, content) ? latest : null;
}

/** Returns A to Z, then AA, AB and so on. */
export function getNextLetter({ items, unfetchedCount }: RevisionHistory): string {
  const indexAfterKnown = Math.max(-1, ...items.map(({ letter }) => LETTERS.indexOf(letter))) + 1;
  const indexAfterUnfetched = unfetchedCount > 0 ? items.length + unfetchedCount : 0;
  return LETTERS[Math.max(indexAfterKnown, indexAfterUnfetched)] ?? 'ZZ';
}

export function summarizeChanges(before: RevisionContent, after: RevisionContent): string[] {
  if (isSamePrintedContent(before, after)) {
    return [];
  }
  const changes = listChanges(resolveContent(before), resolveContent(after));
  return changes.length > 0 ? changes.map(({ summary }) => summary) : ['Details updated'];
}

/** Throws ExportRefusedError at the limit of revisions. */
export function buildNextRevision(history: RevisionHistory, { date, ...request }: RevisionRequest): Revision {
  const { items, latest, unfetchedCount } = history;
  if (items.length + unfetchedCount >= MAX_REVISION_COUNT) {
    throw new ExportRefusedError(REVISION_LIMIT_MESSAGE);
  }
  return {
    ...request,
    letter: getNextLetter(history),
    issueDate: format(date, 'yyyy-MM-dd'),
    changes: latest ? summarizeChanges(latest.content, request.content) : [],
    earlierRevisions: items
      .slice(0, PRINTED_EARLIER_REVISION_COUNT)
      .map((entry) => pick(entry, 'letter', 'issueDate', 'changes')),
    ticketId: null,
  };
}

/** The reference distinguishes revisions to which two offline phones gave the same letter. */
export function getReference(revisionId: string): string {
  return revisionId.slice(0, REFERENCE_LENGTH).toUpperCase();
}

export function buildDocumentRecord(revision: Revision): DocumentRecord {
  return {
    ...pick(revision, 'letter', 'issueDate', 'changes', 'earlierRevisions'),
    reference: getReference(revision.id),
    content: resolveContent(revision.content),
  };
}
