import type { Clock } from '@dockbeam/core/clock';
import { createSigner, createVerifier } from 'fast-jwt';
import { computeHmac } from '../hash';
import { MINUTE_MS, SECOND_MS } from '../time';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

interface TokenCodec<Claims> {
  sign(claims: Claims): string;
  /** Null for a token that is malformed, expired, forged or signed for another purpose. */
  verify(token: string): Claims | null;
}

export interface TokenService {
  access: TokenCodec<{ sessionId: string }>;
  device: TokenCodec<{ companyId: string }>;
  /** Has no expiry, since an approved posting can wait offline for any length of time. */
  approval: TokenCodec<{ postingId: string; payloadHash: string; companyId: string; approverName: string }>;
  /** A keyed hash that only this server can compute. */
  deriveSecret(text: string): string;
}

function createCodec<Claims extends object>(key: string, clock: Clock, lifetimeMs?: number): TokenCodec<Claims> {
  // fast-jwt reads the system time, so `exp` is set and checked here against `clock`.
  const signToken = createSigner({ key, algorithm: 'HS256', noTimestamp: true });
  const verifyToken = createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true });
  const getEpochSeconds = (offsetMs = 0) => Math.floor((clock.now().getTime() + offsetMs) / SECOND_MS);

  return {
    sign: (claims) => signToken(lifetimeMs ? { ...claims, exp: getEpochSeconds(lifetimeMs) } : claims),
    verify(token) {
      try {
        const claims: Claims & { exp?: number } = verifyToken(token);
        return claims.exp === undefined || claims.exp > getEpochSeconds() ? claims : null;
      } catch {
        return null;
      }
    },
  };
}

/** Each purpose has its own key, so one kind of token is never accepted as another. */
export function createTokenService(secret: string, clock: Clock): TokenService {
  const derivationKey = computeHmac(secret, 'derivation');
  return {
    access: createCodec(computeHmac(secret, 'access'), clock, ACCESS_TOKEN_LIFETIME_MS),
    device: createCodec(computeHmac(secret, 'device'), clock),
    approval: createCodec(computeHmac(secret, 'approval'), clock),
    deriveSecret: (text) => computeHmac(derivationKey, text),
  };
}
