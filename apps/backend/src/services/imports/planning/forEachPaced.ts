import { setImmediate as letOthersRun } from 'node:timers/promises';

const ITEMS_BETWEEN_PAUSES = 10_000;

/** A loop that lets the server answer sellers while it runs. */
export const forEachPaced = async <Item>(items: Iterable<Item>, work: (item: Item) => void): Promise<void> => {
  let done = 0;
  for (const item of items) {
    work(item);
    done += 1;
    if (done % ITEMS_BETWEEN_PAUSES === 0) await letOthersRun();
  }
};
