import { forEachPaced } from '@sfr/exchange';

import type { Planning } from '../types';

import type { Comparison } from './ChangeList';

/** No cell can hold this, so it keeps the parts of a key apart. */
export const KEY_GAP = '\0';

export interface Replacing<Item> extends Comparison<Item> {
  /** The list that an item is in: a seller's products, a day's stops, an order's lines. */
  listOf: (item: Item) => string;
  keyOf: (item: Item) => string;
  /** Fills in what the file leaves to the stored item. */
  complete?: (item: Item, stored: Item | undefined) => void;
}

/** Items can share a key, as instalments do. They are then paired in turn. */
const keysInTurn = <Item>(keyOf: (item: Item) => string) => {
  const counts = new Map<string, number>();
  return (item: Item): string => {
    const key = keyOf(item);
    const count = counts.get(key) ?? 0;
    counts.set(key, count + 1);
    return count === 0 ? key : key + KEY_GAP + count;
  };
};

/** Compares incoming lists with their stored ones. It gives the lists that differ, and what they are to hold. */
export const replaceLists = async <Item extends object>(
  { changes, options }: Planning,
  incoming: Item[],
  stored: Item[],
  how: Replacing<Item>,
): Promise<{ lists: Set<string>; items: Item[] }> => {
  const unmatched = new Map<string, Item>();
  const storedKeyOf = keysInTurn(how.keyOf);
  await forEachPaced(stored, (item) => unmatched.set(storedKeyOf(item), item));

  const lists = new Set<string>();
  const incomingKeyOf = keysInTurn(how.keyOf);
  await forEachPaced(incoming, (item) => {
    const key = stored.length === 0 ? '' : incomingKeyOf(item);
    const before = unmatched.get(key);
    unmatched.delete(key);
    how.complete?.(item, before);
    if (changes.compare(before, item, how)) lists.add(how.listOf(item));
  });

  const kept = options.isCorrection ? [...unmatched.values()] : [];
  await forEachPaced(options.isCorrection ? [] : unmatched.values(), (item) => {
    changes.compare(item, undefined, how);
    lists.add(how.listOf(item));
  });
  return { lists, items: incoming.concat(kept).filter((item) => lists.has(how.listOf(item))) };
};
