import type { BarcodeFields } from '@dockbeam/core/barcode/barcode';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/card';
import { Section } from '../../components/section';
import { Text } from '../../components/text';
import { formatDate, formatQuantity } from '../../lib/format';
import type { Scan } from '../../lib/scan-input/scan';
import { ReceivedText } from './received-text';

const FIELD_FORMATTERS: Record<keyof BarcodeFields, (value: string) => string> = {
  sscc: String,
  gtin: String,
  contentGtin: String,
  lot: String,
  serial: String,
  expiry: formatDate,
  bestBefore: formatDate,
  count: formatQuantity,
  netWeightKg: formatQuantity,
  netWeightLb: formatQuantity,
};

/** The characters that arrived, and the fields that the parser read from them. */
export function ScanDetails({ scan: { received, origin, barcode } }: { scan: Scan }) {
  const { t } = useTranslation();
  const fields = Object.entries(barcode.fields) as [keyof BarcodeFields, string][];
  return (
    <Section title={t('scanner.test.received')}>
      <Card className="gap-2 p-3">
        <ReceivedText text={received} />
        <DetailRow label={t('scanner.test.origin')} value={t(`scanner.origins.${origin}`)} />
        {barcode.reading === 'plain' && (
          <DetailRow label={t('scanner.test.format')} value={t('scanner.test.plainCode')} />
        )}
        {fields.map(([name, value]) => (
          <DetailRow key={name} label={t(`scanner.fields.${name}`)} value={FIELD_FORMATTERS[name](value)} />
        ))}
      </Card>
    </Section>
  );
}

function DetailRow({ label, value }: { label: string; value: string }) {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3 px-1">
      <Text variant="bodySmall" tone="quiet">
        {label}
      </Text>
      <Text variant="label" className="shrink">
        {value}
      </Text>
    </View>
  );
}
