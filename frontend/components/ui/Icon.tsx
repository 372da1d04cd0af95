import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import type { ColorName } from '@/config/theme';
import { useTheme } from '@/contexts/ThemeContext';

export type IconName = keyof typeof Ionicons.glyphMap;

export const DEFAULT_ICON_SIZE_POINTS = 20;

export interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon; the control that contains it carries the label. */
export function Icon({ name, size = DEFAULT_ICON_SIZE_POINTS, color = 'onSurface' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
