import { toBracketed, toElementString, type Element } from '@dockbeam/core/barcode/elements';
import { renderBarcodeSvg } from '../../lib/barcode-svg';
import { buildLabelDocument, embedBarcode, escapeHtml, type LabelDocument } from './label-document';

const A6_LANDSCAPE = { width: 148, height: 105 };

const CSS = `
main { padding: 6mm 4mm; justify-content: space-between; text-align: center; }
h1 { font-size: 6mm; }
p { font-size: 4mm; }`;

/** The same `elements` as a GS1 DataMatrix and, for laser scanners, as a GS1-128. */
export async function buildScannerTestLabel(title: string, elements: Element[]): Promise<LabelDocument> {
  const text = toElementString(elements);
  const matrixCode = await renderBarcodeSvg({ symbology: 'gs1-datamatrix', text });
  const linearCode = await renderBarcodeSvg({ symbology: 'gs1-128', text });
  const body = `
<h1>${escapeHtml(title)}</h1>
${embedBarcode(matrixCode, { width: 36, height: 36 })}
${embedBarcode(linearCode, { width: 130, height: 25 })}
<p>${escapeHtml(toBracketed(elements))}</p>`;
  return buildLabelDocument({ size: A6_LANDSCAPE, css: CSS, body });
}
