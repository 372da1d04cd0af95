import { memo, type ReactNode, useState } from 'react';

import { PrintPickerSheet } from '@/components/print/PrintPickerSheet';
import { OverlayButton } from '@/components/ui/OverlayButton';
import { SwitchTrack } from '@/components/ui/SwitchTrack';
import { useProjectActions } from '@/hooks/useProjectActions';
import type { Project } from '@/types/api';

export const CeilingControls = memo(function CeilingControls({
  id,
  lightsOn,
}: Pick<Project, 'id' | 'lightsOn'>): ReactNode {
  const { editProject } = useProjectActions();
  const [isPickingPrint, setIsPickingPrint] = useState(false);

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
        icon="cloud-upload-outline"
        onPress={() => setIsPickingPrint(true)}
      />
      <PrintPickerSheet projectId={id} isVisible={isPickingPrint} onClose={() => setIsPickingPrint(false)} />
    </>
  );
});
