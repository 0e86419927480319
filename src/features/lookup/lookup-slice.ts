import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { useHandheld, useServices } from '../../lib/runtime';
import { loadLookup, type Lookup } from './load-lookup';

/** The look-up on screen. The scan handler loads it, because the scan's tone depends on the result. */
export const lookupSlice = createSlice({
  name: 'lookup',
  initialState: null as Lookup | null,
  reducers: {
    setLookup: (_, action: PayloadAction<Lookup | null>) => action.payload,
    /** Ignored if another barcode was looked up meanwhile. */
    updateLookup: (state, { payload }: PayloadAction<Lookup>) =>
      state?.barcode.raw === payload.barcode.raw ? payload : state,
  },
});

export function useOpenLookup() {
  const dispatch = useDispatch();
  return function openLookup(lookup: Lookup | null) {
    dispatch(lookupSlice.actions.setLookup(lookup));
    router.navigate('/lookup');
  };
}

/** Returns the current look-up, and reloads it when the catalog changes or the screen regains focus. */
export function useCurrentLookup() {
  const handheld = useHandheld();
  const { crashes } = useServices();
  const store = useStore<{ lookup: Lookup | null }>();
  const wasFocused = useRef(false);

  useFocusEffect(
    useCallback(() => {
      function reloadLookup() {
        const barcode = store.getState().lookup?.barcode;
        if (!barcode) return;
        loadLookup(handheld, barcode).then(
          (lookup) => store.dispatch(lookupSlice.actions.updateLookup(lookup)),
          (error: Error) => crashes.reportCrash(error),
        );
      }
      if (wasFocused.current) reloadLookup();
      wasFocused.current = true;
      return handheld.subscribe('catalog', reloadLookup);
    }, [handheld, store, crashes]),
  );

  return useSelector(lookupSlice.selectSlice);
}
