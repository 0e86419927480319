import { parseJson } from '@dockbeam/core/json';
import type { z } from 'zod';
import { ErpFault } from '../erp/erp-fault';

/** The kind is never `rejected`, because a posting may have committed although its reply is unreadable. */
export function createUnreadableReplyFault(fieldPath = ''): ErpFault {
  const position = fieldPath && ` (at ${fieldPath})`;
  return new ErpFault('unavailable', `Business Central sent a reply that Dockbeam cannot read${position}.`);
}

export function parseReply<Value>(schema: z.ZodType<Value>, reply: unknown): Value {
  const result = schema.safeParse(reply);
  if (!result.success) throw createUnreadableReplyFault(result.error.issues[0]?.path.join('.'));
  return result.data;
}

/** Parses the JSON that a row holds as text. */
export const parseJsonField = <Value>(schema: z.ZodType<Value>, json: string) => parseReply(schema, parseJson(json));
