import type { ErrorBody, ErrorCode } from '@dockbeam/core/api/errors';
import type { ErpFault, ErpFaultKind } from '../erp/erp-fault';

/** An error response. Users may see `message`, and it can hold lots and item numbers, so logs take only `code`. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterMs?: number,
  ) {
    super(message);
  }

  toBody(): ErrorBody & { code: ErrorCode } {
    return { code: this.code, message: this.message };
  }
}

const ERP_FAULT_CODES: Record<ErpFaultKind, ErrorCode> = {
  rejected: 'erpRejected',
  stale: 'staleDocument',
  partialNotApproved: 'approvalRequired',
  idReused: 'keyReused',
  unavailable: 'erpUnavailable',
  setup: 'erpUnavailable',
};

export const convertErpFault = (fault: ErpFault) =>
  new ApiError(ERP_FAULT_CODES[fault.kind], fault.message, fault.advice.retryAfterMs);
