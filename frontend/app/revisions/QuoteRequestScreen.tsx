import type { ReactNode } from 'react';

import { QuoteRequestForm } from '@/components/revisions/QuoteRequestForm';
import { ProjectContentLoader } from '@/components/summary/ProjectContentLoader';
import type { ScreenProps } from '@/types/navigation';

export function QuoteRequestScreen({ route }: ScreenProps<'QuoteRequest'>): ReactNode {
  return (
    <ProjectContentLoader
      projectId={route.params.projectId}
      title="Request a quote"
      renderScreen={(project, content) => <QuoteRequestForm project={project} content={content} />}
    />
  );
}
