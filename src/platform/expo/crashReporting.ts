import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';

import type { CrashReportingService } from '@/platform/DeviceServices';
import { BREADCRUMB_CATEGORY, isAppBreadcrumb, scrubEvent } from '@/platform/expo/scrubEvent';

/** Without `dsn` Sentry is not started, and it discards whatever is reported. */
export function startCrashReporting(dsn: string | undefined): CrashReportingService {
  if (dsn) {
    Sentry.init({
      dsn,
      release: `daymark@${Constants.expoConfig?.version}`,
      // Native events would bypass `beforeSend`, and be stored while Sentry is unreachable.
      enableNative: false,
      enableAutoSessionTracking: false,
      sendClientReports: false,
      beforeBreadcrumb: (breadcrumb) => (isAppBreadcrumb(breadcrumb) ? breadcrumb : null),
      beforeSend: scrubEvent,
    });
  }

  return {
    reportError(error) {
      if (__DEV__) console.error(error);
      Sentry.captureException(error);
    },
    addBreadcrumb: (message) => Sentry.addBreadcrumb({ category: BREADCRUMB_CATEGORY, message }),
  };
}
