import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { spacing } from '@/config/theme';

interface WizardFooterProps {
  isLastStep: boolean;
  canContinue: boolean;
  /** Undefined in the first step. */
  onBack: (() => void) | undefined;
  onContinue: () => void;
}

export function WizardFooter({ isLastStep, canContinue, onBack, onContinue }: WizardFooterProps): ReactNode {
  return (
    <Footer hasDivider={false}>
      <View style={styles.buttons}>
        {onBack && <Button label="Back" variant="outlined" onPress={onBack} />}
        <Button
          label={isLastStep ? 'Finish' : 'Next'}
          trailingIcon={isLastStep ? 'checkmark' : 'arrow-forward'}
          isDisabled={!canContinue}
          onPress={onContinue}
          style={layoutStyles.fill}
        />
      </View>
    </Footer>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', gap: spacing.md } });
