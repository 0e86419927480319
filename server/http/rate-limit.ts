import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { readSessionId } from '../auth/authorize';
import type { TokenService } from '../auth/token-service';
import { MINUTE_MS } from '../time';
import { ApiError } from './api-error';

export const DEFAULT_REQUESTS_PER_MINUTE = 1_200;

/** A whole warehouse can sign in and refresh its tokens from one address. */
const ADDRESS_LIMIT_FACTOR = 3;

/** Counts requests per session, and per address where there is no valid access token. */
export function registerRateLimit(app: FastifyInstance, tokens: TokenService, requestsPerMinute: number): void {
  app.register(rateLimit, {
    timeWindow: MINUTE_MS,
    keyGenerator: (request) => readSessionId(tokens, request.headers.authorization) ?? request.ip,
    max: (request, key) => requestsPerMinute * (key === request.ip ? ADDRESS_LIMIT_FACTOR : 1),
    errorResponseBuilder: (_request, { ttl }) =>
      new ApiError('tooManyRequests', 'Too many requests. Try again in a minute.', ttl),
  });
}
