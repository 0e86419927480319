import { expect, test } from 'vitest';
import { parseServerAddress } from './server-address';

test.each([
  [' Dockbeam.Example.com ', 'https://dockbeam.example.com'],
  ['dockbeam.example.com:8443', 'https://dockbeam.example.com:8443'],
  ['HTTPS://example.com:443/dockbeam/?tab=1#top', 'https://example.com/dockbeam'],
  ['http://192.168.1.20:8787/', 'http://192.168.1.20:8787'],
  ['http://172.31.0.1', 'http://172.31.0.1'],
  ['http://localhost:8787', 'http://localhost:8787'],
  ['http://warehouse.local', 'http://warehouse.local'],
  ['http://[::1]:8787', 'http://[::1]:8787'],
])('normalises %j to %s', (address, expectedUrl) => {
  expect(parseServerAddress(address).url).toBe(expectedUrl);
});

test.each([
  '',
  'two words',
  'example.com/two words',
  'ftp://example.com',
  'https://user:secret@example.com',
  'operator@example.com',
])('refuses %j as invalid', (address) => {
  expect(() => parseServerAddress(address)).toThrow(expect.objectContaining({ code: 'invalidAddress' }));
});

test.each(['http://example.com', 'http://172.32.0.1', 'http://10.0.0.1.example.com', 'http://[2001:db8::1]'])(
  'refuses plain http to the public host in %s',
  (address) => {
    expect(() => parseServerAddress(address)).toThrow(expect.objectContaining({ code: 'insecureAddress' }));
  },
);
