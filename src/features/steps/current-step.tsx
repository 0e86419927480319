import { memo } from 'react';
import type { WorkInput, WorkView } from '../../lib/work/types';
import { KeypadPanel } from './keypad-panel';
import { selectHasKeypad } from './keypad-step';
import { LastEntry } from './last-entry';
import { RetainedView } from './retained-view';
import { ScanPanel } from './scan-panel';

const selectExpectsScan = (view: WorkView) => !selectHasKeypad(view);

interface CurrentStepProps {
  isCompact: boolean;
  onInput: (input: WorkInput) => void;
  onManualEntry: () => void;
}

export const CurrentStep = memo(function CurrentStep({ isCompact, onInput, onManualEntry }: CurrentStepProps) {
  return (
    <>
      <RetainedView selectIsVisible={selectExpectsScan} className={`grow ${isCompact ? 'gap-1' : 'gap-3'}`}>
        <ScanPanel isCompact={isCompact} onInput={onInput} onManualEntry={onManualEntry} />
        <LastEntry />
      </RetainedView>
      <KeypadPanel isCompact={isCompact} onInput={onInput} />
    </>
  );
});
