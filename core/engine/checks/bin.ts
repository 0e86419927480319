import type { DocLine } from '../../model/document';
import { isPositive } from '../../quantity';
import { getMandatoryBin } from '../../rules/flows';
import { getAvailableQty } from '../../warehouse/availability';
import type { EngineContext } from '../context';
import type { Refusal } from '../feedback';

/** Checks `binCode` in the flow's direction, and the bin where a pick puts the goods down. */
export function checkBinMovement(
  { catalog, isOutbound }: EngineContext,
  line: DocLine,
  binCode: string | null,
): Refusal | null {
  const bin = binCode === null ? null : catalog.getBin(binCode);
  if (bin?.[isOutbound ? 'outboundBlocked' : 'inboundBlocked']) return { code: 'binBlocked', binCode: bin.code };
  if (binCode && binCode === line.toBinCode) return { code: 'binIsDestination', binCode };
  const destination = line.toBinCode === null ? null : catalog.getBin(line.toBinCode);
  return destination?.inboundBlocked ? { code: 'binBlocked', binCode: destination.code } : null;
}

/** Whether the line accepts the bin, whatever the bin holds. */
export function checkBinChoice(context: EngineContext, line: DocLine, binCode: string): Refusal | null {
  if (binCode === line.binCode) return null;
  const mandatoryBin = getMandatoryBin(context.kind, line, context.settings);
  if (mandatoryBin) return { code: 'wrongBin', binCode: mandatoryBin };
  return context.catalog.getBin(binCode) ? null : { code: 'unknownBin' };
}

/** The line's own bin is accepted even if it seems empty: the lot step then reports what is missing. */
function checkBinStock(context: EngineContext, line: DocLine, binCode: string): Refusal | null {
  const { itemNo, variantCode } = line;
  if (!context.isOutbound || binCode === line.binCode) return null;
  const availableQty = getAvailableQty(context.getStock(itemNo), { variantCode, binCode });
  return isPositive(availableQty) ? null : { code: 'binLacksItem', binCode, itemNo };
}

export const checkBin = (context: EngineContext, line: DocLine, binCode: string): Refusal | null =>
  checkBinChoice(context, line, binCode) ??
  checkBinMovement(context, line, binCode) ??
  checkBinStock(context, line, binCode);
