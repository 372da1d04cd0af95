export type DocumentsAdapter = Record<string, never>;
