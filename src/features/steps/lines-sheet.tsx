import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/card';
import { CardList } from '../../components/card-list';
import { Notice } from '../../components/notice';
import { SearchField } from '../../components/search-field';
import { Sheet } from '../../components/sheet';
import { joinFacts } from '../../lib/format';
import { filterByText } from '../../lib/text-search';
import type { LineView, WorkInput } from '../../lib/work/types';
import { LineSummary } from './line-summary';
import { useWorkView } from './steps-slice';
import { useWorkSession } from './work-session-context';

const MIN_SEARCHABLE_LINE_COUNT = 8;

const getSearchText = ({ line }: LineView) => joinFacts(line.itemNo, line.itemName, line.binCode);

export function LinesSheet({ onInput, onClose }: { onInput: (input: WorkInput) => void; onClose: () => void }) {
  const { t } = useTranslation();
  const session = useWorkSession();
  // Subscribes to the whole view, because any change to it can change the result of listLines().
  const { lineCount, openLineCount, focus } = useWorkView((view) => view);
  const [searchText, setSearchText] = useState('');

  function selectLine({ line }: LineView) {
    onClose();
    if (line.id !== focus?.line.id) onInput({ type: 'goToLine', lineId: line.id });
  }

  return (
    <Sheet holdsList title={t('steps.linesTitle', { openLineCount, lineCount })} onClose={onClose}>
      {lineCount >= MIN_SEARCHABLE_LINE_COUNT && (
        <View className="px-4 pb-2">
          <SearchField label={t('steps.searchLines')} value={searchText} onChangeText={setSearchText} />
        </View>
      )}
      <CardList
        data={filterByText(session.listLines(), searchText, getSearchText)}
        keyExtractor={({ line }) => line.id}
        renderItem={(lineView) => (
          <Card className="p-3" onPress={() => selectLine(lineView)}>
            <LineSummary lineView={lineView} />
          </Card>
        )}
        ListEmptyComponent={<Notice signal="quiet" text={t('documents.noMatch.title')} />}
      />
    </Sheet>
  );
}
