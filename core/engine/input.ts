import type { Barcode } from '../barcode/barcode';
import type { ShortReason } from '../model/posting';

export const STEPS = ['bin', 'item', 'lot', 'expiry', 'pallet', 'quantity'] as const;
export type Step = (typeof STEPS)[number];

export type EngineInput =
  /** From the wedge or the camera. It is never read as a quantity. */
  | { type: 'scan'; barcode: Barcode; typed?: boolean }
  /** From the keypad, the soft keyboard or hardware keys: the value of the current step. */
  | { type: 'enterText'; text: string }
  | { type: 'acceptSuggestion' }
  /** An outbound lot chosen from a list. */
  | { type: 'selectLot'; lotNo: string }
  | { type: 'reopenStep'; step: Step }
  | { type: 'clearEntry' }
  /** Removes the last entry, or in per-unit mode the last unit. */
  | { type: 'undo' }
  /** Removes the last entry, if it is a single capture outside per-unit mode, and asks for its quantity again. */
  | { type: 'changeLastQuantity' }
  | { type: 'changeLot' }
  | { type: 'goToLine'; lineId: string }
  | { type: 'skipLine' }
  /** Closes the line in focus below its expected quantity. */
  | { type: 'reportShort'; reason: ShortReason }
  | { type: 'cancelShort'; lineId: string }
  | { type: 'deleteCapture'; captureId: string };
