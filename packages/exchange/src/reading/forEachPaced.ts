import { setImmediate as letOthersRun } from 'node:timers/promises';

const ITEMS_BETWEEN_LOOKS = 256;
const TURN_MS = 25;

/** A loop that lets the server answer sellers while it runs. */
export const forEachPaced = async <Item>(items: Iterable<Item>, work: (item: Item) => unknown): Promise<void> => {
  let done = 0;
  let turnEnd = performance.now() + TURN_MS;
  for (const item of items) {
    work(item);
    done += 1;
    if (done % ITEMS_BETWEEN_LOOKS === 0 && performance.now() > turnEnd) {
      await letOthersRun();
      turnEnd = performance.now() + TURN_MS;
    }
  }
};
