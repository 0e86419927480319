import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '../services';
import { withoutMessage } from './without-message';

export function createCrashReporter(): CrashReporter {
  // A build made without the Firebase service files has no Firebase app, and reports nothing.
  if (getApps().length === 0) return { identify() {}, reportPostingError() {}, reportCrash() {} };

  const crashlytics = getCrashlytics();
  // Crashlytics has just installed its handler for uncaught errors, which would send their text.
  const report = ErrorUtils.getGlobalHandler();
  if (!__DEV__) ErrorUtils.setGlobalHandler((error, fatal) => report(withoutMessage(error), fatal));

  return {
    identify: (userId) => void setUserId(crashlytics, userId ?? ''),
    reportPostingError: (code) => recordError(crashlytics, new Error(code), 'PostingError'),
    reportCrash: (error) => recordError(crashlytics, withoutMessage(error)),
  };
}
