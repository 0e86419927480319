import type { z } from 'zod';
import { ErpFault } from '../erp/erp-fault';

/** Never a rejection: a posting may have committed behind a reply that we cannot read. */
export const unreadableReply = (where = '') =>
  new ErpFault('unavailable', `Business Central sent a reply that Dockbeam cannot read${where && ` (at ${where})`}.`);

export function readReply<Value>(schema: z.ZodType<Value>, reply: unknown): Value {
  const read = schema.safeParse(reply);
  if (!read.success) throw unreadableReply(read.error.issues[0]?.path.join('.'));
  return read.data;
}

/** Reads the JSON that a row holds as text. */
export function readContent<Value>(schema: z.ZodType<Value>, content: string): Value {
  try {
    return readReply(schema, JSON.parse(content));
  } catch (error) {
    throw error instanceof ErpFault ? error : unreadableReply();
  }
}
