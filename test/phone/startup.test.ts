import { screen } from '@testing-library/react-native/pure';
import { colors, fonts } from '../../src/theme/tokens';
import { findHeading, launchApp } from './support/app-driver';
import { device, readAllRows } from './support/device';

// A build with no settings: no server address and no Firebase service files.
beforeEach(async () => {
  device.hasFirebase = false;
  await launchApp({ serverUrl: '' });
  await findHeading('Connect this handheld');
});

test('the app starts without Firebase and never calls Crashlytics', () => {
  expect(device.crashlyticsCalls).toEqual([]);
});

test('a new installation stores only its device id', async () => {
  expect(await readAllRows()).toMatchObject([{ key: 'deviceId' }]);
  expect(device.secureStore.size).toBe(0);
});

test('NativeWind applies the theme to native views', () => {
  expect(screen.getByText('Connect this handheld')).toHaveStyle({
    color: colors['on-surface'].toLowerCase(),
    fontFamily: fonts.semibold,
    fontSize: 20,
  });
});
