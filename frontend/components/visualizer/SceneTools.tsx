import type { ReactNode } from 'react';

import { OverlayButton } from '@/components/ui/OverlayButton';

interface SceneToolsProps {
  lightsOn: boolean;
  onLightsChange: (lightsOn: boolean) => void;
  isDoorOpen: boolean;
  onToggleDoors: () => void;
  onReset: () => void;
  onListParts: () => void;
}

/** The buttons that need the 3D view. */
export function SceneTools({
  lightsOn,
  onLightsChange,
  isDoorOpen,
  onToggleDoors,
  onReset,
  onListParts,
}: SceneToolsProps): ReactNode {
  return (
    <>
      <OverlayButton isIconOnly icon="refresh" label="Reset view" onPress={onReset} />
      <OverlayButton isIconOnly icon="list" label="Finishes" onPress={onListParts} />
      <OverlayButton
        isIconOnly
        icon={lightsOn ? 'bulb' : 'bulb-outline'}
        iconColor={lightsOn ? 'lamp' : 'onOverlay'}
        label="Lights"
        isChecked={lightsOn}
        onPress={() => onLightsChange(!lightsOn)}
      />
      <OverlayButton
        isIconOnly
        icon="code-outline"
        iconColor={isDoorOpen ? 'lamp' : 'onOverlay'}
        label={isDoorOpen ? 'Close doors' : 'Open doors'}
        onPress={onToggleDoors}
      />
    </>
  );
}
