import { useMutation, useMutationState } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import memoize from 'lodash/memoize';

import type { DocumentsAdapter } from '@/adapters/documents/types';
import { useAccount } from '@/contexts/AccountContext';
import { useAdapters } from '@/contexts/AdaptersContext';
import { MissingImageError } from '@/domain/images/missingImageError';
import { ExportRefusedError } from '@/domain/quotation/exportRefusedError';
import { describeError } from '@/services/errors';
import type { ExportedFile } from '@/types/documents';
import { logError } from '@/utils/logger';
import { createSerialQueue } from '@/utils/serialQueue';
import { showToast } from '@/utils/showToast';

const MISSING_IMAGE_MESSAGE =
  "Some of this design's images aren't on your phone yet. Connect to the internet and try again.";

export interface ShareTarget<Format> {
  format: Format;
  /** Identifies what is exported, such as a project or a revision. */
  subjectId: string;
}

interface ShareRequest<Format> extends ShareTarget<Format> {
  buildFile: () => Promise<ExportedFile>;
}

interface FileShare<Format> {
  /** Builds the file and opens the share sheet, unless the same target is pending. A failure is a toast. */
  startShare: (request: ShareRequest<Format>) => void;
  /** A share is pending until its sheet closes, whichever component started it. */
  pendingShares: ShareTarget<Format>[];
}

// Android rejects a second share while one is open. Files are built concurrently, so only the sheets queue.
const getShareSheetQueue = memoize((_documents: DocumentsAdapter) => createSerialQueue());

function openShareSheet(documents: DocumentsAdapter, file: ExportedFile): Promise<void> {
  switch (file.type) {
    case 'pdf':
      return documents.sharePdf(file.document, file.fileName);
    case 'jpeg':
      return documents.shareJpeg(file.dataUri, file.fileName);
    case 'text':
      return documents.shareText(file.text, file.fileName, file.mimeType);
  }
}

function describeShareError(error: unknown, fallbackMessage: string): string {
  if (error instanceof ExportRefusedError) {
    return error.message;
  }
  if (error instanceof MissingImageError) {
    return MISSING_IMAGE_MESSAGE;
  }
  return isAxiosError(error) ? describeError(error) : fallbackMessage;
}

/** `failureMessages` lists the caller's formats, each with the toast for a file that cannot be made. */
export function useFileShare<Format extends string>(
  failureMessages: Record<Format, string>,
): FileShare<Format> {
  const { queryClient } = useAccount();
  const { documents } = useAdapters();
  const filters = { mutationKey: ['share', Object.keys(failureMessages).join()], status: 'pending' } as const;
  const getTarget = ({ state }: { state: { variables: unknown } }): ShareTarget<Format> =>
    state.variables as ShareTarget<Format>;

  const { mutate } = useMutation({
    mutationKey: filters.mutationKey,
    async mutationFn({ buildFile }: ShareRequest<Format>) {
      const file = await buildFile();
      await getShareSheetQueue(documents).enqueueTask(() => openShareSheet(documents, file));
      // Shown last, because the share sheet covers toasts.
      if (file.warning) {
        showToast(file.warning, 'error');
      }
    },
    onError(error, { format }) {
      logError(`Export of format "${format}"`, error);
      showToast(describeShareError(error, failureMessages[format]), 'error');
    },
  });
  const pendingShares = useMutationState({ filters, select: getTarget });

  function startShare(request: ShareRequest<Format>): void {
    // Unlike `pendingShares`, the cache changes synchronously, so it also catches a double tap.
    const pendingTargets = queryClient.getMutationCache().findAll(filters).map(getTarget);
    if (!pendingTargets.some((target) => isSameTarget(target, request))) {
      mutate(request);
    }
  }

  return { startShare, pendingShares };
}

export function isSameTarget<Format>(first: ShareTarget<Format>, second: ShareTarget<Format>): boolean {
  return first.format === second.format && first.subjectId === second.subjectId;
}
