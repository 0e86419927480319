import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/card';
import { FLOW_LOOKS } from '../../components/flow-look';
import { IconSquare } from '../../components/icon';
import { Text } from '../../components/text';
import type { SummaryGroup } from './trace-report';

const MAX_VISIBLE_NAMES = 5;

export function TraceSummary({ groups }: { groups: SummaryGroup[] }) {
  const { t } = useTranslation();

  function formatNames(allNames: string[]) {
    const names = allNames.slice(0, MAX_VISIBLE_NAMES).join(', ');
    const hiddenCount = allNames.length - MAX_VISIBLE_NAMES;
    return hiddenCount > 0 ? t('recall.summary.more', { names, hiddenCount }) : names || t('recall.summary.none');
  }

  return (
    <Card className="gap-3 py-3 pl-3 pr-4">
      {groups.map(({ type, kind, names }) => (
        <View key={type} role="group" aria-label={t(`recall.summary.${type}`)} className="flex-row gap-3">
          <IconSquare {...FLOW_LOOKS[kind]} size={40} />
          <View className="flex-1">
            <Text variant="title">{t(`recall.summary.${type}`)}</Text>
            <Text variant="bodySmall" tone="quiet">
              {formatNames(names)}
            </Text>
          </View>
          <Text variant="headlineLarge" tone={names.length > 0 ? 'plain' : 'quiet'} className="pt-1">
            {names.length}
          </Text>
        </View>
      ))}
    </Card>
  );
}
