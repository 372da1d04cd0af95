import type { ReactNode } from 'react';
import { SvgXml } from 'react-native-svg';

import { LOGO_SVG } from '@/config/logo';

export function Logo({ size }: { size: number }): ReactNode {
  return <SvgXml aria-hidden xml={LOGO_SVG} width={size} height={size} />;
}
