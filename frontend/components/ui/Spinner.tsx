import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '@/config/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface SpinnerProps {
  label?: string;
  color?: ColorName;
}

export function Spinner({ label = 'Loading', color = 'primary' }: SpinnerProps): ReactNode {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={label} color={colors[color]} />;
}
