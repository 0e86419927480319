import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const SWIFT_SOURCE = `    var databaseDirectory = URL.documentsDirectory.appendingPathComponent("SQLite", isDirectory: true)
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
    try? databaseDirectory.setResourceValues(resourceValues)`;

/**
 * Excludes expo-sqlite's directory from iOS backups, which would copy the device id and the outbox to another device.
 * iOS has no Info.plist key for this, and Expo no API.
 */
const withDatabaseBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (delegateConfig) => {
    delegateConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'dockbeam-database-backup-exclusion',
      src: delegateConfig.modResults.contents,
      newSrc: SWIFT_SOURCE,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return delegateConfig;
  });

export default withDatabaseBackupExclusion;
