import { unparse } from 'papaparse';
import { decimalMark, formatQuantity } from '../../lib/format';
import { i18n } from '../../lib/i18n';
import type { recall } from '../../locales/en/recall';
import { preserveText } from './spreadsheet-text';
import { listTraceRows, type Trace, type TraceRow } from './trace-report';

type Column = keyof typeof recall.csv.columns;

/** Without it, Excel decodes the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';
/** papaparse's default pattern misses values that contain a line break or start with a space. */
const FORMULA = /^\s*[=+\-@\t\r]/;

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
  partnerName: preserveText(step.partnerName),
  locationCode: preserveText(step.locationCode),
  itemNo: preserveText(step.itemNo),
  itemName: preserveText(step.itemName),
  lotNo: preserveText(step.lotNo),
  expiryDate: step.expiryDate,
  palletId: preserveText(step.palletId),
  qty: formatQuantity(step.qty),
  uom: preserveText(step.uom),
  userName: preserveText(step.userName),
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
