import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { renderBarcodeSvg, type BarcodeSymbol } from '../lib/barcode-svg';
import { colors } from '../theme/tokens';
import { Text } from './text';

interface BarcodeImageProps extends BarcodeSymbol {
  /** The accessibility label. */
  label: string;
  height: number;
}

/** A scannable barcode on white. A linear barcode fills the width; a matrix barcode is a centred square. */
export function BarcodeImage({ symbology, text, label, height }: BarcodeImageProps) {
  return (
    <View accessible role="img" aria-label={label} className="w-full justify-center bg-surface" style={{ height }}>
      {/* The key resets the state, so the previous text's barcode is never on screen. */}
      <BarcodeDrawing key={symbology + text} symbology={symbology} text={text} />
    </View>
  );
}

function BarcodeDrawing({ symbology, text }: BarcodeSymbol) {
  const { t } = useTranslation();
  const [result, setResult] = useState<{ svg: string } | 'loading' | 'failed'>('loading');

  useEffect(() => {
    renderBarcodeSvg({ symbology, text }).then(setResult, () => setResult('failed'));
  }, [symbology, text]);

  if (result === 'loading') return <ActivityIndicator aria-hidden color={colors.primary} />;
  if (result === 'failed') {
    return (
      <Text variant="label" tone="bad" className="text-center">
        {t('common.notLoaded')}
      </Text>
    );
  }
  const isLinear = symbology === 'code-128' || symbology === 'gs1-128';
  return (
    <SvgXml xml={result.svg} width="100%" height="100%" preserveAspectRatio={isLinear ? 'none' : 'xMidYMid meet'} />
  );
}
