import type { ReactNode } from 'react';

import { CatalogErrorState } from '@/components/CatalogErrorState';
import { MissingProject } from '@/components/projects/MissingProject';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useCatalog } from '@/hooks/catalog/useCatalog';
import { useCabinDesign } from '@/hooks/design/useCabinDesign';
import { useProject, useProjectActions } from '@/hooks/projects/useProjects';
import type { CameraPreset } from '@/types/design';

import { Visualizer } from './Visualizer';

export function ProjectVisualizer({
  projectId,
  initialPreset,
}: {
  projectId: string;
  initialPreset: CameraPreset;
}): ReactNode {
  const project = useProject(projectId);
  const design = useCabinDesign(project);
  const { error, refresh } = useCatalog();
  const { editProject } = useProjectActions();

  if (!project) {
    return <MissingProject />;
  }
  if (!design && error) {
    return (
      <Screen>
        <ScreenHeader title={project.name} exit="close" />
        <CatalogErrorState error={error} onRetry={refresh} />
      </Screen>
    );
  }
  return (
    <Visualizer
      subject={project}
      design={design}
      initialPreset={initialPreset}
      lightsOn={project.lightsOn}
      onLightsChange={(lightsOn) => editProject(projectId, { lightsOn })}
      projectId={projectId}
    />
  );
}
