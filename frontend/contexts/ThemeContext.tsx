import type { PropsWithChildren, ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { type Colors, darkColors, lightColors } from '@/config/theme';

import { createRequiredContext } from './createRequiredContext';
import { usePreferences } from './PreferencesContext';

interface Theme {
  colors: Colors;
  isDark: boolean;
}

const LIGHT_THEME: Theme = { colors: lightColors, isDark: false };
const DARK_THEME: Theme = { colors: darkColors, isDark: true };

const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');

export { useTheme };

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const systemScheme = useColorScheme();
  const { appearance } = usePreferences();
  const scheme = appearance === 'system' ? systemScheme : appearance;

  return <ThemeContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>{children}</ThemeContext>;
}
