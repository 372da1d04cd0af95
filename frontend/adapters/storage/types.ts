import type { LocalImage } from '@/types/design';
import type { UploadPart, UploadSource } from '@/types/files';

/** Holds one value that contains tokens. */
export interface SecretStorage {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}

export interface DownloadOptions {
  accessToken: string;
  signal: AbortSignal;
  /** Called whenever bytes arrive. */
  onProgress: () => void;
}

/** One user's images. A key is a file id. */
export interface FileCache {
  find(key: string): Promise<LocalImage | undefined>;
  /** Stores nothing and rejects unless the response is a complete image. */
  download(key: string, url: string, options: DownloadOptions): Promise<LocalImage>;
  /** Copies the image at `sourceUri`, a local file or a base64 `data:` URI. */
  save(key: string, sourceUri: string): Promise<LocalImage>;
  /** Resolves with 0 for an absent file. */
  getSizeBytes(key: string): Promise<number>;
  listKeys(): Promise<string[]>;
  remove(key: string): Promise<void>;
  clear(): Promise<void>;
}

/** One user's JSON texts, for data that can exceed AsyncStorage's 6 MB on Android. */
export interface TextStore {
  read(key: string): Promise<string | null>;
  /** A failed write leaves the previous text. */
  write(key: string, text: string): Promise<void>;
  listKeys(): Promise<string[]>;
  remove(key: string): Promise<void>;
  clear(): Promise<void>;
}

export interface StorageAdapter {
  session: SecretStorage;
  revocations: SecretStorage;
  openFileCache(userId: string): FileCache;
  openTextStore(userId: string): TextStore;
  createUploadPart(source: UploadSource): Promise<UploadPart>;
}
