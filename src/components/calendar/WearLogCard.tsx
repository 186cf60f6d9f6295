import type { ReactElement } from 'react';

import type { WearLog } from '../../api/generated';
import { formatTemperature } from '../../domain/units';
import { useClosetActions } from '../../stores/closetHooks';
import { useProfile } from '../../stores/sessionStore';
import { showToast } from '../../stores/toastStore';
import { RecordCard } from './RecordCard';

type Props = { log: WearLog };

export function WearLogCard({ log }: Props): ReactElement {
  const { deleteWearLog, logWear } = useClosetActions();
  const unit = useProfile().temp_unit;

  function deleteLog(): void {
    deleteWearLog(log.id);
    showToast('Wear deleted', { label: 'Undo', onPress: () => logWear(log) });
  }

  return (
    <RecordCard
      record={log}
      status={log.temp_c === null ? 'Worn' : `Worn at ${formatTemperature(log.temp_c, unit)}`}
      deleteLabel="Delete wear"
      onDelete={deleteLog}
    />
  );
}
