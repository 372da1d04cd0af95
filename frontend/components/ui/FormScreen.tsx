import { type PropsWithChildren, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

import { spacing } from '@/config/theme';
import { useFooterInset } from '@/hooks/ui/useFooterInset';

import { Footer } from './Footer';
import { layoutStyles } from './layoutStyles';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface FormScreenProps extends PropsWithChildren {
  title: string;
  footer: ReactNode;
  /** From `useDiscardGuard`. */
  discardDialog: ReactNode;
  scrollViewRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** A screen of fields. The keyboard covers neither the focused field nor the footer. */
export function FormScreen({
  title,
  footer,
  discardDialog,
  scrollViewRef,
  children,
}: FormScreenProps): ReactNode {
  const footerInset = useFooterInset();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen>
      <ScreenHeader title={title} exit="close" />
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight - footerInset + spacing.xxxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layoutStyles.scrollContent, styles.fields]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: footerInset }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        <Footer>{footer}</Footer>
      </KeyboardStickyView>
      {discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.lg, paddingTop: spacing.xs } });
