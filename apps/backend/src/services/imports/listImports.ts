import type { ImportLogEntry } from '@sfr/contract';

import type { Sql } from '../../db/database';

import { undoablePortfolio } from './portfolio/undoPortfolio';

export const listImports = async (
  sql: Sql,
  companyId: string,
  { page, pageSize }: { page: number; pageSize: number },
) => {
  const imports = sql.selectFrom('imports').where('companyId', '=', companyId);
  const { count } = await imports.select(({ fn }) => fn.countAll<number>().as('count')).executeTakeFirstOrThrow();
  const entries = await imports
    .selectAll()
    .orderBy('writeNumber', 'desc')
    .limit(pageSize)
    .offset(page * pageSize)
    .execute();
  const undoable = await undoablePortfolio(sql, companyId);

  const rows = entries.map(({ companyId: _companyId, forced, writeNumber, ...entry }): ImportLogEntry => {
    return { ...entry, position: writeNumber, forced: forced === 1, canUndo: writeNumber === undoable?.writeNumber };
  });
  return { rows, count };
};
