import { parseISO } from 'date-fns/parseISO';
import { getLocales } from 'expo-localization';

import { useAdapters } from '@/contexts/AdaptersContext';
import { useImageLoader } from '@/hooks/images/useImageLoader';
import { buildProjectDocument } from '@/pdf/buildProjectDocument';
import { getPageSetup } from '@/pdf/pageSetup';
import type { DocumentRecord } from '@/types/documentRecord';
import type { DocumentFormat, ExportedFile } from '@/types/documents';
import { buildFileName } from '@/utils/buildFileName';

import { useDocumentImageLoader } from './useDocumentImageLoader';
import { isSameTarget, type ShareTarget, useFileShare } from './useFileShare';

const FAILURE_MESSAGES: Record<DocumentFormat, string> = {
  pdf: "We couldn't export the PDF. Check that your phone has free space, then try again.",
  print: "We couldn't export the print. Check that your phone has free space, then try again.",
};

interface DocumentExportRequest extends ShareTarget<DocumentFormat> {
  /** May reject with ExportRefusedError. */
  loadRecord: () => Promise<DocumentRecord>;
}

interface DocumentExport {
  /** Builds the file and opens the share sheet. A failure is shown as a toast. */
  exportDocument: (request: DocumentExportRequest) => void;
  isExporting: (format: DocumentFormat, subjectId: string) => boolean;
  pendingExports: ShareTarget<DocumentFormat>[];
}

export function useDocumentExport(): DocumentExport {
  const { documents } = useAdapters();
  const loadImage = useImageLoader();
  const loadDocumentImages = useDocumentImageLoader();
  const { startShare, pendingShares } = useFileShare(FAILURE_MESSAGES);

  async function buildFile(format: DocumentFormat, record: DocumentRecord): Promise<ExportedFile> {
    const { projectName: name, notes, design, designer, units } = record.content;
    if (format === 'print' && design.print) {
      const dataUri = await documents.encodeJpeg(await loadImage(design.print.fileId), {
        maxSidePx: Infinity,
      });
      return { type: 'jpeg', dataUri, fileName: buildFileName(name, 'jpg') };
    }
    const pageSetup = getPageSetup(getLocales()[0].regionCode);
    const images = await loadDocumentImages(design, pageSetup);
    const date = parseISO(record.issueDate);
    return {
      type: 'pdf',
      document: buildProjectDocument({
        project: { name, notes },
        design,
        designer,
        date,
        units,
        pageSetup,
        images,
      }),
      fileName: buildFileName(name, 'pdf'),
      warning:
        images.viewUris.length === 0
          ? "That PDF has no 3D views, because this phone couldn't draw them."
          : undefined,
    };
  }

  return {
    exportDocument: ({ format, subjectId, loadRecord }) =>
      startShare({ format, subjectId, buildFile: async () => buildFile(format, await loadRecord()) }),
    isExporting: (format, subjectId) =>
      pendingShares.some((share) => isSameTarget(share, { format, subjectId })),
    pendingExports: pendingShares,
  };
}
