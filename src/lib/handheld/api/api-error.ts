import type { ErrorCode } from '@dockbeam/core/api/errors';

/** Error codes that the handheld raises without a server response. */
type LocalErrorCode =
  /** Not a web address. */
  | 'invalidAddress'
  /** Plain http to a host outside the local network. */
  | 'insecureAddress'
  /** The row or document has moved on, or this user may not do that. */
  | 'notAllowed'
  /** Edit: this handheld already has a posting under way for that document. */
  | 'documentBusy';

type UnreachableCode = 'network' | 'timeout' | 'notOurServer';

/** Every failure that a user can be told about. Anything else that the handheld throws is a storage fault. */
export class ApiError extends Error {
  private constructor(
    /** `unreachable`: our server did not answer. `refused`: it, or the handheld, said no. */
    readonly kind: 'unreachable' | 'refused',
    /** A newer server may send codes beyond those named here; `message` then says what happened. */
    readonly code: ErrorCode | LocalErrorCode | UnreachableCode | (string & {}),
    message: string,
    /** The HTTP status, where our server refused. */
    readonly status: number | null,
  ) {
    super(message);
  }

  static unreachable(code: UnreachableCode, message: string) {
    return new ApiError('unreachable', code, message, null);
  }

  static refused(code: ApiError['code'], message: string, status: number | null = null) {
    return new ApiError('refused', code, message, status);
  }
}
