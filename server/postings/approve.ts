import type { Credentials } from '@dockbeam/core/api/auth';
import { requireSupervisor } from '../auth/authorize';
import { verifyBadge } from '../auth/badges';
import { verifyPassword } from '../auth/passwords';
import type { CallerContext } from '../context';
import { ApiError } from '../http/api-error';
import type { Handler } from '../http/handler';
import type { UserRecord } from '../users/user-store';
import { createOtherConnectionError, hashPayload } from './receive';

async function identifyApprover(context: CallerContext, credentials?: Credentials): Promise<UserRecord> {
  const { store, user, company } = context;
  if (!credentials) {
    requireSupervisor(context);
    return user;
  }
  const approver =
    'badge' in credentials
      ? await verifyBadge(store, company.id, credentials)
      : await verifyPassword(context, credentials);
  if (approver?.role !== 'supervisor' || approver.companyId !== company.id) {
    throw new ApiError('approverRefused', 'Those are not a supervisor’s credentials.');
  }
  return approver;
}

export const approvePosting: Handler<'approve'> = async (context, { body: { postingId, payload, credentials } }) => {
  const { tokens, company, log } = context;
  const approver = await identifyApprover(context, credentials);
  if (payload.connectionId !== company.connection?.id) throw createOtherConnectionError();

  log.info({ postingId, userId: approver.id }, 'partial shipment approved');
  const claims = { postingId, payloadHash: hashPayload(payload), companyId: company.id, approverName: approver.name };
  return { approval: tokens.approval.sign(claims), approverName: approver.name };
};
