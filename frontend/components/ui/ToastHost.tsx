import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { spacing } from '@/config/theme';

import { FloatingBanner } from './FloatingBanner';

const TOAST_ICONS = { success: 'checkmark-circle', error: 'alert-circle' } as const;

function ToastBanner({ tone, message }: { tone: keyof typeof TOAST_ICONS; message?: string }): ReactNode {
  return message ? <FloatingBanner tone={tone} icon={TOAST_ICONS[tone]} message={message} /> : null;
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastBanner tone="success" message={text1} />,
  error: ({ text1 }) => <ToastBanner tone="error" message={text1} />,
};

/** Displays the messages of `showToast`. */
export function ToastHost(): ReactNode {
  const { top } = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={top + spacing.sm} />;
}
