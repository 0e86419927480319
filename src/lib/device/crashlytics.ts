import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '../services';
import { withoutMessage } from './without-message';

export function createCrashReporter(): CrashReporter {
  // A build made without the Firebase service files has no Firebase app, and reports nothing.
  if (getApps().length === 0) return { identify() {}, reportPostingError() {}, reportCrash() {} };

  const crashlytics = getCrashlytics();
  // Crashlytics has just installed its handler for uncaught errors, which would send their text.
  if (crashlytics.isCrashlyticsCollectionEnabled) {
    const reportError = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => reportError(withoutMessage(error), isFatal));
  }

  return {
    identify: (userId) => void setUserId(crashlytics, userId ?? ''),
    reportPostingError: (code) => recordError(crashlytics, new Error(code), 'PostingError'),
    reportCrash: (error) => recordError(crashlytics, withoutMessage(error)),
  };
}
