import clamp from 'lodash/clamp';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  type RefObject,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import type { ScrollView, View } from 'react-native';

// Keeps the label and the control above the error in view, as far as the viewport has room for them.
const MAX_MARGIN_ABOVE_ERROR_POINTS = 112;
const MARGIN_BELOW_ERROR_POINTS = 8;

/** The views of the errors that a scrolling form displays. */
export const ErrorViewsContext = createContext<Set<View> | null>(null);

function SubmissionObserver({ onSubmitted }: { onSubmitted: () => void }): null {
  const { submitCount } = useFormState();
  const reportSubmission = useEffectEvent(onSubmitted);

  useEffect(() => {
    if (submitCount > 0) {
      reportSubmission();
    }
  }, [submitCount]);
  return null;
}

interface ErrorScrollerProps extends PropsWithChildren {
  scrollViewRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View>;
  viewportHeightRef: RefObject<number>;
}

/** Scrolls to the topmost FieldError after each submission of the surrounding FormProvider's form. */
export function ErrorScroller({
  scrollViewRef,
  contentRef,
  viewportHeightRef,
  children,
}: ErrorScrollerProps): ReactNode {
  const [errorViews] = useState(() => new Set<View>());
  const hasForm = useFormContext() !== null;

  function scrollToFirstError(): void {
    const scrollOffsets: number[] = [];
    errorViews.forEach((view) =>
      view.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const freeHeight = viewportHeightRef.current - height - MARGIN_BELOW_ERROR_POINTS;
        scrollOffsets.push(top - clamp(freeHeight, 0, MAX_MARGIN_ABOVE_ERROR_POINTS));
        scrollViewRef.current?.scrollTo({ y: Math.max(Math.min(...scrollOffsets), 0) });
      }),
    );
  }

  return (
    <ErrorViewsContext value={errorViews}>
      {children}
      {/* It is last, so that its effect runs after those that register the errors. */}
      {hasForm && <SubmissionObserver onSubmitted={scrollToFirstError} />}
    </ErrorViewsContext>
  );
}
