import { randomUUID } from 'node:crypto';
import { errorBodySchema } from '@dockbeam/core/api/errors';
import { routes } from '@dockbeam/core/api/routes';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startTestServer } from '../test/fixture';
import { createSampleRequests } from '../test/sample-requests';

const EDGE_VALUES = [
  ...['', ' ', '\0', 'a\0b', '\ud800', 'ß'.repeat(10), '%', "'", '"{,}\\', '__proto__', 'x'.repeat(300)],
  ...['0000-01-01', '0000-01-01T00:00:00Z', '9999-12-31', '999999999999999.99999', '-0', '0'],
  ...['00000000-0000-0000-0000-000000000000', -1, 2 ** 31, Number.MAX_SAFE_INTEGER, null, undefined, [], {}],
];
const anyValue = fc.oneof(
  { arbitrary: fc.constantFrom(...EDGE_VALUES), weight: 4 },
  fc.string({ unit: 'binary' }),
  fc.jsonValue(),
);

const listPaths = (value) =>
  typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(([key, child]) => [[key], ...listPaths(child).map((path) => [key, ...path])])
    : [];

const replaceAtPath = (target, [key, ...path], value) =>
  key === undefined
    ? value
    : Object.assign(structuredClone(target), { [key]: replaceAtPath(target[key], path, value) });

test('no value in any field of a valid request makes a route answer 500 or break the contract', async () => {
  const server = await startTestServer({ requestsPerMinute: Infinity });
  const requests = await createSampleRequests(server);
  const fields = Object.entries(requests).flatMap(([name, { headers, ...request }]) =>
    listPaths(request)
      .filter((path) => path.length > 1 || path[0] === 'body')
      .map((path) => ({ name, path })),
  );

  const property = fc.asyncProperty(fc.constantFrom(...fields), anyValue, async ({ name, path }, value) => {
    // With a new posting id, a changed payload gets past the check for a reused id.
    const id = randomUUID();
    const request = {
      ...requests[name],
      headers: { 'idempotency-key': id },
      ...(name === 'reportFailure' && { params: { id } }),
    };
    const sendableValue =
      path[0] === 'body' ? value : String(typeof value === 'object' ? JSON.stringify(value) : value).toWellFormed();
    const response = await server.supervisor.sendRequest(name, replaceAtPath(request, path, sendableValue));
    const body = await response.json();
    expect(['internal', 'unavailable']).not.toContain(body.code);
    expect((response.ok ? routes[name].response : errorBodySchema).safeParse(body).error).toBeUndefined();
    if (name === 'saveCompany') await server.saveSetup({});
  });
  await fc.assert(property, { seed: 1, numRuns: 600, unbiased: true });
});

test.each([
  ['malformed JSON', '/auth/login', 'application/json', '{"email":'],
  ['an empty JSON body', '/auth/login', 'application/json', ''],
  ['a prototype key', '/auth/login', 'application/json', '{"__proto__":{}}'],
  ['another content type', '/auth/login', 'application/xml', '<a/>'],
  ['deep nesting', '/postings', 'application/json', '['.repeat(50_000) + ']'.repeat(50_000)],
  ['a malformed URL', '/postings/%E0%A4%A/void', 'application/json', '{}'],
])("%s gets a 400 with the contract's error body", async (_title, path, contentType, body) => {
  const { url, operator } = await startTestServer();
  const headers = { 'content-type': contentType, authorization: `Bearer ${operator.accessToken}` };
  const response = await fetch(url + path, { method: 'POST', headers, body });
  expect([response.status, errorBodySchema.parse(await response.json()).code]).toEqual([400, 'invalidRequest']);
});
