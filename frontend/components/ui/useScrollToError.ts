import { createContext, type RefObject, useEffect, useState } from 'react';
import { useFormContext, type UseFormReturn } from 'react-hook-form';
import type { ScrollView, View } from 'react-native';

// Keeps the label and the control above the error in view.
const MARGIN_ABOVE_ERROR_POINTS = 104;

/** The views of the errors that a scrolling form displays. */
export const ErrorViewsContext = createContext<Set<View> | null>(null);

/** Scrolls to the topmost error after each submission of the surrounding form. Returns the context's value. */
export function useScrollToError(
  scrollViewRef: RefObject<ScrollView | null>,
  contentRef: RefObject<View>,
): Set<View> {
  const [errorViews] = useState(() => new Set<View>());
  // The context is null outside a FormProvider.
  const submitCount = (useFormContext() as UseFormReturn | null)?.formState.submitCount;

  useEffect(() => {
    let minTop = Infinity;
    errorViews.forEach((view) =>
      view.measureLayout(contentRef.current, (_left, top) => {
        minTop = Math.min(minTop, top);
        scrollViewRef.current?.scrollTo({ y: Math.max(minTop - MARGIN_ABOVE_ERROR_POINTS, 0) });
      }),
    );
  }, [submitCount, errorViews, contentRef, scrollViewRef]);

  return errorViews;
}
