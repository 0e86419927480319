import { expect, test, vi } from 'vitest';
import { systemClock } from '../../system-clock';
import { HttpClient } from './http-client';

test('requiresHttps refuses an http server without sending a request', async () => {
  const fetch = vi.fn();
  const client = new HttpClient({ requiresHttps: true, fetch, onLinkChange: () => () => {} }, systemClock);

  const response = client.sendRequest({ serverUrl: 'http://localhost:8787' }, 'health', {});

  await expect(response).rejects.toMatchObject({ code: 'insecureAddress' });
  expect(fetch).not.toHaveBeenCalled();
});
