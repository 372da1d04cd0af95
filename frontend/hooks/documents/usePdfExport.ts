import { format } from 'date-fns/format';

import { useAccount } from '@/contexts/AccountContext';
import { usePreferences } from '@/contexts/PreferencesContext';
import { maskPhoneNumber } from '@/domain/account/phoneNumbers';
import { resolveDesign } from '@/domain/design/resolveDesign';
import { createCatalogQuery } from '@/queries/catalogQuery';
import type { Project } from '@/types/api';
import type { DocumentRecord } from '@/types/documentRecord';

import { useDocumentExport } from './useDocumentExport';

interface PdfExport {
  /** Builds the PDF and opens the share sheet. A failure is shown as a toast. */
  exportPdf: (project: Project) => void;
  exportingProjectId: string | null;
}

export function usePdfExport(): PdfExport {
  const { user, apiClient, queryClient } = useAccount();
  const { units } = usePreferences();
  const { exportDocument, pendingExports } = useDocumentExport();

  async function loadRecord(project: Project): Promise<DocumentRecord> {
    const catalog = await queryClient.ensureQueryData(createCatalogQuery(apiClient));
    return {
      letter: 'A',
      reference: project.id.slice(0, 6),
      issueDate: format(new Date(), 'yyyy-MM-dd'),
      changes: [],
      earlierRevisions: [],
      content: {
        projectName: project.name,
        notes: project.notes,
        design: resolveDesign(project, catalog),
        job: project,
        company: {
          companyName: null,
          companyEmail: null,
          companyPhone: null,
          companyAddress: null,
          logoFileId: null,
        },
        designer: { displayName: user.displayName, maskedPhone: maskPhoneNumber(user.phone) },
        accessibilityStandard: project.accessibilityStandard ?? 'en8170',
        units,
      },
    };
  }

  return {
    exportPdf: (project) =>
      exportDocument({ format: 'pdf', subjectId: project.id, loadRecord: () => loadRecord(project) }),
    exportingProjectId: pendingExports.at(-1)?.subjectId ?? null,
  };
}
