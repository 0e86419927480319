import { QUANTITY_PLACES } from '@dockbeam/core/quantity';
import type { WorkView } from '../../lib/work/types';

export type KeypadStep = 'expiry' | 'quantity';

/** What a partly typed value may look like. Eight digits allow YYYYMMDD as well as YYMMDD. */
const PARTIAL_PATTERNS: Record<KeypadStep, RegExp> = {
  expiry: /^\d{0,8}$/,
  quantity: new RegExp(`^\\d{0,7}([.,]\\d{0,${QUANTITY_PLACES}})?$`),
};

/** Returns the current step if it is entered on the keypad. */
export function selectKeypadStep({ currentStep, canTypeQuantity }: WorkView): KeypadStep | null {
  if (currentStep === 'expiry') return 'expiry';
  return currentStep === 'quantity' && canTypeQuantity ? 'quantity' : null;
}

export const selectHasKeypad = (view: WorkView) => selectKeypadStep(view) !== null;

/** Returns `text` with `key` appended, or unchanged if the result could not become a valid value. */
export function appendKey(step: KeypadStep, text: string, key: string) {
  return PARTIAL_PATTERNS[step].test(text + key) ? text + key : text;
}
