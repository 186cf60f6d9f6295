import { useMutation, useQuery } from '@tanstack/react-query';

import { usePermissionPrompt } from '../hooks/usePermissionPrompt';
import { useServices } from '../services/ServicesContext';
import type { ReminderTime } from '../services/types';
import { showToast } from '../stores/toastStore';
import { queryClient } from './queryClient';

const REMINDER_KEY = ['reminder'];

/** Returns the time of the morning reminder and its setter. Null means that it is off. */
export function useReminderTime(): [ReminderTime | null, (time: ReminderTime | null) => void] {
  const { reminders } = useServices();
  const showPermissionPrompt = usePermissionPrompt();
  const { data: scheduledTime = null } = useQuery({
    queryKey: REMINDER_KEY,
    queryFn: () => reminders.getReminderTime(),
  });
  const update = useMutation({
    // One scope runs the updates in order; the iOS time wheel sends several in a row.
    scope: { id: 'reminder' },
    async mutationFn(time: ReminderTime | null) {
      if (!time) {
        await reminders.cancelReminder();
      } else if (!(await reminders.scheduleReminder(time))) {
        await showPermissionPrompt('notifications');
      }
    },
    onError: () => showToast('We couldn’t change your reminder. Please try again.'),
    onSettled: () => queryClient.invalidateQueries({ queryKey: REMINDER_KEY }),
  });
  return [update.isPending ? update.variables : scheduledTime, update.mutate];
}
