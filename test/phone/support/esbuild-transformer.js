const path = require('node:path');
const { transformSync } = require('esbuild');

const LOADERS = { '.js': 'jsx', '.ts': 'ts', '.tsx': 'tsx' };

exports.process = (source, filename) =>
  transformSync(source, { loader: LOADERS[path.extname(filename)], format: 'cjs', jsx: 'automatic' });
