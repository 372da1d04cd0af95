import type { QueuedEdit } from './queuedEdit';

export type ReportProblem = (message: string) => void;

export const UNREADABLE_EDITS_MESSAGE =
  "Some changes saved on this phone couldn't be read. Please check your latest designs.";

export const STORAGE_FAILURE_MESSAGE =
  "Your changes couldn't be saved on this phone. Free up some storage, and keep Liftelier open until they sync.";

export function describeRemoteDeletion(projectName: string): string {
  return `Your changes to “${projectName}” weren't saved, because it was deleted on another device.`;
}

export function describeRejection({ projectName, operation }: QueuedEdit, reason: string): string {
  switch (operation.type) {
    case 'create':
      return `We couldn't sync “${projectName}”, so it is only on this phone. ${reason}`;
    case 'update':
      return `A change to “${projectName}” wasn't accepted and has been undone.`;
    case 'addRevision':
      return `We couldn't sync revision ${operation.revision.letter} of “${projectName}”, so it is only on this phone. ${reason}`;
    case 'delete':
      return `“${projectName}” wasn't deleted, because it was changed later on another device.`;
  }
}

export function describeOmittedChoice(projectName: string): string {
  return `A print or material chosen for “${projectName}” is no longer available. The rest was saved.`;
}
