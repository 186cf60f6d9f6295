import type { Services } from '../types';
import { startCrashReports } from './crashReports';
import { DateTimeInput } from './DateTimeInput';
import { dialogs } from './dialogs';
import { files } from './files';
import { haptics } from './haptics';
import { location } from './location';
import { network } from './network';
import { photos } from './photos';
import { reminders } from './reminders';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';

export function createDeviceServices(sentryDsn?: string): Services {
  return {
    secureStorage,
    network,
    files,
    photos,
    location,
    dialogs,
    sharing,
    reminders,
    haptics,
    crashReports: startCrashReports(sentryDsn),
    DateTimeInput,
  };
}
