import { columnNamed, forEachPaced } from '@sfr/exchange';

import type { Planning } from '../types';

import type { Fields } from './ChangeList';

/** A row that repeats an earlier one exactly is dropped. One that contradicts it is a problem. */
export const withoutRepeats = async <Row extends { row: number }>(
  { problems }: Planning,
  rows: readonly Row[],
  keyOf: (row: Row) => string,
): Promise<Map<string, Row>> => {
  const firsts = new Map<string, Row>();
  await forEachPaced(rows, (row) => {
    const key = keyOf(row);
    const first = firsts.get(key);
    if (!first) return void firsts.set(key, row);

    const [column, value] =
      Object.entries(row).find(([name, cell]) => name !== 'row' && cell !== (first as Fields)[name]) ?? [];
    if (column === undefined) return;
    const why = { code: 'import_contradiction', params: { row: first.row, column: columnNamed(column) } } as const;
    problems.add({ row: row.row, column, value: String(value ?? ''), why });
  });
  return firsts;
};
