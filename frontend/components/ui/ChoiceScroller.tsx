import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

interface ChoiceScrollerProps extends ScrollViewProps {
  label: string;
  ref?: Ref<ScrollView>;
}

/** A horizontally scrolling radio group. Its buttons take the first tap while the keyboard is open. */
export function ChoiceScroller({ label, ...props }: ChoiceScrollerProps): ReactNode {
  return (
    <ScrollView
      role="radiogroup"
      aria-label={label}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      {...props}
    />
  );
}
