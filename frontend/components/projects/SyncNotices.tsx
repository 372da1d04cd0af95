import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { FloatingBanner } from '@/components/ui/FloatingBanner';
import { sizes, spacing } from '@/config/theme';
import { useAccount } from '@/contexts/AccountContext';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';

/** Shows the oldest notice of unsaved changes above every screen, until the user dismisses it. */
export function SyncNotices(): ReactNode {
  const { notices } = useAccount().sync;
  const { messages } = useStore(notices.store);
  const insets = useSafeAreaInsets();
  const [message] = messages;

  useAnnouncement(message);

  if (!message) {
    return null;
  }
  return (
    <View style={[styles.overlay, { marginTop: insets.top }]}>
      <FloatingBanner
        tone="warning"
        icon="alert-circle"
        title={messages.length > 1 ? `1 of ${messages.length}.` : undefined}
        message={message}
        action={{ label: 'Dismiss', onPress: () => notices.dismiss(message) }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Below the header, whose buttons stay usable.
  overlay: { position: 'absolute', top: sizes.touchTarget + spacing.lg, left: 0, right: 0 },
});
