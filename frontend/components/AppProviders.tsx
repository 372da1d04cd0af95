import type { PropsWithChildren, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Adapters } from '@/adapters/types';
import { AdaptersContext } from '@/contexts/AdaptersContext';
import { PreferencesProvider } from '@/contexts/PreferencesContext';
import { ThemeProvider } from '@/contexts/ThemeContext';

import { ToastHost } from './ui/ToastHost';

/** The providers that do not depend on who is signed in. */
export function AppProviders({ adapters, children }: PropsWithChildren<{ adapters: Adapters }>): ReactNode {
  return (
    <AdaptersContext value={adapters}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <PreferencesProvider>
              <ThemeProvider>
                {children}
                <ToastHost />
              </ThemeProvider>
            </PreferencesProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AdaptersContext>
  );
}
