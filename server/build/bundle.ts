import { cpSync } from 'node:fs';
import path from 'node:path';
import { version as argon2Version } from '@node-rs/argon2/package.json';
import { buildSync } from 'esbuild';
import { MIGRATIONS_DIRECTORY } from '../database/migrate';

/** A native module, so it is installed for the target platform. Everything else is bundled at its locked version. */
export const EXTERNAL_DEPENDENCIES = { '@node-rs/argon2': argon2Version };

/** Writes one script for each entry point, and the migrations beside them. */
export function bundleServer(entryPoints: string[], outputDirectory: string): void {
  const external = Object.keys(EXTERNAL_DEPENDENCIES);
  buildSync({
    entryPoints,
    external,
    outdir: outputDirectory,
    bundle: true,
    platform: 'node',
    target: 'node20',
    // V8 keeps the source on the heap. Without comments it is ASCII and a third of the size. Stack frames keep their names.
    minifyWhitespace: true,
    lineLimit: 120,
  });
  cpSync(MIGRATIONS_DIRECTORY, path.join(outputDirectory, 'migrations'), { recursive: true });
}
