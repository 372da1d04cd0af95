import type { StorageAdapter } from './types';

export const deviceStorage: StorageAdapter = {};
