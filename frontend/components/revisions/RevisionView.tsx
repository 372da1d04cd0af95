import { useNavigation } from '@react-navigation/native';
import { parseISO } from 'date-fns/parseISO';
import compact from 'lodash/compact';
import { type ReactNode, useState } from 'react';

import { CompanyLogo } from '@/components/profile/CompanyLogo';
import { SummaryContent } from '@/components/summary/SummaryContent';
import { SummaryFooter } from '@/components/summary/SummaryFooter';
import { SummaryHero } from '@/components/summary/SummaryHero';
import { SummaryTitle } from '@/components/summary/SummaryTitle';
import { useHeroHeight } from '@/components/summary/useHeroHeight';
import { Badge } from '@/components/ui/Badge';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { PictureScreen } from '@/components/ui/PictureScreen';
import { formatCabinCount } from '@/domain/projects/jobDetails';
import { buildDocumentRecord } from '@/domain/revisions/revisionHistory';
import { useDocumentExport } from '@/hooks/documents/useDocumentExport';
import { useProject } from '@/hooks/projects/useProjects';
import type { DocumentFormat } from '@/types/documents';
import type { Revision } from '@/types/revisions';
import { formatDate } from '@/utils/dates';

import { CardHeading } from './CardHeading';
import { RestoreDialog } from './RestoreDialog';
import { RevisionChanges } from './RevisionChanges';
import { RevisionDownloads } from './RevisionDownloads';

interface RevisionViewProps {
  revision: Revision;
  previousRevisionId: string | undefined;
}

export function RevisionView({ revision, previousRevisionId }: RevisionViewProps): ReactNode {
  const navigation = useNavigation();
  const heroHeight = useHeroHeight('Revision');
  const { exportDocument, isExporting } = useDocumentExport();
  const isOwnProject = useProject(revision.projectId) !== undefined;
  const [isRestoring, setIsRestoring] = useState(false);
  const record = buildDocumentRecord(revision);
  const { content } = record;
  const { projectName, design, job, company, designer } = content;

  function exportRevision(format: DocumentFormat): void {
    exportDocument({ format, subjectId: revision.id, loadRecord: async () => record });
  }

  return (
    <>
      <PictureScreen
        title={`Revision ${revision.letter}`}
        pictureHeight={heroHeight}
        picture={
          <SummaryHero
            subject={{ id: revision.id, name: projectName }}
            design={design}
            onOpenVisualizer={() => navigation.navigate('Visualizer', { revisionId: revision.id })}
          />
        }
        footer={
          <SummaryFooter
            secondaryAction={
              isOwnProject ? { label: 'Restore', onPress: () => setIsRestoring(true) } : undefined
            }
            isExporting={isExporting('pdf', revision.id)}
            onExport={() => exportRevision('pdf')}
          />
        }
      >
        <SummaryTitle
          title={projectName}
          details={[
            `Revision ${revision.letter}`,
            formatDate(parseISO(revision.issueDate)),
            job.cabinCount ? formatCabinCount(job.cabinCount) : null,
          ]}
          badge={<Badge label="Read-only" tone="neutral" icon="lock-closed" />}
        />
        {previousRevisionId !== undefined && (
          <RevisionChanges content={content} previousRevisionId={previousRevisionId} />
        )}
        <CardHeading title="Downloads" />
        <RevisionDownloads
          printFileId={design.print?.fileId}
          isExporting={(format) => isExporting(format, revision.id)}
          onExport={exportRevision}
        />
        <CardHeading title="Full specification" annotation={`Reference ${record.reference}`} />
        <SummaryContent content={content} />
        <CardHeading title="Issued by" />
        <ListGroup>
          <ListRow
            leading={<CompanyLogo fileId={company.logoFileId} />}
            title={company.companyName || designer.displayName || 'Designer'}
            subtitle={compact([
              company.companyEmail,
              company.companyPhone || designer.maskedPhone,
              company.companyAddress,
            ]).join('\n')}
          />
        </ListGroup>
      </PictureScreen>
      <RestoreDialog revision={revision} isVisible={isRestoring} onClose={() => setIsRestoring(false)} />
    </>
  );
}
