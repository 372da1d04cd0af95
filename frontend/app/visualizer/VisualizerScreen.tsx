import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { MissingProject } from '@/components/projects/MissingProject';
import { ErrorState } from '@/components/ui/ErrorState';
import { layoutStyles } from '@/components/ui/layoutStyles';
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
        <ScrollView contentContainerStyle={layoutStyles.scrollContent}>
          <ErrorState title="We couldn't load the catalogue" error={error} onRetry={refresh} />
        </ScrollView>
      </Screen>
    );
  }
  // Floor is a preset of the wizard only; Corner is the nearest one here.
  return (
    <Visualizer project={project} design={design} initialPreset={preset === 'floor' ? 'corner' : preset} />
  );
}
