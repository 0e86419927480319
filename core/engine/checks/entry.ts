import type { DocLine } from '../../model/document';
import type { EngineContext } from '../context';
import type { Entry } from '../draft';
import type { Refusal } from '../feedback';
import { getEntryBin } from '../steps';
import { checkBinMovement } from './bin';
import { checkLot } from './lot';
import { checkPalletContents, checkPalletReuse } from './pallet';

/** Checks the values that the entry has so far, except its quantity. */
export const checkEntry = (context: EngineContext, line: DocLine, entry: Entry): Refusal | null =>
  checkBinMovement(context, line, getEntryBin(context, line, entry)) ??
  checkPalletReuse(context, line, entry) ??
  checkPalletContents(context, line, entry) ??
  checkLot(context, line, entry);
