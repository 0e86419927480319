import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { Notice } from '../../components/notice';
import type { Scan } from '../../lib/scan-input/scan';
import { diagnoseScan } from './scanner-diagnosis';

interface ScanFindingsProps {
  scan: Scan;
  separator: string | null;
  onSelectSeparator(separator: string): void;
}

/** Names each fault that the scan shows, with its remedy. */
export function ScanFindings({ scan, separator, onSelectSeparator }: ScanFindingsProps) {
  const { t } = useTranslation();
  const problems = diagnoseScan(scan, separator);
  if (!problems) return <OtherBarcodeFinding barcode={scan.barcode} />;
  if (problems.length === 0) return <Notice signal="good" text={t('scanner.test.passed')} />;
  return problems.map((problem) => (
    <View key={problem.code} className="gap-2">
      <Notice
        signal={problem.code === 'noPrefix' ? 'warning' : 'bad'}
        text={t(`scanner.problems.${problem.code}`, problem)}
      />
      {problem.code === 'standInNotSet' && (
        <Button
          compact
          look="tinted"
          label={t('scanner.separator.use', problem)}
          onPress={() => onSelectSeparator(problem.separator)}
        />
      )}
    </View>
  ));
}

function OtherBarcodeFinding({ barcode }: Pick<Scan, 'barcode'>) {
  const { t } = useTranslation();
  if (barcode.reading === 'refused') return <Notice signal="bad" text={t(`scanner.refusals.${barcode.refusal}`)} />;
  if (barcode.lostSeparator) return <Notice signal="warning" text={t('scanner.test.possiblyLostSeparator')} />;
  return <Notice signal="info" text={t('scanner.test.otherBarcode')} />;
}
