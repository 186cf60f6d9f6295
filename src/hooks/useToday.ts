import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { MINUTE_MS, toLocalDate } from '../domain/dates';

const CLOCK_POLL_INTERVAL_MS = 30_000;

/** Polls, because a timer set for midnight would miss a change of time zone or system clock. */
function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, CLOCK_POLL_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    appStateSubscription.remove();
  };
}

/** Returns the local calendar date, and renders again when it changes. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, () => toLocalDate(Date.now()));
}

/** Returns the start of the current minute in epoch milliseconds, and renders again as it changes. */
export function useCurrentMinute(): number {
  return useSyncExternalStore(
    subscribeToClock,
    () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS,
  );
}
