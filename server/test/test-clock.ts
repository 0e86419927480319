import { ManualClock } from '../../dev/manual-clock';
import { systemClock } from '../system-clock';

const MAX_POLL_INTERVAL_MS = 100;

/** A manual clock whose polling timers run in real time, so that one instance can wait for another. */
export class TestClock extends ManualClock {
  override after(delayMs: number, task: () => void) {
    return delayMs <= MAX_POLL_INTERVAL_MS ? systemClock.after(delayMs, task) : super.after(delayMs, task);
  }
}
