import type { FastifyError, FastifyRequest, FastifyServerOptions, LogLevel } from 'fastify';
import { ErpFault } from '../erp/erp-fault';

export interface LogOptions {
  level: LogLevel;
  /** Default: standard output. */
  stream?: { write(line: string): void };
}

/** Omits the message, which can quote SQL parameters, request bodies or ERP text. */
function serializeError(error: FastifyError) {
  const stack = error.stack ?? '';
  const cause = error.cause as { code?: string } | undefined;
  return {
    type: error.constructor.name,
    code: error instanceof ErpFault ? (error.advice.finding?.code ?? error.kind) : (error.code ?? cause?.code),
    message: '',
    stack: stack
      .replace(error.message, '')
      .split('\n')
      .filter((line) => line.startsWith('    at '))
      .join('\n'),
  };
}

/** Logs the route pattern instead of the URL, whose query can hold a barcode. */
const serializeRequest = (request: FastifyRequest) => ({
  method: request.method,
  route: request.routeOptions.url,
  remoteAddress: request.ip,
});

export const createLoggerOptions = (options: LogOptions): FastifyServerOptions['logger'] => ({
  ...options,
  serializers: { err: serializeError, req: serializeRequest },
});
