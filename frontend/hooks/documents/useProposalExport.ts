import { buildProposal } from '@/documents/pdf/buildProposal';
import { buildProposalImageRequest } from '@/documents/pdf/documentImages';
import type { DocumentContent } from '@/types/documentRecord';
import type { ExportedFile } from '@/types/documents';
import { buildFileName } from '@/utils/buildFileName';

import { getDevicePageSetup } from './getDevicePageSetup';
import { useDocumentImageLoader } from './useDocumentImageLoader';
import { useFileShare } from './useFileShare';

const FAILURE_MESSAGES = {
  proposal: "We couldn't export the proposal. Check that your phone has free space, then try again.",
};

export interface ComparedProject extends DocumentContent {
  projectId: string;
}

interface ProposalExport {
  /** Builds the PDF and opens the share sheet. A failure is shown as a toast. */
  exportProposal: () => void;
  isExporting: boolean;
}

export function useProposalExport(projects: ComparedProject[]): ProposalExport {
  const { loadDocumentImages } = useDocumentImageLoader();
  const { startShare, pendingShares } = useFileShare(FAILURE_MESSAGES);
  const subjectId = projects.map(({ projectId }) => projectId).join();

  async function buildFile(): Promise<ExportedFile> {
    const options = await Promise.all(
      projects.map(async (content) => ({
        content,
        ...(await loadDocumentImages(buildProposalImageRequest(content))),
      })),
    );
    return {
      type: 'pdf',
      document: buildProposal(options, new Date(), getDevicePageSetup()),
      fileName: buildFileName(`${projects[0]?.projectName} proposal`, 'pdf'),
      warning: options.find(({ warning }) => warning)?.warning,
    };
  }

  return {
    exportProposal: () => startShare({ format: 'proposal', subjectId, buildFile }),
    isExporting: pendingShares.some((share) => share.subjectId === subjectId),
  };
}
