import { Image } from 'expo-image';

import { clearWeatherCache } from '../queries/weather';
import type { Services } from '../services/types';
import { clearClosetData } from './closetLifecycle';
import { clearImportData } from './importLifecycle';
import { clearSuggestions } from './suggestionStore';

/** Removes everything that the device holds for `userId`. One failure does not stop the rest. */
export async function clearUserData(userId: string, services: Services): Promise<void> {
  const results = await Promise.allSettled([
    clearClosetData(userId, services.files),
    clearImportData(userId, services.files),
    clearWeatherCache(userId),
    clearSuggestions(userId),
    services.reminders.cancelReminder(),
    Image.clearDiskCache(),
    Image.clearMemoryCache(),
  ]);
  for (const result of results) {
    if (result.status === 'rejected') {
      services.crashReports.reportError(result.reason);
    }
  }
}
