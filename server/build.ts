// Writes the production build to server/dist, or to the directory given as the first argument.
import { cpSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { version as argon2Version } from '@node-rs/argon2/package.json';
import { buildSync } from 'esbuild';
import { engines } from '../package.json';
import { MIGRATIONS_DIRECTORY } from './database/migrate';
import { version } from './package.json';

const outputDirectory = path.resolve(process.argv[2] ?? path.join(__dirname, 'dist'));

const manifest = {
  name: 'dockbeam-server',
  version,
  private: true,
  engines,
  scripts: {
    start: 'node --env-file-if-exists=.env main.js',
    admin: 'node --env-file-if-exists=.env admin.js',
  },
  // A native module, so it is installed for the target platform. Everything else is bundled at its locked version.
  dependencies: { '@node-rs/argon2': argon2Version },
};

buildSync({
  absWorkingDir: __dirname,
  entryPoints: ['main.ts', 'admin.ts'],
  outdir: outputDirectory,
  bundle: true,
  platform: 'node',
  target: 'node20',
  keepNames: true,
  external: Object.keys(manifest.dependencies),
});
cpSync(MIGRATIONS_DIRECTORY, path.join(outputDirectory, 'migrations'), { recursive: true });
cpSync(path.join(__dirname, '.env.example'), path.join(outputDirectory, '.env.example'));
writeFileSync(path.join(outputDirectory, 'package.json'), `${JSON.stringify(manifest, null, 2)}\n`);
console.log(`Built the server in ${outputDirectory}`);
