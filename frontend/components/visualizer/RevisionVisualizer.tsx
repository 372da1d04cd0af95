import { type ReactNode, useMemo, useState } from 'react';

import { resolveContent } from '@/domain/revisions/revisionContent';
import type { CameraPreset } from '@/types/design';
import type { Revision } from '@/types/revisions';

import { Visualizer } from './Visualizer';

export function RevisionVisualizer({
  revision,
  initialPreset,
}: {
  revision: Revision;
  initialPreset: CameraPreset;
}): ReactNode {
  const { id, letter, content } = revision;
  const [lightsOn, setLightsOn] = useState(true);
  // A new identity renders a frame.
  const design = useMemo(() => ({ ...resolveContent(content).design, lightsOn }), [content, lightsOn]);

  return (
    <Visualizer
      subject={{ id, name: `Revision ${letter} · ${content.project.name}` }}
      design={design}
      initialPreset={initialPreset}
      lightsOn={lightsOn}
      onLightsChange={setLightsOn}
    />
  );
}
