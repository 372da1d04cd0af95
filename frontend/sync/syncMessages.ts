export type ReportProblem = (message: string) => void;

export const UNREADABLE_EDITS_MESSAGE =
  "Some changes saved on this phone couldn't be read. Please check your latest designs.";

export const STORAGE_FAILURE_MESSAGE =
  "Your changes couldn't be saved on this phone. Free up some storage, and keep Liftelier open until they sync.";

function quoteProjectName(projectName: string | undefined): string {
  return projectName === undefined ? 'a project' : `“${projectName}”`;
}

export function describeRemoteDeletion(projectName: string | undefined): string {
  return `Your changes to ${quoteProjectName(projectName)} weren't saved, because it was deleted on another device.`;
}

export function describeRejectedEdit(projectName: string | undefined): string {
  return `A change to ${quoteProjectName(projectName)} wasn't accepted and has been undone.`;
}

export function describeRejectedCreate(projectName: string | undefined, reason: string): string {
  return `We couldn't sync ${quoteProjectName(projectName)}, so it is only on this phone. ${reason}`;
}
