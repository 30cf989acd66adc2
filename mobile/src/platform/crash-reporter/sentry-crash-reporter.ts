import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from './crash-reporter';

/**
 * Keeps the error types, stack traces and device model. Messages are removed, because a failed
 * query or request quotes its parameters, which can be a note, an email address or a token.
 */
function removeUserData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { app, device, os } = event.contexts ?? {};
  return {
    ...event,
    message: undefined,
    user: undefined,
    request: undefined,
    extra: undefined,
    breadcrumbs: undefined,
    contexts: {
      os,
      app: { app_version: app?.app_version, app_build: app?.app_build },
      device: { manufacturer: device?.manufacturer, model: device?.model },
    },
    exception: {
      values: event.exception?.values?.map(({ type, stacktrace, mechanism }) => ({
        type,
        stacktrace,
        mechanism,
      })),
    },
  };
}

/** Without `dsn` Sentry is never started, and errors are discarded. */
export function createSentryCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { reportError: () => {} };

  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs record console output, request URLs and touched labels. The limit also applies
    // to the native SDKs, whose reports do not pass through `beforeSend`.
    maxBreadcrumbs: 0,
    // Both would send requests when nothing has crashed.
    enableAutoSessionTracking: false,
    sendClientReports: false,
    beforeSend: removeUserData,
  });

  return { reportError: (error) => void Sentry.captureException(error) };
}
