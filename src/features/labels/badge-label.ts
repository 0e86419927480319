import { renderBarcodeSvg } from '../../lib/barcode-svg';
import { buildLabelDocument, embedBarcode, escapeHtml, type LabelDocument } from './label-document';

interface Badge {
  companyName: string;
  userName: string;
  /** The badge code that the server issued. It is printed only as barcodes, never as text. */
  code: string;
}

/** ISO/IEC 7810 ID-1, the size of a badge holder. */
const CARD = { width: 85.6, height: 54 };

const CSS = `
main { padding: 3mm 2mm; justify-content: space-between; border: 0.2mm dashed gray; border-radius: 3mm; }
header { display: flex; align-items: center; gap: 1mm; padding-left: 2mm; }
header div { flex: 1; }
p { font-size: 3.2mm; max-height: 7.4mm; overflow: hidden; }
h1 { font-size: 5.5mm; max-height: 19mm; margin-top: 1.5mm; overflow: hidden; }`;

/** A staff badge with its code twice: as a QR code for cameras and imagers, and as Code 128 for laser scanners. */
export async function buildBadgeLabel({ companyName, userName, code }: Badge): Promise<LabelDocument> {
  const qrCode = await renderBarcodeSvg({ symbology: 'qr', text: code });
  const linearCode = await renderBarcodeSvg({ symbology: 'code-128', text: code });
  const body = `
<header>
  <div><p>${escapeHtml(companyName)}</p><h1>${escapeHtml(userName)}</h1></div>
  ${embedBarcode(qrCode, { width: 31, height: 31 })}
</header>
${embedBarcode(linearCode, { width: 81, height: 13 })}`;
  return buildLabelDocument({ size: CARD, css: CSS, body });
}
