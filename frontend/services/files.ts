import { type AxiosInstance, HttpStatusCode } from 'axios';

import type { StoredFile } from '@/types/api';
import type { UploadOptions, UploadPart } from '@/types/files';

import { getResponseStatus } from './errors';

const UPLOAD_TIMEOUT_MS = 120_000;

export function getFileUrl(client: AxiosInstance, fileId: string): string {
  return client.getUri({ url: `/files/${fileId}` });
}

export async function checkFileAccess(client: AxiosInstance, fileId: string): Promise<void> {
  await client.head(`/files/${fileId}`);
}

/** Resolves with undefined if the server has no such file. */
export async function fetchFileSizeBytes(client: AxiosInstance, fileId: string): Promise<number | undefined> {
  try {
    const { headers } = await client.head(`/files/${fileId}`);
    return Number(headers['content-length']);
  } catch (error) {
    if (getResponseStatus(error) !== HttpStatusCode.NotFound) {
      throw error;
    }
    return undefined;
  }
}

export async function uploadFile(
  client: AxiosInstance,
  filePart: UploadPart,
  { onProgress, signal, ...fields }: UploadOptions,
): Promise<StoredFile> {
  const form = new FormData();
  for (const name of ['purpose', 'id', 'projectId', 'catalogRevision'] as const) {
    if (fields[name] !== undefined) {
      form.append(name, String(fields[name]));
    }
  }
  form.append('file', filePart);

  const response = await client.post<StoredFile>('/files', form, {
    timeout: UPLOAD_TIMEOUT_MS,
    signal,
    // `progress` is absent when the platform does not report the total size.
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  });
  return response.data;
}
