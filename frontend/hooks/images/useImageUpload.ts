import { useIsMutating, useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';

import type { StoredFile } from '@/types/api';
import type { ImagePurpose, PreparedImage } from '@/types/images';

import { useFileUploader } from './useFileUploader';

const UPLOAD_MUTATION_KEY = ['imageUpload'] as const;

interface ImageUploadOptions {
  purpose: ImagePurpose;
  projectId?: string;
  /** Not called for an upload that was aborted. */
  onUploaded: (file: StoredFile) => void;
}

export interface ImageUpload {
  /** Aborts an upload that is still running. */
  startUpload: (image: PreparedImage) => void;
  retryUpload: () => void;
  isUploading: boolean;
  /** From 0 to 1. */
  progress: number;
  error: Error | null;
}

/** Uploads one image at a time. Unmounting aborts the upload. */
export function useImageUpload({ purpose, projectId, onUploaded }: ImageUploadOptions): ImageUpload {
  const uploadFile = useFileUploader();
  const abortControllerRef = useRef<AbortController>(null);
  const [progress, setProgress] = useState(0);
  const [fileIdsByUri] = useState(() => new Map<string, string>());

  /** A retry repeats the id, so an upload whose response was lost is not stored twice. */
  function getFileId({ uri }: PreparedImage): string {
    const fileId = fileIdsByUri.get(uri) ?? randomUUID();
    fileIdsByUri.set(uri, fileId);
    return fileId;
  }

  const { mutate, variables, isPending, error } = useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    mutationFn: ({ image, signal }: { image: PreparedImage; signal: AbortSignal }) =>
      uploadFile(image, { id: getFileId(image), purpose, projectId, signal, onProgress: setProgress }),
  });

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function startUpload(image: PreparedImage): void {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    setProgress(0);
    mutate({ image, signal: abortControllerRef.current.signal }, { onSuccess: (file) => onUploaded(file) });
  }

  const retryUpload = (): void => variables && startUpload(variables.image);

  return { startUpload, retryUpload, isUploading: isPending, progress, error };
}

export function useIsUploadingImage(): boolean {
  return useIsMutating({ mutationKey: UPLOAD_MUTATION_KEY }) > 0;
}
