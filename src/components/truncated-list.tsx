import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button';

const PAGE_SIZE = 20;

interface TruncatedListProps<Item> {
  items: readonly Item[];
  /** Must return a keyed element. */
  renderItem: (item: Item, index: number) => ReactNode;
}

/** Renders PAGE_SIZE items at a time, for lists inside a ScrollView, where virtualisation is unavailable. */
export function TruncatedList<Item>({ items, renderItem }: TruncatedListProps<Item>) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <>
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <Button
          compact
          look="link"
          label={t('common.showMore', { hiddenCount: items.length - visibleCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
