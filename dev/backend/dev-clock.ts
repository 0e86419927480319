import type { Clock } from '@dockbeam/core/clock';
import { localDate, type IsoDate } from '@dockbeam/core/dates';
import { addMs } from '../../server/time';

/** Runs at the pace of `baseClock`, shifted by `offsetMs`. */
export class DevClock implements Clock {
  offsetMs = 0;

  constructor(private readonly baseClock: Clock) {}

  now(): Date {
    return addMs(this.baseClock.now(), this.offsetMs);
  }

  after(delayMs: number, task: () => void): () => void {
    return this.baseClock.after(delayMs, task);
  }

  getDate(): IsoDate {
    return localDate(this.now());
  }

  /** Keeps the local time of day. Null returns to the base clock's date. */
  setDate(date: IsoDate | null): void {
    const getLocalNoon = (day: IsoDate) => Date.parse(`${day}T12:00`);
    this.offsetMs = date ? getLocalNoon(date) - getLocalNoon(localDate(this.baseClock.now())) : 0;
  }
}
