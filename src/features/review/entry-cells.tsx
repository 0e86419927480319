import type { Capture } from '@dockbeam/core/model/posting';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/text';
import { formatAmount } from '../../lib/format';
import { listTrackingFields } from './describe-tracking';
import { TrackingFields } from './tracking-fields';

interface EntryCellsProps {
  capture: Capture;
  uom: string;
  /** For a list whose line heading already names the entry's bin. */
  hideBin?: boolean;
  /** Buttons beside the quantity. */
  children?: ReactNode;
}

export function EntryCells({ capture, uom, hideBin, children }: EntryCellsProps) {
  const { t } = useTranslation();
  return (
    <View>
      <View className="z-10 flex-row items-center">
        <Text variant="title" className="flex-1">
          {formatAmount(capture.qty, uom)}
        </Text>
        {/* The touch targets extend into the card's padding. */}
        <View className="-my-2 -mr-3 flex-row items-center">{children}</View>
      </View>
      <TrackingFields fields={listTrackingFields(hideBin ? { ...capture, binCode: null } : capture)}>
        {capture.typed && (
          <Text variant="bodySmall" tone="quiet">
            {t('review.typed')}
          </Text>
        )}
      </TrackingFields>
    </View>
  );
}
