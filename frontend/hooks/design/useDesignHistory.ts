import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { pickDesignValues } from '@/domain/projects/projectRules';
import { useProjectActions } from '@/hooks/projects/useProjects';
import type { Project } from '@/types/api';
import type { DesignValues } from '@/types/design';

type HistoryEntry = Omit<DesignValues, 'lightsOn'>;

interface History {
  entries: HistoryEntry[];
  /** The entry that the project shows. */
  index: number;
  /** The project's `updatedAt` when that entry was last seen. */
  updatedAt: string;
}

export interface DesignHistory {
  canUndo: boolean;
  canRedo: boolean;
  undoChange: () => void;
  redoChange: () => void;
}

function createEntry(project: Project): HistoryEntry {
  return omit(pickDesignValues(project), 'lightsOn');
}

function recordProject({ entries, index, updatedAt }: History, project: Project): History {
  const entry = createEntry(project);
  // The server gives a duplicate's print a new id without an edit, which is not a step to undo.
  const isNewStep = Date.parse(project.updatedAt) > Date.parse(updatedAt) && !isEqual(entry, entries[index]);
  const laterEntries = isNewStep ? [] : entries.slice(index + 1);
  const entryIndex = isNewStep ? index + 1 : index;

  return {
    entries: [...entries.slice(0, entryIndex), entry, ...laterEntries],
    index: entryIndex,
    updatedAt: project.updatedAt,
  };
}

/** Records each design change of `project`, whichever screen made it, for as long as the caller is mounted. */
export function useDesignHistory(project: Project): DesignHistory {
  const { editProject } = useProjectActions();
  const [recordedProject, setRecordedProject] = useState(project);
  const [history, setHistory] = useState<History>(() => ({
    entries: [createEntry(project)],
    index: 0,
    updatedAt: project.updatedAt,
  }));

  if (project !== recordedProject) {
    setRecordedProject(project);
    setHistory(recordProject(history, project));
  }

  function restoreEntry(index: number): void {
    setHistory({ ...history, index });
    editProject(project.id, { ...history.entries[index] });
  }

  const undoChange = useLatestCallback(() => restoreEntry(history.index - 1));
  const redoChange = useLatestCallback(() => restoreEntry(history.index + 1));

  return {
    canUndo: history.index > 0,
    canRedo: history.index < history.entries.length - 1,
    undoChange,
    redoChange,
  };
}
