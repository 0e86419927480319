import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { EXPO_CLI, expoEnvironment } from '../cli/expo-environment';

export const APP_PROJECT = path.join(__dirname, '../..');

/** Throws with Expo's error output if the command fails. */
export function runExpo(projectDirectory: string, args: string[], variables: Record<string, string> = {}): void {
  execFileSync(process.execPath, [EXPO_CLI, ...args], {
    cwd: projectDirectory,
    env: { ...expoEnvironment, ...variables },
    stdio: 'pipe',
  });
}
