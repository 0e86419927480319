const COMBINING_MARKS = /[\u0300-\u036f]/g;
const NON_ASCII = /[^\0-\x7f]/;

/** Skips `normalize` for ASCII text, because Hermes calls into the platform for it. */
function normalizeText(text: string) {
  return (NON_ASCII.test(text) ? text.normalize('NFD').replace(COMBINING_MARKS, '') : text).toLowerCase();
}

/** Returns the items whose text contains every word of `query`, ignoring case, accents and word order. */
export function filterByText<Item>(items: readonly Item[], query: string, getText: (item: Item) => string) {
  const words = normalizeText(query).match(/\S+/g);
  if (!words) return items;
  return items.filter((item) => {
    const text = normalizeText(getText(item));
    return words.every((word) => text.includes(word));
  });
}
