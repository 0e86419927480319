import { View } from 'react-native';
import { FLOW_LOOKS } from '../../components/flow-look';
import { ProgressBar } from '../../components/progress-bar';
import { Text } from '../../components/text';
import type { DocumentSummary } from '../../lib/handheld/types/documents';
import { i18n } from '../../lib/i18n';

export function DocumentProgress({ document: { kind, progress } }: { document: DocumentSummary }) {
  // An incomplete document must not round up to 100%.
  const percent = progress < 1 ? Math.min(99, Math.round(progress * 100)) : 100;
  return (
    <View className="flex-row items-center gap-3">
      <View aria-hidden className="flex-1">
        <ProgressBar progress={progress} hue={FLOW_LOOKS[kind].hue} label={i18n.t('documents.progress')} />
      </View>
      <Text variant="caption" tone="quiet">
        {i18n.t('documents.percent', { percent })}
      </Text>
    </View>
  );
}
