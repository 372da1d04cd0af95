import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useIsLargeText } from '@/components/ui/useIsLargeText';

import { WizardPanel } from './WizardPanel';

interface WizardBodyProps {
  cabin: ReactNode;
  options: ReactNode;
  footer: ReactNode;
}

/** With large text, the cabin and the options exceed a small phone's height, and scroll above the footer. */
export function WizardBody({ cabin, options, footer }: WizardBodyProps): ReactNode {
  const isLargeText = useIsLargeText();

  if (!isLargeText) {
    return (
      <>
        {cabin}
        <WizardPanel>
          {options}
          {footer}
        </WizardPanel>
      </>
    );
  }
  return (
    <>
      <ScrollView
        bounces={false}
        // A scroll view also intercepts the first tap in a dialog that one of its descendants renders.
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {cabin}
        <WizardPanel>{options}</WizardPanel>
      </ScrollView>
      {footer}
    </>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
