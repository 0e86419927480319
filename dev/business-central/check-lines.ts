/** The checks of a posting that need no stock. Each throws a `DialogError`. */
import type { DocumentKind } from '@dockbeam/core/model/document';
import type { z } from 'zod';
import type { payloadJson } from '../../server/business-central/wire';
import { NO_LIMIT, type DocumentJson, type LineJson } from './document-json';
import { addPercent, isMultipleOf, roundDecimal, sumQuantities, toCode } from './field-values';
import { DialogError } from './odata-error';

export type PayloadJson = z.infer<typeof payloadJson>;
type PayloadLine = PayloadJson['lines'][number];
export type PayloadEntry = PayloadLine['entries'][number];

export interface CheckedLine {
  line: LineJson;
  entries: PayloadEntry[];
  totalQty: number;
}

export interface StaleCheckOptions {
  compareExpectedQty: boolean;
}

const COMPARED_FIELDS = ['itemNo', 'variantCode', 'uom', 'qtyPerUom'] as const;

const hasChanged = (line: LineJson, payloadLine: PayloadLine, { compareExpectedQty }: StaleCheckOptions) =>
  COMPARED_FIELDS.some((field) => line[field] !== payloadLine[field]) ||
  (compareExpectedQty && line.expectedQty !== payloadLine.expectedQty);

function getLimit(kind: DocumentKind, { expectedQty, maxQty }: LineJson, productionTolerancePct: number): number {
  const isProduction = kind === 'consumption' || kind === 'output';
  return Math.min(
    maxQty === NO_LIMIT ? Infinity : maxQty,
    isProduction ? addPercent(expectedQty, productionTolerancePct) : Infinity,
  );
}

function checkQuantities(kind: DocumentKind, { line, entries, totalQty }: CheckedLine, productionTolerancePct: number) {
  const limit = getLimit(kind, line, productionTolerancePct);
  if (totalQty > limit) throw new DialogError(`You cannot post more than ${limit} ${line.uom} of item ${line.itemNo}.`);

  const imprecise = entries.find((entry) => !isMultipleOf(entry.qty, line.qtyPrecision));
  if (imprecise) {
    throw new DialogError(`The value ${imprecise.qty} does not match the rounding precision ${line.qtyPrecision}.`);
  }
}

/** What the entries leave of each lot that is assigned to the line. */
export function getRemainingAssignedLots({ line, entries }: CheckedLine) {
  return line.assignedLots
    .map(({ lotNo, qty }) => {
      const postedQty = sumQuantities(entries.filter((entry) => toCode(entry.lotNo) === lotNo));
      return { lotNo, qty: roundDecimal(qty - postedQty) };
    })
    .filter(({ qty }) => qty > 0);
}

function checkAssignedLots(checkedLine: CheckedLine) {
  const { line, totalQty } = checkedLine;
  // On a warehouse document that covers part of an order line, more can be assigned than is expected.
  const assignedQty = sumQuantities(line.assignedLots);
  const remainingAssignedQty = sumQuantities(getRemainingAssignedLots(checkedLine));
  const otherLotsQty = roundDecimal(totalQty - (assignedQty - remainingAssignedQty));
  if (remainingAssignedQty > 0 && otherLotsQty > Math.max(0, roundDecimal(line.expectedQty - assignedQty))) {
    throw new DialogError(`Other lots are assigned to the line for item ${line.itemNo}.`);
  }
}

function checkShipmentComplete(document: DocumentJson, checkedLines: CheckedLine[], partialApproved: boolean) {
  const completeLineCount = checkedLines.filter(({ line, totalQty }) => totalQty >= line.expectedQty).length;
  if (completeLineCount === document.lines.length) return;
  if (!partialApproved) throw new DialogError('A supervisor must confirm a partial shipment.', 'partialNotApproved');
  if (document.shipComplete) {
    throw new DialogError(
      'This document cannot be shipped completely. Change the value in the Shipping Advice field to Partial.',
    );
  }
}

/** Pairs the payload's lines with the document's. Every line is compared before any rule is applied. */
export function checkLines(document: DocumentJson, payload: PayloadJson, options: StaleCheckOptions): CheckedLine[] {
  const unmatchedLines = new Map(document.lines.map((line) => [line.id, line]));
  const checkedLines = payload.lines.map((payloadLine) => {
    const line = unmatchedLines.get(payloadLine.id);
    if (!line || hasChanged(line, payloadLine, options)) {
      throw new DialogError(`The line for item ${payloadLine.itemNo} has changed in Business Central.`, 'stale');
    }
    unmatchedLines.delete(line.id);
    return { line, entries: payloadLine.entries, totalQty: sumQuantities(payloadLine.entries) };
  });
  if (!checkedLines.some(({ totalQty }) => totalQty > 0)) throw new DialogError('There is nothing to post.');

  for (const checkedLine of checkedLines) {
    const { itemNo, unsupported } = checkedLine.line;
    if (unsupported)
      throw new DialogError(`The line for item ${itemNo} cannot be posted from Dockbeam (${unsupported}).`);
    checkQuantities(document.kind, checkedLine, payload.productionTolerancePct);
    checkAssignedLots(checkedLine);
  }
  if (document.kind === 'ship') checkShipmentComplete(document, checkedLines, payload.partialApproved);
  return checkedLines;
}
