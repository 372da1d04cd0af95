import upperFirst from 'lodash/upperFirst';
import type { ReactNode } from 'react';

import { WallPictogram } from '@/components/pictograms/WallPictogram';
import { TileField } from '@/components/ui/TileField';
import type { WallSide } from '@/types/design';

interface WallFieldProps<Wall extends WallSide> {
  label: string;
  annotation: string;
  role?: 'radio' | 'checkbox';
  walls: readonly Wall[];
  selectedWalls: readonly WallSide[];
  findDisabledReason: (wall: Wall) => string | undefined;
  onPress: (wall: Wall) => void;
}

/** The walls that a fitting can be on. */
export function WallField<Wall extends WallSide>({
  walls,
  selectedWalls,
  findDisabledReason,
  onPress,
  ...fieldProps
}: WallFieldProps<Wall>): ReactNode {
  const tiles = walls.map((wall) => ({
    label: upperFirst(wall),
    picture: <WallPictogram wall={wall} mark="fitting" isSelected={selectedWalls.includes(wall)} />,
    isSelected: selectedWalls.includes(wall),
    disabledReason: findDisabledReason(wall),
    onPress: (): void => onPress(wall),
  }));

  return <TileField {...fieldProps} tiles={tiles} />;
}
