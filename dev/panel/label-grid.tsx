import { View } from 'react-native';
import { BarcodeImage } from '../../src/components/barcode-image';
import { Card } from '../../src/components/card';
import { Text } from '../../src/components/text';
import { getScannerOutput, type SampleLabel } from './labels/sample-label';
import { simulateScan } from './simulate-scan';

export function LabelGrid({ labels }: { labels: SampleLabel[] }) {
  return (
    <View className="grid grid-cols-[repeat(auto-fill,minmax(240px,1fr))] gap-2">
      {labels.map((label) => (
        <LabelCard key={label.title + label.text} label={label} />
      ))}
    </View>
  );
}

export function LabelCard({ label }: { label: SampleLabel }) {
  const { title, note, symbology, text, isBad } = label;
  const isMatrix = symbology === 'gs1-datamatrix' || symbology === 'qr';
  return (
    <Card
      label={`Scan ${title}`}
      onPress={() => simulateScan(getScannerOutput(label))}
      className={`gap-1 p-2 hover:border-primary ${isMatrix ? 'flex-row items-center' : 'justify-center'}`}
    >
      <View className={isMatrix ? 'w-24' : 'pt-1'}>
        <BarcodeImage symbology={symbology} text={text} label={title} height={isMatrix ? 96 : 48} />
      </View>
      <View className={isMatrix ? 'flex-1' : 'items-center'}>
        <Text variant="label" tone={isBad ? 'bad' : 'plain'}>
          {title}
        </Text>
        <Text variant="caption" tone="quiet" className={isMatrix ? '' : 'text-center'}>
          {note}
        </Text>
      </View>
    </Card>
  );
}
