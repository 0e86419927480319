import { shortReasonSchema } from '@dockbeam/core/model/posting';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/notice';
import { OptionGroup, OptionRow } from '../../components/option-row';
import { PickerSheet } from '../../components/picker-sheet';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import { TruncatedList } from '../../components/truncated-list';
import type { WorkInput } from '../../lib/work/types';
import { DataAge } from '../lookup/data-age';
import { formatLineTotalWithUnit } from './line-summary';
import { useWorkView } from './steps-slice';
import { StockOptionCard } from './stock-option-card';
import { useWorkSession } from './work-session-context';

/** The exceptions: skip the line in focus, close it short, change the last quantity, or list the item's stock. */
export function ProblemSheet({ onInput, onClose }: { onInput: (input: WorkInput) => void; onClose: () => void }) {
  const { t } = useTranslation();
  const session = useWorkSession();
  const focus = useWorkView((view) => view.focus);
  const canChangeLastQuantity = useWorkView((view) => view.canChangeLastQuantity);
  const [page, setPage] = useState<'menu' | 'short' | 'stock'>('menu');
  if (!focus) return null;
  const { line } = focus;

  function submitAndClose(input: WorkInput) {
    onClose();
    onInput(input);
  }

  if (page === 'short') {
    return (
      <PickerSheet
        title={t('steps.problem.short.question')}
        choices={shortReasonSchema.options.map((value) => ({ value, label: t(`steps.shortReasons.${value}`) }))}
        onPick={(reason) => onInput({ type: 'reportShort', reason })}
        onClose={onClose}
      >
        <Text tone="quiet">
          {t('steps.problem.short.message', {
            itemName: line.itemName,
            total: formatLineTotalWithUnit(focus),
          })}
        </Text>
      </PickerSheet>
    );
  }

  if (page === 'stock') {
    const options = session.listStockOptions();
    return (
      <Sheet title={t('steps.problem.stock.title')} onClose={onClose}>
        <Text tone="quiet">{line.itemName}</Text>
        {options.length === 0 && <Notice signal="quiet" text={t('lookup.noStock')} />}
        <TruncatedList
          items={options}
          renderItem={(option, index) => <StockOptionCard key={index} option={option} uom={line.uom} />}
        />
        <DataAge />
      </Sheet>
    );
  }

  return (
    <Sheet title={t('steps.problem.title')} onClose={onClose}>
      <OptionGroup>
        <OptionRow
          icon="debug-step-over"
          title={t('steps.problem.skip.title')}
          description={t('steps.problem.skip.description')}
          onPress={() => submitAndClose({ type: 'skipLine' })}
        />
        {focus.status === 'short' && (
          <OptionRow
            icon="restore"
            hue="amber"
            title={t('steps.problem.cancelShort.title')}
            description={t('steps.problem.cancelShort.description')}
            onPress={() => submitAndClose({ type: 'cancelShort', lineId: line.id })}
          />
        )}
        {['open', 'inProgress', 'skipped'].includes(focus.status) && (
          <OptionRow
            icon="alert"
            hue="amber"
            title={t('steps.problem.short.title')}
            description={t('steps.problem.short.description')}
            onPress={() => setPage('short')}
          />
        )}
        {canChangeLastQuantity && (
          <OptionRow
            icon="pencil"
            title={t('steps.problem.changeQuantity.title')}
            description={t('steps.problem.changeQuantity.description')}
            onPress={() => submitAndClose({ type: 'changeLastQuantity' })}
          />
        )}
        <OptionRow
          icon="map-search"
          hue="teal"
          title={t('steps.problem.stock.title')}
          description={t('steps.problem.stock.description')}
          onPress={() => setPage('stock')}
        />
      </OptionGroup>
    </Sheet>
  );
}
