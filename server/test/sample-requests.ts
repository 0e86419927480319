import { randomUUID } from 'node:crypto';
import type { RouteName } from '@dockbeam/core/api/routes';
import { OPERATOR, SUPERVISOR } from '../../dev/sample/accounts';
import { PALLET, TODAY } from './warehouse';

export const SAMPLE_LOT = 'SAMPLE-LOT-4711';

/**
 * A valid request for every route, which names records of the sample company. The server first gets a posted and a
 * failed posting, a third user and a device's presence for the requests to find.
 */
export async function createSampleRequests({
  operator,
  supervisor,
  createPosting,
}): Promise<Record<RouteName, object>> {
  const { company, refreshToken, deviceToken } = operator.session;
  const { connection, settings } = company;
  await operator.sendPosting(createPosting('receive', 'PO-3', [{ lotNo: SAMPLE_LOT, palletId: PALLET, typed: true }]));
  const { id, payload } = createPosting('receive', 'PO-3', [{ lotNo: SAMPLE_LOT }]);
  const reportFailure = { params: { id }, body: { payload, error: { code: 'timeout', message: `Lot ${SAMPLE_LOT}` } } };
  await operator.callRoute('reportFailure', reportFailure);
  const presence = { deviceId: randomUUID(), location: 'MAIN', documentIds: [payload.documentId] };
  await operator.callRoute('presence', { body: presence });
  const profile = { name: 'Third User', role: 'operator', locationCode: 'MAIN', password: 'third-password' };
  const user = await supervisor.callRoute('addUser', { body: { ...profile, email: 'third@dockbeam.test' } });
  const supervisorBadge = { badge: SUPERVISOR.badge, pin: SUPERVISOR.pin };

  return {
    health: {},
    ready: {},
    login: { body: { email: OPERATOR.email, password: OPERATOR.password } },
    badgeLogin: { body: { ...supervisorBadge, deviceToken } },
    refresh: { body: { refreshToken } },
    logout: { body: { refreshToken: `${randomUUID()}.unknown` } },
    changePassword: { body: { currentPassword: 'wrong-password', newPassword: profile.password } },
    account: {},
    saveCompany: { body: { connection, settings } },
    testConnection: { body: { connection, settings } },
    erpChoices: { body: connection },
    locations: {},
    users: {},
    addUser: { body: { ...profile, email: 'fourth@dockbeam.test' } },
    updateUser: { params: { id: user.id }, body: { ...profile, active: true } },
    issueBadge: { params: { id: user.id }, body: { pin: '1234' } },
    revokeBadge: { params: { id: user.id } },
    documents: { query: { kind: 'receive', location: 'MAIN', since: 0, fresh: 'true' } },
    document: { params: { id: payload.documentId }, query: { location: 'MAIN' } },
    resolveItem: { query: { code: PALLET, location: 'MAIN' } },
    lotStock: { query: { item: 'OATS', bin: 'D-01', lot: SAMPLE_LOT, variant: '', location: 'MAIN' } },
    presence: { body: { ...presence, deviceId: randomUUID() } },
    reserveSsccs: { body: { count: 1 } },
    approve: { body: { postingId: id, payload, credentials: supervisorBadge } },
    postingStatuses: { body: { ids: [id] } },
    reportFailure,
    companyPostings: {},
    posting: { params: { id } },
    post: { headers: { 'idempotency-key': id }, body: { payload, approval: 'invalid' } },
    retryPosting: { params: { id }, body: { approval: 'invalid' } },
    voidPosting: { params: { id }, body: { outcome: 'discarded', connectionId: connection.id } },
    trace: { body: { code: SAMPLE_LOT, itemNo: 'OATS' } },
    activity: { query: { from: TODAY, to: TODAY } },
  };
}
