const COMBINING_MARKS = /[\u0300-\u036f]/g;

const normalizeText = (text: string) => text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();

/** Returns the items whose text contains every word of `query`, ignoring case, accents and word order. */
export function filterByText<Item>(items: readonly Item[], query: string, getText: (item: Item) => string) {
  const words = normalizeText(query).match(/\S+/g);
  if (!words) return items;
  return items.filter((item) => {
    const text = normalizeText(getText(item));
    return words.every((word) => text.includes(word));
  });
}
