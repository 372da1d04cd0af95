import { type RefObject, useRef } from 'react';
import { type LayoutChangeEvent, type ScrollView, useWindowDimensions } from 'react-native';

interface CenteredChoice {
  scrollViewRef: RefObject<ScrollView | null>;
  /** Takes the layout event of the selected choice. */
  centerChoice: (event: LayoutChangeEvent) => void;
}

/** Opens a ChoiceScroller that is as wide as the window on its selected choice. */
export function useCenteredChoice(): CenteredChoice {
  const scrollViewRef = useRef<ScrollView>(null);
  const { width: windowWidth } = useWindowDimensions();

  function centerChoice({ nativeEvent }: LayoutChangeEvent): void {
    const { x, width } = nativeEvent.layout;
    scrollViewRef.current?.scrollTo({ x: Math.max(x - (windowWidth - width) / 2, 0), animated: false });
  }

  return { scrollViewRef, centerChoice };
}
