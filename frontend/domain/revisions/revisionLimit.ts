export const MAX_REVISION_COUNT = 200;

export const REVISION_LIMIT_MESSAGE = `A project can have ${MAX_REVISION_COUNT} revisions, and this one is full. Duplicate it to carry on from revision A.`;
