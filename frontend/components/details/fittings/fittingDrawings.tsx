// The drawings are 80 units square. Shapes extend beyond that, so that they fill a tile of any shape.
import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

interface Paints {
  metal: string;
  glass: string;
}

const FULL_WIDTH = { x: -200, width: 480 };
const SHADOW = { fill: '#000000', opacity: 0.28 };
const CONTROL_COLOR = '#17181A';

function drawRail(y: number, height: number, { metal }: Paints): ReactNode {
  return (
    <G key={y}>
      <Rect {...FULL_WIDTH} {...SHADOW} y={y + 3} height={height} />
      <Rect {...FULL_WIDTH} y={y} height={height} fill={metal} />
    </G>
  );
}

function drawHandrail(height: number, cornerRadius: number, { metal }: Paints): ReactNode {
  const rail = { x: -200, width: 274, height, rx: cornerRadius };
  return (
    <G transform="translate(0 46) skewY(-8)">
      <Rect {...rail} {...SHADOW} y={8 - height / 2} />
      <Circle cx={10} cy={5} r={6.5} fill={metal} />
      <Circle cx={58} cy={5} r={6.5} fill={metal} />
      <Rect {...rail} y={-height / 2} fill={metal} />
    </G>
  );
}

function drawMirror(span: typeof FULL_WIDTH, bottomY: number, { metal, glass }: Paints): ReactNode {
  return <Rect {...span} y={-14} height={bottomY + 14} fill={glass} stroke={metal} strokeWidth={1.5} />;
}

function drawControlPanel(y: number, height: number, { metal }: Paints): ReactNode {
  return (
    <>
      <Rect {...SHADOW} x={28} y={y + 2} width={26} height={height} rx={2} />
      <Rect x={27} y={y} width={26} height={height} rx={2} fill={metal} />
      <Rect x={32} y={15} width={16} height={14} rx={1.5} fill={CONTROL_COLOR} />
      <Path d="m36.5 24 3.5-4 3.5 4" fill="none" stroke="#FFFFFF" strokeWidth={1.5} strokeLinecap="round" />
      {[38, 46, 54, 62].flatMap((cy) =>
        [35.5, 44.5].map((cx) => <Circle key={`${cx} ${cy}`} cx={cx} cy={cy} r={2.6} fill={CONTROL_COLOR} />),
      )}
    </>
  );
}

function drawLight(color: string): ReactNode {
  return (
    <>
      <Rect {...FULL_WIDTH} {...SHADOW} y={-40} height={160} />
      <G fill={color}>
        <Path d="M29 12h22l52 108H-23Z" opacity={0.22} />
        <Path d="M30 12h20l32 108H-2Z" opacity={0.26} />
        <Path d="M32 12h16l14 108H18Z" opacity={0.3} />
        <Rect x={26} y={7} width={28} height={7} rx={3.5} />
      </G>
    </>
  );
}

export const FITTING_DRAWINGS = {
  bareWall: (): ReactNode => null,
  roundHandrail: (paints): ReactNode => drawHandrail(9, 4.5, paints),
  flatHandrail: (paints): ReactNode => drawHandrail(15, 1, paints),
  halfMirror: (paints): ReactNode => drawMirror({ x: 18, width: 44 }, 46, paints),
  fullMirror: (paints): ReactNode => drawMirror({ x: 18, width: 44 }, 100, paints),
  fullWidthMirror: (paints): ReactNode => drawMirror({ x: -110, width: 300 }, 46, paints),
  oneBumperRail: (paints): ReactNode => drawRail(54, 10, paints),
  twoBumperRails: (paints): ReactNode => [32, 54].map((y) => drawRail(y, 10, paints)),
  controlPlate: (paints): ReactNode => drawControlPanel(10, 60, paints),
  fullHeightControls: (paints): ReactNode => drawControlPanel(-14, 108, paints),
  warmLight: (): ReactNode => drawLight('#FFC777'),
  neutralLight: (): ReactNode => drawLight('#FFF4E0'),
  coolLight: (): ReactNode => drawLight('#CFE4FF'),
} satisfies Record<string, (paints: Paints) => ReactNode>;

export type DrawingName = keyof typeof FITTING_DRAWINGS;
