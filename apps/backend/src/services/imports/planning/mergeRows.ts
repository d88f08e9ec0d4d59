import { chunksOf } from '@sfr/domain';
import { forEachPaced } from '@sfr/exchange';

import type { Planning } from '../types';

import { ChangeList, type Comparison, type Fields } from './ChangeList';
import { ROWS_PER_STEP } from './loadInSteps';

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
  { changes }: Pick<Planning, 'changes'>,
  rows: Iterable<readonly [key: string, row: Row]>,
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

interface Steps<Row, Item> {
  /** The stored records with these keys. */
  load: (keys: string[]) => Promise<Map<string, Item>>;
  /** Sees each row once, and says whether it is to be written. */
  isDue: (merged: Merged<Row, Item>) => boolean;
}

/**
 * Merges a file of any size while holding only its rows. What it gives is the way to write them: it merges those that
 * are due again, and hands them over a step at a time.
 */
export const mergeInSteps = async <Row extends object, Item extends object>(
  planning: Planning,
  rows: ReadonlyMap<string, Row>,
  how: Merging<Item>,
  { load, isDue }: Steps<Row, Item>,
) => {
  const entriesOf = (keys: string[]) => keys.map((key) => [key, rows.get(key) as Row] as const);
  const steps: { due: string[]; stored: string[] }[] = [];
  for (const keys of chunksOf([...rows.keys()], ROWS_PER_STEP)) {
    const stored = await load(keys);
    const areDue = (await mergeRows(planning, entriesOf(keys), stored, how)).map(isDue);
    const due = keys.filter((_key, index) => areDue[index]);
    if (due.length > 0) steps.push({ due, stored: due.filter((key) => stored.has(key)) });
  }

  return async (write: (merged: Merged<Row, Item>[]) => Promise<void>): Promise<void> => {
    const uncounted = { changes: new ChangeList() };
    for (const { due, stored } of steps)
      await write(await mergeRows(uncounted, entriesOf(due), await load(stored), how));
  };
};
