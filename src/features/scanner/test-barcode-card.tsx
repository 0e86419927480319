import { toBracketed } from '@dockbeam/core/barcode/elements';
import { useTranslation } from 'react-i18next';
import { BarcodeImage } from '../../components/barcode-image';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { Notice } from '../../components/notice';
import { Section } from '../../components/section';
import { Text } from '../../components/text';
import { useServices } from '../../lib/runtime';
import { useAction } from '../../lib/use-action';
import { buildScannerTestLabel } from '../labels/scanner-test-label';
import { TEST_ELEMENTS, TEST_TEXT } from './scanner-diagnosis';

export function TestBarcodeCard() {
  const { t } = useTranslation();
  const { paperwork } = useServices();
  const printing = useAction(async () => {
    const { html, page } = await buildScannerTestLabel(t('scanner.test.title'), TEST_ELEMENTS);
    await paperwork.print(html, page);
  });
  return (
    <Section title={t('scanner.test.barcode')}>
      <Card className="gap-2 p-3">
        <Text variant="bodySmall" tone="quiet" className="px-1">
          {t('scanner.test.hint')}
        </Text>
        <BarcodeImage symbology="gs1-datamatrix" text={TEST_TEXT} label={t('scanner.test.barcode')} height={150} />
        <Text variant="caption" tone="quiet" className="text-center">
          {TEST_ELEMENTS.map((element) => toBracketed([element])).join(' ')}
        </Text>
        {printing.error && <Notice signal="bad" text={printing.error} />}
        <Button
          compact
          look="tinted"
          icon="printer"
          label={t('scanner.test.print')}
          busy={printing.busy}
          onPress={printing.run}
        />
      </Card>
    </Section>
  );
}
