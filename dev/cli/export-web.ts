import { spawnSync } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { DEV_PROJECT, EXPO_CLI, expoEnvironment, WEB_EXPORT } from './expo-environment';

// Metro's default is a single worker on two cores.
const workerCount = String(availableParallelism());

const { status } = spawnSync(
  process.execPath,
  [
    EXPO_CLI,
    'export',
    '--platform',
    'web',
    '--output-dir',
    WEB_EXPORT,
    '--max-workers',
    workerCount,
    ...process.argv.slice(2),
  ],
  { cwd: DEV_PROJECT, env: expoEnvironment, stdio: 'inherit' },
);
process.exitCode = status ?? 1;
