import { inOneGo, mapInSteps, type Steps } from '../steps';
import { compareKeys, foldText } from '../text';

/** The items that hold every word of the query, whatever its accents, case and word order. */
export type Search<Item> = (query: string) => readonly Item[];

export interface SearchFields<Item> {
  /** Results are sorted by it, and it is searched. */
  name: (item: Item) => string;
  /** The other text that is searched. */
  details: (item: Item) => string;
  /** The item that the query names outright, such as by its code. It comes first. */
  exact?: (query: string) => Item | undefined;
}

const ITEMS_PER_STEP = 2_000;

interface Entry<Item> {
  key: string;
  item: Item;
}

const entriesHolding = <Item>(entries: readonly Entry<Item>[], word: string) =>
  entries.filter((entry) => entry.key.includes(word));

/** Folds and sorts once. While the seller types on, only the previous results and the changed words are looked at. */
export const buildSearch = function* <Item>(
  items: readonly Item[],
  { name, details, exact }: SearchFields<Item>,
): Steps<Search<Item>> {
  // No word holds a line break, and it sorts before any letter, so that one key serves for both jobs.
  const entries = yield* mapInSteps(items, ITEMS_PER_STEP, (item) => ({
    key: foldText(`${name(item)}\n${details(item)}`),
    item,
  }));
  entries.sort((a, b) => compareKeys(a.key, b.key));
  const everything = { query: '', words: [] as string[], entries, results: entries.map((entry) => entry.item) };
  let last = everything;

  return (typed) => {
    const query = typed.trim();
    if (query === '') return everything.results;
    if (query === last.query) return last.results;

    const words = foldText(query).split(/\s+/);
    const start = query.startsWith(last.query) ? last : everything;
    const matches = words.filter((word) => !start.words.includes(word)).reduce(entriesHolding, start.entries);
    const found = matches.map((entry) => entry.item);
    const first = exact?.(query);
    const results = first === undefined ? found : [first, ...found.filter((item) => item !== first)];

    last = { query, words, entries: matches, results };
    return results;
  };
};

export const createSearch = <Item>(items: readonly Item[], fields: SearchFields<Item>) =>
  inOneGo(buildSearch(items, fields));
