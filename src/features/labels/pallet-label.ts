import { toElementString, type Element } from '@dockbeam/core/barcode/elements';
import { isGs1Lot } from '@dockbeam/core/barcode/fields';
import { isSscc, toGtin14 } from '@dockbeam/core/barcode/keys';
import { toYymmdd, type IsoDate } from '@dockbeam/core/dates';
import type { DocLine } from '@dockbeam/core/model/document';
import type { Item } from '@dockbeam/core/model/inventory';
import type { Quantity } from '@dockbeam/core/quantity';
import { renderBarcodeSvg } from '../../lib/barcode-svg';
import { buildLabelDocument, embedBarcode, escapeHtml, type LabelDocument } from './label-document';

export interface Pallet {
  companyName: string;
  sscc: string;
  line: Pick<DocLine, 'itemNo' | 'itemName' | 'variantCode' | 'uom'>;
  /** The item's barcodes. The GTIN for the line's variant and unit identifies the contents. */
  itemCodes: Item['codes'];
  lotNo: string | null;
  expiryDate: IsoDate | null;
  /** In the line's unit. */
  qty: Quantity | null;
}

const A5 = { width: 148, height: 210 };
const PRINTABLE_WIDTH_MM = 140;
/** GS1's sizes for a logistic label. Only a long lot needs narrower modules to fit. */
const MODULE_WIDTH_MM = 0.495;
const BAR_HEIGHT_MM = 32;

const CSS = `
main { padding: 5mm 4mm 4mm; }
header { flex: 1; min-height: 0; overflow: hidden; padding: 0 2mm; }
header p { font-size: 4.5mm; white-space: nowrap; overflow: hidden; text-overflow: ellipsis; }
h1 { font-size: 6mm; margin-top: 1mm; }
dl { display: flex; flex-wrap: wrap; gap: 2mm 0; padding: 2.5mm 2mm; border: solid; border-width: 0.5mm 0; }
dl div { flex: 1 1 38%; }
dl .full { flex-basis: 100%; }
dl .wide { flex-basis: 62%; padding-right: 3mm; }
dt { font-size: 3.2mm; }
dd { font-size: 7mm; font-weight: bold; }
figure { margin-top: 2.5mm; }
figcaption { margin-top: 0.8mm; font-size: 4.2mm; text-align: center; }`;

/** The fields of each barcode, top to bottom. GS1 allows a lot or date only with AI 02, and AI 02 only with a count. */
function listBarcodes({ sscc, lotNo, expiryDate, qty }: Pallet, gtin: string | undefined): Element[][] {
  const ssccBarcode: Element[] = [['00', sscc]];
  if (!gtin || !qty || !/^\d{1,8}$/.test(qty)) return [ssccBarcode];

  const contentsBarcode: Element[] = [
    ['02', gtin],
    ['37', qty],
  ];
  const lotBarcode: Element[] = [];
  if (expiryDate) lotBarcode.push(['17', toYymmdd(expiryDate)]);
  if (lotNo && isGs1Lot(lotNo)) lotBarcode.push(['10', lotNo]);
  return [contentsBarcode, lotBarcode, ssccBarcode].filter((elements) => elements.length > 0);
}

const findContentGtin = ({ line, itemCodes }: Pallet) =>
  itemCodes
    .filter(({ variantCode, uom }) => variantCode === line.variantCode && uom === line.uom)
    .flatMap(({ code }) => toGtin14(code) ?? [])[0];

async function renderBarcodeFigure(elements: Element[]) {
  const barcode = await renderBarcodeSvg({ symbology: 'gs1-128', text: toElementString(elements) });
  const width = Math.min(barcode.width * MODULE_WIDTH_MM, PRINTABLE_WIDTH_MM);
  const caption = elements.map(([ai, value]) => `(${ai}) ${value}`).join(' ');
  return `<figure>${embedBarcode(barcode, { width, height: BAR_HEIGHT_MM })}<figcaption>${escapeHtml(caption)}</figcaption></figure>`;
}

const renderField = (title: string, value: string | null | undefined, className = '') =>
  value ? `<div class="${className}"><dt>${title}</dt><dd>${escapeHtml(value)}</dd></div>` : '';

/** A GS1 logistic label on A5. The field titles are GS1's standard ones, which are English in every country. */
export async function buildPalletLabel(pallet: Pallet): Promise<LabelDocument> {
  const { companyName, sscc, line, lotNo, expiryDate, qty } = pallet;
  if (!isSscc(sscc)) throw new RangeError('pallet.sscc must be 18 digits with a valid check digit');
  const gtin = findContentGtin(pallet);
  const figures = await Promise.all(listBarcodes(pallet, gtin).map(renderBarcodeFigure));

  const body = `
<header>
  <p>${escapeHtml(companyName)}</p>
  <p>${escapeHtml([line.itemNo, line.variantCode].filter(Boolean).join(' · '))}</p>
  <h1>${escapeHtml(line.itemName)}</h1>
</header>
<dl>
  ${renderField('SSCC', sscc, 'full')}
  ${renderField('CONTENT', gtin, 'wide')}
  ${renderField('COUNT', qty && `${qty} ${line.uom}`, gtin ? '' : 'full')}
  ${renderField('BATCH/LOT', lotNo, 'wide')}
  ${renderField('USE BY (dd.mm.yyyy)', expiryDate?.split('-').reverse().join('.'))}
</dl>
${figures.join('\n')}`;
  return buildLabelDocument({ size: A5, css: CSS, body });
}
