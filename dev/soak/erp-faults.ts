import type { Fault, Operation } from '../business-central/settings';
import type { RandomFault } from './faults';
import { ERP_TIMEOUT_MS } from './server-cluster';
import type { Simulation } from './simulation';

const INJECTED_DELAY_MS = ERP_TIMEOUT_MS + 200;

const REQUEST_FAULTS: [RandomFault, Fault][] = [
  ['erpRequestDropped', { type: 'dropRequest' }],
  ['erpResponseDropped', { type: 'dropReply' }],
  ['erpGatewayTimeout', { type: 'gatewayTimeout' }],
  ['erpRequestLate', { type: 'delayRequest', delayMs: INJECTED_DELAY_MS }],
  ['erpResponseLate', { type: 'delayReply', delayMs: INJECTED_DELAY_MS }],
  ['erpLock', { type: 'lock' }],
  ['erp429', { type: 'throttle', retryAfterSeconds: 0 }],
  ['erp503', { type: 'outage' }],
];

/** A restart costs seconds of CPU time, so kills are spaced by posting requests instead of by probability. */
const KILL_SPACING = { first: 100, later: 600 };

/** Returns the stand-in's `chooseFault`. Faults in a server are injected here too, to hit it in mid-posting. */
export function createErpFaultChooser({ clock, cluster, erp, faults, heldPostings, random }: Simulation) {
  let requestsUntilKill = 1 + random.getInteger(KILL_SPACING.first);

  function choosePostingFault(postingId: string): Fault | null {
    if (faults.enabled && --requestsUntilKill <= 0 && cluster.killServerOfPosting(postingId)) {
      faults.countFault('serverKilled');
      requestsUntilKill = KILL_SPACING.first + random.getInteger(KILL_SPACING.later);
    }
    if (faults.shouldInject('databaseConnectionsCut')) cluster.cutDatabaseConnections();
    const hold = heldPostings.getHold(postingId);
    if (hold?.point === 'inErp' && hold.requestCount === 1) return { type: 'delayRequest', until: hold.released };
    return faults.shouldInject('erpRejection') ? { type: 'reject', message: 'A posting group is missing.' } : null;
  }

  return function chooseFault(operation: Operation, requestBody: string): Fault | null {
    if (faults.shouldInject('erpTokenExpired')) erp.expireTokens();
    const postingFault = operation === 'post' ? choosePostingFault(JSON.parse(requestBody).id) : null;
    const fault = postingFault ?? REQUEST_FAULTS.find(([name]) => faults.shouldInject(name))?.[1] ?? null;
    if (fault?.type.startsWith('delay')) clock.untrackRequests();
    return fault;
  };
}
