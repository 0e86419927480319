import { openSettings } from 'expo-linking';
import { createCrashReporter } from './src/lib/device/crashlytics';
import { createNetwork } from './src/lib/device/network';
import { paperwork } from './src/lib/device/paperwork';
import { secureVault } from './src/lib/device/secure-vault';
import { systemClock } from './src/lib/system-clock';
import { startApp } from './src/start-app';

startApp({
  defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL || null,
  vault: secureVault,
  crashes: createCrashReporter(),
  network: createNetwork(),
  clock: systemClock,
  paperwork,
  openDeviceSettings: openSettings,
});
