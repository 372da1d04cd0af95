import compact from 'lodash/compact';

import type { Project } from '@/types/api';

type SavedPrint = Pick<Project, 'savedPrintId' | 'savedPrintTransform'>;

export const NO_SAVED_PRINT: SavedPrint = { savedPrintId: null, savedPrintTransform: null };

export function listPrintIds(values: Partial<Pick<Project, 'ceilingUploadId' | 'savedPrintId'>>): string[] {
  return compact([values.ceilingUploadId, values.savedPrintId]);
}

/** A print that leaves the ceiling is saved with its framing, until a print is on the ceiling again. */
export function resolveSavedPrint(project: Project, nextPrintId: string | null): Partial<SavedPrint> {
  if (nextPrintId === project.ceilingUploadId) {
    return {};
  }
  return nextPrintId
    ? NO_SAVED_PRINT
    : { savedPrintId: project.ceilingUploadId, savedPrintTransform: project.printTransform };
}
