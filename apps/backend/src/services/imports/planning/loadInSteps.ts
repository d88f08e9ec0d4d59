import { setImmediate as letOthersRun } from 'node:timers/promises';

import { chunksOf, groupBy } from '@sfr/domain';

export const ROWS_PER_STEP = 10_000;

/** The driver makes a new text for every cell. Rows that share their dates and codes take half the memory. */
export const withSharedTexts = <Item>(items: Item[], columns: (keyof Item)[]): Item[] => {
  const shared = new Map<unknown, Item[keyof Item]>();
  for (const item of items) {
    for (const column of columns) {
      if (!shared.has(item[column])) shared.set(item[column], item[column]);
      item[column] = shared.get(item[column]) ?? item[column];
    }
  }
  return items;
};

/** Loads the stored records for any number of keys. SQLite holds the event loop for a whole query, so each is short. */
export const loadInSteps = async <Key, Item>(keys: Iterable<Key>, load: (some: Key[]) => Promise<Item[]>) => {
  const steps: Item[][] = [];
  for (const some of chunksOf([...keys], ROWS_PER_STEP)) {
    steps.push(await load(some));
    await letOthersRun();
  }
  return steps.flat();
};

/** Goes through a table of any size. `load` gives the next `ROWS_PER_STEP` rows after the last one that it gave. */
export const forEachStored = async <Item>(load: (last?: Item) => Promise<Item[]>, see: (item: Item) => void) => {
  let some: Item[] = [];
  do {
    some = await load(some.at(-1));
    for (const item of some) see(item);
    await letOthersRun();
  } while (some.length === ROWS_PER_STEP);
};

/**
 * Parts items into steps of about `ROWS_PER_STEP`, in which those with one key stay together. `stored` has the
 * rows that each key brings to its step, whether or not an item has that key.
 */
export const stepsOf = <Item>(
  items: readonly Item[],
  keyOf: (item: Item) => string,
  stored: Iterable<readonly [key: string, rows: readonly unknown[]]> = [],
): { keys: string[]; items: Item[] }[] => {
  const counts = new Map<string, number>();
  for (const item of items) counts.set(keyOf(item), (counts.get(keyOf(item)) ?? 0) + 1);
  for (const [key, rows] of stored) counts.set(key, (counts.get(key) ?? 0) + rows.length);

  const stepOf = new Map<string, number>();
  let total = 0;
  for (const [key, count] of counts) {
    stepOf.set(key, Math.floor(total / ROWS_PER_STEP));
    total += count;
  }
  const itemsIn = groupBy(items, (item) => stepOf.get(keyOf(item)));
  return [...groupBy(stepOf.keys(), (key) => stepOf.get(key))].map(([step, keys]) => ({
    keys,
    items: itemsIn.get(step) ?? [],
  }));
};
