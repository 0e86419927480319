import PQueue from 'p-queue';
import { ODataError } from './odata-error';

const MAX_RUNNING_REQUESTS = 5;
const MAX_CONNECTIONS = 100;
const RATE_WINDOW_MS = 300_000;

export const createThrottledError = (retryAfterSeconds?: number) =>
  new ODataError(429, 'Application_TooManyRequests', 'Too many requests reached.', retryAfterSeconds);

/** Business Central's limits per user: 5 running requests, 95 queued ones, and a sliding rate window. */
export class RequestLimiter {
  /** The highest number of running and queued requests so far. */
  peakConnectionCount = 0;
  throttledCount = 0;

  private readonly queue = new PQueue({ concurrency: MAX_RUNNING_REQUESTS });
  private readonly admissionTimes: number[] = [];

  runRequest<Result>(nowMs: number, requestsPerWindow: number, task: () => Promise<Result>): Promise<Result> {
    while ((this.admissionTimes[0] ?? nowMs) <= nowMs - RATE_WINDOW_MS) this.admissionTimes.shift();
    const connectionCount = this.queue.pending + this.queue.size + 1;
    if (connectionCount > MAX_CONNECTIONS || this.admissionTimes.length >= requestsPerWindow) {
      this.throttledCount++;
      return Promise.reject(createThrottledError());
    }

    this.admissionTimes.push(nowMs);
    this.peakConnectionCount = Math.max(this.peakConnectionCount, connectionCount);
    return this.queue.add(task);
  }
}
