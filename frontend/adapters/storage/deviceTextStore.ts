import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { deleteIfPresent } from '../deviceFiles';
import type { TextStore } from './types';

const FILE_EXTENSION = '.json';

export function openDeviceTextStore(userId: string): TextStore {
  const directory = new Directory(Paths.document, 'texts', 'v1', userId);
  const getFile = (key: string): File => new File(directory, key + FILE_EXTENSION);

  return {
    async read(key: string): Promise<string | null> {
      const file = getFile(key);
      return file.exists ? file.text() : null;
    },

    async write(key: string, text: string): Promise<void> {
      directory.create({ intermediates: true, idempotent: true });
      const temporaryFile = new File(Paths.cache, randomUUID() + FILE_EXTENSION);
      temporaryFile.write(text);
      await temporaryFile.move(getFile(key), { overwrite: true });
    },

    async listKeys(): Promise<string[]> {
      return directory.exists ? directory.list().map(({ name }) => name.replace(FILE_EXTENSION, '')) : [];
    },

    remove: async (key) => deleteIfPresent(getFile(key)),
    clear: async () => deleteIfPresent(directory),
  };
}
