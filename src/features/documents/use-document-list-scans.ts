import type { DocumentKind } from '@dockbeam/core/model/document';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHandheld } from '../../lib/runtime';
import type { Scan, Tone } from '../../lib/scan-input/scan';
import { useScanner } from '../../lib/scan-input/scan-provider';
import { useScans } from '../../lib/scan-input/use-scans';
import { describeUnknownScan } from './describe-unknown-scan';
import { openDocument } from './open-document';

interface ScanResult {
  itemFilter?: { itemNo: string; documentIds: Set<string> };
  feedback?: { tone: 'bad'; text: string };
}

/** A document number opens that document; an item barcode filters the list to the documents with that item. */
export function useDocumentListScans(kind: DocumentKind) {
  const { t } = useTranslation();
  const handheld = useHandheld();
  const { closeCamera } = useScanner();
  const [result, setResult] = useState<ScanResult>({});
  const clearScanResult = useCallback(() => setResult({}), []);

  async function handleScan({ barcode }: Scan): Promise<Tone> {
    const numberMatches = await handheld.documents.findByNumber(barcode.text);
    const numberMatch = numberMatches.find((document) => document.kind === kind);
    if (numberMatch) {
      setResult({});
      openDocument(numberMatch.id);
      return 'good';
    }

    const workStore = await handheld.getWorkStore();
    for (const { itemNo } of workStore?.catalog.resolveBarcode(barcode) ?? []) {
      const itemMatches = (await handheld.documents.findByItem(itemNo)).filter((document) => document.kind === kind);
      if (itemMatches.length === 0) continue;
      setResult({ itemFilter: { itemNo, documentIds: new Set(itemMatches.map(({ id }) => id)) } });
      closeCamera();
      return 'good';
    }

    const [otherKindMatch] = numberMatches;
    const text = otherKindMatch
      ? t('documents.otherFlow', { number: otherKindMatch.number, flow: t(`flows.${otherKindMatch.kind}`) })
      : describeUnknownScan(barcode, 'documents.unknownScan');
    setResult({ feedback: { tone: 'bad', text } });
    return 'bad';
  }

  useScans(handleScan, { instruction: t('documents.scanInstruction'), feedback: result.feedback });
  return { itemFilter: result.itemFilter, scanError: result.feedback?.text, clearScanResult };
}
