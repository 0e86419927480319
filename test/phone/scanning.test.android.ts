import { GS } from '@dockbeam/core/barcode/barcode';
import { act, screen } from '@testing-library/react-native/pure';
import { AppState, DeviceEventEmitter, Keyboard, TextInput } from 'react-native';
import { GTINS } from '../../e2e/support/warehouse';
import { findButton, launchApp, openReceipt, pressAndroidBack, pressButton, signIn } from './support/app-driver';

let mockIsCameraGranted = true;

jest.mock('expo-camera', () => {
  const getPermission = async () => ({ granted: mockIsCameraGranted });
  return {
    CameraView: 'CameraView',
    useCameraPermissions: jest
      .requireActual('expo-modules-core')
      .createPermissionHook({ getMethod: getPermission, requestMethod: getPermission }),
  };
});

const getCameraView = () => screen.UNSAFE_getByType('CameraView');
const findTorchSwitch = () => screen.findByRole('switch', { name: 'Torch' });

async function openCamera() {
  await pressButton('Scan with camera');
  await findTorchSwitch();
}

function resumeApp() {
  const listeners = AppState.addEventListener.mock.calls.filter(([eventName]) => eventName === 'change');
  act(() => listeners.forEach(([, listener]) => listener('active')));
}

beforeEach(async () => {
  mockIsCameraGranted = true;
  AppState.addEventListener.mockClear();
  await launchApp();
  await signIn();
  await openReceipt();
});

test('the scan input is uncontrolled, keeps its focus on Enter and opens no soft keyboard', () => {
  const { props } = screen.getByTestId('scan-input');
  expect(props).not.toHaveProperty('value');
  expect(props).toMatchObject({ submitBehavior: 'submit', showSoftInputOnFocus: false, autoCorrect: false });
});

test.each([
  ['the app resumes', resumeApp],
  ['the soft keyboard has closed', () => act(() => DeviceEventEmitter.emit('keyboardDidHide'))],
])('the scan input is focused again when %s', (_, emitEvent) => {
  const { focus } = TextInput.prototype;
  focus.mockClear();
  emitEvent();
  expect(focus.mock.contexts.map(({ props }) => props.testID)).toEqual(['scan-input']);
});

test('opening the camera closes the soft keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await openCamera();
  expect(dismissKeyboard).toHaveBeenCalled();
});

test('a camera scan uses the raw value, because the display value lacks GS', async () => {
  const text = `01${GTINS.A}10L7${GS}17270630`;
  await openCamera();
  getCameraView().props.onBarcodeScanned({ type: 'code128', raw: `]C1${text}`, data: text.replace(GS, '') });
  expect(await findButton('Lot L7, change')).toBeVisible();
});

test('back closes the camera and stays on the screen', async () => {
  await openCamera();
  pressAndroidBack();
  expect(screen.UNSAFE_queryByType('CameraView')).toBeNull();
  expect(screen.getByText('Scan item')).toBeVisible();
});

test('a camera that fails to start can be tried again', async () => {
  await openCamera();
  act(() => getCameraView().props.onMountError({ message: 'Camera is in use' }));
  await pressButton('Try again');
  expect(await findTorchSwitch()).toBeVisible();
});

test('a blocked camera starts once the user has allowed it in the device settings', async () => {
  mockIsCameraGranted = false;
  await pressButton('Scan with camera');
  await findButton('Open settings');

  mockIsCameraGranted = true;
  resumeApp();
  expect(await findTorchSwitch()).toBeVisible();
});
