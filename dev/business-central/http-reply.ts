import { randomUUID } from 'node:crypto';
import type { ServerResponse } from 'node:http';
import { processInTimeSlices } from '../../server/time-slices';
import { ODataError } from './odata-error';

export interface HttpReply {
  status: number;
  /** A string is sent as it is, and any other value as JSON. */
  body?: unknown;
  /** In place of `body`: a page of an entity set. */
  page?: { rows: object[]; nextLink?: string };
  headers?: Record<string, string>;
}

/** Business Central serves requests in parallel, so serialising a large page must not delay the other replies. */
async function serializePage({ rows, nextLink }: NonNullable<HttpReply['page']>): Promise<string> {
  const rowJsons: string[] = [];
  await processInTimeSlices(rows, (row) => rowJsons.push(JSON.stringify(row)));
  return `{"value":[${rowJsons.join()}]${nextLink ? `,"@odata.nextLink":${JSON.stringify(nextLink)}` : ''}}`;
}

/** A null `reply` closes the socket. */
export async function sendReply(response: ServerResponse, reply: HttpReply | null): Promise<void> {
  if (!reply) {
    response.destroy();
    return;
  }
  const body = reply.page ? await serializePage(reply.page) : reply.body;
  response.writeHead(reply.status, { 'content-type': 'application/json', ...reply.headers });
  response.end(typeof body === 'string' ? body : JSON.stringify(body));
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
