import type { Random } from './random';

/** Each probability applies once per opportunity, which the group names. */
const FAULT_PROBABILITIES = {
  // Per request from a handheld to a server.
  requestDropped: 0.004,
  responseDropped: 0.004,
  requestLate: 0.001,
  responseLate: 0.001,
  proxy429: 0.002,
  proxy503: 0.002,
  captivePortal: 0.002,
  // Per posting request, per void or retry request, and per token refresh.
  postingResponseDropped: 0.04,
  postingHeldBeforeServer: 0.02,
  postingHeldInErp: 0.04,
  actionResponseDropped: 0.15,
  refreshResponseDropped: 0.3,
  // Per request from a server to the ERP.
  erpRequestDropped: 0.01,
  erpResponseDropped: 0.02,
  erpGatewayTimeout: 0.01,
  erpRequestLate: 0.004,
  erpResponseLate: 0.003,
  erpLock: 0.02,
  erp429: 0.01,
  erp503: 0.01,
  erpTokenExpired: 0.003,
  // Per posting request to the ERP.
  erpRejection: 0.04,
  databaseConnectionsCut: 0.01,
  // Per step of a handheld's user.
  handheldRestarted: 0.06,
  handheldWriteFailed: 0.02,
  handheldOffline: 0.02,
  clockJumped: 0.02,
  accessTokenExpired: 0.03,
  sessionExpired: 0.005,
  // Per document that a user opens or posts.
  sameDocument: 0.08,
  postPressedTwice: 0.1,
  erpQuantityChanged: 0.06,
  erpLineClosed: 0.015,
};

export type RandomFault = keyof typeof FAULT_PROBABILITIES;
type FaultName = RandomFault | 'serverKilled';

/** Decides when a fault occurs, and counts those that did. */
export class Faults {
  enabled = true;
  readonly counts = new Map<FaultName, number>();

  constructor(private readonly random: Random) {}

  /** The caller must inject the fault if this returns true. */
  shouldInject(name: RandomFault): boolean {
    const isInjected = this.enabled && this.random.getBoolean(FAULT_PROBABILITIES[name]);
    if (isInjected) this.countFault(name);
    return isInjected;
  }

  countFault(name: FaultName): void {
    this.counts.set(name, (this.counts.get(name) ?? 0) + 1);
  }
}
