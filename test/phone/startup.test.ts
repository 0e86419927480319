import { fireEvent, screen } from '@testing-library/react-native/pure';
import { colors, fonts } from '../../src/theme/tokens';
import { findButton, findHeading, launchApp, openHandheld, pressButton, remountApp } from './support/app-driver';
import { device, readAllRows, testHost } from './support/device';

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

test('a typed server address leads to the sign-in form', async () => {
  await pressButton('Type the address');
  fireEvent.changeText(await screen.findByLabelText('Server address'), testHost.stack.url);
  await pressButton('Continue');
  await pressButton('Use this server');

  expect(await findButton('Sign in')).toBeVisible();
});

test('NativeWind applies the theme to native views', () => {
  expect(screen.getByText('Connect this handheld')).toHaveStyle({
    color: colors['on-surface'].toLowerCase(),
    fontFamily: fonts.semibold,
    fontSize: 20,
  });
});

test('remounting the root does not start a second outbox', async () => {
  await remountApp();

  expect(openHandheld.mock.results).toHaveLength(1);
});
