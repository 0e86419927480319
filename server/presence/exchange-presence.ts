import { requireConnection } from '../company/companies';
import type { Handler } from '../http/handler';
import { addMs, MINUTE_MS } from '../time';

const PRESENCE_LIFETIME_MS = 2 * MINUTE_MS;

export const exchangePresence: Handler<'presence'> = async ({ store, clock, user, company }, { body }) => {
  const device = { connectionId: requireConnection(company).id, locationCode: body.location, deviceId: body.deviceId };
  const expiresAt = addMs(clock.now(), PRESENCE_LIFETIME_MS);
  await store.presence.put({ ...device, userName: user.name, documentIds: body.documentIds, expiresAt });
  return { colleagues: await store.presence.listColleagues(device, clock.now()) };
};
