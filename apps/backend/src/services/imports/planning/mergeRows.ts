import { forEachPaced } from '@sfr/exchange';

import type { Planning } from '../types';

import type { Comparison, Fields } from './ChangeList';

export interface Merging<Item> extends Comparison<Item> {
  /** What a blank cell means. In any other column, it leaves the stored value alone. */
  blanks: Partial<Item>;
  /** The rest of a new record. */
  defaults: Partial<Item>;
}

export interface Merged<Row, Item> {
  row: Row;
  before: Item | undefined;
  after: Item;
  isChanged: boolean;
}

/** Lays each row over the stored record with its key, or over a new record. */
export const mergeRows = async <Row extends object, Item extends object>(
  { changes }: Planning,
  rows: ReadonlyMap<string, Row>,
  stored: ReadonlyMap<string, Item>,
  how: Merging<Item>,
): Promise<Merged<Row, Item>[]> => {
  const blanks = how.blanks as Fields;
  const fresh: Fields = {
    ...Object.fromEntries(how.columns.map((column) => [column, null])),
    ...blanks,
    ...how.defaults,
  };
  const merged: Merged<Row, Item>[] = [];

  await forEachPaced(rows, ([key, row]) => {
    const before = stored.get(key);
    const fields: Fields = { ...(before ?? fresh) };
    for (const column of how.columns) {
      const cell = (row as Fields)[column];
      const value = cell === null ? blanks[column] : cell;
      if (value !== undefined) fields[column] = value;
    }
    const after = fields as Item;
    merged.push({ row, before, after, isChanged: changes.compare(before, after, how) });
  });
  return merged;
};

export const changedOf = <Item>(merged: Merged<unknown, Item>[]): Item[] =>
  merged.filter(({ isChanged }) => isChanged).map(({ after }) => after);
