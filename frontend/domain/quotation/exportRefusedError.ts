/** An export cannot proceed. Its `message` is written for the user, and is shown unchanged. */
export class ExportRefusedError extends Error {}
