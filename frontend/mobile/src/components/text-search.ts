import { compareTexts, normalizeText } from '@siltline/domain/text';

interface SearchResult<Item> {
  /** Normalized. */
  query: string;
  items: Item[];
  /** The text of each of `items`. */
  texts: string[];
}

function splitWords(query: string): string[] {
  return query.split(/\s+/);
}

/** @param query Starts with the query of `result`, so it has no matches outside `result`. */
function narrowResult<Item>(result: SearchResult<Item>, query: string): SearchResult<Item> {
  const matchedWords = splitWords(result.query);
  let { items, texts } = result;
  for (const word of splitWords(query)) {
    if (matchedWords.includes(word)) continue;
    const matchingItems: Item[] = [];
    const matchingTexts: string[] = [];
    // Without a JIT, a callback for each item would double the time.
    for (let index = 0; index < texts.length; index++) {
      if (!texts[index]!.includes(word)) continue;
      matchingItems.push(items[index]!);
      matchingTexts.push(texts[index]!);
    }
    items = matchingItems;
    texts = matchingTexts;
  }
  return { query, items, texts };
}

/**
 * Returns a function that finds the `items` whose text contains every word of a query, sorted by
 * text. A typed character searches only the previous matches, and a deleted one searches nothing.
 *
 * @param getText Returns normalized text.
 */
export function createTextSearch<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): (query: string) => Item[] {
  const entries = items
    .map((item) => ({ item, text: getText(item) }))
    .sort((first, second) => compareTexts(first.text, second.text));
  /** For prefixes of the last query, shortest first. */
  let results: SearchResult<Item>[] = [
    { query: '', items: entries.map(({ item }) => item), texts: entries.map(({ text }) => text) },
  ];

  return (typedQuery) => {
    const query = normalizeText(typedQuery);
    results = results.filter((result) => query.startsWith(result.query));
    const closestResult = results.at(-1)!;
    if (closestResult.query !== query) results.push(narrowResult(closestResult, query));
    return results.at(-1)!.items;
  };
}
