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
  renderScreen: (project: Project, content: RevisionContent) => ReactNode;
}

export function ProjectContentLoader({
  projectId,
  title,
  renderScreen,
}: ProjectContentLoaderProps): ReactNode {
  const project = useProject(projectId);
  const { catalog } = useCatalog();
  const buildContent = useContentBuilder();

  if (!project) {
    return <MissingProject />;
  }
  if (!catalog) {
    return <DesignPlaceholderScreen title={title} />;
  }
  return renderScreen(project, buildContent(project, catalog));
}
