import { spawnSync } from 'node:child_process';
import { DEV_PROJECT, EXPO_CLI, expoEnvironment, WEB_EXPORT } from './expo-environment';

const { status } = spawnSync(
  process.execPath,
  [EXPO_CLI, 'export', '--platform', 'web', '--output-dir', WEB_EXPORT, ...process.argv.slice(2)],
  { cwd: DEV_PROJECT, env: expoEnvironment, stdio: 'inherit' },
);
process.exitCode = status ?? 1;
