import { useStatus } from '../../lib/status-slice';

/** The state of the location's first sync. `unavailable` means that it cannot proceed now. */
export function useLoadState() {
  return useStatus(({ online, sync }) => {
    if (sync.dataAsOf !== null) return 'loaded';
    return online && sync.fault === null ? 'loading' : 'unavailable';
  });
}
