import type { Colleague } from '@dockbeam/core/api/documents';
import { requireConnection } from '../company/companies';
import type { Handler } from '../http/handler';
import { addMs, MINUTE_MS } from '../time';

const PRESENCE_LIFETIME_MS = 2 * MINUTE_MS;

export const exchangePresence: Handler<'presence'> = async ({ store, clock, user, company }, { body }) => {
  const { deviceId, documentIds } = body;
  const scope = { connectionId: requireConnection(company).id, locationCode: body.location };
  const expiresAt = addMs(clock.now(), PRESENCE_LIFETIME_MS);
  await store.presence.put({ ...scope, deviceId, userName: user.name, documentIds, expiresAt });

  // One user can have the same document open on several devices.
  const colleagues = new Map<string, Colleague>();
  for (const { userName, ...device } of await store.presence.listUnexpired(scope, clock.now())) {
    if (device.deviceId === deviceId) continue;
    for (const documentId of device.documentIds) colleagues.set(`${documentId}\n${userName}`, { documentId, userName });
  }
  return { colleagues: [...colleagues.values()] };
};
