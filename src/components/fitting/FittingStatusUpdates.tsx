import { type ReactElement, useEffect, useState } from 'react';

import { openEventSocket } from '../../api/eventSocket';
import type { Fitting } from '../../api/generated';
import { refetchActiveFittings } from '../../queries/fittings';
import { getSessionToken } from '../../stores/sessionStore';
import { PendingFittingWatcher } from './PendingFittingWatcher';

type Props = { fittings: readonly Fitting[] };

/** Keeps the status of the pending `fittings` current. The socket is open only while one exists. */
export function FittingStatusUpdates({ fittings }: Props): ReactElement {
  const pendingFittings = fittings.filter(({ status }) => status === 'pending');
  const hasPendingFitting = pendingFittings.length > 0;
  const [isSocketConnected, setIsSocketConnected] = useState(false);

  useEffect(() => {
    if (!hasPendingFitting) {
      return;
    }
    const closeSocket = openEventSocket({
      getToken: getSessionToken,
      onEvent() {
        setIsSocketConnected(true);
        refetchActiveFittings();
      },
      onDisconnect: () => setIsSocketConnected(false),
    });
    return () => {
      closeSocket();
      setIsSocketConnected(false);
    };
  }, [hasPendingFitting]);

  return (
    <>
      {pendingFittings.map(({ id }) => (
        <PendingFittingWatcher key={id} fittingId={id} isSocketConnected={isSocketConnected} />
      ))}
    </>
  );
}
