import type { StandInSettings } from '../business-central/settings';
import { startBusinessCentral } from '../business-central/stand-in';
import { createErpFaultChooser } from './erp-faults';
import { Faults } from './faults';
import { HeldPostings } from './held-postings';
import { createSoakCompany, ErpUserSimulator } from './erp-user-simulator';
import { createRandom } from './random';
import { ScanLog } from './scan-log';
import { ServerCluster } from './server-cluster';
import { SimulatedClock } from './simulated-clock';
import { SimulatedDevice } from './simulated-device';
import type { Simulation } from './simulation';
import { listOutstandingWork, runFinishStep, runWorkStep } from './user-step';

const DEVICE_COUNT = 20;
const PROGRESS_CHECK_INTERVAL_MS = 200;
/** In simulated time: the longest wait for the next posting, and for the queues to empty once the faults stop. */
const STALL_TIMEOUT_MS = 20 * 60_000;

interface SoakOptions {
  seed: number;
  postingCount: number;
  erpSettings: Partial<StandInSettings>;
  signal: AbortSignal;
  onProgress(postedCount: number): void;
}

const countPosted = ({ erp }: Simulation) => new Set(erp.company.getLedger().map(({ postingId }) => postingId)).size;

async function runWorkPhase(simulation: Simulation, devices: SimulatedDevice[], options: SoakOptions) {
  let postedCount = 0;
  let deadline = simulation.clock.now().getTime() + STALL_TIMEOUT_MS;
  const progressTimer = setInterval(() => {
    simulation.erpUser.releaseOrders();
    const currentCount = countPosted(simulation);
    if (currentCount === postedCount) return;
    postedCount = currentCount;
    deadline = simulation.clock.now().getTime() + STALL_TIMEOUT_MS;
    options.onProgress(postedCount);
  }, PROGRESS_CHECK_INTERVAL_MS);

  const shouldContinue = () =>
    postedCount < options.postingCount && simulation.clock.now().getTime() < deadline && !options.signal.aborted;
  await Promise.all(
    devices.map(async (device) => {
      while (shouldContinue()) await runWorkStep(simulation, device);
    }),
  );
  clearInterval(progressTimer);
}

/** One handheld's Discard gives another one work, so it takes two rounds in a row in which none has any. */
async function runFinishPhase(simulation: Simulation, devices: SimulatedDevice[], signal: AbortSignal) {
  simulation.faults.enabled = false;
  simulation.heldPostings.releaseAll();
  devices.forEach((device) => device.cancelFaults());
  const deadline = simulation.clock.now().getTime() + STALL_TIMEOUT_MS;
  for (let idleRoundCount = 0; idleRoundCount < 2 && simulation.clock.now().getTime() < deadline;) {
    signal.throwIfAborted();
    const results = await Promise.all(devices.map((device) => runFinishStep(simulation, device)));
    idleRoundCount = results.every(Boolean) ? idleRoundCount + 1 : 0;
  }
}

async function collectResult(simulation: Simulation, devices: SimulatedDevice[]) {
  const { actionCounts, erp, faults, scanLog, unexpectedErrors } = simulation;
  const outstandingWork = await Promise.all(devices.map((device) => device.runInApp(listOutstandingWork)));
  const stuckItems = outstandingWork.flatMap((work) => (work ? [...work.rows, ...work.startedDocuments] : []));
  // A pick is booked as a Take and a Place entry.
  const ledger = erp.company.getLedger().filter(({ entryType }) => entryType !== 'Place');
  return {
    ...scanLog.compareWithLedger(ledger),
    // Every supervisor lists another handheld's failed posting.
    stuckItems: [...new Map(stuckItems.map((item) => [item.id, item])).values()],
    postedCount: countPosted(simulation),
    ledger,
    faultCounts: faults.counts,
    actionCounts,
    unexpectedErrors,
  };
}

export type SoakResult = Awaited<ReturnType<typeof collectResult>>;

export async function runSoak(options: SoakOptions): Promise<SoakResult> {
  const random = createRandom(options.seed);
  // The run compresses hours into minutes, so the ERP's limit per five minutes does not apply.
  const settings = { requestsPerWindow: Infinity, ...options.erpSettings };
  const erp = await startBusinessCentral({ data: createSoakCompany(), settings });
  const clock = new SimulatedClock(Date.now());
  const unexpectedErrors: unknown[] = [];
  const simulation: Simulation = {
    clock,
    random,
    erp,
    unexpectedErrors,
    faults: new Faults(random),
    erpUser: new ErpUserSimulator(erp.company, random),
    cluster: new ServerCluster(erp.url, random, (error) => unexpectedErrors.push(error)),
    heldPostings: new HeldPostings(clock, random),
    scanLog: new ScanLog(),
    startedDocumentIds: [],
    actionCounts: new Map(),
  };
  const devices = Array.from({ length: DEVICE_COUNT }, () => new SimulatedDevice(simulation));
  try {
    simulation.erpUser.releaseOrders();
    await simulation.cluster.start();
    erp.configure({ chooseFault: createErpFaultChooser(simulation) });
    await runWorkPhase(simulation, devices, options);
    await runFinishPhase(simulation, devices, options.signal);
    return await collectResult(simulation, devices);
  } finally {
    clock.stop();
    devices.forEach((device) => device.powerOff());
    await simulation.cluster.stop();
    await erp.close();
  }
}
