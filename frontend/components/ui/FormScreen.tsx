import { type PropsWithChildren, type ReactNode, type RefObject, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

import { spacing } from '@/config/theme';
import { useFooterInset } from '@/hooks/ui/useFooterInset';

import { ErrorScroller } from './ErrorScroller';
import { Footer } from './Footer';
import { layoutStyles } from './layoutStyles';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface FormScreenProps extends PropsWithChildren {
  title: string;
  footer: ReactNode;
  /** From `useDiscardGuard`. */
  discardDialog: ReactNode;
  scrollViewRef?: RefObject<KeyboardAwareScrollViewRef | null>;
}

/**
 * A screen of fields. The keyboard covers neither the focused field nor the footer.
 * Within a FormProvider, a submission scrolls to the first field error.
 */
export function FormScreen({
  title,
  footer,
  discardDialog,
  scrollViewRef: parentScrollViewRef,
  children,
}: FormScreenProps): ReactNode {
  const footerInset = useFooterInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const ownScrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrollViewRef = parentScrollViewRef ?? ownScrollViewRef;
  const contentRef = useRef<View>(null) as RefObject<View>;
  const viewportHeightRef = useRef(Infinity);

  return (
    <Screen>
      <ScreenHeader title={title} exit="close" />
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight - footerInset + spacing.xxxl}
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => {
          viewportHeightRef.current = nativeEvent.layout.height;
        }}
      >
        <View ref={contentRef} collapsable={false} style={[layoutStyles.scrollContent, styles.fields]}>
          <ErrorScroller
            scrollViewRef={scrollViewRef}
            contentRef={contentRef}
            viewportHeightRef={viewportHeightRef}
          >
            {children}
          </ErrorScroller>
        </View>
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
