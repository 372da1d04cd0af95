import type { ReactNode } from 'react';

import { CatalogErrorState } from '@/components/CatalogErrorState';
import { MissingProject } from '@/components/projects/MissingProject';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Visualizer } from '@/components/visualizer/Visualizer';
import { useCabinDesign } from '@/hooks/useCabinDesign';
import { useCatalog } from '@/hooks/useCatalog';
import { useProject } from '@/hooks/useProject';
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
