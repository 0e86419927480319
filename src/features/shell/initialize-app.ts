import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';
import { loadAsync as loadFonts } from 'expo-font';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { snackbarSlice } from '../../components/snackbar';
import { openSqlite } from '../../lib/device/sqlite';
import { openHandheld } from '../../lib/handheld/open-handheld';
import { i18n, isLanguage } from '../../lib/i18n';
import type { DeviceServices } from '../../lib/services';
import { createStatusSlice } from '../../lib/status-slice';
import { fontFiles } from '../../theme/font-files';
import { lookupSlice } from '../lookup/lookup-slice';
import { stepsSlice } from '../steps/steps-slice';

function applyLanguage(preferredLanguage: string | null) {
  const language = [preferredLanguage, ...getLocales().map((locale) => locale.languageCode)].find(isLanguage) ?? 'en';
  if (language !== i18n.language) void i18n.changeLanguage(language);
}

/** Creates the handheld and the Redux store, once per process. The outbox then runs independently of any screen. */
export async function initializeApp(services: DeviceServices) {
  // Before the first render, and for the screen that reports a database that cannot be opened.
  applyLanguage(null);
  const [handheld] = await Promise.all([
    openSqlite().then((sql) => openHandheld({ services, sql, generateId: randomUUID })),
    loadFonts(fontFiles),
  ]);

  const status = createStatusSlice(handheld.getStatus());
  const store = configureStore({ reducer: combineSlices(status, stepsSlice, lookupSlice, snackbarSlice) });
  applyLanguage(handheld.getStatus().preferences.language);
  handheld.subscribe('status', () => {
    const { preferences } = handheld.getStatus();
    if (preferences !== store.getState().status.preferences) applyLanguage(preferences.language);
    store.dispatch(status.actions.changed(handheld.getStatus()));
  });
  AppState.addEventListener('change', (state) => state === 'active' && handheld.handleForeground());

  return { store, runtime: { services, handheld } };
}

export type InitializedApp = Awaited<ReturnType<typeof initializeApp>>;
