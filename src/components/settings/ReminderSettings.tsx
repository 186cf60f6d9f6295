import type { ReactElement } from 'react';

import { useReminderTime } from '../../queries/reminder';
import { useServices } from '../../services/ServicesContext';
import type { ReminderTime } from '../../services/types';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { SwitchRow } from '../common/SwitchRow';

const DEFAULT_TIME: ReminderTime = { hour: 7, minute: 30 };

export function ReminderSettings(): ReactElement {
  const { DateTimeInput } = useServices();
  const [time, setTime] = useReminderTime();

  return (
    <ListGroup>
      <SwitchRow
        icon="bell-outline"
        label="Morning reminder"
        value={Boolean(time)}
        onChange={(isEnabled) => setTime(isEnabled ? DEFAULT_TIME : null)}
      />
      {time && (
        <ListRow
          icon="clock-outline"
          label="Time"
          accessory={
            <DateTimeInput
              label="Reminder time"
              mode="time"
              value={new Date(2000, 0, 1, time.hour, time.minute)}
              onChange={(value) => setTime({ hour: value.getHours(), minute: value.getMinutes() })}
            />
          }
        />
      )}
    </ListGroup>
  );
}
