/** Text search that ignores letter case, accents, spaces and hyphens. */
import { deburr } from 'es-toolkit';

const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const SEPARATOR_PATTERN = /[\s-]+/g;
// Normalization keeps this character, so no match spans two fields.
const FIELD_SEPARATOR = '\0';

function normalizeText(text: string): string {
  // deburr works character by character, so plain ASCII text skips it.
  const unaccentedText = NON_ASCII_PATTERN.test(text)
    ? deburr(text.normalize('NFD'))
    : text;
  return unaccentedText
    .toLowerCase()
    .replace(SEPARATOR_PATTERN, '')
    .replace(/[‘’]/g, "'");
}

/**
 * Returns a function that keeps the items with the whole query in one field
 * or, if there are none, with each of its words in any field. Items must be
 * immutable, because their normalized text is cached by identity.
 */
export function createSearchFilter<Item extends object>(
  getFields: (item: Item) => readonly (string | null | undefined)[],
): (items: readonly Item[], query: string) => readonly Item[] {
  const searchTextCache = new WeakMap<Item, string>();

  function getSearchText(item: Item): string {
    let searchText = searchTextCache.get(item);
    if (searchText === undefined) {
      searchText = normalizeText(getFields(item).join(FIELD_SEPARATOR));
      searchTextCache.set(item, searchText);
    }
    return searchText;
  }

  return function filterItems(items, query) {
    const phrase = normalizeText(query);
    // An empty query matches every item, and fills the cache before typing.
    const matches = items.filter(item => getSearchText(item).includes(phrase));
    if (matches.length > 0) {
      return matches;
    }
    const words = query.trim().split(/\s+/).map(normalizeText);
    return items.filter(item =>
      words.every(word => getSearchText(item).includes(word)),
    );
  };
}
