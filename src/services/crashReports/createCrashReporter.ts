import { captureException, init } from '@sentry/react-native';
import type { CrashReporter } from './CrashReporter';
import { scrubEvent } from './scrubEvent';

/** Without `dsn` Sentry has no client, and captureException discards its argument. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    init({
      dsn,
      beforeSend: scrubEvent,
      // Native crash reports bypass beforeSend, so no breadcrumb may be recorded at all.
      maxBreadcrumbs: 0,
      enableAutoSessionTracking: false,
      sendDefaultPii: false,
    });
  }
  return { reportError: (error) => void captureException(error) };
}
