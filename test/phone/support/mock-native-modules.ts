// Mocks native code only. The JavaScript of NetInfo, Firebase and the secure store is the real one.
import { NativeModules } from 'react-native';
import { device, device as mockDevice, testHost } from './device';

jest.mock('../../../global.css', () => ({}));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { scheme: 'dockbeam' }, executionEnvironment: 'bare' },
}));

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => ({
    execAsync: mockDevice.sql.exec,
    prepareAsync: async (sql) => ({ executeAsync: (params) => mockDevice.sql.run(sql, params) }),
    getAllAsync: mockDevice.sql.all,
  }),
}));

jest.mock('expo-audio', () => {
  const player = { seekTo: async () => {}, play() {} };
  return { setAudioModeAsync: async () => {}, useAudioPlayer: () => player };
});

globalThis.expo.modules.ExpoSecureStore = {
  getValueWithKeyAsync: async (key) => device.secureStore.get(key) ?? null,
  setValueWithKeyAsync: async (value, key) => void device.secureStore.set(key, value),
  deleteValueWithKeyAsync: async (key) => void device.secureStore.delete(key),
};

Object.assign(NativeModules.RNCNetInfo, {
  configure() {},
  getCurrentState: async () => ({ type: 'wifi', isConnected: device.isConnected }),
});

NativeModules.NativeRNFBTurboApp = {
  addListener() {},
  removeListeners() {},
  getConstants: () => ({
    NATIVE_FIREBASE_APPS: device.hasFirebase ? [{ appConfig: { name: '[DEFAULT]' }, options: {} }] : [],
  }),
};

NativeModules.NativeRNFBTurboCrashlytics = {
  isCrashlyticsCollectionEnabled: true,
  isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
  isErrorGenerationOnJSCrashEnabled: true,
  ...Object.fromEntries(
    ['setUserId', 'setAttribute', 'logPromise', 'recordErrorPromise'].map((method) => [
      method,
      async (...args) => void device.crashlyticsCalls.push({ method, args }),
    ]),
  ),
};

// A warehouse network that reaches the server and nothing else.
globalThis.fetch = async (url, init) => {
  device.requestedUrls.push(String(url));
  const isReachable = device.isConnected && String(url).startsWith(`${testHost.stack.url}/`);
  if (!isReachable) throw new TypeError('Network request failed');
  return testHost.fetch(url, init);
};
