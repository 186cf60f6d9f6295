import { useRef } from 'react';

type DeferredAction = {
  deferAction: (action: () => void) => void;
  /** Runs the last deferred action, at most once. Pass it as a sheet's `onClosed`. */
  runDeferredAction: () => void;
};

/** Delays an action until its sheet has closed, since iOS cannot present anything before that. */
export function useDeferredAction(): DeferredAction {
  const actionRef = useRef<(() => void) | null>(null);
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
