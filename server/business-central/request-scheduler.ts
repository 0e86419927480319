import type { Clock } from '@dockbeam/core/clock';
import PQueue from 'p-queue';
import { ErpFault } from '../erp/erp-fault';

/** Business Central runs this many requests of one user at a time, and the whole server is one user. */
const MAX_RUNNING_REQUESTS = 5;
/** Priority orders only waiting requests. This cap keeps slow reads of whole locations from occupying every slot. */
const MAX_RUNNING_BULK_REQUESTS = 3;

/** A higher priority leaves the queue first. */
const REQUEST_CLASSES = {
  posting: { priority: 2, timeoutFactor: 1 },
  lookup: { priority: 1, timeoutFactor: 1 },
  bulk: { priority: 0, timeoutFactor: 4 },
};
export type RequestClass = keyof typeof REQUEST_CLASSES;

export class RequestScheduler {
  private readonly queue = new PQueue({ concurrency: MAX_RUNNING_REQUESTS });
  private readonly bulkQueue = new PQueue({ concurrency: MAX_RUNNING_BULK_REQUESTS });

  constructor(
    private readonly clock: Clock,
    private readonly timeoutMs: number,
  ) {}

  /** The timeout includes the time in the queue. A request that times out there is never sent. */
  async runRequest<Result>(requestClass: RequestClass, task: (signal: AbortSignal) => Promise<Result>) {
    const { priority, timeoutFactor } = REQUEST_CLASSES[requestClass];
    const controller = new AbortController();
    const { signal } = controller;
    const cancelTimeout = this.clock.after(this.timeoutMs * timeoutFactor, () => controller.abort());
    const enqueueTask = () => this.queue.add(() => task(signal), { priority, signal });
    try {
      return await (requestClass === 'bulk' ? this.bulkQueue.add(enqueueTask, { signal }) : enqueueTask());
    } catch (error) {
      if (error instanceof ErpFault) throw error;
      const reason = signal.aborted ? 'did not answer in time' : 'could not be reached';
      throw new ErpFault('unavailable', `Business Central ${reason}.`);
    } finally {
      cancelTimeout();
    }
  }
}
