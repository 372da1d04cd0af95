import { type ReactNode, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Stop } from 'react-native-svg';
import { Color } from 'three';

import { CatalogSwatch } from '@/components/media/CatalogSwatch';
import type { BuildableCabin } from '@/domain/cabinLayout/types';

import { type DrawingName, FITTING_DRAWINGS } from './fittingDrawings';

const UNSELECTED_WALL_COLOR = '#8E9094';
export const UNSELECTED_TRIM_COLOR = '#C4C6CA';

function mixColors(color: string, otherColor: string, fraction: number): string {
  return new Color(color).lerp(new Color(otherColor), fraction).getStyle();
}

/** A fitting in the cabin's own trim finish, on its own wall finish. */
export function FittingSwatch({
  drawing,
  cabin,
}: {
  drawing: DrawingName;
  cabin: BuildableCabin;
}): ReactNode {
  const metalId = useId();
  const glassId = useId();
  const wall = cabin.walls[cabin.controlPanelWall];
  const trimColor = cabin.trimFinish?.baseColor ?? UNSELECTED_TRIM_COLOR;

  return (
    <>
      <CatalogSwatch entry={wall} emptyColor={UNSELECTED_WALL_COLOR} />
      <Svg width="100%" height="100%" viewBox="0 0 80 80" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={metalId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={mixColors(trimColor, 'white', 0.55)} />
            <Stop offset={0.45} stopColor={trimColor} />
            <Stop offset={1} stopColor={mixColors(trimColor, 'black', 0.45)} />
          </LinearGradient>
          <LinearGradient id={glassId} x1={0} y1={0} x2={1} y2={1}>
            <Stop offset={0} stopColor="#E3EAF0" />
            <Stop offset={0.4} stopColor="#FBFDFE" />
            <Stop offset={0.41} stopColor="#D8E1E8" />
            <Stop offset={1} stopColor="#B9C6D1" />
          </LinearGradient>
        </Defs>
        {FITTING_DRAWINGS[drawing]({ metal: `url(#${metalId})`, glass: `url(#${glassId})` })}
      </Svg>
    </>
  );
}
