import { localDate } from '@dockbeam/core/dates';
import { useServices } from './runtime';

/** Returns the device's calendar date at render time. */
export function useToday() {
  return localDate(useServices().clock.now());
}
