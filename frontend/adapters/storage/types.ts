import type { LocalImage } from '@/types/design';
import type { UploadPart, UploadSource } from '@/types/files';

/** Holds the serialized auth session, which contains the tokens. */
export interface SessionStorage {
  read(): Promise<string | null>;
  write(serializedSession: string): Promise<void>;
  clear(): Promise<void>;
}

/** One user's images. A key is a file id. */
export interface FileCache {
  find(key: string): Promise<LocalImage | undefined>;
  /** Stores nothing and rejects unless the response is a complete image. */
  download(key: string, url: string, accessToken: string): Promise<LocalImage>;
  /** Copies the image at `sourceUri`, a local file or a base64 `data:` URI. */
  save(key: string, sourceUri: string): Promise<LocalImage>;
  listKeys(): Promise<string[]>;
  remove(key: string): Promise<void>;
  clear(): Promise<void>;
}

export interface StorageAdapter {
  session: SessionStorage;
  openFileCache(userId: string): FileCache;
  createUploadPart(source: UploadSource): Promise<UploadPart>;
}
