import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { SyncNotices } from '@/components/projects/SyncNotices';
import { AccountProvider } from '@/contexts/AccountContext';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useSession } from '@/contexts/SessionContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useAreFontsReady } from '@/hooks/ui/useAreFontsReady';
import { useNativeTheme } from '@/hooks/ui/useNativeTheme';

import { BackgroundTasks } from './BackgroundTasks';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

/** Selects the navigator for the session. The splash screen stays until the first screen can be drawn. */
export function RootNavigator(): ReactNode {
  const { session } = useSession();
  const { colors, isDark } = useTheme();
  const preferences = usePreferences();
  const areFontsReady = useAreFontsReady();
  useNativeTheme();

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigationTheme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

  if (session.status === 'loading' || !preferences.isLoaded || !areFontsReady) {
    return null;
  }
  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => void hideSplashScreen()}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {session.status === 'signedIn' ? (
        <AccountProvider key={session.user.id} user={session.user}>
          <SignedInNavigator />
          <SyncNotices />
          <BackgroundTasks />
        </AccountProvider>
      ) : (
        <SignedOutNavigator />
      )}
    </NavigationContainer>
  );
}
