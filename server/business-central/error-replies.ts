import { z } from 'zod';
import { ErpFault } from '../erp/erp-fault';
import { createSetupFault } from './findings';
import { REFUSAL_MARKS } from './wire';

const errorBodySchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

const CORRELATION_ID = /CorrelationId:\s+[\w-]+\.?\s*$/;
const LOCK_MESSAGE = /deadlocked with another user|transaction done by another session|locked by another user/i;
const PERMISSION_MESSAGE = /current permissions prevented the action|do not have the following permissions/i;
const CONCURRENCY_CODES = ['Request_EntityChanged', 'Internal_EntityWithSameKeyExists'];
const MISSING_API_CODES = ['BadRequest_NotFound', 'BadRequest_ResourceNotFound'];
const MARKED_KINDS = Object.keys(REFUSAL_MARKS) as (keyof typeof REFUSAL_MARKS)[];

/**
 * `rejected` fails a posting at once, so it is returned only for Business Central's own validation errors. A lock or an
 * unrecognised reply, such as a proxy's error page, is `unavailable` and leaves the outcome unknown.
 */
export function classifyErrorReply(status: number, body: unknown, environment: string): ErpFault {
  const error = errorBodySchema.safeParse(body).data?.error;
  const code = error?.code ?? '';
  const text = error?.message.replace(CORRELATION_ID, '').trim() || `Business Central answered with status ${status}.`;

  const markedKind = MARKED_KINDS.find((kind) => text.startsWith(REFUSAL_MARKS[kind]));
  if (markedKind) return new ErpFault(markedKind, text.slice(REFUSAL_MARKS[markedKind].length).trim());

  if (status === 401 || code.startsWith('Authentication_')) return createSetupFault('noConsent', text);
  if ((error && status === 403) || PERMISSION_MESSAGE.test(text)) return createSetupFault('missingPermission', text);
  if (code === 'NoEnvironment') return createSetupFault('unknownEnvironment', environment);
  if (code === 'Internal_CompanyNotFound') return createSetupFault('unknownCompany');
  if (status === 404 && MISSING_API_CODES.includes(code)) return createSetupFault('extensionMissing');

  const isValidationError = error && (status === 400 || code === 'Internal_RecordNotFound');
  const isTransient = LOCK_MESSAGE.test(text) || CONCURRENCY_CODES.includes(code);
  return new ErpFault(isValidationError && !isTransient ? 'rejected' : 'unavailable', text);
}
