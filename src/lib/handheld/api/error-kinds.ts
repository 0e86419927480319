import type { ErrorBody } from '@dockbeam/core/api/errors';
import { ApiError } from './api-error';

export const toErrorBody = ({ code, message }: ApiError): ErrorBody => ({ code, message });

export const createSessionError = () => ApiError.refused('sessionExpired', 'The session has ended.', 401);
export const isSessionError = (error: unknown) => error instanceof ApiError && error.status === 401;

/** A 4xx that repeating the request would not change. 401 is the session; 408 and 429 are transient. */
export const isRejection = (error: unknown): error is ApiError & { status: number } =>
  error instanceof ApiError && error.status !== null && error.status < 500 && ![401, 408, 429].includes(error.status);

/** A `catch` handler for a request whose result is optional. */
export function ignoreApiError(error: unknown): null {
  if (error instanceof ApiError) return null;
  throw error;
}
