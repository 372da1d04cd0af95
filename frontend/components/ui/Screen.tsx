import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/contexts/ThemeContext';

/** The page background, clear of the status bar. The tab bar or a Footer clears the home indicator. */
export function Screen({ children }: PropsWithChildren): ReactNode {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();

  return (
    <View
      role="main"
      style={{
        flex: 1,
        paddingTop: top,
        paddingLeft: left,
        paddingRight: right,
        backgroundColor: colors.background,
      }}
    >
      {children}
    </View>
  );
}
