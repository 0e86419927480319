import { requireConnection } from '../company/companies';
import type { Handler } from '../http/handler';
import { addMs, MINUTE_MS } from '../time';

const PRESENCE_LIFETIME_MS = 2 * MINUTE_MS;

export const exchangePresence: Handler<'presence'> = async ({ presenceCache, clock, user, company }, { body }) => {
  const now = clock.now();
  const record = {
    connectionId: requireConnection(company).id,
    locationCode: body.location,
    deviceId: body.deviceId,
    userName: user.name,
    documentIds: body.documentIds,
    expiresAt: addMs(now, PRESENCE_LIFETIME_MS),
  };
  return { colleagues: await presenceCache.exchangeRecord(record, now) };
};
