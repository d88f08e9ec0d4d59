import { columnsOf, type ImportKind, type MasterRecord, type OfficeCompany } from '@sfr/contract';
import { sql as fragment } from 'kysely';

import type { Sql } from '../../../db/database';
import { dialectOf } from '../../../db/dialectOf';

import { holdsWord } from './holdsWord';
import { RECORD_SOURCES } from './selectRecords';

/** The columns that name another record, whose name is shown and searched beside its code. */
const NAMED_TABLES = new Map([
  ['product', 'products'],
  ['customer', 'customers'],
]);

export interface RecordFilter {
  search?: string;
  createdBySellers?: boolean;
  /** Columns, and the value that each must hold. */
  exactly?: MasterRecord;
}

const columnOf = (name: string) => fragment.ref(`records.${name}`);

/** The records of one kind that pass a filter. Every word of a search must be in one of their texts. */
export const queryRecords = (sql: Sql, company: OfficeCompany, kind: ImportKind, filter: RecordFilter = {}) => {
  const { select, orderBy } = RECORD_SOURCES[kind];
  const columns = columnsOf(kind);
  const names = columns.flatMap(([name]) => {
    const table = NAMED_TABLES.get(name);
    if (!table) return [];
    const value = fragment`(select name from ${fragment.table(table)} where "companyId" = ${company.id} and code = ${columnOf(name)})`;
    return [{ alias: `${name}_name`, value }];
  });

  const texts = columns
    .filter(([, { type }]) => ['code', 'text', 'day'].includes(type))
    .map(([name]) => columnOf(name));
  const searched = [...texts, ...names.map(({ value }) => value)];
  const conditions = (filter.search?.match(/\S+/g) ?? []).map(
    (word) =>
      fragment`(${fragment.join(
        searched.map((column) => holdsWord(dialectOf(sql), column, word)),
        fragment` or `,
      )})`,
  );
  if (kind === 'customers' && filter.createdBySellers) conditions.push(fragment`created_by is not null`);
  for (const [name, cell] of Object.entries(filter.exactly ?? {})) {
    const column = fragment`cast(${columnOf(name)} as text)`;
    conditions.push((cell ?? '') === '' ? fragment`${column} is null` : fragment`${column} = ${String(cell)}`);
  }
  const where = fragment.join([fragment`1 = 1`, ...conditions], fragment` and `);
  const source = fragment`from ${select(sql, company)} as records where ${where}`;

  const shown = fragment.join([
    ...columns.map(([name]) => columnOf(name)),
    ...names.map(({ alias, value }) => fragment`${value} as ${fragment.id(alias)}`),
    ...(kind === 'customers' ? [columnOf('created_by')] : []),
  ]);
  const flags = columns.filter(([, { type }]) => type === 'flag').map(([name]) => name);

  return {
    count: async (): Promise<number> =>
      (await fragment<{ count: number }>`select count(*) as count ${source}`.execute(sql)).rows[0]?.count ?? 0,

    rows: async (page?: { limit: number; offset: number }): Promise<MasterRecord[]> => {
      const range = page ? fragment`limit ${page.limit} offset ${page.offset}` : fragment``;
      const order = fragment.join(orderBy.map(columnOf));
      const { rows } = await fragment<MasterRecord>`select ${shown} ${source} order by ${order} ${range}`.execute(sql);
      for (const row of rows) for (const flag of flags) row[flag] = row[flag] === 1;
      return rows;
    },
  };
};
