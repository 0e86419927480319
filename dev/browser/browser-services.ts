import { createNetwork } from '../../src/lib/device/network';
import type { DeviceServices, Network } from '../../src/lib/services';
import { systemClock } from '../../src/lib/system-clock';
import { browserPaperwork } from './browser-paperwork';
import { deviceSwitches } from './device-switches';

/** The API serves a web export itself. Only under Metro's dev server does it have another origin. */
export const DEV_SERVER_URL = (__DEV__ && process.env.EXPO_PUBLIC_SERVER_URL) || location.origin;

function addAirplaneSwitch(network: Network): Network {
  const isAirplaneMode = () => deviceSwitches.get().airplaneMode;
  return {
    fetch: (url, init) =>
      isAirplaneMode() ? Promise.reject(new TypeError('Airplane mode is on')) : network.fetch(url, init),
    onLinkChange(listener) {
      const unsubscribers = [
        network.onLinkChange((linked) => listener(linked && !isAirplaneMode())),
        deviceSwitches.subscribe(() => listener(navigator.onLine && !isAirplaneMode())),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}

/** Stands in for what a browser lacks: the keychain, Crashlytics, the device's settings, and printing by Expo. */
export const browserServices: DeviceServices = {
  defaultServerUrl: DEV_SERVER_URL,
  vault: {
    read: async (key) => localStorage.getItem(key),
    write: async (key, value) => localStorage.setItem(key, value),
    remove: async (key) => localStorage.removeItem(key),
  },
  crashes: {
    identify: (userId) => console.debug('Crash reports: user', userId),
    reportPostingError: (code) => console.debug('Crash reports: posting error', code),
    reportCrash: (error) => console.debug('Crash reports: crash', error.name),
  },
  network: addAirplaneSwitch(createNetwork()),
  clock: { ...systemClock, now: () => new Date(Date.now() + deviceSwitches.get().clockOffsetMs) },
  paperwork: browserPaperwork,
  openDeviceSettings: async () =>
    alert('On a phone this opens the settings. Here, allow the camera from the address bar.'),
};
