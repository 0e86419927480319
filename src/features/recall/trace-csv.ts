import { unparse } from 'papaparse';
import { decimalMark, formatQuantity } from '../../lib/format';
import { i18n } from '../../lib/i18n';
import type { recall } from '../../locales/en/recall';
import { listTraceRows, type Trace, type TraceRow } from './trace-report';

type Column = keyof typeof recall.csv.columns;

/** Without it, Excel decodes the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';
/** papaparse's default pattern misses values that contain a line break or start with a space. */
const FORMULA = /^\s*[=+\-@\t\r]/;
/** Spreadsheets display longer integers in scientific notation. */
const EXACT_INTEGER = /^[1-9]\d{0,10}$/;
const NUMBER_OR_DATE =
  /^\P{L}*\d|^(jan|ene|feb|m[aä]a?r|mr[zt]|a[pb]r|ma[yi]|mei|ju[nl]|aug|ago|sep|o[ck]t|nov|de[cz]|dic)\p{L}*\P{L}*\d/iu;

/** Prefixes an apostrophe where a spreadsheet would convert `text`: 000123, an SSCC, 1E5, 3-12 or MAR27. */
const preserveText = (text: string | null) =>
  text && NUMBER_OR_DATE.test(text) && !EXACT_INTEGER.test(text) ? `'${text}` : text;

/** Translated once per file, because a lookup per row would dominate the export time. */
const getLabels = () => ({
  relations: i18n.t('recall.csv.relations', { returnObjects: true }),
  flows: i18n.t('flows', { returnObjects: true }),
});
type Labels = ReturnType<typeof getLabels>;

const toRecord = ({ relation, step }: TraceRow, labels: Labels): Record<Column, string | number | null> => ({
  relation: labels.relations[relation],
  depth: step.depth,
  postingDate: step.postingDate,
  kind: labels.flows[step.kind],
  documentNumber: preserveText(step.documentNumber),
  sourceNo: preserveText(step.sourceNo),
  erpNumbers: preserveText(step.erpNumbers.join(' ')),
  partnerName: step.partnerName,
  locationCode: preserveText(step.locationCode),
  itemNo: preserveText(step.itemNo),
  itemName: step.itemName,
  lotNo: preserveText(step.lotNo),
  expiryDate: step.expiryDate,
  palletId: preserveText(step.palletId),
  qty: formatQuantity(step.qty),
  uom: step.uom,
  userName: step.userName,
});

/** One row per movement in both directions, followed by notes on what the trace covers. */
export function buildTraceFile(code: string, trace: Trace) {
  const headerRecord = i18n.t('recall.csv.columns', { returnObjects: true });
  const labels = getLabels();
  const notes = [i18n.t('recall.coverage'), ...(trace.truncated ? [i18n.t('recall.truncated')] : [])];
  const records = [
    headerRecord,
    ...listTraceRows(trace, ['own', 'forward', 'backward']).map((row) => toRecord(row, labels)),
    ...notes.map((note) => ({ relation: note })),
  ];
  const csv = unparse(records, {
    header: false,
    columns: Object.keys(headerRecord),
    // Spreadsheets in decimal-comma locales split on semicolons.
    delimiter: decimalMark() === ',' ? ';' : ',',
    quotes: true,
    escapeFormulae: FORMULA,
  });
  return { name: `trace-${code.replace(/[^\w-]/g, '_')}.csv`, mimeType: 'text/csv', text: BYTE_ORDER_MARK + csv };
}
