import compact from 'lodash/compact';
import type { ReactNode } from 'react';

import { Comparison } from '@/components/compare/Comparison';
import { MissingProject } from '@/components/projects/MissingProject';
import { DesignPlaceholderScreen } from '@/components/summary/DesignPlaceholder';
import { resolveContent } from '@/domain/revisions/revisionContent';
import { useCatalog } from '@/hooks/catalog/useCatalog';
import { useProjects } from '@/hooks/projects/useProjects';
import { useContentBuilder } from '@/hooks/revisions/useContentBuilder';
import type { ScreenProps } from '@/types/navigation';

export function CompareScreen({ route }: ScreenProps<'Compare'>): ReactNode {
  const { projectIds } = route.params;
  const { projects: allProjects = [] } = useProjects();
  const { catalog } = useCatalog();
  const buildContent = useContentBuilder();
  const projects = compact(projectIds.map((projectId) => allProjects.find(({ id }) => id === projectId)));

  // One of three projects can be deleted and leave a comparison.
  if (projects.length < 2) {
    return <MissingProject />;
  }
  if (!catalog) {
    return <DesignPlaceholderScreen title="Compare" />;
  }
  const columns = projects.map((project) => ({
    projectId: project.id,
    ...resolveContent(buildContent(project, catalog)),
  }));
  return <Comparison columns={columns} />;
}
