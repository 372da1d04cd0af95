import { type ReactNode, useState } from 'react';

import { Icon } from '@/components/ui/Icon';
import { ChoiceSheet } from '@/components/ui/modals/ChoiceSheet';
import { OverlayButton } from '@/components/ui/OverlayButton';
import type { Choice } from '@/types/choice';
import type { WallTarget } from '@/types/design';

const CHOICES: Record<WallTarget, Choice<WallTarget>> = {
  all: { value: 'all', label: 'All walls', description: 'One finish all round' },
  sides: { value: 'sides', label: 'Side walls', description: 'Left and right; the rear wall stays as it is' },
  rear: { value: 'rear', label: 'Rear wall', description: 'A feature wall facing the doors' },
};

interface WallTargetButtonProps {
  wallTarget: WallTarget;
  onChange: (wallTarget: WallTarget) => void;
}

export function WallTargetButton({ wallTarget, onChange }: WallTargetButtonProps): ReactNode {
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <>
      <OverlayButton
        label={CHOICES[wallTarget].label}
        trailing={<Icon name="chevron-down" size={16} color="onOverlay" />}
        onPress={() => setIsChoosing(true)}
      />
      <ChoiceSheet
        label="Apply to"
        choices={Object.values(CHOICES)}
        value={wallTarget}
        onChange={onChange}
        isVisible={isChoosing}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
