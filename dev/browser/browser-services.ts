import { createNetwork } from '../../src/lib/device/network';
import type { DeviceServices, Network } from '../../src/lib/services';
import { systemClock } from '../../src/lib/system-clock';
import { browserPaperwork } from './browser-paperwork';
import { deviceSwitches } from './device-switches';

function withAirplaneSwitch(network: Network): Network {
  const grounded = () => deviceSwitches.get().airplaneMode;
  return {
    fetch: (url, init) =>
      grounded() ? Promise.reject(new TypeError('Airplane mode is on')) : network.fetch(url, init),
    onLinkChange(listener) {
      const stops = [
        network.onLinkChange((linked) => listener(linked && !grounded())),
        deviceSwitches.subscribe(() => listener(navigator.onLine && !grounded())),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}

/** Stands in for what a browser lacks: the keychain, Crashlytics, the device's settings, and printing by Expo. */
export const browserServices: DeviceServices = {
  // An export is served by the API itself. Only the dev server names another address.
  defaultServerUrl: (__DEV__ && process.env.EXPO_PUBLIC_SERVER_URL) || location.origin,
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
  network: withAirplaneSwitch(createNetwork()),
  clock: { ...systemClock, now: () => new Date(Date.now() + deviceSwitches.get().clockOffsetMs) },
  paperwork: browserPaperwork,
  openDeviceSettings: async () =>
    alert('On a phone this opens the settings. Here, allow the camera from the address bar.'),
};
