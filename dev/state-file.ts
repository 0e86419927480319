import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';

/** Undefined if `stateFile` is not given or does not exist. */
export const readStateFile = <State>(stateFile: string | undefined): State | undefined =>
  stateFile && existsSync(stateFile) ? deserialize(readFileSync(stateFile)) : undefined;

/** Synchronous, so that no response is sent before its data is on disk. The rename makes the write atomic. */
export function writeStateFile(stateFile: string | undefined, state: unknown): void {
  if (!stateFile) return;
  const temporaryFile = `${stateFile}.tmp`;
  mkdirSync(path.dirname(stateFile), { recursive: true });
  writeFileSync(temporaryFile, serialize(state));
  renameSync(temporaryFile, stateFile);
}
