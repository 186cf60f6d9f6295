import * as Sentry from '@sentry/react-native';

import type { CrashReportService } from '../types';

/** Starts Sentry if `dsn` is set. Without it, `reportError` sends nothing. */
export function startCrashReports(dsn: string | undefined): CrashReportService {
  if (dsn) {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      // Breadcrumbs would record request URLs, which contain coordinates and media signatures.
      maxBreadcrumbs: 0,
      beforeSend: (event) => ({ ...event, user: undefined, request: undefined }),
    });
  }
  return { reportError: (error) => void Sentry.captureException(error) };
}
