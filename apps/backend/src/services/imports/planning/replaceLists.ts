import { forEachPaced } from '@sfr/exchange';

import type { Planning } from '../types';

import type { Comparison } from './ChangeList';

/** No cell can hold this, so it keeps the parts of a key apart. */
export const KEY_GAP = '\0';

const NONE = -1;

export interface Replacing<Item> extends Comparison<Item> {
  /** The list that an item is in: a seller's products, a day's stops, an order's lines. */
  listOf: (item: Item) => string;
  keyOf: (item: Item) => string;
  /** Fills in what the file leaves to the stored item. */
  complete?: (item: Item, stored: Item | undefined) => void;
}

/** Gives out the stored items by key, each once. Items can share a key, as instalments do, and then go in turn. */
const createStore = async <Item>(stored: Item[], keyOf: (item: Item) => string) => {
  const firstWithKey = new Map<string, number>();
  const nextWithSameKey = new Int32Array(stored.length);
  const isTaken = new Uint8Array(stored.length);
  await forEachPaced(stored.keys(), (count) => {
    const index = stored.length - 1 - count;
    const key = keyOf(stored[index] as Item);
    nextWithSameKey[index] = firstWithKey.get(key) ?? NONE;
    firstWithKey.set(key, index);
  });

  const take = (item: Item): Item | undefined => {
    if (stored.length === 0) return undefined;
    const key = keyOf(item);
    const index = firstWithKey.get(key) ?? NONE;
    if (index === NONE) return undefined;
    firstWithKey.set(key, nextWithSameKey[index] ?? NONE);
    isTaken[index] = 1;
    return stored[index];
  };
  return { take, left: () => stored.filter((_item, index) => !isTaken[index]) };
};

/** Compares incoming lists with their stored ones. It gives the lists that differ, and what they are to hold. */
export const replaceLists = async <Item extends object>(
  { changes, options }: Planning,
  incoming: Item[],
  stored: Item[],
  how: Replacing<Item>,
): Promise<{ lists: Set<string>; items: Item[] }> => {
  const store = await createStore(stored, how.keyOf);
  const lists = new Set<string>();
  await forEachPaced(incoming, (item) => {
    const before = store.take(item);
    how.complete?.(item, before);
    if (changes.compare(before, item, how)) lists.add(how.listOf(item));
  });

  const kept = options.isCorrection ? store.left() : [];
  await forEachPaced(options.isCorrection ? [] : store.left(), (item) => {
    changes.compare(item, undefined, how);
    lists.add(how.listOf(item));
  });
  return { lists, items: incoming.concat(kept).filter((item) => lists.has(how.listOf(item))) };
};
