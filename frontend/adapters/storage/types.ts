export type StorageAdapter = Record<string, never>;
