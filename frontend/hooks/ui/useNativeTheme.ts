import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';

import { useAdapters } from '@/contexts/AdaptersContext';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useTheme } from '@/contexts/ThemeContext';

/** Applies the theme to what the system draws: pickers, the share sheet, and the root view behind screens. */
export function useNativeTheme(): void {
  const { setColorScheme } = useAdapters().appearance;
  const { appearance } = usePreferences();
  const { colors } = useTheme();

  useEffect(() => {
    setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance, setColorScheme]);

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors]);
}
