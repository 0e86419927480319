import type { DocLine } from '@dockbeam/core/model/document';
import type { Capture } from '@dockbeam/core/model/posting';
import { plus } from '@dockbeam/core/quantity';
import type { z } from 'zod';
import type { ErpPosting } from '../erp/erp';
import { ErpFault } from '../erp/erp-fault';
import { EMPTY_DATE, type payloadJson } from './wire';

type Payload = z.infer<typeof payloadJson>;
type Entry = Payload['lines'][number]['entries'][number];

/** Business Central refuses tracking that an item does not have, so such lots and pallets stay in our own record. */
const toEntryCodes = (line: DocLine, capture: Capture): Omit<Entry, 'qty'> => ({
  binCode: capture.binCode ?? '',
  lotNo: (line.lotTracked && capture.lotNo) || '',
  expiryDate: (line.expiryTracked && capture.expiryDate) || EMPTY_DATE,
  palletId: (line.palletTracked && capture.palletId) || '',
});

function mergeEntries(line: DocLine, captures: Capture[]): Entry[] {
  const totals = new Map<string, Omit<Entry, 'qty'> & { qty: string }>();
  for (const capture of captures) {
    const entry = toEntryCodes(line, capture);
    const key = JSON.stringify(entry);
    totals.set(key, { ...entry, qty: plus(totals.get(key)?.qty ?? '0', capture.qty) });
  }
  return [...totals.values()].map((entry) => ({ ...entry, qty: Number(entry.qty) }));
}

export function toWirePayload({ payload, partialApproved, productionTolerancePct }: ErpPosting): Payload {
  const linesById = new Map(payload.lines.map((line) => [line.id, { line, captures: [] as Capture[] }]));
  for (const capture of payload.entries) {
    const captures = linesById.get(capture.lineId)?.captures;
    if (!captures) throw new ErpFault('rejected', 'An entry belongs to no line of the posting.');
    captures.push(capture);
  }

  return {
    documentId: payload.documentId,
    postingDate: payload.postingDate,
    partialApproved,
    productionTolerancePct,
    lines: [...linesById.values()]
      .filter(({ captures }) => captures.length > 0)
      .map(({ line, captures }) => ({
        id: line.id,
        itemNo: line.itemNo,
        variantCode: line.variantCode,
        uom: line.uom,
        qtyPerUom: Number(line.qtyPerUom),
        expectedQty: Number(line.expectedQty),
        entries: mergeEntries(line, captures),
      })),
  };
}
