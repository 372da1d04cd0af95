import type { ReactNode } from 'react';

import { OverlayButton } from '@/components/ui/OverlayButton';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { useIsNarrowWindow } from '@/components/ui/useIsNarrowWindow';
import type { WallTarget } from '@/hooks/design/useWallTarget';
import type { Surface } from '@/types/api';
import type { WallSide } from '@/types/design';

import { LightsSwitch } from './LightsSwitch';
import { UploadPrintButton } from './UploadPrintButton';
import { WallPlan } from './WallPlan';
import { WallTargetButton } from './WallTargetButton';

export interface StepControlsProps {
  projectId: string;
  surface: Surface;
  hasRenderer: boolean;
  hasWallPlan: boolean;
  lightsOn: boolean;
  isDoorOpen: boolean;
  onDoorOpenChange: (isDoorOpen: boolean) => void;
  secondEntranceWall: WallSide | null;
  wallTarget: WallTarget;
}

/** The controls of one step that belong to the picture rather than to the option panel. */
export function StepControls({
  projectId,
  surface,
  hasRenderer,
  hasWallPlan,
  lightsOn,
  isDoorOpen,
  onDoorOpenChange,
  ...wallProps
}: StepControlsProps): ReactNode {
  const isNarrow = useIsNarrowWindow();
  const isLargeText = useIsLargeText();

  if (surface === 'ceiling') {
    return (
      <>
        <LightsSwitch
          projectId={projectId}
          lightsOn={lightsOn}
          isIconOnly={isLargeText || (isNarrow && !hasRenderer)}
        />
        <UploadPrintButton projectId={projectId} isIconOnly={isNarrow || !hasRenderer} />
      </>
    );
  }
  return (
    <>
      {surface === 'door' && hasRenderer && (
        <OverlayButton
          icon="code-outline"
          isIconOnly={isLargeText}
          label={isDoorOpen ? 'Close doors' : 'Open doors'}
          onPress={() => onDoorOpenChange(!isDoorOpen)}
        />
      )}
      {surface === 'wall' &&
        (hasWallPlan ? <WallPlan {...wallProps} /> : <WallTargetButton {...wallProps} />)}
      {hasRenderer && (
        <LightsSwitch
          key={surface}
          isOptional
          projectId={projectId}
          lightsOn={lightsOn}
          isIconOnly={isNarrow}
        />
      )}
    </>
  );
}
