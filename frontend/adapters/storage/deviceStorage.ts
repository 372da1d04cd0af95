import type { UploadPart, UploadSource } from '@/types/files';

import { openDeviceFileCache } from './deviceFileCache';
import { openDeviceSecretStorage } from './deviceSecretStorage';
import { openDeviceTextStore } from './deviceTextStore';
import type { StorageAdapter } from './types';

export const deviceStorage: StorageAdapter = {
  session: openDeviceSecretStorage('session.v1'),
  revocations: openDeviceSecretStorage('revocations.v1'),
  openFileCache: openDeviceFileCache,
  openTextStore: openDeviceTextStore,

  async createUploadPart({ uri, mimeType }: UploadSource): Promise<UploadPart> {
    return { uri, name: 'image', type: mimeType };
  },
};
