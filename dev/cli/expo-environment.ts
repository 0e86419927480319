import path from 'node:path';

/** dev/ is an Expo project of its own, so Expo runs with it as the working folder. */
export const DEV_PROJECT = path.join(__dirname, '..');
export const WEB_EXPORT = path.join(DEV_PROJECT, 'dist');
export const EXPO_CLI = require.resolve('expo/bin/cli');

/** Keeps Expo from reaching for the internet, a browser or a terminal menu. */
export const expoEnvironment = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_DEPENDENCY_VALIDATION: '1',
  BROWSER: 'none',
};
