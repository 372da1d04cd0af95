import type { ReactNode } from 'react';

import { CatalogErrorState } from '@/components/CatalogErrorState';
import { MissingProject } from '@/components/projects/MissingProject';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Visualizer } from '@/components/visualizer/Visualizer';
import { useCatalog } from '@/hooks/catalog/useCatalog';
import { useCabinDesign } from '@/hooks/design/useCabinDesign';
import { useProject } from '@/hooks/projects/useProjects';
import type { ScreenProps } from '@/types/navigation';

export function VisualizerScreen({ route }: ScreenProps<'Visualizer'>): ReactNode {
  const { projectId, preset = 'inside' } = route.params;
  const project = useProject(projectId);
  const design = useCabinDesign(project);
  const { error, refresh } = useCatalog();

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
  // Floor is a preset of the wizard only; Corner is the nearest one here.
  return (
    <Visualizer project={project} design={design} initialPreset={preset === 'floor' ? 'corner' : preset} />
  );
}
