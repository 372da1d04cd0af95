import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { PrintPickerSheet } from '@/components/print/PrintPickerSheet';
import { OverlayButton } from '@/components/ui/OverlayButton';
import { SwitchTrack } from '@/components/ui/SwitchTrack';
import { useProjectActions } from '@/hooks/projects/useProjects';
import { useFontScale } from '@/hooks/ui/useFontScale';
import type { Project } from '@/types/api';

// On a narrower screen, two labeled pills would stack and cover the ceiling.
const MIN_TWO_PILL_WIDTH_POINTS = 350;

export function CeilingControls({ id, lightsOn }: Pick<Project, 'id' | 'lightsOn'>): ReactNode {
  const { editProject } = useProjectActions();
  const [isPickingPrint, setIsPickingPrint] = useState(false);
  const isNarrow = useWindowDimensions().width < MIN_TWO_PILL_WIDTH_POINTS * useFontScale();

  return (
    <>
      <OverlayButton
        label={lightsOn ? 'Lights on' : 'Lights off'}
        icon={lightsOn ? 'bulb' : 'bulb-outline'}
        iconColor={lightsOn ? 'lamp' : 'onOverlay'}
        isChecked={lightsOn}
        trailing={<SwitchTrack isOn={lightsOn} />}
        onPress={() => editProject(id, { lightsOn: !lightsOn })}
      />
      <OverlayButton
        label="Upload print"
        isIconOnly={isNarrow}
        icon="cloud-upload-outline"
        onPress={() => setIsPickingPrint(true)}
      />
      <PrintPickerSheet projectId={id} isVisible={isPickingPrint} onClose={() => setIsPickingPrint(false)} />
    </>
  );
}
