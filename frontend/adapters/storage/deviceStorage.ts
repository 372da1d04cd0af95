import { File } from 'expo-file-system';

import type { UploadPart, UploadSource } from '@/types/files';

import { openDeviceFileCache } from './deviceFileCache';
import { deviceSessionStorage } from './deviceSessionStorage';
import type { StorageAdapter } from './types';

const PNG_SIGNATURE_BASE64 = 'iVBORw0KGg';

export const deviceStorage: StorageAdapter = {
  session: deviceSessionStorage,
  openFileCache: openDeviceFileCache,

  async readDataUri(uri: string): Promise<string> {
    const base64 = await new File(uri).base64();
    const mimeType = base64.startsWith(PNG_SIGNATURE_BASE64) ? 'image/png' : 'image/jpeg';
    return `data:${mimeType};base64,${base64}`;
  },

  async createUploadPart({ uri, mimeType }: UploadSource): Promise<UploadPart> {
    return { uri, name: 'image', type: mimeType };
  },
};
