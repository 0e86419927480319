import '@expo/metro-runtime';
import { startApp } from '../src/start-app';
import { configureBarcodeDecoder } from './browser/barcode-decoder';
import { browserServices } from './browser/browser-services';
import { applyPendingReset } from './browser/device-reset';
import { ignoreNativeDriverWarning } from './browser/native-driver-warning';
import { DevFrame } from './panel/dev-frame';

configureBarcodeDecoder();
ignoreNativeDriverWarning();
void applyPendingReset().finally(() => startApp(browserServices, DevFrame));
