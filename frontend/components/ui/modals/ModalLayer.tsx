import noop from 'lodash/noop';
import { type PropsWithChildren, type ReactNode, useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { Keyboard, Modal, Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

// Android shows the keyboard only once the modal's window has focus, which is shortly after `onShow`.
const WINDOW_FOCUS_DELAY_MS = 100;

export interface ModalProps {
  isVisible: boolean;
  /** Called for a tap outside and for Android's back button. */
  onClose: () => void;
  /** Called once an input in the modal can be focused. */
  onPresented?: () => void;
  /** Called once the modal has left the screen, when another modal or a picker may be presented. */
  onDismissed?: () => void;
}

interface ModalLayerProps extends ModalProps {
  label: string;
  /** Ignores input. iOS freezes if a modal closes while one that was opened from it is still shown. */
  isBusy?: boolean;
  /** Positions the children in the area above the keyboard. */
  style: StyleProp<ViewStyle>;
}

// Modal's `onDismiss` is iOS-only, but both platforms unmount the content when the dismissal ends.
function DismissalObserver({ onDismissed }: Pick<ModalProps, 'onDismissed'>): null {
  const reportDismissal = useEffectEvent(() => onDismissed?.());
  useEffect(() => () => reportDismissal(), []);
  return null;
}

/** The scrim and keyboard avoidance beneath sheets and dialogs. */
export function ModalLayer({
  isVisible,
  onClose,
  onPresented,
  onDismissed,
  label,
  isBusy = false,
  style,
  children,
}: PropsWithChildren<ModalLayerProps>): ReactNode {
  const styles = useStyles();
  const requestClose = isBusy ? noop : onClose;

  useLayoutEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
    }
  }, [isVisible]);

  return (
    <Modal
      aria-label={label}
      visible={isVisible}
      onRequestClose={requestClose}
      onShow={onPresented && (() => setTimeout(onPresented, WINDOW_FOCUS_DELAY_MS))}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <DismissalObserver onDismissed={onDismissed} />
      <GestureHandlerRootView style={styles.scrim}>
        <Pressable accessible={false} tabIndex={-1} onPress={requestClose} style={StyleSheet.absoluteFill} />
        <KeyboardAvoidingView behavior="padding" style={styles.container}>
          <View
            // A flattened view would be recreated when `isBusy` changes, and its input would lose focus.
            collapsable={false}
            onAccessibilityEscape={requestClose}
            style={[styles.container, isBusy && styles.inert, style]}
          >
            {children}
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  inert: { pointerEvents: 'box-only' },
  container: { flex: 1, pointerEvents: 'box-none' },
}));
