import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';

import { useTheme } from '@/contexts/ThemeContext';

/** Colors the native root view, which shows during screen transitions and behind the keyboard. */
export function useRootBackgroundColor(): void {
  const { colors } = useTheme();

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors]);
}
