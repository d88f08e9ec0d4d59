import { fileColumnsOf, type ImportKind, type ImportSettings, type MasterRecord } from '@sfr/contract';

import { ProblemList } from './ProblemList';
import { readLines } from './readLines';
import { isDebt } from './report/followGroups';
import { textOf } from './sheet';
import { rowsOf, type Table } from './table';

/** Reads records pushed as JSON, numbered from 1. A key that a record lacks leaves the stored value alone. */
export const readRecords = async <Kind extends ImportKind>(
  kind: Kind,
  records: readonly Partial<MasterRecord>[],
  settings: ImportSettings,
): Promise<Table<Kind>> => {
  const problems = new ProblemList();
  const fields = fileColumnsOf(kind).map(([name, column], cellIndex) => ({ name, column, cellIndex }));
  const names = fields.map(({ name }) => name);

  const lines = records.map((record, index) => {
    const row = index + 1;
    for (const key of Object.keys(record).filter((name) => !names.includes(name))) {
      problems.add({ row, value: key, why: { code: 'column_unknown', params: { column: key, columns: names } } });
    }
    return { row, cells: names.map((name) => record[name]) };
  });

  const read = await readLines(lines, fields, {
    settings,
    problems,
    writtenIn: (cell) => (cell === undefined ? undefined : textOf(cell)),
  });
  // A draft or a void document is no debt.
  if (kind === 'portfolio') read.rows = read.rows.filter(isDebt);
  return { ...rowsOf<Kind>(read), problems, notices: [] };
};
