import type { ReactNode } from 'react';

import { RevisionLoader } from '@/components/revisions/RevisionLoader';
import { ProjectVisualizer } from '@/components/visualizer/ProjectVisualizer';
import { ReadOnlyVisualizer } from '@/components/visualizer/ReadOnlyVisualizer';
import { resolveContent } from '@/domain/revisions/revisionContent';
import type { ScreenProps } from '@/types/navigation';

export function VisualizerScreen({ route: { params } }: ScreenProps<'Visualizer'>): ReactNode {
  const { preset = 'inside' } = params;
  // Floor is a preset of the wizard only; Corner is the nearest one here.
  const initialPreset = preset === 'floor' ? 'corner' : preset;

  if ('design' in params) {
    return (
      <ReadOnlyVisualizer subject={params.subject} design={params.design} initialPreset={initialPreset} />
    );
  }
  return 'revisionId' in params ? (
    <RevisionLoader
      revisionId={params.revisionId}
      renderScreen={({ id, letter, content }) => (
        <ReadOnlyVisualizer
          subject={{ id, name: `Revision ${letter} · ${content.project.name}` }}
          design={resolveContent(content).design}
          initialPreset={initialPreset}
        />
      )}
    />
  ) : (
    <ProjectVisualizer projectId={params.projectId} initialPreset={initialPreset} />
  );
}
