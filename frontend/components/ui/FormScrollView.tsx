import { type ReactNode, type RefObject, useEffect, useRef } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, TextInput, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { ErrorScroller } from './ErrorScroller';

// Keeps the field's label in view.
const MARGIN_ABOVE_INPUT_POINTS = 48;

/** For a form whose container shrinks above the keyboard: iOS does not scroll the focused input back into view. */
export function FormScrollView({ contentContainerStyle, children, ...props }: ScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null) as RefObject<View>;
  const viewportHeightRef = useRef(Infinity);

  useEffect(() => {
    // Unlike React Native's own event, this one also fires on Android when the focus moves to another input.
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      // measureLayout reports nothing for an input outside this form.
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(top - MARGIN_ABOVE_INPUT_POINTS, 0) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ErrorScroller
      scrollViewRef={scrollViewRef}
      contentRef={contentRef}
      viewportHeightRef={viewportHeightRef}
    >
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={styles.container}
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => {
          viewportHeightRef.current = nativeEvent.layout.height;
        }}
        {...props}
      >
        <View ref={contentRef} collapsable={false} style={contentContainerStyle}>
          {children}
        </View>
      </ScrollView>
    </ErrorScroller>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
