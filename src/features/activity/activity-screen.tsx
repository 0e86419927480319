import { addDays } from '@dockbeam/core/dates';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BlankSlate } from '../../components/blank-slate';
import { CardList } from '../../components/card-list';
import { FilterPills } from '../../components/filter-pills';
import { IconButton } from '../../components/icon-button';
import { Loaded } from '../../components/loaded';
import { Notice } from '../../components/notice';
import { Page, PageHeader } from '../../components/page';
import { formatDay } from '../../lib/format';
import type { Handheld } from '../../lib/handheld/types/handheld';
import { useServerQuery } from '../../lib/use-server-query';
import { useToday } from '../../lib/use-today';
import { buildDailyCounts, type Activity, type DailyCounts } from './daily-counts';
import { EXCEPTION_LISTS, ExceptionCard, type ExceptionList, type ExceptionRow } from './exception-card';
import { PostingsChart } from './postings-chart';

const PERIOD_DAY_COUNTS = [7, 14, 30] as const;

export function ActivityScreen() {
  const { t } = useTranslation();
  const [dayCount, setDayCount] = useState<number>(PERIOD_DAY_COUNTS[0]);
  const to = useToday();
  const from = addDays(to, 1 - dayCount);
  const query = useServerQuery(
    useCallback(({ callApi }: Handheld) => callApi('activity', { query: { from, to } }), [from, to]),
  );
  // A shortage report is listed but not counted as a posting.
  const hasActivity = Boolean(query.data?.counts.length || query.data?.shorts.length);
  const refreshAction = { label: t('common.refresh'), onPress: query.reload };

  return (
    <Page>
      <PageHeader title={t('activity.title')} subtitle={`${formatDay(from)} – ${formatDay(to)}`}>
        {hasActivity && <IconButton large look="bare" icon="refresh" {...refreshAction} />}
      </PageHeader>
      <View className="w-full max-w-column self-center">
        <FilterPills
          label={t('activity.period.label')}
          options={PERIOD_DAY_COUNTS.map((days) => ({ value: days, label: t('activity.period.days', { days }) }))}
          selected={dayCount}
          onSelect={setDayCount}
        />
      </View>
      <Loaded query={query}>
        {(activity) =>
          !hasActivity ? (
            <BlankSlate
              icon="chart-bar"
              title={t('activity.empty.title')}
              sentence={t('activity.empty.sentence')}
              action={refreshAction}
            />
          ) : (
            <ActivityReport activity={activity} days={buildDailyCounts(activity.counts, from, dayCount)} />
          )
        }
      </Loaded>
    </Page>
  );
}

function ActivityReport({ activity, days }: { activity: Activity; days: DailyCounts[] }) {
  const { t } = useTranslation();
  const [selectedList, setSelectedList] = useState<ExceptionList>('shorts');
  const listOptions = EXCEPTION_LISTS.map((list) => ({
    value: list,
    label: `${t(`activity.lists.${list}.title`)} (${activity[list].length})`,
  }));

  return (
    <CardList<ExceptionRow>
      data={activity[selectedList]}
      renderItem={(row) => <ExceptionCard row={row} />}
      ListEmptyComponent={<Notice signal="good" text={t(`activity.lists.${selectedList}.empty`)} />}
      ListHeaderComponent={
        <View className="gap-2 pb-2">
          {activity.counts.length > 0 && <PostingsChart days={days} />}
          <View className="-mx-4">
            <FilterPills
              label={t('activity.lists.label')}
              options={listOptions}
              selected={selectedList}
              onSelect={setSelectedList}
            />
          </View>
          {activity.truncated && <Notice signal="quiet" text={t('activity.truncated')} />}
        </View>
      }
    />
  );
}
