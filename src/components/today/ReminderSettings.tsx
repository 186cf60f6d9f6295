import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { usePermissionPrompt } from '../../hooks/usePermissionPrompt';
import { useServices } from '../../services/ServicesContext';
import type { ReminderTime } from '../../services/types';
import { showToast } from '../../stores/toastStore';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { SwitchRow } from '../common/SwitchRow';

const DEFAULT_TIME: ReminderTime = { hour: 7, minute: 30 };
const REMINDER_QUERY_KEY = ['reminder'];

export function ReminderSettings(): ReactElement {
  const { reminders, DateTimeInput } = useServices();
  const queryClient = useQueryClient();
  const showPermissionPrompt = usePermissionPrompt();

  const { data: scheduledTime } = useQuery({
    queryKey: REMINDER_QUERY_KEY,
    queryFn: () => reminders.getReminderTime(),
  });
  const { mutate: setTime, ...update } = useMutation({
    // One scope runs the updates in order; the iOS time wheel sends several in a row.
    scope: { id: 'reminder' },
    mutationFn: async (nextTime: ReminderTime | null) => {
      if (!nextTime) {
        await reminders.cancelReminder();
      } else if (!(await reminders.scheduleReminder(nextTime))) {
        await showPermissionPrompt('notifications');
      }
    },
    onError: () => showToast('We couldn’t change your reminder. Please try again.'),
    onSettled: () => queryClient.invalidateQueries({ queryKey: REMINDER_QUERY_KEY }),
  });
  const time = update.isPending ? update.variables : scheduledTime;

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
