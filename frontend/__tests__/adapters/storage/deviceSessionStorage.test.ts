import AsyncStorage from '@react-native-async-storage/async-storage';

import { deviceSessionStorage } from '@/adapters/storage/deviceSessionStorage';

const mockKeychain = new Map<string, string>();

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key: string) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => mockKeychain.set(key, value),
  deleteItemAsync: async (key: string) => mockKeychain.delete(key),
}));

beforeEach(() => deviceSessionStorage.write('tokens'));

test('reads the session from SecureStore', async () => {
  expect(await deviceSessionStorage.read()).toBe('tokens');
  expect([...mockKeychain.values()]).toEqual(['tokens']);
});

test('discards a session that survived a reinstall', async () => {
  await AsyncStorage.clear();

  expect(await deviceSessionStorage.read()).toBeNull();
  expect(mockKeychain.size).toBe(0);
});

test('clear removes the session', async () => {
  await deviceSessionStorage.clear();

  expect(await deviceSessionStorage.read()).toBeNull();
});
