import AsyncStorage from '@react-native-async-storage/async-storage';

import type { FileCache, StorageAdapter, TextStore } from '@/adapters/storage/types';
import { clearCacheStorage } from '@/sync/cacheStorage';
import { createErrorLogger } from '@/utils/logger';

type FileStorage = Pick<StorageAdapter, 'openFileCache' | 'openTextStore'>;

/** Separate from the user's file cache, which a sign-out clears. */
export function openDraftImageCache(storage: FileStorage, userId: string): FileCache {
  return storage.openFileCache(`${userId}-drafts`);
}

/** Every key of a user has the form `<subject>/<userId>/…`. */
async function listUserKeys(userId: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.split('/')[1] === userId);
}

async function copyFiles(source: FileCache, destination: FileCache): Promise<void> {
  for (const key of await source.listKeys()) {
    const image = await source.find(key).catch(createErrorLogger('Cached image read'));
    if (image) {
      await destination.save(key, image.uri);
    }
  }
}

async function copyTexts(source: TextStore, destination: TextStore): Promise<void> {
  for (const key of await source.listKeys()) {
    await destination.write(key, (await source.read(key)) ?? '');
  }
}

/** Removes the user's copy of the server's data. Queued edits and drafts stay. */
export async function removeCachedData(storage: FileStorage, userId: string): Promise<void> {
  await Promise.all([
    clearCacheStorage(userId),
    storage.openFileCache(userId).clear(),
    storage.openTextStore(userId).clear(),
  ]);
}

export async function removeAccountData(storage: FileStorage, userId: string): Promise<void> {
  await Promise.all([
    AsyncStorage.multiRemove(await listUserKeys(userId)),
    removeCachedData(storage, userId),
    openDraftImageCache(storage, userId).clear(),
  ]);
}

export async function moveAccountData(
  storage: FileStorage,
  fromUserId: string,
  toUserId: string,
): Promise<void> {
  await copyFiles(storage.openFileCache(fromUserId), storage.openFileCache(toUserId));
  await copyFiles(openDraftImageCache(storage, fromUserId), openDraftImageCache(storage, toUserId));
  await copyTexts(storage.openTextStore(fromUserId), storage.openTextStore(toUserId));
  // One value at a time: a second copy of all of them could exceed Android's 6 MB.
  for (const [key, value] of await AsyncStorage.multiGet(await listUserKeys(fromUserId))) {
    await AsyncStorage.setItem(key.replace(fromUserId, toUserId), value ?? '');
    await AsyncStorage.removeItem(key);
  }
  await removeAccountData(storage, fromUserId);
}
