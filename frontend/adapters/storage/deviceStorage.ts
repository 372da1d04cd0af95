import type { UploadPart, UploadSource } from '@/types/files';

import { openDeviceFileCache } from './deviceFileCache';
import { deviceSessionStorage } from './deviceSessionStorage';
import type { StorageAdapter } from './types';

export const deviceStorage: StorageAdapter = {
  session: deviceSessionStorage,
  openFileCache: openDeviceFileCache,

  async createUploadPart({ uri, mimeType }: UploadSource): Promise<UploadPart> {
    return { uri, name: 'image', type: mimeType };
  },
};
