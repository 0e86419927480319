import { randomBytes, randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { readConfig, serverConfigSchema } from './config';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/dockbeam',
  TOKEN_SECRET: randomBytes(32).toString('base64'),
  ENTRA_CLIENT_ID: randomUUID(),
  ENTRA_CLIENT_SECRET: randomBytes(30).toString('base64'),
};

const readServerConfig = (overrides) => readConfig(serverConfigSchema, { ...ENVIRONMENT, ...overrides });

test('the server listens on loopback and trusts no proxy by default', () => {
  expect(readServerConfig({ PORT: '', TRUST_PROXY: '' })).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 8080,
    TRUST_PROXY: undefined,
  });
});

test.each(Object.keys(ENVIRONMENT))('%s is required', (name) => {
  expect(() => readServerConfig({ [name]: '' })).toThrow(`${name}: is not set`);
});

test.each([
  ['TOKEN_SECRET', 'Zx81kQ'],
  ['TOKEN_SECRET', 'Zx81kQ'.repeat(20)],
  ['TOKEN_SECRET', 'please-change-me-before-going-to-production-0123456789'],
  ['ENTRA_CLIENT_SECRET', '3f2b8c1e-7a4d-4e9b-8c5f-1d2e3f4a5b6c'],
  ['DATABASE_URL', 'mysql://user:hunter2@localhost'],
  ['TRUST_PROXY', 'true'],
  ['PORT', 'eighty'],
])('%s=%s is refused without printing the value', (name, value) => {
  expect(() => readServerConfig({ [name]: value })).toThrow(`${name}: `);
  expect(() => readServerConfig({ [name]: value })).not.toThrow(value);
});
