/** The first letters of the given name and the surname. Lower-case particles such as "de" are skipped. */
export function getInitials(name: string) {
  const [firstWord = '', ...otherWords] = name.trim().split(/\s+/);
  const surname = otherWords.find((word) => /^\p{Lu}/u.test(word)) ?? otherWords.at(-1) ?? '';
  // Array.from splits by code point, so a surrogate pair stays intact.
  return [firstWord, surname].map((word) => Array.from(word)[0]).join('');
}
