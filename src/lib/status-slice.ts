import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import type { HandheldStatus } from './handheld/types/status';

/** The session, the settings and the connection's state, mirrored from the handheld. */
export const createStatusSlice = (initialState: HandheldStatus) =>
  createSlice({
    name: 'status',
    initialState,
    reducers: { changed: (_, action: PayloadAction<HandheldStatus>) => action.payload },
  });

export const useStatus = <Selected>(select: (status: HandheldStatus) => Selected) =>
  useSelector((state: { status: HandheldStatus }) => select(state.status));

export const useIsSupervisor = () => useStatus((status) => status.account?.user.role === 'supervisor');
