import '@expo/metro-runtime';
import { startApp } from '../src/start-app';
import { configureBarcodeDecoder } from './browser/barcode-decoder';
import { startBenchmarkFloor } from './browser/benchmark-floor';
import { browserServices } from './browser/browser-services';
import { applyPendingReset } from './browser/device-reset';
import { DevFrame } from './panel/dev-frame';

configureBarcodeDecoder();
if (location.pathname === '/benchmark-floor') void startBenchmarkFloor();
else void applyPendingReset().finally(() => startApp(browserServices, DevFrame));
