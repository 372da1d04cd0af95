import uniqueId from 'lodash/uniqueId';
import { useEffect, useState } from 'react';

import { MAX_ATTACHMENT_COUNT } from '@/domain/tickets/tickets';
import { useFileUploader } from '@/hooks/images/useFileUploader';
import { describeError, hasFieldError } from '@/services/errors';
import type { StoredFile } from '@/types/api';
import type { PreparedImage } from '@/types/images';

export interface Attachment {
  id: string;
  image: PreparedImage;
  status: 'uploading' | 'uploaded' | 'failed';
  /** From 0 to 1. */
  progress: number;
  errorMessage?: string;
}

export interface AttachmentDraft {
  attachments: Attachment[];
  isFull: boolean;
  /** Describes the first upload that has failed. */
  uploadErrorMessage: string | undefined;
  addAttachment: (image: PreparedImage) => void;
  removeAttachment: (attachment: Attachment) => void;
  retryUpload: (attachment: Attachment) => void;
  clearAttachments: () => void;
  /** Waits for running uploads, repeats failed ones, and calls `sendRequest` with the file ids. */
  sendWithAttachments: <Result>(sendRequest: (fileIds: string[]) => Promise<Result>) => Promise<Result>;
}

const UPLOAD_START = { status: 'uploading', progress: 0, errorMessage: undefined } as const;

/** The images of an unsent ticket or reply. Each one uploads as soon as it is added. */
export function useAttachments(): AttachmentDraft {
  const uploadFile = useFileUploader();
  const [attachments, setAttachments] = useState<Attachment[]>([]);
  // The running and successful uploads, by attachment id.
  const [uploads] = useState(
    () => new Map<string, { file: Promise<StoredFile>; controller: AbortController }>(),
  );

  useEffect(() => () => uploads.forEach(({ controller }) => controller.abort()), [uploads]);

  function startUpload({ id, image }: Attachment): Promise<StoredFile> {
    const updateAttachment = (changes: Partial<Attachment>): void =>
      setAttachments((current) => current.map((item) => (item.id === id ? { ...item, ...changes } : item)));
    const controller = new AbortController();
    const file = uploadFile(image, {
      purpose: 'ticketAttachment',
      signal: controller.signal,
      onProgress: (progress) => updateAttachment({ progress }),
    });
    uploads.set(id, { file, controller });
    updateAttachment(UPLOAD_START);
    file.then(
      () => updateAttachment({ status: 'uploaded' }),
      (error: unknown) => {
        uploads.delete(id);
        updateAttachment({
          status: 'failed',
          errorMessage: `An image wasn't uploaded. ${describeError(error)}`,
        });
      },
    );
    return file;
  }

  function addAttachment(image: PreparedImage): void {
    const attachment = { id: uniqueId('attachment-'), image, ...UPLOAD_START };
    setAttachments((current) => [...current, attachment]);
    void startUpload(attachment);
  }

  function removeAttachment({ id }: Attachment): void {
    uploads.get(id)?.controller.abort();
    uploads.delete(id);
    setAttachments((current) => current.filter((item) => item.id !== id));
  }

  async function resolveFileIds(): Promise<string[]> {
    const files = await Promise.all(
      attachments.map((attachment) => uploads.get(attachment.id)?.file ?? startUpload(attachment)),
    );
    return files.map((file) => file.id);
  }

  async function sendWithAttachments<Result>(
    sendRequest: (fileIds: string[]) => Promise<Result>,
  ): Promise<Result> {
    try {
      return await sendRequest(await resolveFileIds());
    } catch (error) {
      if (!hasFieldError(error, 'attachmentFileIds')) {
        throw error;
      }
      // The files belong to a ticket whose response was lost, or the server has removed them as unused.
      uploads.clear();
      return sendRequest(await resolveFileIds());
    }
  }

  return {
    attachments,
    isFull: attachments.length >= MAX_ATTACHMENT_COUNT,
    uploadErrorMessage: attachments.find(({ status }) => status === 'failed')?.errorMessage,
    addAttachment,
    removeAttachment,
    retryUpload: (attachment) => void startUpload(attachment),
    clearAttachments: () => attachments.forEach(removeAttachment),
    sendWithAttachments,
  };
}
