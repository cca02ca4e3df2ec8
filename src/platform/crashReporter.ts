import {captureException, init} from '@sentry/react-native';
import {redactBreadcrumb, redactEvent} from './crashReportRedaction';
import type {CrashReporter} from './platformServices';

export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) {
    return {reportError: error => console.error(error)};
  }

  init({
    dsn,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    beforeSend: redactEvent,
    beforeBreadcrumb: redactBreadcrumb,
    // Native crash reports bypass the two hooks above, so the native SDKs must not record these.
    enableAutoBreadcrumbTracking: false,
    enableNetworkBreadcrumbs: false,
    enableUserInteractionBreadcrumbs: false,
  });
  return {reportError: error => captureException(error)};
}
