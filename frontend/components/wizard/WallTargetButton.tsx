import isEqual from 'lodash/isEqual';
import { type ReactNode, useState } from 'react';

import { Icon } from '@/components/ui/Icon';
import { ChoiceSheet } from '@/components/ui/modals/ChoiceSheet';
import { OverlayButton } from '@/components/ui/OverlayButton';
import { describeWalls, listFinishedWalls } from '@/domain/design/walls';
import type { Choice } from '@/types/choice';
import type { WallSide } from '@/types/design';

import type { WallPlanProps } from './WallPlan';

const ALL_WALLS_LABEL = 'All walls';

function listChoices(secondEntranceWall: WallSide | null): Choice<WallSide[]>[] {
  const finishedWalls = listFinishedWalls({ secondEntranceWall });
  const pairs: WallSide[][] = secondEntranceWall ? [] : [['left', 'right']];
  const subsets = [...pairs, ...finishedWalls.map((side) => [side])];
  return [
    { value: finishedWalls, label: ALL_WALLS_LABEL },
    ...subsets.map((sides) => ({ value: sides, label: describeWalls(sides) })),
  ];
}

/** Replaces WallPlan where there is no room for it. */
export function WallTargetButton({ secondEntranceWall, wallTarget }: WallPlanProps): ReactNode {
  const [isChoosing, setIsChoosing] = useState(false);
  const { walls, isAllWalls, selectWalls } = wallTarget;
  const choices = listChoices(secondEntranceWall);

  return (
    <>
      <OverlayButton
        label={isAllWalls ? ALL_WALLS_LABEL : describeWalls(walls)}
        trailing={<Icon name="chevron-down" size={16} color="onOverlay" />}
        onPress={() => setIsChoosing(true)}
      />
      <ChoiceSheet
        label="Apply to"
        choices={choices}
        value={choices.find(({ value }) => isEqual(value, walls))?.value ?? walls}
        onChange={selectWalls}
        isVisible={isChoosing}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
