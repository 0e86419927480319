import { memo, useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BlankSlate } from '../../components/blank-slate';
import { Button } from '../../components/button';
import { CardList } from '../../components/card-list';
import { FilterPills } from '../../components/filter-pills';
import { Loaded } from '../../components/loaded';
import { Notice } from '../../components/notice';
import { PageBody, PageFooter } from '../../components/page';
import { Section } from '../../components/section';
import type { Handheld } from '../../lib/handheld/types/handheld';
import { useServices } from '../../lib/runtime';
import { useAction } from '../../lib/use-action';
import { useServerQuery } from '../../lib/use-server-query';
import { MovementCard } from './movement-card';
import { buildTraceFile } from './trace-csv';
import { DIRECTIONS, listTraceRows, summarizeTrace, type Direction, type Trace } from './trace-report';
import { TraceSummary } from './trace-summary';

const ALL_ITEMS = '';

/** Memoised, so that typing the next search does not rebuild a long list. */
export const TraceResults = memo(function TraceResults({ code }: { code: string }) {
  const { t } = useTranslation();
  // `itemNos` is kept from the unfiltered trace, because a filtered one contains only the selected item.
  const [itemFilter, setItemFilter] = useState<{ itemNo: string; itemNos: string[] } | null>(null);
  const itemNo = itemFilter?.itemNo;
  const query = useServerQuery(
    useCallback(({ callApi }: Handheld) => callApi('trace', { body: { code, itemNo } }), [code, itemNo]),
  );

  function renderTrace(trace: Trace) {
    if (trace.own.length === 0) {
      return (
        <PageBody>
          <BlankSlate icon="magnify-close" title={t('recall.notFound', { code })} sentence={t('recall.coverage')} />
        </PageBody>
      );
    }
    const itemNos = itemFilter?.itemNos ?? [...new Set(trace.own.map((step) => step.itemNo))];
    const itemPills = itemNos.length > 1 && (
      <FilterPills
        label={t('recall.items.label')}
        options={[
          { value: ALL_ITEMS, label: t('recall.items.all') },
          ...itemNos.map((value) => ({ value, label: value })),
        ]}
        selected={itemNo ?? ALL_ITEMS}
        onSelect={(value) => setItemFilter(value === ALL_ITEMS ? null : { itemNo: value, itemNos })}
      />
    );
    return <TraceList code={code} trace={trace} itemPills={itemPills} />;
  }

  return <Loaded query={query}>{renderTrace}</Loaded>;
});

function TraceList({ code, trace, itemPills }: { code: string; trace: Trace; itemPills: ReactNode }) {
  const { t } = useTranslation();
  const { paperwork } = useServices();
  const [direction, setDirection] = useState<Direction>('forward');
  const share = useAction(() => paperwork.shareFile(buildTraceFile(code, trace)));

  const header = (
    <View className="gap-2">
      <View className="-mx-4">
        {itemPills}
        <FilterPills
          label={t('recall.directions.label')}
          options={DIRECTIONS.map((value) => ({ value, label: t(`recall.directions.${value}`) }))}
          selected={direction}
          onSelect={setDirection}
        />
      </View>
      {trace.truncated && <Notice signal="warning" text={t('recall.truncated')} />}
      <TraceSummary groups={summarizeTrace(trace, direction)} />
      {trace.own.some((step) => step.palletId === code) && <Notice signal="info" text={t('recall.palletByLot')} />}
      <Notice signal="quiet" text={t('recall.coverage')} />
    </View>
  );

  return (
    <>
      <CardList
        data={listTraceRows(trace, ['own', direction])}
        ListHeaderComponent={header}
        renderItem={({ step, relation, startsSection }) => (
          <View className={startsSection ? 'pt-4' : ''}>
            <Section title={startsSection ? t(`recall.sections.${relation}`, { depth: step.depth }) : undefined}>
              <MovementCard movement={step} />
            </Section>
          </View>
        )}
      />
      <PageFooter>
        {share.error && <Notice signal="bad" text={share.error} />}
        <Button icon="share-variant" label={t('recall.share')} busy={share.busy} onPress={share.run} />
      </PageFooter>
    </>
  );
}
