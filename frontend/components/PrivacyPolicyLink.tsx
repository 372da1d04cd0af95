import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';

import { logError } from '@/utils/logger';
import { showToast } from '@/utils/showToast';

import { TextButton } from './ui/TextButton';

function openPrivacyPolicy(): void {
  const url: string = Constants.expoConfig?.extra?.privacyPolicyUrl;
  openURL(url).catch((error: unknown) => {
    logError('Opening the privacy policy', error);
    showToast(`We couldn't open a browser. The policy is at ${url}`, 'error');
  });
}

export function PrivacyPolicyLink(): ReactNode {
  return <TextButton label="Privacy policy" onPress={openPrivacyPolicy} />;
}
