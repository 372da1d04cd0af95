import AsyncStorage from '@react-native-async-storage/async-storage';

// The system returns an interrupted pick without its context, so the project is stored while a picker is open.

function getStorageKey(userId: string): string {
  return `printPick/${userId}/v1`;
}

export function savePrintPickProjectId(userId: string, projectId: string): Promise<void> {
  return AsyncStorage.setItem(getStorageKey(userId), projectId);
}

export function loadPrintPickProjectId(userId: string): Promise<string | null> {
  return AsyncStorage.getItem(getStorageKey(userId));
}

export function clearPrintPickProjectId(userId: string): Promise<void> {
  return AsyncStorage.removeItem(getStorageKey(userId));
}
