import type { components } from './api.generated';
import type { PreparedImage } from './images';

export type FilePurpose = components['schemas']['NewFile']['purpose'];

/** An image that belongs to the user, not to the catalog. */
export interface OwnFile {
  id: string;
  purpose: FilePurpose;
}

export type UploadSource = Pick<PreparedImage, 'uri' | 'mimeType'>;

export type UploadPart = Blob | { uri: string; name: string; type: string };

export interface UploadOptions {
  /** Repeating an upload with the same id stores no second file. */
  id?: string;
  purpose: FilePurpose;
  projectId?: string;
  /** The revision that a project thumbnail was rendered from. The server refuses an outdated one. */
  catalogRevision?: number;
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

declare global {
  // React Native's FormData accepts a file descriptor, which the DOM declaration lacks.
  interface FormData {
    append(name: string, value: UploadPart): void;
  }
}
