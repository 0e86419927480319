import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Card } from '../../components/card';
import { Icon } from '../../components/icon';
import { IconButton } from '../../components/icon-button';
import type { EntryView } from '../../lib/work/types';
import { PrintLabelButton } from '../steps/print-label-button';
import { EntryCells } from './entry-cells';

interface EntryRowProps {
  entry: EntryView;
  canPrint: boolean;
  onDelete: (entry: EntryView) => void;
}

const renderDeleteIndicator = () => (
  <View className="w-24 items-center justify-center rounded-card bg-error-container">
    <Icon name="trash-can" color="on-error-container" />
  </View>
);

export function EntryRow({ entry, canPrint, onDelete }: EntryRowProps) {
  const { t } = useTranslation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const { capture, line, canDelete } = entry;

  function handleSwipeOpen() {
    swipeableRef.current?.close();
    onDelete(entry);
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={canDelete}
      overshootRight={false}
      renderRightActions={renderDeleteIndicator}
      onSwipeableWillOpen={handleSwipeOpen}
    >
      <Card testID="review-entry" className="px-3 py-2">
        <EntryCells capture={capture} uom={line.uom} hideBin={capture.binCode === line.binCode}>
          {canPrint && <PrintLabelButton iconOnly entry={entry} />}
          {canDelete && (
            <IconButton
              look="bare"
              icon="trash-can-outline"
              label={t('review.delete.action')}
              onPress={() => onDelete(entry)}
            />
          )}
        </EntryCells>
      </Card>
    </Swipeable>
  );
}
