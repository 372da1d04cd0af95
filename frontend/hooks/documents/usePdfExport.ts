import { getLocales } from 'expo-localization';

import { useAccount } from '@/contexts/AccountContext';
import { useAdapters } from '@/contexts/AdaptersContext';
import { usePreferences } from '@/contexts/PreferencesContext';
import { buildProjectDocument } from '@/pdf/buildProjectDocument';
import { getPageSetup } from '@/pdf/pageSetup';
import type { Project } from '@/types/api';
import { buildFileName } from '@/utils/buildFileName';
import { showToast } from '@/utils/showToast';

import { useDocumentImageLoader } from './useDocumentImageLoader';
import { useProjectShare } from './useProjectShare';

interface PdfExport {
  /** Builds the PDF and opens the share sheet. A failure is shown as a toast. */
  exportPdf: (project: Project) => void;
  exportingProjectId: string | null;
}

export function usePdfExport(): PdfExport {
  const { documents } = useAdapters();
  const { user: designer } = useAccount();
  const { units } = usePreferences();
  const loadDocumentImages = useDocumentImageLoader();

  const { startShare, sharingProjectId } = useProjectShare({
    format: 'pdf',
    failureMessage: "We couldn't export the PDF. Check that your phone has free space, then try again.",
    async shareFile(project, design) {
      const pageSetup = getPageSetup(getLocales()[0].regionCode);
      const images = await loadDocumentImages(design, pageSetup);
      const input = { project, design, designer, date: new Date(), units, pageSetup, images };
      await documents.sharePdf(buildProjectDocument(input), buildFileName(project.name, 'pdf'));
      // Shown last, because the share sheet covers toasts.
      if (images.viewUris.length === 0) {
        showToast("That PDF has no 3D views, because this phone couldn't draw them.", 'error');
      }
    },
  });
  return { exportPdf: startShare, exportingProjectId: sharingProjectId };
}
