import type { Directory, File } from 'expo-file-system';

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

/** Writes the decoded content of a base64 `data:` URI. */
export function writeDataUri(file: File, dataUri: string): void {
  file.write(dataUri.slice(dataUri.indexOf(',') + 1), { encoding: 'base64' });
}
