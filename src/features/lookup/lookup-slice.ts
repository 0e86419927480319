import type { Barcode } from '@dockbeam/core/barcode/barcode';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { router } from 'expo-router';
import { useDispatch } from 'react-redux';

/** The barcode being looked up. Not a route parameter: the router percent-decodes those twice, which alters a lot. */
export const lookupSlice = createSlice({
  name: 'lookup',
  initialState: null as Barcode | null,
  reducers: { setBarcode: (_, action: PayloadAction<Barcode | null>) => action.payload },
});

export function useOpenLookup() {
  const dispatch = useDispatch();
  return function openLookup(barcode: Barcode | null) {
    dispatch(lookupSlice.actions.setBarcode(barcode));
    router.navigate('/lookup');
  };
}
