import { buildDocumentRecord } from '@/domain/revisions/revisionHistory';
import { useDocumentExport } from '@/hooks/documents/useDocumentExport';
import type { Project } from '@/types/api';
import type { DocumentFormat } from '@/types/documents';

import { useRevisionIssuer } from './useRevisionIssuer';

interface ProjectExport {
  /** Exports the project as a revision and opens the share sheet. A failure is shown as a toast. */
  exportProject: (project: Project, format: DocumentFormat) => void;
  exportingProjectIds: string[];
}

export function useProjectExport(): ProjectExport {
  const issueRevision = useRevisionIssuer();
  const { exportDocument, pendingExports } = useDocumentExport();

  return {
    exportProject: (project, format) =>
      exportDocument({
        format,
        subjectId: project.id,
        loadRecord: async () => buildDocumentRecord(await issueRevision(project, 'export')),
      }),
    exportingProjectIds: pendingExports.map(({ subjectId }) => subjectId),
  };
}
