// Writes the production build to server/dist, or to the directory given as the first argument.
import { cpSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { engines } from '../../package.json';
import { version } from '../package.json';
import { bundleServer, EXTERNAL_DEPENDENCIES } from './bundle';

const resolveServerPath = (relativePath: string) => path.join(__dirname, '..', relativePath);
const outputDirectory = path.resolve(process.argv[2] ?? resolveServerPath('dist'));

const manifest = {
  name: 'dockbeam-server',
  version,
  private: true,
  engines,
  scripts: {
    start: 'node --env-file-if-exists=.env main.js',
    admin: 'node --env-file-if-exists=.env admin.js',
  },
  dependencies: EXTERNAL_DEPENDENCIES,
};

bundleServer(['main.ts', 'admin.ts'].map(resolveServerPath), outputDirectory);
cpSync(resolveServerPath('.env.example'), path.join(outputDirectory, '.env.example'));
writeFileSync(path.join(outputDirectory, 'package.json'), `${JSON.stringify(manifest, null, 2)}\n`);
console.log(`Built the server in ${outputDirectory}`);
