import type { ReactNode } from 'react';

import { RevisionLoader } from '@/components/revisions/RevisionLoader';
import { ProjectVisualizer } from '@/components/visualizer/ProjectVisualizer';
import { RevisionVisualizer } from '@/components/visualizer/RevisionVisualizer';
import type { ScreenProps } from '@/types/navigation';

export function VisualizerScreen({ route: { params } }: ScreenProps<'Visualizer'>): ReactNode {
  const { preset = 'inside' } = params;
  // Floor is a preset of the wizard only; Corner is the nearest one here.
  const initialPreset = preset === 'floor' ? 'corner' : preset;

  return 'revisionId' in params ? (
    <RevisionLoader
      revisionId={params.revisionId}
      renderScreen={(revision) => <RevisionVisualizer revision={revision} initialPreset={initialPreset} />}
    />
  ) : (
    <ProjectVisualizer projectId={params.projectId} initialPreset={initialPreset} />
  );
}
