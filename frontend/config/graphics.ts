// Without GPU support, expo-gl may never deliver a context.
export const CONTEXT_TIMEOUT_MS = 8_000;

/** The picture on the Summary and on the cover of the PDF. One size lets them share a render. */
export const INTERIOR_VIEW = { preset: 'inside', width: 1200, height: 1200 } as const;
/** The picture of each design in Compare and in the proposal, which likewise share a render. */
export const COMPARISON_VIEW = { preset: 'inside', width: 640, height: 960 } as const;
