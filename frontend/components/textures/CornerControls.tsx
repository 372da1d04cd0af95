import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import {
  CORNER_LABELS,
  type CornerName,
  describePosition,
  moveCorner,
  type PhotoPoint,
  type SampleCorners,
} from '@/domain/textures/sampleCorners';

import { StepperRow } from './StepperRow';

const STEP_FRACTION = 0.01;

const CONTROLS: { label: string; icon: IconName; offset: PhotoPoint }[] = [
  { label: 'Move left', icon: 'arrow-back', offset: { x: -STEP_FRACTION, y: 0 } },
  { label: 'Move right', icon: 'arrow-forward', offset: { x: STEP_FRACTION, y: 0 } },
  { label: 'Move up', icon: 'arrow-up', offset: { x: 0, y: -STEP_FRACTION } },
  { label: 'Move down', icon: 'arrow-down', offset: { x: 0, y: STEP_FRACTION } },
];

interface CornerControlsProps {
  corners: SampleCorners;
  selectedCorner: CornerName;
  onChange: (corners: SampleCorners) => void;
}

/** Moves the selected corner without a gesture. */
export function CornerControls({ corners, selectedCorner, onChange }: CornerControlsProps): ReactNode {
  function moveSelectedCorner(offset: PhotoPoint): void {
    const movedCorners = moveCorner(corners, selectedCorner, offset);
    onChange(movedCorners);
    AccessibilityInfo.announceForAccessibility(describePosition(movedCorners[selectedCorner]));
  }

  return (
    <StepperRow label={CORNER_LABELS[selectedCorner]}>
      {CONTROLS.map(({ label, icon, offset }) => (
        <IconButton key={label} label={label} icon={icon} onPress={() => moveSelectedCorner(offset)} />
      ))}
    </StepperRow>
  );
}
