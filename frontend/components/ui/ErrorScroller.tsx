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

// Keeps the label and the control above the error in view.
const MARGIN_ABOVE_ERROR_POINTS = 112;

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
}

/** Scrolls to the topmost FieldError after each submission of the surrounding FormProvider's form. */
export function ErrorScroller({ scrollViewRef, contentRef, children }: ErrorScrollerProps): ReactNode {
  const [errorViews] = useState(() => new Set<View>());
  const hasForm = useFormContext() !== null;

  function scrollToFirstError(): void {
    const errorTops: number[] = [];
    errorViews.forEach((view) =>
      view.measureLayout(contentRef.current, (_left, top) => {
        errorTops.push(top);
        scrollViewRef.current?.scrollTo({
          y: Math.max(Math.min(...errorTops) - MARGIN_ABOVE_ERROR_POINTS, 0),
        });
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
