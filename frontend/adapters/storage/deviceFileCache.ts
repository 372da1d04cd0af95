import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'react-native';

import type { LocalImage } from '@/types/design';

import { deleteIfPresent, writeDataUri } from '../deviceFiles';
import type { DownloadOptions, FileCache } from './types';

// iOS appends ".png" to an image path without an extension. Decoders detect the format from the content.
const FILE_EXTENSION = '.jpg';

async function measureImage({ uri }: File): Promise<LocalImage> {
  const { width, height } = await Image.getSize(uri);
  // For content that is not an image, Android rejects and iOS reports a size of zero.
  if (width === 0) {
    throw new Error(`${uri} is not an image.`);
  }
  return { uri, width, height };
}

export function openDeviceFileCache(userId: string): FileCache {
  // The system evicts Paths.cache, and these files must stay available offline.
  const directory = new Directory(Paths.document, 'images', 'v1', userId);
  const getFile = (key: string): File => new File(directory, key + FILE_EXTENSION);

  /** Writes under a temporary name, because Android leaves a partial file after a failed download. */
  async function storeImage(key: string, writeFile: (file: File) => Promise<unknown>): Promise<LocalImage> {
    directory.create({ intermediates: true, idempotent: true });
    const temporaryFile = new File(Paths.cache, randomUUID() + FILE_EXTENSION);
    try {
      await writeFile(temporaryFile);
      const { width, height } = await measureImage(temporaryFile);
      const file = getFile(key);
      await temporaryFile.move(file, { overwrite: true });
      return { uri: file.uri, width, height };
    } catch (error) {
      deleteIfPresent(temporaryFile);
      throw error;
    }
  }

  return {
    async find(key: string): Promise<LocalImage | undefined> {
      const file = getFile(key);
      return file.exists ? measureImage(file) : undefined;
    },

    download(key: string, url: string, { accessToken, ...options }: DownloadOptions): Promise<LocalImage> {
      const headers = { Authorization: `Bearer ${accessToken}` };
      return storeImage(key, (file) => File.downloadFileAsync(url, file, { headers, ...options }));
    },

    save(key: string, sourceUri: string): Promise<LocalImage> {
      return storeImage(key, async (file) => {
        if (sourceUri.startsWith('data:')) {
          writeDataUri(file, sourceUri);
        } else {
          await new File(sourceUri).copy(file);
        }
      });
    },

    async getSizeBytes(key: string): Promise<number> {
      const file = getFile(key);
      return file.exists ? file.size : 0;
    },

    async listKeys(): Promise<string[]> {
      return directory.exists ? directory.list().map(({ name }) => name.replace(FILE_EXTENSION, '')) : [];
    },

    async remove(key: string): Promise<void> {
      deleteIfPresent(getFile(key));
    },

    async clear(): Promise<void> {
      deleteIfPresent(directory);
    },
  };
}
