import AsyncStorage from '@react-native-async-storage/async-storage';

export async function listStorageKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function removeStorageKeys(prefix: string): Promise<void> {
  await AsyncStorage.multiRemove(await listStorageKeys(prefix));
}
