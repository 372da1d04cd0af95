import type { ReactNode } from 'react';

import type { SectionProps } from '@/components/details/types';
import { usePreferences } from '@/contexts/PreferencesContext';
import { findWallDisabledReason } from '@/domain/cabin/disabledReasons';
import { formatDimensions } from '@/domain/cabin/lengths';
import { getHeight, getWidth } from '@/domain/cabinLayout/shapes';
import { MIRROR_LABELS } from '@/domain/design/designLabels';
import { WALL_SIDES } from '@/domain/design/walls';
import type { DesignValues } from '@/types/design';

import { type StyleChoice, StyleField } from './StyleField';
import { WallField } from './WallField';

const STYLE_CHOICES: StyleChoice<DesignValues['mirrorStyle']>[] = [
  { value: 'none', label: MIRROR_LABELS.none, drawing: 'bareWall' },
  { value: 'half', label: MIRROR_LABELS.half, drawing: 'halfMirror' },
  { value: 'full', label: MIRROR_LABELS.full, drawing: 'fullMirror' },
  { value: 'fullWidth', label: MIRROR_LABELS.fullWidth, drawing: 'fullWidthMirror' },
];

export function MirrorFields({
  draft: { values, changeValues },
  design,
  layout: { cabin, walls },
}: SectionProps): ReactNode {
  const { units } = usePreferences();
  const { mirrorStyle } = values;
  const { mirror } = walls[cabin.mirrorWall];

  return (
    <>
      <StyleField
        label="Mirror size"
        annotation={mirror ? formatDimensions([getWidth(mirror), getHeight(mirror)], units) : undefined}
        choices={STYLE_CHOICES}
        value={mirrorStyle}
        cabin={cabin}
        onChange={(style) => changeValues({ mirrorStyle: style })}
      />
      {mirrorStyle !== 'none' && (
        <WallField
          label="Wall"
          annotation="Choose one"
          walls={WALL_SIDES}
          selectedWalls={mirror ? [cabin.mirrorWall] : []}
          findDisabledReason={(mirrorWall) =>
            findWallDisabledReason(design, 'mirror', mirrorWall, { mirrorStyle, mirrorWall })
          }
          onPress={(mirrorWall) => changeValues({ mirrorWall })}
        />
      )}
    </>
  );
}
