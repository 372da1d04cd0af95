import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import type { ColorName } from '@/config/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { ScaleFigure } from '@/types/design';

const SHAPES = {
  none: (
    <>
      <Circle cx={12} cy={12} r={8} />
      <Path d="M6.5 6.5l11 11" />
    </>
  ),
  person: (
    <>
      <Circle cx={12} cy={3.2} r={1.4} fill="currentColor" />
      <Path d="M7.6 14.2l.8-4.8A1.8 1.8 0 0 1 10.2 8h3.6a1.8 1.8 0 0 1 1.8 1.4l.8 4.8M10.6 14v8M13.4 14v8" />
      <Path d="M10.6 8h2.8v6.5h-2.8Z" fill="currentColor" />
    </>
  ),
  wheelchair: (
    <>
      <Circle cx={9.5} cy={3.8} r={1.4} fill="currentColor" />
      <Path d="M9.6 7.6l.5 6.4h6.4l2.6 5.6 2-.7M9.9 10.4h5M6.8 11.2a5.4 5.4 0 1 0 7.7 6.3" />
    </>
  ),
};

export function FigurePictogram({ figure, color }: { figure?: ScaleFigure; color: ColorName }): ReactNode {
  const { colors } = useTheme();

  return (
    <Svg
      aria-hidden
      width={24}
      height={24}
      viewBox="0 0 24 24"
      color={colors[color]}
      fill="none"
      stroke="currentColor"
      strokeWidth={1.8}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {SHAPES[figure ?? 'none']}
    </Svg>
  );
}
