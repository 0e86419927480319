import { requireConnection } from '../company/companies';
import type { Caller, CallerContext } from '../context';
import type { Erp } from '../erp/erp';
import { ApiError } from '../http/api-error';
import type { SnapshotScope } from '../snapshots/snapshot-store';

export function resolveScope({ user, company }: Caller, requestedLocation?: string): SnapshotScope {
  const connectionId = requireConnection(company).id;
  const locationCode = requestedLocation ?? user.locationCode ?? company.settings.defaultLocation;
  if (!locationCode) throw new ApiError('noLocation', 'Neither this user nor the company has a location.');
  return { connectionId, locationCode };
}

export const connectErp = ({ erp, company }: CallerContext): Erp => erp.connect(requireConnection(company));
