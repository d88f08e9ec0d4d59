import { setImmediate as letOthersRun } from 'node:timers/promises';

import { chunksOf } from '@sfr/domain';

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
