import { DAY_MS } from '@dockbeam/core/dates';
import type { GetScanSettings } from '@dockbeam/core/rules/admission';
import type { CallerContext } from '../context';
import type { Stores } from '../store';
import { addMs } from '../time';

/** The time of an offline scan cannot be verified, so this limits how far back a false one can reach. */
export const FORMER_SETTINGS_LIFETIME_MS = 7 * DAY_MS;

/** The settings come from the server's own history. A handheld supplies only `scannedAt`. */
export async function loadScanSettings(
  { company, clock }: CallerContext,
  { companies }: Stores,
  connectionId: string,
): Promise<GetScanSettings> {
  const history = await companies.listFormerSettings(connectionId, addMs(clock.now(), -FORMER_SETTINGS_LIFETIME_MS));
  return ({ scannedAt }) => {
    const scannedAtMs = Date.parse(scannedAt);
    return (history.find(({ replacedAt }) => scannedAtMs < replacedAt.getTime()) ?? company).settings;
  };
}
