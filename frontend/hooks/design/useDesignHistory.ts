import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import {
  canRevertEdit,
  EMPTY_HISTORY,
  type HistoryDirection,
  recordEdit,
  revertEdit,
} from '@/domain/design/editHistory';
import type { EditableProject } from '@/domain/projects/projectFields';
import { useProjectActions } from '@/hooks/projects/useProjects';
import type { ProjectChanges } from '@/types/design';

export interface DesignHistory {
  canUndo: boolean;
  canRedo: boolean;
  undoChange: () => void;
  redoChange: () => void;
}

/** Records this phone's design edits of `project`, from any screen, for as long as the caller is mounted. */
export function useDesignHistory(
  project: EditableProject,
  onRevert: (changes: ProjectChanges) => void,
): DesignHistory {
  const { editProject, subscribeToEdits } = useProjectActions();
  const [history, setHistory] = useState(EMPTY_HISTORY);

  useEffect(
    () =>
      subscribeToEdits((editedProject, changes) => {
        if (editedProject.id === project.id) {
          setHistory((currentHistory) => recordEdit(currentHistory, editedProject, changes));
        }
      }),
    [project.id, subscribeToEdits],
  );

  function revertChange(direction: HistoryDirection): void {
    const reversal = revertEdit(history, project, direction);
    if (reversal) {
      editProject(project.id, reversal.changes);
      // Replaces the history in which the listener has just recorded the reversal as a new edit.
      setHistory(reversal.history);
      onRevert(reversal.changes);
    }
  }

  return {
    canUndo: canRevertEdit(history, project, 'undo'),
    canRedo: canRevertEdit(history, project, 'redo'),
    undoChange: useLatestCallback(() => revertChange('undo')),
    redoChange: useLatestCallback(() => revertChange('redo')),
  };
}
