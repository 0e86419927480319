import { setTimeout } from 'node:timers/promises';
import { toErrorReply, type HttpReply } from './http-reply';
import { DialogError, ODataError } from './odata-error';
import { createThrottledError } from './request-limiter';
import type { Fault } from './settings';

const LOCK_MESSAGES = {
  lock: "We can't save your changes right now, because a record is being updated in a transaction done by another session.",
  rollback: 'The activity was deadlocked with another user who was modifying the Item Ledger Entry table.',
};

/** The timer is unreferenced, so that a pending delay does not keep the process alive after `close`. */
export async function waitForDelay({ delayMs = 0, until }: { delayMs?: number; until?: Promise<unknown> }) {
  if (delayMs > 0) await setTimeout(delayMs, undefined, { ref: false });
  await until;
}

/** Calls `executeRequest` only if the fault lets the request commit. A null result closes the socket without a reply. */
export async function applyFault(fault: Fault, executeRequest: () => HttpReply): Promise<HttpReply | null> {
  switch (fault.type) {
    case 'lock':
    case 'rollback':
      return toErrorReply(new ODataError(409, 'Internal_ServerError', LOCK_MESSAGES[fault.type]));
    case 'throttle':
      return toErrorReply(createThrottledError(fault.retryAfterSeconds));
    case 'outage':
      return toErrorReply(
        new ODataError(503, 'ServiceUnavailable', 'The service is temporarily unavailable.', fault.retryAfterSeconds),
      );
    case 'reject':
      return toErrorReply(new DialogError(fault.message));
    case 'rawReply':
      return fault;
    case 'dropRequest':
      return null;
    case 'dropReply':
      executeRequest();
      return null;
    case 'gatewayTimeout':
      executeRequest();
      return { status: 504, body: '<html><body>Gateway Timeout</body></html>' };
    case 'delayRequest':
      await waitForDelay(fault);
      return executeRequest();
    case 'delayReply': {
      const reply = executeRequest();
      await waitForDelay(fault);
      return reply;
    }
  }
}
