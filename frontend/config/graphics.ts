// Without GPU support, expo-gl may never deliver a context.
export const CONTEXT_TIMEOUT_MS = 8_000;

/** The picture on the Summary, in Compare and in the documents. One size lets them share a render. */
export const INTERIOR_VIEW = { preset: 'inside', width: 1200, height: 1200 } as const;
