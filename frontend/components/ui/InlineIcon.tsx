import type { ReactNode } from 'react';

import { useFontScale } from '@/hooks/ui/useFontScale';

import { DEFAULT_ICON_SIZE_POINTS, Icon, type IconProps } from './Icon';

// A larger icon takes too much of the text's width.
const MAX_ICON_SCALE = 1.5;

/** An icon beside text. It grows with the system text size. */
export function InlineIcon({ size = DEFAULT_ICON_SIZE_POINTS, ...props }: IconProps): ReactNode {
  const scale = Math.min(useFontScale(), MAX_ICON_SCALE);
  return <Icon {...props} size={size * scale} />;
}
