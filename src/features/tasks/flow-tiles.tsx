import type { DocumentKind } from '@dockbeam/core/model/document';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/card';
import { FLOW_LOOKS } from '../../components/flow-look';
import { IconSquare } from '../../components/icon';
import { Text } from '../../components/text';
import type { Handheld } from '../../lib/handheld/types/handheld';
import { useQuery } from '../../lib/use-query';
import { useLoadState } from '../documents/use-load-state';

const TILE_ROWS: DocumentKind[][] = [['receive', 'prodPick'], ['consumption', 'output'], ['ship']];

/** Scaled with the text size, so that large text gets one column instead of a label broken mid-word. */
const MIN_TILE_WIDTH = 136;
/** The page's margins and the gap between two tiles. */
const HORIZONTAL_SPACING = 44;

const loadCounts = (handheld: Handheld) => handheld.documents.countByKind();

export function FlowTiles({ isCompact }: { isCompact: boolean }) {
  const hasData = useLoadState() === 'loaded';
  const { data: counts } = useQuery(loadCounts, 'documents');
  const { width, fontScale } = useWindowDimensions();
  const isSingleColumn = (width - HORIZONTAL_SPACING) / 2 < MIN_TILE_WIDTH * fontScale;

  return TILE_ROWS.map((kinds) => (
    <View key={kinds[0]} className={`flex-row flex-wrap ${isCompact ? 'gap-2' : 'gap-3'}`}>
      {kinds.map((kind) => (
        <FlowTile
          key={kind}
          kind={kind}
          openCount={hasData ? counts?.[kind] : undefined}
          isCompact={isCompact}
          isFullWidth={isSingleColumn || kinds.length === 1}
        />
      ))}
    </View>
  ));
}

interface FlowTileProps {
  kind: DocumentKind;
  /** Undefined until the location's documents are loaded. */
  openCount: number | undefined;
  isCompact: boolean;
  isFullWidth: boolean;
}

const FlowTile = memo(function FlowTile({ kind, openCount, isCompact, isFullWidth }: FlowTileProps) {
  const { t } = useTranslation();
  const name = t(`flows.${kind}`);
  const nameText = <Text variant={isCompact ? 'label' : 'title'}>{name}</Text>;
  return (
    <View className={isFullWidth ? 'w-full' : 'grow basis-[8.5rem]'}>
      <Card
        label={openCount === undefined ? name : t('tasks.tileLabel', { name, openCount })}
        onPress={() => router.navigate({ pathname: '/flow/[kind]', params: { kind } })}
        className={`grow ${isCompact ? 'gap-0.5 p-2' : 'gap-2 p-3'}`}
      >
        <View className="flex-row items-center">
          <IconSquare {...FLOW_LOOKS[kind]} size={isCompact ? 32 : 48} />
          <View className={isFullWidth ? 'flex-1 px-3' : 'flex-1'}>{isFullWidth && nameText}</View>
          <Text variant={isCompact ? 'headlineLarge' : 'display'} className="pr-1">
            {openCount ?? '–'}
          </Text>
        </View>
        {!isFullWidth && nameText}
      </Card>
    </View>
  );
});
