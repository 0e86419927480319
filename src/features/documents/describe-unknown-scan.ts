import type { Barcode } from '@dockbeam/core/barcode/barcode';
import { i18n } from '../../lib/i18n';

const MAX_CODE_LENGTH = 40;

/** Explains a scan that matched nothing: the parser's reason if it refused the scan, otherwise `textKey`. */
export function describeUnknownScan(barcode: Barcode, textKey: 'documents.unknownScan' | 'lookup.unknownScan') {
  if (barcode.reading === 'refused') return i18n.t(`scanner.refusals.${barcode.refusal}`);
  const { gtin, contentGtin, sscc, lot } = barcode.fields;
  const code = gtin ?? contentGtin ?? sscc ?? lot ?? barcode.text;
  return i18n.t(textKey, { code: code.length > MAX_CODE_LENGTH ? `${code.slice(0, MAX_CODE_LENGTH)}…` : code });
}
