import type { ReactNode } from 'react';

import { MissingProject } from '@/components/projects/MissingProject';
import { useCatalog } from '@/hooks/catalog/useCatalog';
import { useProject } from '@/hooks/projects/useProjects';
import { useContentBuilder } from '@/hooks/revisions/useContentBuilder';
import type { Project } from '@/types/api';
import type { RevisionContent } from '@/types/revisions';

import { DesignPlaceholderScreen } from './DesignPlaceholder';

interface ProjectContentLoaderProps {
  projectId: string;
  /** The screen's title until the catalog has loaded. */
  title: string;
  /** Replaces the default screen while the catalog is loading. */
  skeleton?: ReactNode;
  renderScreen: (project: Project, content: RevisionContent) => ReactNode;
}

export function ProjectContentLoader({
  projectId,
  title,
  skeleton,
  renderScreen,
}: ProjectContentLoaderProps): ReactNode {
  const project = useProject(projectId);
  const { catalog, error } = useCatalog();
  const buildContent = useContentBuilder();

  if (!project) {
    return <MissingProject />;
  }
  if (!catalog) {
    return skeleton && !error ? skeleton : <DesignPlaceholderScreen title={title} />;
  }
  return renderScreen(project, buildContent(project, catalog));
}
