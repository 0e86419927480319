import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { WorkView } from '../../lib/work/types';
import { useWorkView } from './steps-slice';

export const selectHasError = (view: WorkView) => view.feedback?.severity === 'error';

/** The container of the current step. It is red from a refused input until the next input. */
export function StepPanel({ isCompact, children }: { isCompact: boolean; children: ReactNode }) {
  const hasError = useWorkView(selectHasError);
  return (
    <View
      testID="current-step"
      className={`grow justify-center border-2 ${hasError ? 'border-error bg-error-container' : 'border-primary bg-surface'} ${
        isCompact ? 'rounded-card px-1.5 py-0.5' : 'gap-2 rounded-panel p-3'
      }`}
    >
      {children}
    </View>
  );
}
