export type ReportProblem = (message: string) => void;

export const UNREADABLE_EDITS_MESSAGE =
  "Some changes saved on this phone couldn't be read. Please check your latest designs.";

export const STORAGE_FAILURE_MESSAGE =
  "Your changes couldn't be saved on this phone. Free up some storage, and keep Liftelier open until they sync.";

export function describeRemoteDeletion(projectName: string): string {
  return `Your changes to “${projectName}” weren't saved, because it was deleted on another device.`;
}

export function describeRejectedEdit(projectName: string): string {
  return `A change to “${projectName}” wasn't accepted and has been undone.`;
}

export function describeRejectedCreate(projectName: string, reason: string): string {
  return `We couldn't sync “${projectName}”, so it is only on this phone. ${reason}`;
}

export function describeRejectedRevision(projectName: string, letter: string, reason: string): string {
  return `Revision ${letter} of “${projectName}” wasn't saved, so keep the file that you exported. ${reason}`;
}

export function describeRejectedDeletion(projectName: string): string {
  return `“${projectName}” wasn't deleted, because it was changed later on another device.`;
}

export function describeOmittedChoice(projectName: string): string {
  return `A print or material chosen for “${projectName}” is no longer available. The rest was saved.`;
}
