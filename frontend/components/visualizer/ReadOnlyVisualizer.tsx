import { type ReactNode, useState } from 'react';

import type { ShareSubject } from '@/hooks/documents/useSnapshotShare';
import { useStableValue } from '@/hooks/ui/useStableValue';
import type { CabinDesign, CameraPreset } from '@/types/design';

import { Visualizer } from './Visualizer';

interface ReadOnlyVisualizerProps {
  subject: ShareSubject;
  design: CabinDesign;
  initialPreset: CameraPreset;
}

/** Shows a revision or an unsaved draft. The lights switch is local state. */
export function ReadOnlyVisualizer({ design, ...props }: ReadOnlyVisualizerProps): ReactNode {
  const [lightsOn, setLightsOn] = useState(true);
  // A new identity renders a frame.
  const displayedDesign = useStableValue({ ...design, lightsOn });

  return <Visualizer {...props} design={displayedDesign} lightsOn={lightsOn} onLightsChange={setLightsOn} />;
}
