import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import type { WorkView } from '../../lib/work/types';

/** The scan-step state of the focused document, mirrored from its work session. */
export const stepsSlice = createSlice({
  name: 'steps',
  initialState: null as WorkView | null,
  reducers: { setView: (_, action: PayloadAction<WorkView>) => action.payload },
});

/** Only for descendants of WorkLayout, which renders them after the first `setView`. */
export function useWorkView<Selected>(selectValue: (view: WorkView) => Selected) {
  // A stable selector runs once per view. A new one would run again in the render that it causes.
  return useSelector(useCallback((state: { steps: WorkView }) => selectValue(state.steps), [selectValue]));
}
