import { GS } from '@dockbeam/core/barcode/barcode';
import type { Element } from '@dockbeam/core/barcode/elements';
import { makeSscc, toGtin14 } from '@dockbeam/core/barcode/keys';
import { addDays, toYymmdd, type IsoDate } from '@dockbeam/core/dates';
import type { DocLine, WorkDocument } from '@dockbeam/core/model/document';
import { exceeds, isPositive, times } from '@dockbeam/core/quantity';
import { FLOWS, isOutbound } from '@dockbeam/core/rules/flows';
import { calculateLineTotals, type LineQuantity } from '@dockbeam/core/rules/line-totals';
import { getAvailableQty } from '@dockbeam/core/warehouse/availability';
import type { Catalog } from '@dockbeam/core/warehouse/catalog';
import { SAMPLE_ITEMS } from '../../sample/items';
import {
  createGs1Label,
  createPlainLabel,
  getScannerOutput,
  markAsBad,
  type LabelGroup,
  type SampleLabel,
} from './sample-label';

interface DocumentContext {
  document: WorkDocument;
  captures: LineQuantity[];
  catalog: Catalog;
  today: IsoDate;
}

interface LineContext extends DocumentContext {
  line: DocLine;
  /** The GTIN of the line's unit. */
  gtin: string;
}

/** Not the sample company's prefix, so that these SSCCs never collide with the ones that it issues. */
const SUPPLIER_GS1_PREFIX = '9529';
const SHELF_LIFE_DAYS = 365;

/** Stable while a document is open, and new for its remainder, whose expected quantity differs. */
function createSscc({ document, line }: LineContext, palletIndex: number) {
  const seedText = [document.id, line.id, line.expectedQty, palletIndex].join();
  const serial = [...seedText].reduce((hash, character) => (hash * 31 + character.charCodeAt(0)) % 1e12, 0);
  return makeSscc(SUPPLIER_GS1_PREFIX, serial);
}

const corruptCheckDigit = (key: string) => key.slice(0, -1) + ((Number(key.at(-1)) + 1) % 10);

function createQuantityElement({ line, catalog }: LineContext): Element {
  const unit = catalog.getItem(line.itemNo)?.units.find(({ uom }) => uom === line.uom);
  return unit?.weight === 'kg' ? ['3103', times(line.expectedQty, 1_000).padStart(6, '0')] : ['37', line.expectedQty];
}

function listInboundLabels(context: LineContext): SampleLabel[] {
  const { line, gtin, today } = context;
  const lotNo = `L${toYymmdd(today)}`;
  const lotElements: Element[] = [
    ['17', toYymmdd(addDays(today, SHELF_LIFE_DAYS))],
    ['10', lotNo],
  ];
  return [
    createGs1Label(`Lot ${lotNo}`, 'Item, lot and expiry. You enter the quantity.', ['01', gtin], ...lotElements),
    createGs1Label(
      `Pallet of ${line.expectedQty} ${line.uom}`,
      'Also the SSCC and the quantity: one scan fills the line.',
      ['00', createSscc(context, 0)],
      ['02', gtin],
      createQuantityElement(context),
      ...lotElements,
    ),
  ];
}

function listOutboundLabels({ line, gtin, catalog, today }: LineContext): SampleLabel[] {
  const stock = catalog.getStock(line.itemNo);
  return stock.lots.flatMap(({ lotNo, palletId, expiryDate, blocked, qty }) => {
    if (!lotNo || !isPositive(qty)) return [];
    const availableQty = getAvailableQty(stock, { binCode: line.binCode, lotNo, palletId });
    const unavailableReason = (blocked && 'Blocked') || (expiryDate !== null && expiryDate < today && 'Expired');
    const note =
      unavailableReason || `${availableQty} ${catalog.getItem(line.itemNo)?.baseUom} in ${line.binCode ?? 'stock'}`;
    const label = palletId
      ? createGs1Label(`Pallet …${palletId.slice(-4)}`, `Lot ${lotNo}: ${note}`, ['00', palletId])
      : createGs1Label(`Lot ${lotNo}`, note, ['01', gtin], ['10', lotNo]);
    return unavailableReason || !isPositive(availableQty) ? markAsBad(label) : label;
  });
}

function listLineLabels(context: LineContext): SampleLabel[] {
  const { document, line, catalog } = context;
  const binCode = line.binCode ?? catalog.getLayout()?.bins[0]?.code;
  const binLabels = binCode ? [createPlainLabel(`Bin ${binCode}`, 'The line’s bin', binCode)] : [];

  const itemLabels = (catalog.getItem(line.itemNo)?.codes ?? []).flatMap(({ code, uom }) => {
    const gtin = toGtin14(code);
    return gtin ? createGs1Label(`Item, 1 ${uom}`, gtin, ['01', gtin]) : [];
  });

  const needsNewPallets = FLOWS[document.kind].hasPalletStep && !(isOutbound(document.kind) && line.palletTracked);
  const palletLabels = (needsNewPallets ? [1, 2] : []).map((palletIndex) => {
    const sscc = createSscc(context, palletIndex);
    return createGs1Label(`New pallet ${palletIndex}`, sscc, ['00', sscc]);
  });

  const lotLabels = isOutbound(document.kind) ? listOutboundLabels(context) : listInboundLabels(context);
  return [...binLabels, ...itemLabels, ...lotLabels, ...palletLabels];
}

function listBadLabels(context: LineContext): SampleLabel[] {
  const { document, gtin, today } = context;
  const otherItem = SAMPLE_ITEMS.find(({ itemNo }) => document.lines.every((line) => line.itemNo !== itemNo));
  const createDatedLabel = (title: string, note: string, lotNo: string, yymmdd: string) =>
    createGs1Label(title, note, ['01', gtin], ['10', lotNo], ['17', yymmdd]);
  const futureDate = toYymmdd(addDays(today, SHELF_LIFE_DAYS));
  const intactLabel = createDatedLabel('Lost separator', 'Sent as by a scanner that drops GS', 'L58101', futureDate);

  const labels = [
    createGs1Label('Wrong item', otherItem?.name ?? '', ['01', toGtin14(otherItem?.gtin ?? '') ?? '']),
    createGs1Label('Bad GTIN', 'Wrong check digit', ['01', corruptCheckDigit(gtin)]),
    createGs1Label('Bad SSCC', 'Wrong check digit', ['00', corruptCheckDigit(createSscc(context, 1))]),
  ];
  if (isOutbound(document.kind)) {
    labels.push(
      createPlainLabel('Wrong bin', 'QA-HOLD', 'QA-HOLD'),
      createGs1Label('Unknown lot', 'Not in stock', ['01', gtin], ['10', 'XX0000']),
    );
  } else {
    labels.push(
      createDatedLabel(
        'Lot L1, expiry 261231',
        'Fills L1 and 31 Dec 2026. That date is past, so it is refused unless you set the date back.',
        'L1',
        '261231',
      ),
      createDatedLabel('Expired yesterday', 'The expiry step turns red', 'L2', toYymmdd(addDays(today, -1))),
      createDatedLabel('Impossible date', '30 February', 'L3', '290230'),
      { ...intactLabel, faultyOutput: getScannerOutput(intactLabel).replace(GS, '') },
    );
  }
  return labels.map(markAsBad);
}

/** A group for each supported line whose unit has a GTIN, then the bad labels for the first open line. */
export function listDocumentLabels(context: DocumentContext): LabelGroup[] {
  const { document, captures, catalog } = context;
  const lines = calculateLineTotals(document.lines, captures).flatMap(({ line, capturedQty }) => {
    const unitCodes = catalog.getItem(line.itemNo)?.codes.filter(({ uom }) => uom === line.uom) ?? [];
    const [gtin] = unitCodes.flatMap(({ code }) => toGtin14(code) ?? []);
    return gtin && !line.unsupported ? { ...context, line, gtin, isOpen: exceeds(line.expectedQty, capturedQty) } : [];
  });
  // The app works through an outbound document in bin order.
  if (isOutbound(document.kind)) lines.sort((a, b) => (a.line.binCode ?? '').localeCompare(b.line.binCode ?? ''));

  const groups = lines.map((lineContext) => ({
    title: `${lineContext.line.itemNo} · ${lineContext.line.itemName}`,
    labels: listLineLabels(lineContext),
  }));
  const openLine = lines.find(({ isOpen }) => isOpen) ?? lines[0];
  if (openLine) groups.push({ title: `Bad on purpose, for ${openLine.line.itemNo}`, labels: listBadLabels(openLine) });
  return groups;
}
