import { deleteDatabaseAsync } from 'expo-sqlite';
import { DATABASE_NAME } from '../../src/lib/device/sqlite';
import { deviceSwitches } from './device-switches';

const DATASET_ID_KEY = 'dockbeam.dev.datasetId';
const PENDING_RESET_KEY = 'dockbeam.dev.pendingReset';

/** Resets this browser if its data was made against another dataset than the server's `datasetId`. */
export function resetIfDatasetChanged(datasetId: string) {
  const storedId = localStorage.getItem(DATASET_ID_KEY);
  localStorage.setItem(DATASET_ID_KEY, datasetId);
  if (storedId === null || storedId === datasetId) return;
  // An open database cannot be deleted, so the reset runs after a reload, before the app starts.
  localStorage.setItem(PENDING_RESET_KEY, 'true');
  location.assign('/');
}

export async function applyPendingReset() {
  if (!localStorage.getItem(PENDING_RESET_KEY)) return;
  const { clockOffsetMs } = deviceSwitches.get();
  await deleteDatabaseAsync(DATABASE_NAME);
  localStorage.clear();
  // The server keeps its date through a reset.
  deviceSwitches.set({ airplaneMode: false, clockOffsetMs });
}
