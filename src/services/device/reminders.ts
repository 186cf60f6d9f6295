import * as Notifications from 'expo-notifications';

import type { ReminderService, ReminderTime } from '../types';

const REMINDER_ID = 'morning-reminder';

// Without a handler, a reminder that is due while the app is open is discarded.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

export const reminders: ReminderService = {
  async getReminderTime() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    const reminder = requests.find((request) => request.identifier === REMINDER_ID);
    // The trigger's shape differs by platform, so the time is also stored in the payload.
    return (reminder?.content.data as ReminderTime | undefined) ?? null;
  },

  async scheduleReminder(time) {
    // Android shows the permission prompt only after a channel exists.
    await Notifications.setNotificationChannelAsync(REMINDER_ID, {
      name: 'Morning reminder',
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    if (!(await Notifications.requestPermissionsAsync()).granted) {
      return false;
    }
    await Notifications.scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content: {
        title: 'What to wear today',
        body: 'See outfits for today’s weather.',
        data: time,
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        channelId: REMINDER_ID,
        ...time,
      },
    });
    return true;
  },

  cancelReminder: () => Notifications.cancelScheduledNotificationAsync(REMINDER_ID),

  subscribeToReminderPress(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener(listener);
    return () => subscription.remove();
  },
};
