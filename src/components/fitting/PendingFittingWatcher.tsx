import { useEffect } from 'react';

import { markFittingTimedOut, refetchActiveFittings, useFitting } from '../../queries/fittings';

const FALLBACK_POLL_INTERVAL_MS = 3_000;
const TIMEOUT_MS = 60_000;
/** Lets the last fetch finish: the result may have arrived while the app was in the background. */
const LAST_FETCH_DURATION_MS = 2_000;

type Props = { fittingId: string; isSocketConnected: boolean };

/** Polls one pending fitting and fails it at the timeout. Mount it while the fitting is pending. */
export function PendingFittingWatcher({ fittingId, isSocketConnected }: Props): null {
  useFitting(fittingId, isSocketConnected ? undefined : FALLBACK_POLL_INTERVAL_MS);

  // Counted from mounting, because the device's clock may disagree with `created_at`.
  useEffect(() => {
    let timer = setTimeout(() => {
      refetchActiveFittings();
      timer = setTimeout(() => markFittingTimedOut(fittingId), LAST_FETCH_DURATION_MS);
    }, TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [fittingId]);

  return null;
}
