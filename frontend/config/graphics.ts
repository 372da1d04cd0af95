// Without GPU support, expo-gl may never deliver a context.
export const CONTEXT_TIMEOUT_MS = 8_000;
