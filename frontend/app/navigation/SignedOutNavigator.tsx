import type { ReactNode } from 'react';

import { CodeEntryScreen } from '@/app/auth/CodeEntryScreen';
import { SignInScreen } from '@/app/auth/SignInScreen';

import { Stack } from './Stack';

export function SignedOutNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
    </Stack.Navigator>
  );
}
