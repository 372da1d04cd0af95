import { buildDxf } from '@/documents/buildDxf';
import { buildPanelCsv } from '@/documents/buildPanelCsv';
import { buildRevisionFileName } from '@/documents/documentText';
import { buildIssueSet } from '@/documents/pdf/buildIssueSet';
import { buildIssueSetImageRequest } from '@/documents/pdf/documentImages';
import { ExportRefusedError } from '@/domain/quotation/exportRefusedError';
import type { DocumentRecord } from '@/types/documentRecord';
import type { DocumentFormat, ExportedFile } from '@/types/documents';

import { getDevicePageSetup } from './getDevicePageSetup';
import { useDocumentImageLoader } from './useDocumentImageLoader';
import { isSameTarget, type ShareTarget, useFileShare } from './useFileShare';

const FAILURE_MESSAGES: Record<DocumentFormat, string> = {
  pdf: "We couldn't export the PDF. Check that your phone has free space, then try again.",
  csv: "We couldn't export the panel schedule. Check that your phone has free space, then try again.",
  dxf: "We couldn't export the drawings. Check that your phone has free space, then try again.",
  print: "We couldn't export the print. Check that your phone has free space, then try again.",
};

const TEXT_FORMATS = {
  csv: { buildText: buildPanelCsv, mimeType: 'text/csv' },
  // The registered type, image/vnd.dxf, makes Android's apps treat the file as a photograph.
  dxf: { buildText: buildDxf, mimeType: 'application/dxf' },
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
  const { loadDocumentImages, loadWholePrint } = useDocumentImageLoader();
  const { startShare, pendingShares } = useFileShare(FAILURE_MESSAGES);

  async function buildPdfFile(record: DocumentRecord): Promise<ExportedFile> {
    const { images, warning } = await loadDocumentImages(buildIssueSetImageRequest(record.content));
    const document = buildIssueSet(record, images, getDevicePageSetup());
    return { type: 'pdf', document, warning, fileName: buildRevisionFileName(record, 'pdf') };
  }

  async function buildPrintFile(record: DocumentRecord): Promise<ExportedFile> {
    const { print } = record.content.design;
    if (!print) {
      throw new ExportRefusedError('This design has no ceiling print.');
    }
    return {
      type: 'jpeg',
      dataUri: await loadWholePrint(print),
      fileName: buildRevisionFileName(record, 'jpg'),
    };
  }

  async function buildFile(format: DocumentFormat, record: DocumentRecord): Promise<ExportedFile> {
    if (format === 'pdf') {
      return buildPdfFile(record);
    }
    if (format === 'print') {
      return buildPrintFile(record);
    }
    const { buildText, mimeType } = TEXT_FORMATS[format];
    return {
      type: 'text',
      text: buildText(record),
      mimeType,
      fileName: buildRevisionFileName(record, format),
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
