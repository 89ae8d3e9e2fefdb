import * as Sentry from '@sentry/react-native';
import { omit, pick } from 'es-toolkit';

/** Keeps the error's type and stack trace, but not its message, which can quote the user's text. */
function removeUserContent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { app, os, device = {} } = event.contexts ?? {};
  return {
    ...pick(event, [
      'debug_meta',
      'dist',
      'environment',
      'event_id',
      'level',
      'platform',
      'release',
      'sdk',
      'timestamp',
      'type',
    ]),
    contexts: {
      app,
      os,
      device: pick(device, ['arch', 'family', 'manufacturer', 'model']),
    },
    exception: {
      values: event.exception?.values?.map(exception =>
        omit(exception, ['value']),
      ),
    },
  };
}

/** Without a `dsn`, nothing is reported. */
export function startCrashReporter(dsn: string | undefined): void {
  if (!dsn) {
    return;
  }
  Sentry.init({
    dsn,
    beforeSend: removeUserContent,
    // Native crashes bypass `beforeSend`, so the SDK must not collect this data at all.
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoBreadcrumbTracking: false,
    enableAutoPerformanceTracing: false,
    enableAutoSessionTracking: false,
    enableMemoryIntrospection: false,
    enableNetworkBreadcrumbs: false,
    maxBreadcrumbs: 0,
    sendClientReports: false,
    sendDefaultPii: false,
  });
}

export function reportError(error: unknown): void {
  Sentry.captureException(error);
}
