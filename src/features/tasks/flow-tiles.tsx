import type { DocumentKind } from '@dockbeam/core/model/document';
import { router } from 'expo-router';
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

const loadCounts = (handheld: Handheld) => handheld.documents.countByKind();

export function FlowTiles() {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const hasData = useLoadState() === 'loaded';
  const { data: counts } = useQuery(loadCounts, 'documents');

  function renderTile(kind: DocumentKind) {
    const name = t(`flows.${kind}`);
    const count = hasData ? counts?.[kind] : undefined;
    return (
      <View key={kind} className="grow basis-[8.5rem]" style={{ minWidth: MIN_TILE_WIDTH * fontScale }}>
        <Card
          label={count === undefined ? name : t('tasks.tileLabel', { name, openCount: count })}
          onPress={() => router.push({ pathname: '/flow/[kind]', params: { kind } })}
          className="grow gap-2 p-3"
        >
          <View className="flex-row flex-wrap items-center justify-between">
            <IconSquare {...FLOW_LOOKS[kind]} size={48} />
            <Text variant="display">{count ?? '–'}</Text>
          </View>
          <Text variant="title">{name}</Text>
        </Card>
      </View>
    );
  }

  return TILE_ROWS.map((kinds) => (
    <View key={kinds[0]} className="flex-row flex-wrap gap-3">
      {kinds.map(renderTile)}
    </View>
  ));
}
