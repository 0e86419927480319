import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** The CAMERA permission implies these, which would exclude handhelds that have only a scan engine. */
const OPTIONAL_FEATURES = ['android.hardware.camera', 'android.hardware.camera.autofocus'];

/** Adapts the Android manifest to rugged handhelds and Bluetooth scanners. */
const withHandheldHardware: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const { modResults } = manifestConfig;
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modResults).$;

    // A scanner that connects or sleeps changes the `navigation` configuration, which would recreate the activity.
    const handledChanges = new Set(activity['android:configChanges']?.split('|')).add('navigation');
    activity['android:configChanges'] = [...handledChanges].join('|');
    // Keeps the device's natural orientation, so that tilting it to aim does not rotate the screen.
    activity['android:screenOrientation'] = 'nosensor';

    modResults.manifest['uses-feature'] = OPTIONAL_FEATURES.map((name) => ({
      $: { 'android:name': name, 'android:required': 'false' },
    }));
    return manifestConfig;
  });

export default withHandheldHardware;
