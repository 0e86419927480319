import type { Clock } from '@dockbeam/core/clock';

export const systemClock: Clock = {
  now: () => new Date(),
  after(delayMs, task) {
    const timeout = setTimeout(task, delayMs);
    return () => void timeout.close();
  },
};
