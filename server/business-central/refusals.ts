import { z } from 'zod';
import { ErpFault } from '../erp/erp-fault';
import { setupFault } from './findings';
import { REFUSAL_MARKS } from './wire';

const errorBodySchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

const CORRELATION_ID = /CorrelationId:\s+[\w-]+\.?\s*$/;
const LOCKED = /deadlocked with another user|transaction done by another session|locked by another user/i;
const NO_PERMISSION = /current permissions prevented the action|do not have the following permissions/i;
const LOST_RACE_CODES = ['Request_EntityChanged', 'Internal_EntityWithSameKeyExists'];
const NO_SUCH_API_CODES = ['BadRequest_NotFound', 'BadRequest_ResourceNotFound'];
const MARKED_KINDS = Object.keys(REFUSAL_MARKS) as (keyof typeof REFUSAL_MARKS)[];

/**
 * Tells what an error reply means. A rejection fails a posting at once, so only Business Central's own verdict on the
 * request is one. Locks and anything unrecognised, such as a proxy's page, leave the outcome open.
 */
export function faultOfReply(status: number, body: unknown, environment: string): ErpFault {
  const error = errorBodySchema.safeParse(body).data?.error;
  const code = error?.code ?? '';
  const text = error?.message.replace(CORRELATION_ID, '').trim() || `Business Central answered with status ${status}.`;

  const marked = MARKED_KINDS.find((kind) => text.startsWith(REFUSAL_MARKS[kind]));
  if (marked) return new ErpFault(marked, text.slice(REFUSAL_MARKS[marked].length).trim());

  if (status === 401) return setupFault('noConsent', text);
  if ((error && status === 403) || NO_PERMISSION.test(text)) return setupFault('missingPermission', text);
  if (code === 'NoEnvironment') return setupFault('unknownEnvironment', environment);
  if (code === 'Internal_CompanyNotFound') return setupFault('unknownCompany');
  if (status === 404 && NO_SUCH_API_CODES.includes(code)) return setupFault('extensionMissing');

  const judged = error && (status === 400 || code === 'Internal_RecordNotFound');
  const passing = LOCKED.test(text) || LOST_RACE_CODES.includes(code);
  return new ErpFault(judged && !passing ? 'rejected' : 'unavailable', text);
}
