import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { spacing } from '@/config/theme';

import { Banner } from './Banner';
import { layoutStyles } from './layoutStyles';

const TOAST_ICONS = { success: 'checkmark-circle', error: 'alert-circle' } as const;

function ToastBanner({ tone, message }: { tone: keyof typeof TOAST_ICONS; message?: string }): ReactNode {
  if (!message) {
    return null;
  }
  return (
    <View style={[layoutStyles.column, styles.container]}>
      <Banner tone={tone} icon={TOAST_ICONS[tone]} message={message} style={styles.banner} />
    </View>
  );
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

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg },
  banner: { boxShadow: '0 6px 20px rgba(15, 23, 42, 0.2)' },
});
