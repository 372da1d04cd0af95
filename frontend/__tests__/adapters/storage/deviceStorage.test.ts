import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';
import { Image } from 'react-native';

import { deviceStorage } from '@/adapters/storage/deviceStorage';

const FILE_URL = 'https://api.liftelier.test/files/file-1';
const JPEG_DATA_URI = 'data:image/jpeg;base64,/9j/4AAQ';

const mockKeychain = new Map<string, string>();

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key: string) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => mockKeychain.set(key, value),
  deleteItemAsync: async (key: string) => mockKeychain.delete(key),
}));

const DOWNLOAD_OPTIONS = { accessToken: 'token', signal: new AbortController().signal, onProgress() {} };
const fileCache = deviceStorage.openFileCache('user-1');
const downloadFile = jest.spyOn(File, 'downloadFileAsync');
const getImageSize = jest.spyOn(Image, 'getSize');

beforeEach(async () => {
  await fileCache.clear();
  downloadFile.mockImplementation(async (_url, file) => file.write('image'));
  getImageSize.mockResolvedValue({ width: 1024, height: 512 });
});

test('downloads with the bearer token into the document directory', async () => {
  const image = await fileCache.download('file-1', FILE_URL, DOWNLOAD_OPTIONS);

  expect(image).toEqual({
    uri: `${Paths.document.uri}images/v1/user-1/file-1.jpg`,
    width: 1024,
    height: 512,
  });
  expect(downloadFile.mock.lastCall?.[2]).toEqual({
    headers: { Authorization: 'Bearer token' },
    signal: DOWNLOAD_OPTIONS.signal,
    onProgress: DOWNLOAD_OPTIONS.onProgress,
  });
});

test('finds a file by its key after a restart', async () => {
  const image = await fileCache.download('file-1', FILE_URL, DOWNLOAD_OPTIONS);

  expect(await deviceStorage.openFileCache('user-1').find('file-1')).toEqual(image);
});

test("does not find another user's file", async () => {
  await fileCache.download('file-1', FILE_URL, DOWNLOAD_OPTIONS);

  expect(await deviceStorage.openFileCache('user-2').find('file-1')).toBeUndefined();
});

test('leaves no partial file after an interrupted download', async () => {
  downloadFile.mockImplementation(async (_url, file) => {
    file.write('ima');
    throw new Error('unexpected end of stream');
  });

  await expect(fileCache.download('file-1', FILE_URL, DOWNLOAD_OPTIONS)).rejects.toThrow('end of stream');

  expect(await fileCache.listKeys()).toEqual([]);
  expect(Paths.cache.list()).toEqual([]);
});

test("does not store a captive portal's page", async () => {
  getImageSize.mockResolvedValue({ width: 0, height: 0 });

  await expect(fileCache.download('file-1', FILE_URL, DOWNLOAD_OPTIONS)).rejects.toThrow('is not an image');

  expect(await fileCache.listKeys()).toEqual([]);
});

test('saves the decoded bytes of a data URI', async () => {
  const { uri } = await fileCache.save('thumbnail-1', JPEG_DATA_URI);

  expect(await new File(uri).base64()).toBe('/9j/4AAQ');
});

test('a saved copy outlives its source file', async () => {
  const source = await fileCache.save('source', JPEG_DATA_URI);
  await fileCache.save('copy', source.uri);

  await fileCache.remove('source');

  expect(await fileCache.listKeys()).toEqual(['copy']);
});

test('clear removes every file', async () => {
  await fileCache.save('thumbnail-1', JPEG_DATA_URI);

  await fileCache.clear();

  expect(await fileCache.listKeys()).toEqual([]);
});

describe('session storage', () => {
  beforeEach(() => deviceStorage.session.write('tokens'));

  test('reads the session from SecureStore', async () => {
    expect(await deviceStorage.session.read()).toBe('tokens');
    expect([...mockKeychain.values()]).toEqual(['tokens']);
  });

  test('discards a session that survived a reinstall', async () => {
    await AsyncStorage.clear();

    expect(await deviceStorage.session.read()).toBeNull();
    expect(mockKeychain.size).toBe(0);
  });

  test('clear removes the session', async () => {
    await deviceStorage.session.clear();

    expect(await deviceStorage.session.read()).toBeNull();
  });
});

describe('the text store', () => {
  const textStore = deviceStorage.openTextStore('user-1');

  afterEach(() => textStore.clear());

  test('reads the last text written under a key', async () => {
    await textStore.write('name', '"Lobby A"');
    await textStore.write('name', '"लॉबी"');

    expect(await textStore.read('name')).toBe('"लॉबी"');
    expect(await textStore.listKeys()).toEqual(['name']);
  });

  test("does not read another user's text", async () => {
    await textStore.write('name', '"Lobby A"');

    expect(await deviceStorage.openTextStore('user-2').read('name')).toBeNull();
  });
});
