import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { version } from '../../package.json';
import { readAndroidProject, readIosProject } from './read-native-projects';
import { APP_PROJECT, runExpo } from './run-expo';

const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'package.json', 'plugins', 'react-native.config.js', 'src'];

const EXPECTED_ANDROID = {
  version,
  permissions: ['ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE', 'CAMERA', 'INTERNET', 'MODIFY_AUDIO_SETTINGS', 'VIBRATE'],
  allowBackup: 'false',
  dataExtractionRules: '@xml/secure_store_data_extraction_rules',
  usesCleartextTraffic: 'false',
  isMinified: true,
  handlesNavigationChange: true,
  screenOrientation: 'nosensor',
};

const EXPECTED_IOS = {
  version,
  permissions: ['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription'],
  allowsArbitraryLoads: false,
  excludesDatabaseFromBackup: true,
  scriptPhases: ['[RNFB] Core Configuration'],
};

/** Runs `expo prebuild` on a temporary copy of the app's configuration and checks the generated projects. */
export async function checkNativeProjects({ hasFirebase }: { hasFirebase: boolean }): Promise<void> {
  const directory = mkdtempSync(path.join(tmpdir(), 'dockbeam-prebuild-'));
  try {
    for (const input of PREBUILD_INPUTS) {
      cpSync(path.join(APP_PROJECT, input), path.join(directory, input), { recursive: true });
    }
    symlinkSync(path.join(APP_PROJECT, 'node_modules'), path.join(directory, 'node_modules'), 'junction');
    writeFileSync(path.join(directory, 'firebase-android.json'), '{}');
    writeFileSync(path.join(directory, 'firebase-ios.plist'), '<plist version="1.0"><dict/></plist>');

    runExpo(directory, ['prebuild', '--no-install'], {
      GOOGLE_SERVICES_JSON: hasFirebase ? './firebase-android.json' : '',
      GOOGLE_SERVICE_INFO_PLIST: hasFirebase ? './firebase-ios.plist' : '',
    });

    assert.deepEqual(
      { android: await readAndroidProject(directory), ios: readIosProject(directory) },
      { android: { ...EXPECTED_ANDROID, hasFirebase }, ios: { ...EXPECTED_IOS, hasFirebase } },
    );
    console.log(`ok: Android and iOS projects ${hasFirebase ? 'with' : 'without'} Firebase service files`);
  } finally {
    rmSync(directory, { recursive: true });
  }
}
