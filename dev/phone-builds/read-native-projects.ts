import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

interface AutolinkingResults {
  resolve: { modules: { projects: { sourceDir: string }[] }[] };
  'react-native-config': {
    dependencies: Record<
      string,
      { platforms: { android: { sourceDir: string }; ios: { scriptPhases: { name: string }[] } } }
    >;
  };
}

function runAutolinking<Command extends keyof AutolinkingResults>(
  projectDirectory: string,
  command: Command,
  platform: 'android' | 'ios',
): AutolinkingResults[Command] {
  const args = [require.resolve('expo/bin/autolinking'), command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync(process.execPath, args, { cwd: projectDirectory, encoding: 'utf8' }));
}

const readText = (...pathSegments: string[]) => readFileSync(path.join(...pathSegments), 'utf8');

function listLibraryManifestPaths(projectDirectory: string): string[] {
  const { modules } = runAutolinking(projectDirectory, 'resolve', 'android');
  const { dependencies } = runAutolinking(projectDirectory, 'react-native-config', 'android');
  return [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ]
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(existsSync);
}

/** Merges as Gradle does. The manifests of Maven dependencies are not available without a build. */
function mergePermissions(manifests: AndroidConfig.Manifest.AndroidManifest[]): string[] {
  const declarations = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []).map(({ $ }) => $);
  const names = new Set(declarations.map((attributes) => attributes['android:name']));
  for (const attributes of declarations) {
    if (attributes['tools:node'] === 'remove') names.delete(attributes['android:name']);
  }
  return [...names].map((name) => name.replace('android.permission.', '')).sort();
}

export async function readAndroidProject(projectDirectory: string) {
  const manifest = await readAndroidManifestAsync(
    path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
  );
  const libraryManifests = await Promise.all(
    listLibraryManifestPaths(projectDirectory)
      .filter((manifestPath) => readText(manifestPath).includes('<uses-permission'))
      .map(readAndroidManifestAsync),
  );
  const application = getMainApplicationOrThrow(manifest).$;
  const activity = getMainActivityOrThrow(manifest).$;
  const buildScript = readText(projectDirectory, 'android/app/build.gradle');
  return {
    version: /versionName "(.*)"/.exec(buildScript)?.[1],
    permissions: mergePermissions([manifest, ...libraryManifests]),
    allowBackup: application['android:allowBackup'],
    dataExtractionRules: application['android:dataExtractionRules'],
    usesCleartextTraffic: application['android:usesCleartextTraffic'],
    isMinified: readText(projectDirectory, 'android/gradle.properties').includes('enableMinifyInReleaseBuilds=true'),
    handlesNavigationChange: activity['android:configChanges']?.includes('navigation'),
    screenOrientation: activity['android:screenOrientation'],
    hasFirebase: buildScript.includes('com.google.firebase.crashlytics'),
  };
}

export function readIosProject(projectDirectory: string) {
  const infoPlist = readText(projectDirectory, 'ios/Dockbeam/Info.plist');
  const appDelegate = readText(projectDirectory, 'ios/Dockbeam/AppDelegate.swift');
  const { dependencies } = runAutolinking(projectDirectory, 'react-native-config', 'ios');
  return {
    version: /CFBundleShortVersionString<\/key>\s*<string>(.*?)</.exec(infoPlist)?.[1],
    permissions: infoPlist.match(/\w+UsageDescription|UIBackgroundModes/g),
    allowsArbitraryLoads: /NSAllowsArbitraryLoads<\/key>\s*<true/.test(infoPlist),
    excludesDatabaseFromBackup: appDelegate.includes('isExcludedFromBackup = true'),
    scriptPhases: Object.values(dependencies).flatMap(({ platforms }) =>
      platforms.ios.scriptPhases.map(({ name }) => name),
    ),
    hasFirebase: appDelegate.includes('FirebaseApp.configure()'),
  };
}
