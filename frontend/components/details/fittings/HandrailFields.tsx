import xor from 'lodash/xor';
import type { ReactNode } from 'react';

import type { SectionProps } from '@/components/details/types';
import { findWallDisabledReason } from '@/domain/cabin/disabledReasons';
import { HANDRAIL_LABELS } from '@/domain/design/designLabels';
import { WALL_SIDES } from '@/domain/design/walls';
import type { DesignValues, WallSide } from '@/types/design';

import { type StyleChoice, StyleField } from './StyleField';
import { WallField } from './WallField';

const STYLE_CHOICES: StyleChoice<DesignValues['handrailStyle']>[] = [
  { value: 'none', label: HANDRAIL_LABELS.none, drawing: 'bareWall' },
  { value: 'round', label: HANDRAIL_LABELS.round, drawing: 'roundHandrail' },
  { value: 'flat', label: HANDRAIL_LABELS.flat, drawing: 'flatHandrail' },
];

export function HandrailFields({
  draft: { values, changeValues },
  design,
  layout: { cabin },
}: SectionProps): ReactNode {
  const { handrailStyle } = values;

  function toggleWall(wall: WallSide): void {
    const walls = xor(values.handrailWalls, [wall]);
    changeValues({ handrailWalls: WALL_SIDES.filter((side) => walls.includes(side)) });
  }

  return (
    <>
      <StyleField
        label="Handrail style"
        choices={STYLE_CHOICES}
        value={handrailStyle}
        cabin={cabin}
        onChange={(style) => changeValues({ handrailStyle: style })}
      />
      {handrailStyle !== 'none' && (
        <WallField
          label="Walls"
          annotation="Choose one or more"
          role="checkbox"
          walls={WALL_SIDES}
          selectedWalls={cabin.handrailWalls}
          findDisabledReason={(wall) =>
            findWallDisabledReason(design, 'handrail', wall, { handrailStyle, handrailWalls: [wall] })
          }
          onPress={toggleWall}
        />
      )}
    </>
  );
}
