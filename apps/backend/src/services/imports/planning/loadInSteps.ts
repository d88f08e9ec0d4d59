import { setImmediate as letOthersRun } from 'node:timers/promises';

import { chunksOf } from '@sfr/domain';

export const ROWS_PER_STEP = 10_000;

/** Loads the stored records for any number of keys. SQLite holds the event loop for a whole query, so each is short. */
export const loadInSteps = async <Key, Item>(keys: Iterable<Key>, load: (some: Key[]) => Promise<Item[]>) => {
  const steps: Item[][] = [];
  for (const some of chunksOf([...keys], ROWS_PER_STEP)) {
    steps.push(await load(some));
    await letOthersRun();
  }
  return steps.flat();
};
