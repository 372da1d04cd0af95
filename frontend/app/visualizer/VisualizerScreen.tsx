import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function VisualizerScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Visualizer" />
    </Screen>
  );
}
