import type { Barcode } from '@dockbeam/core/barcode/barcode';
import { readBadgeCode, readSetupCode } from '@dockbeam/core/barcode/own-codes';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FLOW_LOOKS } from '../../components/flow-look';
import { PickerSheet } from '../../components/picker-sheet';
import { useSnackbar } from '../../components/snackbar';
import type { DocumentSummary } from '../../lib/handheld/types/documents';
import { useHandheld } from '../../lib/runtime';
import type { Scan, ScanPrompt, Tone } from '../../lib/scan-input/scan';
import { useScanner } from '../../lib/scan-input/scan-provider';
import { useScans } from '../../lib/scan-input/use-scans';
import { describeUnknownScan } from '../documents/describe-unknown-scan';
import { openDocument } from '../documents/open-document';
import { loadLookup, requestLookupRefresh } from '../lookup/load-lookup';
import { useOpenLookup } from '../lookup/lookup-slice';
import { BadgePinSheet } from '../session/badge-pin-sheet';

type HomeSheet = { type: 'badge'; badge: string } | { type: 'documents'; documents: DocumentSummary[] };

/** Routes a scan made on any tab: to a shift change, a server switch, a document or the look-up. */
export function HomeScanHandler() {
  const { t } = useTranslation();
  const handheld = useHandheld();
  const showSnackbar = useSnackbar();
  const openLookup = useOpenLookup();
  const { closeCamera } = useScanner();
  const [sheet, setSheet] = useState<HomeSheet | null>(null);
  const [feedback, setFeedback] = useState<ScanPrompt['feedback']>(null);
  const closeSheet = () => setSheet(null);

  /** Returns false, and opens nothing, if `barcode` is not an item, bin, lot or pallet of this location. */
  async function openKnownLookup(barcode: Barcode) {
    const lookup = await loadLookup(handheld, barcode);
    if (lookup.items.length === 0) return false;
    openLookup(lookup);
    return true;
  }

  /** Returns false if the barcode identifies nothing at this location. */
  async function routeScan({ barcode }: Scan) {
    const badge = readBadgeCode(barcode.text);
    const address = readSetupCode(barcode.text);
    const documents = await handheld.documents.findByNumber(barcode.text);
    const [firstDocument] = documents;

    if (badge) setSheet({ type: 'badge', badge });
    else if (address) router.push({ pathname: '/server', params: { address } });
    else if (documents.length > 1) setSheet({ type: 'documents', documents });
    else if (firstDocument) openDocument(firstDocument.id);
    else return openKnownLookup(barcode);
    return true;
  }

  async function handleScan(scan: Scan): Promise<Tone> {
    closeSheet();
    if (await routeScan(scan)) {
      setFeedback(null);
      closeCamera();
      return 'good';
    }
    const text = describeUnknownScan(scan.barcode, 'lookup.unknownScan');
    if (scan.origin === 'camera') setFeedback({ tone: 'bad', text });
    else showSnackbar(text);
    await requestLookupRefresh(handheld, scan.barcode);
    return 'bad';
  }

  useScans(handleScan, { instruction: t('tasks.scanInstruction'), feedback });

  if (!sheet) return null;
  if (sheet.type === 'badge') return <BadgePinSheet badge={sheet.badge} onClose={closeSheet} />;
  return (
    <PickerSheet
      title={t('tasks.chooseFlow', { number: sheet.documents[0]?.number })}
      choices={sheet.documents.map(({ id, kind, partnerName }) => ({
        value: id,
        label: t(`flows.${kind}`),
        description: partnerName,
        icon: FLOW_LOOKS[kind].name,
      }))}
      onPick={openDocument}
      onClose={closeSheet}
    />
  );
}
