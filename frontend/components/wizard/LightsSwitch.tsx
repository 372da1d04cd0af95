import { type ReactNode, useState } from 'react';

import { OverlayButton } from '@/components/ui/OverlayButton';
import { SwitchTrack } from '@/components/ui/SwitchTrack';
import { useProjectActions } from '@/hooks/projects/useProjects';

interface LightsSwitchProps {
  projectId: string;
  lightsOn: boolean;
  /** Hides the switch while the lights are on, unless it has switched them on itself. */
  isOptional?: boolean;
  isIconOnly?: boolean;
}

export function LightsSwitch({
  projectId,
  lightsOn,
  isOptional = false,
  isIconOnly = false,
}: LightsSwitchProps): ReactNode {
  const { editProject } = useProjectActions();
  const [hasBeenUsed, setHasBeenUsed] = useState(false);

  function toggleLights(): void {
    setHasBeenUsed(true);
    editProject(projectId, { lightsOn: !lightsOn });
  }

  if (isOptional && lightsOn && !hasBeenUsed) {
    return null;
  }
  return (
    <OverlayButton
      label={lightsOn ? 'Lights on' : 'Lights off'}
      icon={lightsOn ? 'bulb' : 'bulb-outline'}
      iconColor={lightsOn ? 'lamp' : 'onOverlay'}
      isChecked={lightsOn}
      isIconOnly={isIconOnly}
      trailing={!isIconOnly && <SwitchTrack isOn={lightsOn} />}
      onPress={toggleLights}
    />
  );
}
