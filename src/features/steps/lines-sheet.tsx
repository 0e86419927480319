import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { CardList } from '../../components/card-list';
import { Notice } from '../../components/notice';
import { SearchField } from '../../components/search-field';
import { Sheet } from '../../components/sheet';
import { joinFacts } from '../../lib/format';
import { filterByText } from '../../lib/text-search';
import type { LineView, WorkInput } from '../../lib/work/types';
import { LineSummary } from './line-summary';
import { useWorkView } from './steps-slice';
import { useLineViews } from './use-line-views';

const MIN_SEARCHABLE_LINE_COUNT = 8;

const getSearchText = ({ line }: LineView) => joinFacts(line.itemNo, line.itemName, line.binCode);

export function LinesSheet({ onInput, onClose }: { onInput: (input: WorkInput) => void; onClose: () => void }) {
  const { t } = useTranslation();
  const lineViews = useLineViews();
  const openLineCount = useWorkView((view) => view.openLineCount);
  const focusedLineId = useWorkView((view) => view.focus?.line.id);
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText);
  const matchingLines = useMemo(
    () => filterByText(lineViews, deferredSearchText, getSearchText),
    [lineViews, deferredSearchText],
  );
  const title = t('steps.linesTitle', { openLineCount, lineCount: lineViews.length });

  function selectLine(lineId: string) {
    onClose();
    if (lineId !== focusedLineId) onInput({ type: 'goToLine', lineId });
  }

  function renderLine(lineView: LineView) {
    const lineId = lineView.line.id;
    const isFocused = lineId === focusedLineId;
    return (
      <Pressable
        key={lineId}
        role="button"
        accessibilityState={{ selected: isFocused }}
        onPress={() => selectLine(lineId)}
        className={`rounded-card active:bg-surface-container ${isFocused ? 'border-2 border-primary p-[11px]' : 'border border-outline-variant p-3'}`}
      >
        <LineSummary lineView={lineView} />
      </Pressable>
    );
  }

  if (lineViews.length < MIN_SEARCHABLE_LINE_COUNT) {
    return (
      <Sheet title={title} onClose={onClose}>
        <View className="gap-2">{lineViews.map(renderLine)}</View>
      </Sheet>
    );
  }
  return (
    <Sheet holdsList title={title} onClose={onClose}>
      <View className="px-4 pb-2">
        <SearchField label={t('steps.searchLines')} value={searchText} onChangeText={setSearchText} />
      </View>
      <CardList
        data={matchingLines}
        criteria={deferredSearchText}
        keyExtractor={({ line }) => line.id}
        renderItem={renderLine}
        ListEmptyComponent={<Notice signal="quiet" text={t('documents.noMatch.title')} />}
      />
    </Sheet>
  );
}
