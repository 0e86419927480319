import '@expo/metro-runtime';
import { startApp } from '../src/start-app';
import { browserServices } from './browser/browser-services';
import { DevFrame } from './panel/dev-frame';

startApp(browserServices, DevFrame);
