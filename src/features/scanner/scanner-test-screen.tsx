import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Notice } from '../../components/notice';
import { Page, PageBody, PageFooter, PageHeader } from '../../components/page';
import { useHandheld } from '../../lib/runtime';
import type { Scan } from '../../lib/scan-input/scan';
import { useScanner } from '../../lib/scan-input/scan-provider';
import { useScans } from '../../lib/scan-input/use-scans';
import { useStatus } from '../../lib/status-slice';
import { useAction } from '../../lib/use-action';
import { ScanDetails } from './scan-details';
import { ScanFindings } from './scan-findings';
import { diagnoseScan } from './scanner-diagnosis';
import { SeparatorSetting } from './separator-setting';
import { TestBarcodeCard } from './test-barcode-card';

export function ScannerTestScreen() {
  const { t } = useTranslation();
  const handheld = useHandheld();
  const { openCamera, closeCamera } = useScanner();
  const separator = useStatus((status) => status.preferences.separator);
  const [lastScan, setLastScan] = useState<Scan | null>(null);

  const saving = useAction(async (newSeparator: string | null) => {
    await handheld.setPreferences({ separator: newSeparator });
    // The last scan was parsed with the previous setting.
    setLastScan(null);
  });

  useScans(
    (scan) => {
      setLastScan(scan);
      closeCamera();
      const hasFault = diagnoseScan(scan, separator)?.some(({ code }) => code !== 'noPrefix');
      return hasFault || scan.barcode.reading === 'refused' ? 'bad' : 'good';
    },
    { instruction: t('scanner.test.instruction') },
  );

  return (
    <Page>
      <PageHeader title={t('scanner.test.title')} />
      {/* The key scrolls back to the top, where a new result is. */}
      <PageBody key={lastScan?.received}>
        {lastScan ? (
          <>
            <ScanFindings scan={lastScan} separator={separator} onSelectSeparator={saving.run} />
            <ScanDetails scan={lastScan} />
          </>
        ) : (
          <Notice signal="info" icon="barcode-scan" text={t('scanner.test.waiting')} />
        )}
        <TestBarcodeCard />
        {saving.error && <Notice signal="bad" text={saving.error} />}
        <SeparatorSetting separator={separator} onSelect={saving.run} />
      </PageBody>
      <PageFooter>
        <Button icon="camera" label={t('common.scanWithCamera')} onPress={openCamera} />
      </PageFooter>
    </Page>
  );
}
