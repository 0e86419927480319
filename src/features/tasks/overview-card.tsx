import type { IsoDate } from '@dockbeam/core/dates';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/card';
import { FLOW_LOOKS } from '../../components/flow-look';
import { Icon, IconSquare, type IconName } from '../../components/icon';
import { Text } from '../../components/text';
import { formatDate, joinFacts } from '../../lib/format';
import type { DocumentSummary } from '../../lib/handheld/types/documents';
import type { Handheld } from '../../lib/handheld/types/handheld';
import { useStatus } from '../../lib/status-slice';
import { useQuery } from '../../lib/use-query';
import { useToday } from '../../lib/use-today';
import { DocumentProgress } from '../documents/document-progress';
import { openDocument } from '../documents/open-document';
import { useLoadState } from '../documents/use-load-state';
import { DueDocumentsSheet } from './due-documents-sheet';

async function loadOverview({ documents }: Handheld, today: IsoDate) {
  return { dueCount: await documents.countDue(today), resumable: await documents.findResumable() };
}

/** Shows the document to resume, or else the number of documents due today. */
export function OverviewCard() {
  const { t } = useTranslation();
  const today = useToday();
  const hasLocation = useStatus((status) => status.locationCode !== null);
  const loadState = useLoadState();
  const { data, error } = useQuery(
    useCallback((handheld) => loadOverview(handheld, today), [today]),
    'documents',
  );

  if (!hasLocation) return <TodayCard icon="map-marker-question" text={t('tasks.chooseLocationFirst')} />;
  if (error) return <TodayCard icon="alert-circle" text={t('common.notLoaded')} />;
  if (loadState === 'unavailable') return <TodayCard icon="cloud-off-outline" text={t('documents.notLoaded.title')} />;
  if (!data || loadState === 'loading') return <TodayCard icon="cloud-download" text={t('common.loading')} />;
  if (data.resumable) return <ResumeCard document={data.resumable} />;
  if (data.dueCount === 0) return <TodayCard icon="calendar-check" text={t('tasks.nothingDue')} />;
  return <DueCard dueCount={data.dueCount} />;
}

function DueCard({ dueCount }: { dueCount: number }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const text = t('tasks.due', { count: dueCount });
  return (
    <>
      <TodayCard icon="calendar-clock" text={text} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <DueDocumentsSheet title={text} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function TodayCard({ icon, text, onPress }: { icon: IconName; text: string; onPress?: () => void }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <Card floating className="flex-row items-center p-3" onPress={onPress}>
      <IconSquare name={icon} />
      <View className="flex-1 pl-3">
        <Text variant="overline" tone="quiet">
          {joinFacts(t('tasks.today'), formatDate(today))}
        </Text>
        <Text variant="titleLarge">{text}</Text>
      </View>
      {onPress && <Icon name="chevron-right" />}
    </Card>
  );
}

function ResumeCard({ document }: { document: DocumentSummary }) {
  const { t } = useTranslation();
  return (
    <Card floating className="gap-1 px-3 pb-2 pt-3" onPress={() => openDocument(document.id)}>
      <View className="flex-row items-center gap-3">
        <IconSquare {...FLOW_LOOKS[document.kind]} />
        <View className="flex-1">
          <Text variant="titleLarge">{t('tasks.resume', { number: document.number })}</Text>
          <Text variant="bodySmall" tone="quiet" numberOfLines={1}>
            {joinFacts(t(`flows.${document.kind}`), document.partnerName)}
          </Text>
        </View>
        <Icon name="chevron-right" />
      </View>
      <DocumentProgress document={document} />
    </Card>
  );
}
