import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';

import { useAccount } from '@/contexts/AccountContext';
import type { DraftImage } from '@/domain/tickets/ticketDraft';
import { MAX_ATTACHMENT_COUNT } from '@/domain/tickets/tickets';
import { useFileUploader } from '@/hooks/images/useFileUploader';
import { describeError, hasFieldError } from '@/services/errors';
import type { PreparedImage } from '@/types/images';
import { createErrorLogger, logError } from '@/utils/logger';
import { showToast } from '@/utils/showToast';

import { useTicketDraft } from './useTicketDraft';

interface UploadState {
  /** From 0 to 1. */
  progress: number;
  errorMessage?: string;
}

export type Attachment = DraftImage & UploadState;

export interface AttachmentDraft {
  attachments: Attachment[];
  isFull: boolean;
  /** Describes the first upload that has failed. */
  uploadErrorMessage: string | undefined;
  addAttachment: (image: PreparedImage) => void;
  removeAttachment: (attachment: Attachment) => void;
  retryUpload: (attachment: Attachment) => void;
  /** Waits for running uploads, repeats failed ones, and calls `sendRequest` with the file ids. */
  sendWithAttachments: <Result>(sendRequest: (fileIds: string[]) => Promise<Result>) => Promise<Result>;
}

/** The images of the draft `draftName`. Each one uploads as soon as it is added, or its draft is reopened. */
export function useAttachments(draftName: string): AttachmentDraft {
  const { ticketDrafts } = useAccount();
  const { images } = useTicketDraft(draftName);
  const uploadFile = useFileUploader();
  const [uploadStates, setUploadStates] = useState<Record<string, UploadState>>({});
  // The running and successful uploads, by image id.
  const [uploads] = useState(
    () => new Map<string, { fileId: Promise<string>; controller: AbortController }>(),
  );
  const attachments = images.map((image) => ({ ...image, progress: 0, ...uploadStates[image.id] }));

  function updateImages(update: (currentImages: DraftImage[]) => DraftImage[]): void {
    ticketDrafts.update(draftName, { images: update(ticketDrafts.open(draftName).images) });
  }

  function setFileId(imageId: string, fileId: string | null): void {
    updateImages((current) => current.map((image) => (image.id === imageId ? { ...image, fileId } : image)));
  }

  function setUploadState(imageId: string, state: UploadState): void {
    setUploadStates((states) => ({ ...states, [imageId]: state }));
  }

  async function uploadImage(
    { id, mimeType }: DraftImage,
    uploadId: string,
    signal: AbortSignal,
  ): Promise<string> {
    const localImage = await ticketDrafts.imageCache.find(id);
    if (!localImage) {
      throw new Error(`Draft image ${id} is not in the image cache.`);
    }
    const onProgress = (progress: number): void => setUploadState(id, { progress });
    onProgress(0);
    const options = { id: uploadId, purpose: 'ticketAttachment', signal, onProgress } as const;
    const file = await uploadFile({ uri: localImage.uri, mimeType }, options);
    setFileId(id, file.id);
    return file.id;
  }

  function startUpload(image: DraftImage, uploadId: string): Promise<string> {
    const controller = new AbortController();
    setFileId(image.id, null);
    const fileId = uploadImage(image, uploadId, controller.signal);
    uploads.set(image.id, { fileId, controller });
    fileId.catch(createErrorLogger('Attachment upload', controller.signal));
    fileId.catch((error: unknown) => {
      uploads.delete(image.id);
      setUploadState(image.id, {
        progress: 0,
        errorMessage: `An image wasn't uploaded. ${describeError(error)}`,
      });
    });
    return fileId;
  }

  function resolveFileId(image: DraftImage): string | Promise<string> {
    return image.fileId ?? uploads.get(image.id)?.fileId ?? startUpload(image, image.id);
  }

  const resumeUploads = useEffectEvent(() => images.forEach(resolveFileId));
  useEffect(() => {
    resumeUploads();
    return () => uploads.forEach(({ controller }) => controller.abort());
  }, [uploads]);

  async function addAttachment({ uri, mimeType }: PreparedImage): Promise<void> {
    const image = { id: randomUUID(), mimeType, fileId: null };
    try {
      await ticketDrafts.imageCache.save(image.id, uri);
      updateImages((current) => [...current, image]);
      void startUpload(image, image.id);
    } catch (error) {
      logError('Draft image write', error);
      showToast("That image wasn't added. Check that your phone has free space, then try again.", 'error');
    }
  }

  function removeAttachment({ id }: Attachment): void {
    uploads.get(id)?.controller.abort();
    updateImages((current) => current.filter((image) => image.id !== id));
  }

  async function sendWithAttachments<Result>(
    sendRequest: (fileIds: string[]) => Promise<Result>,
  ): Promise<Result> {
    try {
      return await sendRequest(await Promise.all(images.map(resolveFileId)));
    } catch (error) {
      if (!hasFieldError(error, 'attachmentFileIds')) {
        throw error;
      }
      // The files belong to another ticket, or the server has removed them as unused.
      return sendRequest(await Promise.all(images.map((image) => startUpload(image, randomUUID()))));
    }
  }

  return {
    attachments,
    isFull: images.length >= MAX_ATTACHMENT_COUNT,
    uploadErrorMessage: attachments.find(({ errorMessage }) => errorMessage)?.errorMessage,
    addAttachment: (image) => void addAttachment(image),
    removeAttachment,
    retryUpload: (attachment) => void startUpload(attachment, attachment.id),
    sendWithAttachments,
  };
}
