import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useIsLargeText } from '@/components/ui/useIsLargeText';

/** Scrolls at large text sizes, at which the cabin and the panel exceed a small phone's height. */
export function WizardBody({ children }: PropsWithChildren): ReactNode {
  const isLargeText = useIsLargeText();

  if (!isLargeText) {
    return children;
  }
  return (
    <ScrollView
      bounces={false}
      // A scroll view also intercepts the first tap in a dialog that one of its descendants renders.
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
