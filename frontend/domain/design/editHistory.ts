import findLastIndex from 'lodash/findLastIndex';
import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import pick from 'lodash/pick';

import {
  type EditableProject,
  expandToGroups,
  listAssignedFields,
  PROJECT_FIELDS,
  type ProjectFieldName,
} from '@/domain/projects/projectFields';
import { getStoredValues } from '@/domain/projects/projectValues';
import type { DesignValues } from '@/types/design';

type DesignChanges = Partial<DesignValues>;

/** The field groups that a local edit changed. */
interface RecordedEdit {
  valuesBefore: DesignChanges;
  valuesAfter: DesignChanges;
}

export type HistoryDirection = 'undo' | 'redo';

/** The edits that each direction reverts, oldest first. Redo reverts the edit that an undo made. */
export type EditHistory = Record<HistoryDirection, RecordedEdit[]>;

interface Reversal {
  /** To be queued as an ordinary edit, but not recorded. */
  changes: DesignChanges;
  history: EditHistory;
}

export const EMPTY_HISTORY: EditHistory = { undo: [], redo: [] };

/** Lists the fields of each design group in which `values` differs from `project`. */
function listDifferingFields(project: EditableProject, values: DesignChanges): ProjectFieldName[] {
  const storedValues = getStoredValues(project);
  const otherValues = { ...storedValues, ...values };
  return expandToGroups(
    listAssignedFields(values).filter(
      (name) => PROJECT_FIELDS[name].kind === 'design' && !isEqual(otherValues[name], storedValues[name]),
    ),
  );
}

function createRecordedEdit(project: EditableProject, changes: DesignChanges): RecordedEdit {
  const fields = listDifferingFields(project, changes);
  return { valuesBefore: pick(getStoredValues(project), fields), valuesAfter: pick(changes, fields) };
}

/** Leaves out each group that another phone has changed since the edit. */
function invertEdit(project: EditableProject, { valuesBefore, valuesAfter }: RecordedEdit): DesignChanges {
  return omit(valuesBefore, listDifferingFields(project, valuesAfter));
}

function findLastEffectiveIndex(edits: RecordedEdit[], project: EditableProject): number {
  return findLastIndex(edits, (edit) => !isEmpty(invertEdit(project, edit)));
}

/** Records normalized `changes`, if they change the design. `project` is the state before them. */
export function recordEdit(
  history: EditHistory,
  project: EditableProject,
  changes: DesignChanges,
): EditHistory {
  const edit = createRecordedEdit(project, changes);
  return isEmpty(edit.valuesAfter) ? history : { undo: [...history.undo, edit], redo: [] };
}

export function canRevertEdit(
  history: EditHistory,
  project: EditableProject,
  direction: HistoryDirection,
): boolean {
  return findLastEffectiveIndex(history[direction], project) >= 0;
}

/** Reverts the latest edit that still has an effect on `project`. Returns undefined if there is none. */
export function revertEdit(
  history: EditHistory,
  project: EditableProject,
  direction: HistoryDirection,
): Reversal | undefined {
  const edits = history[direction];
  const index = findLastEffectiveIndex(edits, project);
  const edit = edits[index];
  if (!edit) {
    return undefined;
  }
  const changes = invertEdit(project, edit);
  const oppositeDirection = direction === 'undo' ? 'redo' : 'undo';
  return {
    changes,
    history: {
      ...history,
      [direction]: edits.slice(0, index),
      [oppositeDirection]: [...history[oppositeDirection], createRecordedEdit(project, changes)],
    },
  };
}
