import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';

/** A cabin without finishes, from the viewpoint of the templates' pictures. */
export function BlankCabinPictogram(): ReactNode {
  const { colors } = useTheme();

  return (
    <Svg width="100%" height="100%" viewBox="0 0 90 116" style={{ backgroundColor: colors.sceneBackground }}>
      <Path d="M16 17 47 8 74 20 44 25Z" fill="#E6E7E9" />
      <Path d="M16 17 44 25V88L16 97Z" fill="#C9CACD" />
      <Path d="M44 25 74 20V94L44 88Z" fill="#B3B5B9" />
      <Path d="M16 97 44 88 74 94 47 108Z" fill="#97999E" />
      <Path d="M51 24 66 21.5V61H51Z" fill="#DDE3E8" />
      <Path d="M23 39 28 40V67L23 68Z" fill="#8A8C91" />
      <Path d="M31 65 44 64 71 65.5" fill="none" stroke="#F4F5F6" strokeWidth={1.5} strokeLinecap="round" />
    </Svg>
  );
}
