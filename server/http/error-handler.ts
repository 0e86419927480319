import { ERROR_STATUS } from '@dockbeam/core/api/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseOutage } from '../database/outage';
import { ErpFault } from '../erp/erp-fault';
import { SECOND_MS } from '../time';
import { ApiError, convertErpFault } from './api-error';

const MAX_MESSAGE_LENGTH = 500;

function convertError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof ErpFault) return convertErpFault(error);
  if (isDatabaseOutage(error)) return new ApiError('unavailable', 'The server cannot reach its database.');
  if (error.statusCode === 413) return new ApiError('tooLarge', 'The request body exceeds the size limit.');
  if (error.statusCode && error.statusCode < 500) {
    return new ApiError('invalidRequest', error.message.slice(0, MAX_MESSAGE_LENGTH));
  }
  return new ApiError('internal', 'The server had a problem.');
}

export function sendError(error: FastifyError | ApiError, request: FastifyRequest, reply: FastifyReply) {
  const apiError = convertError(error);
  const statusCode = ERROR_STATUS[apiError.code];
  if (statusCode >= 500) request.log.error({ errorCode: apiError.code, err: error }, 'request failed');
  else request.log.info({ errorCode: apiError.code }, 'request refused');

  if (apiError.retryAfterMs) reply.header('retry-after', Math.ceil(apiError.retryAfterMs / SECOND_MS));
  reply.status(statusCode).send(apiError.toBody());
}
