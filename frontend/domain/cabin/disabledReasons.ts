// Each function returns the sentence that says why a choice cannot apply, or undefined if it can.
import { computeDoorOffsetMm } from '@/domain/cabinLayout/entrances';
import { getAdjustmentReason, resolveCabin } from '@/domain/cabinLayout/resolveCabin';
import { getSelectionStatus } from '@/domain/cabinLayout/selection';
import type { Adjustment, BuildableCabin, SelectionStatus } from '@/domain/cabinLayout/types';
import type { CabinDesign, WallSide } from '@/types/design';

const DOOR_HAND_DISABLED_REASONS: Record<SelectionStatus, string> = {
  selected: 'This door style opens from the centre. Choose a side-opening or swing door in the Doors step.',
  unselected: 'Choose a side-opening or swing door in the Doors step first.',
  existing: 'The existing door is kept as it is.',
};

export function findDoorHandDisabledReason({ door, doorOperation }: BuildableCabin): string | undefined {
  const status = getSelectionStatus(door);
  return status === 'selected' && doorOperation !== 'centerOpening'
    ? undefined
    : DOOR_HAND_DISABLED_REASONS[status];
}

export function findDoorPositionDisabledReason({ size }: BuildableCabin): string | undefined {
  return computeDoorOffsetMm(size, 'right') > 0 ? undefined : 'The door fills the front wall.';
}

/** Tries `changes`, which put `part` on `wall`, and gives the reason if the layout would adjust that part. */
export function findWallDisabledReason(
  design: CabinDesign,
  part: Adjustment['part'],
  wall: WallSide,
  changes: Partial<CabinDesign>,
): string | undefined {
  const cabin = resolveCabin({ ...design, ...changes });
  const isAdjusted = cabin.adjustments.some((adjustment) => adjustment.part === part);
  return isAdjusted ? `The ${wall} wall ${getAdjustmentReason(cabin, part, wall)}.` : undefined;
}
