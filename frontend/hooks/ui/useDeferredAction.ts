import { useRef } from 'react';

interface DeferredAction {
  deferAction: (action: () => void) => void;
  runDeferredAction: () => void;
}

/** Holds an action until a modal has been dismissed; iOS presents nothing while a modal is closing. */
export function useDeferredAction(): DeferredAction {
  const actionRef = useRef<() => void>(null);

  return {
    deferAction(action) {
      actionRef.current = action;
    },
    runDeferredAction() {
      const action = actionRef.current;
      actionRef.current = null;
      action?.();
    },
  };
}
