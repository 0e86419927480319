import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, useWindowDimensions, View, type FlatListProps } from 'react-native';

const CONTENT_STYLE = { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 32 };

/** With a screen's header and footer, about one row is visible per this many dp of window height. */
const WINDOW_HEIGHT_PER_ROW = 140;
/** In viewport heights: the visible one, and two on either side. */
const WINDOW_SIZE = 5;
/** Small, so that a scan or a tap never waits long for off-screen rows to mount. */
const ROWS_PER_BATCH = 3;

interface CardListProps<Item> extends Omit<FlatListProps<Item>, 'renderItem'> {
  renderItem: (item: Item) => ReactElement;
  /** The search or filter that produced `data`. The list scrolls to its top when this changes. */
  criteria?: unknown;
}

/** A virtualised list with the page's margins and maximum width. The first render mounts only the visible rows. */
export function CardList<Item>({ renderItem, criteria, ...listProps }: CardListProps<Item>) {
  const visibleRowCount = Math.round(useWindowDimensions().height / WINDOW_HEIGHT_PER_ROW);
  const listRef = useRef<FlatList<Item>>(null);
  const previousCriteria = useRef(criteria);
  useEffect(() => {
    if (previousCriteria.current !== criteria) listRef.current?.scrollToOffset({ offset: 0, animated: false });
    previousCriteria.current = criteria;
  }, [criteria]);

  return (
    <View className="w-full max-w-column flex-1 self-center">
      <FlatList
        ref={listRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={CONTENT_STYLE}
        initialNumToRender={visibleRowCount}
        maxToRenderPerBatch={ROWS_PER_BATCH}
        windowSize={WINDOW_SIZE}
        keyExtractor={(_, index) => String(index)}
        renderItem={({ item }) => <View className="pb-2">{renderItem(item)}</View>}
        {...listProps}
      />
    </View>
  );
}
