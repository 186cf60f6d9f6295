import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';

import { queryClient } from '../../queries/queryClient';
import type { DateTimeInputProps, ReminderTime } from '../../services/types';
import { createQueryWrapper } from '../../testing/queryWrapper';
import { ReminderSettings } from './ReminderSettings';

function renderSettings({ time = null as ReminderTime | null, isPermitted = true }) {
  const device = { time };
  const openSystemSettings = jest.fn();
  const services = {
    reminders: {
      getReminderTime: async () => device.time,
      scheduleReminder: async (nextTime: ReminderTime) => {
        device.time = isPermitted ? nextTime : null;
        return isPermitted;
      },
      cancelReminder: async () => (device.time = null),
    },
    dialogs: { requestConfirmation: async () => true, openSystemSettings },
    DateTimeInput: (props: DateTimeInputProps) => (
      <View accessibilityLabel={props.label} {...props} />
    ),
  };
  render(<ReminderSettings />, { wrapper: createQueryWrapper(services) });
  return { device, openSystemSettings };
}

beforeEach(() => {
  jest.useFakeTimers();
  queryClient.clear();
});

it('reschedules the reminder at the chosen time', async () => {
  const { device } = renderSettings({ time: { hour: 7, minute: 30 } });

  fireEvent(await screen.findByLabelText('Reminder time'), 'change', new Date(2000, 0, 1, 6, 45));

  await waitFor(() => expect(device.time).toEqual({ hour: 6, minute: 45 }));
});

it('cancels the reminder when it is switched off', async () => {
  const { device } = renderSettings({ time: { hour: 7, minute: 30 } });
  await screen.findByLabelText('Reminder time');

  fireEvent(screen.getByLabelText('Morning reminder'), 'valueChange', false);

  await waitFor(() => expect(device.time).toBeNull());
});

it('offers the system settings and stays off when notifications are denied', async () => {
  const { openSystemSettings } = renderSettings({ isPermitted: false });

  fireEvent(screen.getByLabelText('Morning reminder'), 'valueChange', true);

  await waitFor(() => expect(openSystemSettings).toHaveBeenCalled());
  await waitFor(() => expect(screen.queryByLabelText('Reminder time')).toBeNull());
});
