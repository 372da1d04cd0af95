import type { ReactNode } from 'react';

import { ProjectContentLoader } from '@/components/summary/ProjectContentLoader';
import { ProjectSummary } from '@/components/summary/ProjectSummary';
import { SummarySkeleton } from '@/components/summary/SummarySkeleton';
import type { ScreenProps } from '@/types/navigation';

export function SummaryScreen({ route }: ScreenProps<'Summary'>): ReactNode {
  return (
    <ProjectContentLoader
      projectId={route.params.projectId}
      title="Summary"
      skeleton={<SummarySkeleton screenName="Summary" />}
      renderScreen={(project, content) => <ProjectSummary project={project} content={content} />}
    />
  );
}
