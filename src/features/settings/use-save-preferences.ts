import { useSnackbar } from '../../components/snackbar';
import { describeError } from '../../lib/describe-error';
import type { Preferences } from '../../lib/handheld/types/status';
import { useHandheld } from '../../lib/runtime';

/** Pickers close before the write completes, so a failed write is reported in the snackbar. */
export function useSavePreferences() {
  const handheld = useHandheld();
  const showSnackbar = useSnackbar();
  return function savePreferences(change: Partial<Preferences>) {
    handheld.setPreferences(change).catch((error) => showSnackbar(describeError(error)));
  };
}
