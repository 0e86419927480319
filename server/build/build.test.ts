import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { ApiClient } from '../../dev/backend/api-client';
import { createThrowawayDatabase } from '../../dev/backend/throwaway-database';
import { STAND_IN_CREDENTIALS } from '../../dev/business-central/tenant';
import { OPERATOR, SUPERVISOR } from '../../dev/sample/accounts';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'dockbeam-server-'));
let database;
let environment;

beforeAll(async () => {
  execFileSync(process.execPath, ['--require', 'tsx/cjs', path.join(__dirname, 'main.ts'), outputDirectory]);
  // Takes the place of "npm install" for the build's only dependency.
  cpSync(path.join(__dirname, '../../node_modules/@node-rs'), path.join(outputDirectory, 'node_modules/@node-rs'), {
    recursive: true,
  });
  database = await createThrowawayDatabase();
  environment = {
    DATABASE_URL: database.url,
    TOKEN_SECRET: randomBytes(32).toString('hex'),
    ENTRA_CLIENT_ID: randomUUID(),
    ENTRA_CLIENT_SECRET: randomBytes(20).toString('hex'),
    PORT: '0',
  };
});

afterAll(async () => {
  rmSync(outputDirectory, { recursive: true });
  await database?.drop();
});

const runScript = (scriptArguments, { input = '', env = environment } = {}) =>
  spawnSync(process.execPath, scriptArguments, { cwd: outputDirectory, env, input, encoding: 'utf8' });

async function startBuiltServer() {
  const child = spawn(process.execPath, ['main.js'], {
    cwd: outputDirectory,
    env: environment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => void child.kill());
  const [firstLogLine] = await once(createInterface(child.stdout), 'line');
  return { child, client: new ApiClient(/http:\S+/.exec(JSON.parse(firstLogLine).msg)[0]) };
}

test('outside the checkout, the build signs in the supervisor that its admin command created', async () => {
  const email = 'first@example.com';
  runScript(['admin.js', 'create-company', '--company', 'Acme', '--email', email, '--name', 'Ada'], {
    input: 'first-password\n',
  });
  runScript(['admin.js', 'reset-password', '--email', email], { input: 'second-password\n' });
  const { client } = await startBuiltServer();
  expect(await client.callRoute('login', { body: { email, password: 'second-password' } })).toMatchObject({
    user: { name: 'Ada', role: 'supervisor' },
    company: { name: 'Acme', connection: null },
  });
});

test('the build exits with code 0 on SIGTERM', async () => {
  const { child } = await startBuiltServer();
  child.kill('SIGTERM');
  expect(await once(child, 'exit')).toEqual([0, null]);
});

test('the build refuses to start with a weak secret', () => {
  const result = runScript(['main.js'], { env: { ...environment, TOKEN_SECRET: 'weak' } });
  expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('TOKEN_SECRET: is too weak') });
});

test('the build holds no dev route or sample account', () => {
  const code = readFileSync(path.join(outputDirectory, 'main.js'), 'utf8');
  const devValues = [
    '/dev/state',
    STAND_IN_CREDENTIALS.clientSecret,
    OPERATOR.email,
    OPERATOR.password,
    SUPERVISOR.password,
  ];
  expect(devValues.filter((value) => code.includes(value))).toEqual([]);
});
