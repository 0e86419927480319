import { readBadgeCode } from '@dockbeam/core/barcode/own-codes';
import type { User } from '@dockbeam/core/model/account';
import { computeHmac, hashText } from '../hash';
import { ApiError } from '../http/api-error';
import type { Store } from '../store';
import type { UserRecord } from '../users/user-store';

const MAX_PIN_FAILURES = 5;

type BadgeFields = Pick<UserRecord, 'badgeHash' | 'pinHash' | 'pinFailureCount'>;

export const NO_BADGE: BadgeFields = { badgeHash: null, pinHash: null, pinFailureCount: 0 };

/** The PIN's hash is keyed by the badge code, which is not stored, so a database dump cannot be searched for PINs. */
export const createBadgeFields = (badgeCode: string, pin: string): BadgeFields => ({
  badgeHash: hashText(badgeCode),
  pinHash: computeHmac(badgeCode, pin),
  pinFailureCount: 0,
});

export function getBadgeState({ badgeHash, pinFailureCount }: BadgeFields): User['badge'] {
  if (badgeHash === null) return 'none';
  return pinFailureCount >= MAX_PIN_FAILURES ? 'locked' : 'active';
}

/** The company's active user with this badge and PIN, or null. A wrong PIN counts towards locking the badge. */
export async function verifyBadge(
  store: Store,
  companyId: string,
  { badge, pin }: { badge: string; pin: string },
): Promise<UserRecord | null> {
  const badgeCode = readBadgeCode(badge);
  if (!badgeCode) return null;
  const badgeHash = hashText(badgeCode);

  const user = await store.runTransaction(`badge:${badgeHash}`, async ({ users }) => {
    const owner = await users.findByBadge(companyId, badgeHash);
    if (!owner?.active) return null;
    if (getBadgeState(owner) === 'locked') return owner;
    const pinFailureCount = owner.pinHash === computeHmac(badgeCode, pin) ? 0 : owner.pinFailureCount + 1;
    await users.update(owner.id, { pinFailureCount });
    return { ...owner, pinFailureCount };
  });

  if (user && getBadgeState(user) === 'locked') {
    throw new ApiError('badgeLocked', 'This badge is locked after too many wrong PINs.');
  }
  return user?.pinFailureCount === 0 ? user : null;
}
