import { randomUUID } from 'node:crypto';
import { ODataError } from './odata-error';

export interface HttpReply {
  status: number;
  /** A string is sent as it is, and any other value as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
}

/** An error that is not an `ODataError` is a defect of the stand-in, and is reported with status 500. */
export function toErrorReply(error: unknown): HttpReply {
  const { status, code, message, retryAfterSeconds } =
    error instanceof ODataError ? error : new ODataError(500, 'Unknown', String(error));
  return {
    status,
    body: { error: { code, message: `${message}  CorrelationId:  ${randomUUID()}.` } },
    headers: retryAfterSeconds === undefined ? {} : { 'retry-after': String(retryAfterSeconds) },
  };
}
