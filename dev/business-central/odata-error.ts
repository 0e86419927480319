import { REFUSAL_MARKS } from '../../server/business-central/wire';

/** An error reply of Business Central's API. Throwing one rolls the request's transaction back. */
export class ODataError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

/** The result of AL's `Error`. */
export class DialogError extends ODataError {
  constructor(message: string, mark?: keyof typeof REFUSAL_MARKS) {
    super(400, 'Application_DialogException', mark ? `${REFUSAL_MARKS[mark]} ${message}` : message);
  }
}

export function checkStringLength(value: string, maxLength: number) {
  if (value.length <= maxLength) return;
  throw new ODataError(
    400,
    'Application_StringExceededLength',
    `The length of the string is ${value.length}, but it must be less than or equal to ${maxLength} characters. Value: ${value}`,
  );
}
