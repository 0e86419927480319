import { z } from 'zod';

/** Every refusal's code, with its HTTP status. 401 means the session and nothing else, except at sign-in. */
export const ERROR_STATUS = {
  invalidRequest: 400,
  wrongCredentials: 401,
  wrongBadgeOrPin: 401,
  sessionExpired: 401,
  forbidden: 403,
  badgeLocked: 403,
  unknownDevice: 403,
  wrongPassword: 403,
  approverRefused: 403,
  notFound: 404,
  emailTaken: 409,
  lastSupervisor: 409,
  companyChanged: 409,
  noConnection: 409,
  noLocation: 409,
  otherConnection: 409,
  noGs1Prefix: 409,
  ssccExhausted: 409,
  keyReused: 409,
  postingVoided: 409,
  staleDocument: 409,
  tooLarge: 413,
  ruleBroken: 422,
  approvalRequired: 422,
  palletTaken: 422,
  erpRejected: 422,
  tooManyRequests: 429,
  internal: 500,
  erpUnavailable: 503,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

/** `code` is open so that an older app can still show a newer server's `message`. */
export const errorBodySchema = z.object({ code: z.string(), message: z.string() });
export type ErrorBody = z.infer<typeof errorBodySchema>;
