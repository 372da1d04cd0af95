import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { ProjectMenu } from '@/components/projects/ProjectMenu';
import { ProjectStatusBadge } from '@/components/projects/ProjectStatusBadge';
import { RevisionsCard } from '@/components/revisions/RevisionsCard';
import { Banner } from '@/components/ui/Banner';
import type { SheetAction } from '@/components/ui/modals/ActionSheet';
import { NoConnectionBanner } from '@/components/ui/NoConnectionBanner';
import { PictureScreen } from '@/components/ui/PictureScreen';
import { formatCabinSize } from '@/domain/cabin/cabinSize';
import { hasAllSurfaces } from '@/domain/projects/projectRules';
import { resolveContent } from '@/domain/revisions/revisionContent';
import { findCurrentRevision } from '@/domain/revisions/revisionHistory';
import { useProjectActions } from '@/hooks/projects/useProjects';
import { useProjectExport } from '@/hooks/revisions/useProjectExport';
import { useRevisionHistory } from '@/hooks/revisions/useRevisions';
import type { Project } from '@/types/api';
import type { RevisionContent } from '@/types/revisions';

import { type SummaryActions, SummaryContent } from './SummaryContent';
import { SummaryFooter } from './SummaryFooter';
import { SummaryHero } from './SummaryHero';
import { SummaryTitle } from './SummaryTitle';
import { useHeroHeight } from './useHeroHeight';

export function ProjectSummary({
  project,
  content,
}: {
  project: Project;
  content: RevisionContent;
}): ReactNode {
  const navigation = useNavigation();
  const heroHeight = useHeroHeight('Summary');
  const { editProject, finishProject } = useProjectActions();
  const { exportProject, exportingProjectIds } = useProjectExport();
  const revisions = useRevisionHistory(project);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const projectId = project.id;
  const resolvedContent = resolveContent(content);
  const { latest } = revisions.history;
  const revisionLabel = findCurrentRevision(revisions.history, content) ? 'Revision' : 'Edited since';

  const actions: SummaryActions = {
    editStep: ({ step, walls }) =>
      navigation.navigate('Wizard', { projectId, step, walls: walls.length > 0 ? walls : undefined }),
    editPrint: () => navigation.navigate('PrintFraming', { projectId }),
    editJob: () => navigation.navigate('JobDetails', { projectId }),
    editFittings: () => navigation.navigate('CabinDetails', { projectId }),
    editNotes: () => navigation.navigate('CabinDetails', { projectId, section: 'notes' }),
    applyChanges: (changes) => editProject(projectId, changes),
  };
  const exportActions: SheetAction[] = [
    {
      label: 'Export panel schedule (CSV)',
      icon: 'grid-outline',
      onPress: () => exportProject(project, 'csv'),
    },
    { label: 'Export drawings (DXF)', icon: 'shapes-outline', onPress: () => exportProject(project, 'dxf') },
  ];

  return (
    <>
      <PictureScreen
        title={project.name}
        pictureHeight={heroHeight}
        picture={
          <SummaryHero
            subject={project}
            design={resolvedContent.design}
            onOpenVisualizer={() => navigation.navigate('Visualizer', { projectId })}
          />
        }
        action={{
          icon: 'ellipsis-horizontal',
          label: 'Project actions',
          onPress: () => setIsMenuVisible(true),
        }}
        footer={
          <SummaryFooter
            secondaryAction={{
              label: 'Request a quote',
              onPress: () => navigation.navigate('QuoteRequest', { projectId }),
            }}
            isExporting={exportingProjectIds.includes(projectId)}
            onExport={() => exportProject(project, 'pdf')}
          />
        }
      >
        <SummaryTitle
          title={project.name}
          details={[formatCabinSize(project, content.units), latest && `${revisionLabel} ${latest.letter}`]}
          badge={<ProjectStatusBadge status={project.status} />}
        />
        <NoConnectionBanner message="You can still edit and export." />
        {project.status === 'Draft' && hasAllSurfaces(project) && (
          <Banner
            tone="primary"
            icon="checkmark-circle-outline"
            message="All four surfaces are chosen."
            action={{ label: 'Finish', onPress: () => finishProject(projectId) }}
          />
        )}
        <SummaryContent content={resolvedContent} actions={actions} />
        <RevisionsCard {...revisions} />
      </PictureScreen>
      <ProjectMenu
        project={project}
        extraActions={exportActions}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}
