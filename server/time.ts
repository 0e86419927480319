import type { Clock } from '@dockbeam/core/clock';

export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;

export const addMs = (instant: Date, offsetMs: number) => new Date(instant.getTime() + offsetMs);

/** Compares the absolute difference, so that a clock set back cannot extend a lease or a cache entry. */
export const isRecent = (clock: Clock, instant: Date | null, maxAgeMs: number) =>
  instant !== null && Math.abs(clock.now().getTime() - instant.getTime()) < maxAgeMs;

export const waitForDelay = (clock: Clock, delayMs: number) =>
  new Promise<void>((resolve) => clock.after(delayMs, resolve));

/** Waits until `task` settles or `timeoutMs` passes. The task keeps running after the timeout. */
export async function waitAtMost(clock: Clock, timeoutMs: number, task: Promise<unknown>): Promise<void> {
  let cancelTimeout = () => {};
  const timeout = new Promise<void>((resolve) => (cancelTimeout = clock.after(timeoutMs, resolve)));
  await Promise.race([task, timeout]).finally(cancelTimeout);
}

/** Runs `task` every `intervalMs` until the returned function is called. */
export function startInterval(clock: Clock, intervalMs: number, task: () => void): () => void {
  let cancelTimeout = clock.after(intervalMs, function runTask() {
    cancelTimeout = clock.after(intervalMs, runTask);
    task();
  });
  return () => cancelTimeout();
}
