import type {
  DialogService,
  HapticService,
  NetworkService,
  ReminderService,
  SecureStorageService,
  Services,
} from '../../src/services/types';
import { FakeDateTimeInput } from './FakeDateTimeInput';
import { createFakeFiles } from './fakeFiles';
import { fakeSharing } from './fakeSharing';

const REMINDER_KEY = 'dev.reminder';

const fakeSecureStorage: SecureStorageService = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  deleteItem: async (key) => localStorage.removeItem(key),
};

const fakeNetwork: NetworkService = {
  subscribe(listener) {
    const controller = new AbortController();
    const notifyListener = (): void => listener(navigator.onLine);
    window.addEventListener('online', notifyListener, controller);
    window.addEventListener('offline', notifyListener, controller);
    notifyListener();
    return () => controller.abort();
  },
};

const fakeDialogs: DialogService = {
  requestConfirmation: async ({ title, message }) =>
    window.confirm([title, message].filter(Boolean).join('\n')),
  openSystemSettings: async () => window.alert('On a phone, this opens the system settings.'),
};

const fakeReminders: ReminderService = {
  getReminderTime: async () => JSON.parse(localStorage.getItem(REMINDER_KEY) ?? 'null'),
  async scheduleReminder(time) {
    localStorage.setItem(REMINDER_KEY, JSON.stringify(time));
    return true;
  },
  cancelReminder: async () => localStorage.removeItem(REMINDER_KEY),
  subscribeToReminderPress(listener) {
    window.addEventListener('reminderpress', listener);
    return () => window.removeEventListener('reminderpress', listener);
  },
};

const fakeHaptics: HapticService = { playSelection: () => {}, playSuccess: () => {} };

/** Replaces each of `deviceServices` that does not work in a browser. */
export async function createBrowserServices(deviceServices: Services): Promise<Services> {
  return {
    ...deviceServices,
    secureStorage: fakeSecureStorage,
    network: fakeNetwork,
    files: await createFakeFiles(),
    dialogs: fakeDialogs,
    sharing: fakeSharing,
    reminders: fakeReminders,
    haptics: fakeHaptics,
    DateTimeInput: FakeDateTimeInput,
  };
}
