import type { BusinessCentralStandIn } from '../business-central/stand-in';
import type { Faults } from './faults';
import type { HeldPostings } from './held-postings';
import type { ErpUserSimulator } from './erp-user-simulator';
import type { Random } from './random';
import type { ScanLog } from './scan-log';
import type { ServerCluster } from './server-cluster';
import type { SimulatedClock } from './simulated-clock';

/** What all simulated handhelds of one run share. */
export interface Simulation {
  clock: SimulatedClock;
  random: Random;
  faults: Faults;
  erp: BusinessCentralStandIn;
  erpUser: ErpUserSimulator;
  cluster: ServerCluster;
  heldPostings: HeldPostings;
  scanLog: ScanLog;
  /** Of all handhelds, oldest first. */
  startedDocumentIds: string[];
  /** How often each queue action was used. */
  actionCounts: Map<string, number>;
  /** Exceptions that no injected fault explains. Any of them fails the run. */
  unexpectedErrors: unknown[];
}
