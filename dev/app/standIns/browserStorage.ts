import type { StorageAdapter } from '@/adapters/storage/types';

export const browserStorage: StorageAdapter = {};
