import { act, cleanupAsync, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native/pure';
import { createElement } from 'react';
import { AppRegistry, DeviceEventEmitter } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { OPERATOR } from '../../../dev/sample/accounts';
import { buildLabel } from '../../../e2e/support/labels';
import { EXPIRY_DATE, GTINS, TODAY } from '../../../e2e/support/warehouse';
import * as handheldModule from '../../../src/lib/handheld/open-handheld';
import * as startAppModule from '../../../src/start-app';
import { systemClock } from '../../../src/lib/system-clock';
import { device, resetDevice, testHost } from './device';

export const RECEIPT_LABEL = buildLabel({ gtin: GTINS.A, lotNo: 'L4711', expiryDate: EXPIRY_DATE, count: 10 });

/** Redux Toolkit prints this when one of its development checks takes more than 32 ms. */
const SLOW_MACHINE_WARNING = /InvariantMiddleware took/;

const consoleError = jest.spyOn(console, 'error').mockImplementation();
const consoleWarn = jest.spyOn(console, 'warn').mockImplementation();
// NativeWind reports with console.log that a changed class remounted a component.
const consoleLog = jest.spyOn(console, 'log').mockImplementation();
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
const startApp = jest.spyOn(startAppModule, 'startApp');
export const openHandheld = jest.spyOn(handheldModule, 'openHandheld');

const clockOffsetMs = new Date(`${TODAY}T09:00`).getTime() - Date.now();
jest.spyOn(systemClock, 'now').mockImplementation(() => new Date(Date.now() + clockOffsetMs));

configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => {
  // SQLite and the server answer at any time, so not every update can be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  setupAllComponents();
  registerCSS(testHost.css, { inlineRem: 16 });
});

afterEach(async () => {
  await terminateApp();
  resetDevice();
  await testHost.stack.controls.reset();
  const consoleOutput = [consoleError, consoleWarn, consoleLog].flatMap((spy) => spy.mock.calls.splice(0));
  expect(consoleOutput.filter(([message]) => !SLOW_MACHINE_WARNING.test(message))).toEqual([]);
});

/** Starts the app as a new process would. The first call in a test file evaluates index.ts. */
export async function launchApp({ serverUrl = testHost.stack.url } = {}) {
  process.env.EXPO_PUBLIC_SERVER_URL = serverUrl;
  const [entryArguments] = startApp.mock.calls;
  if (entryArguments) startAppModule.startApp(...entryArguments);
  else jest.requireActual('../../../index');
  await mountRootComponent();
}

/** Android does this when it recreates the activity without restarting the process. */
export async function remountApp() {
  await cleanupAsync();
  await mountRootComponent();
}

async function mountRootComponent() {
  const [, getRootComponent] = registerComponent.mock.calls.findLast(([appKey]) => appKey === 'main');
  render(createElement(getRootComponent()));
  // The first render loads the screens, which can take longer than a query's timeout.
  await waitFor(() => screen.getByTestId('scan-input'), { timeout: 120_000 });
}

/** Keeps the database and the secure store. */
export async function terminateApp() {
  await cleanupAsync();
  for (const { value: handheld } of openHandheld.mock.results.splice(0)) await (await handheld).close();
}

export const findButton = (name: string | RegExp) => screen.findByRole('button', { name, disabled: false });
export const findHeading = (name: string | RegExp) => screen.findByRole('heading', { name });

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await findButton(name));
}

export async function openTab(name: 'Tasks' | 'Queue' | 'Settings') {
  fireEvent.press(await screen.findByRole('tab', { name: new RegExp(`^${name}`) }));
}

/** Delivers `text` as Zebra's DataWedge does: one string that ends with a line feed. */
export function scanBarcode(text: string) {
  fireEvent.changeText(screen.getByTestId('scan-input', { includeHiddenElements: true }), `${text}\n`);
}

export function pressAndroidBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

export function setConnected(isConnected: boolean) {
  device.isConnected = isConnected;
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: isConnected ? 'wifi' : 'none', isConnected });
}

/** Signs in and waits until the location's documents are on the device. */
export async function signIn({ email, password } = OPERATOR) {
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressButton('Sign in');
  await findButton('Receive, 1 open');
}

/** From Tasks to Line Steps, with the bin scanned. */
export async function openReceipt() {
  await pressButton(/^Receive, /);
  await findButton(/^PO-1/);
  scanBarcode('PO-1');
  await findHeading('Scan bin');
  scanBarcode('DOCK');
  await findHeading('Scan item');
}

/** From Tasks to Queue, with all of PO-1 received. */
export async function postReceipt() {
  await openReceipt();
  scanBarcode(RECEIPT_LABEL);
  await pressButton('Post');
  await findHeading('Receive');
  await pressButton('Back');
  await openTab('Queue');
}
