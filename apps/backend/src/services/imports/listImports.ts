import { IMPORT_KINDS, type ImportLogEntry } from '@sfr/contract';
import type { Day } from '@sfr/domain';
import { type Coded, knownOr } from '@sfr/messages';

import type { Sql } from '../../db/database';
import type { Tables } from '../../db/tables';

import { undoablePortfolio } from './portfolio/undoPortfolio';

const entryOf = (
  { companyId: _companyId, forced, writeNumber, sourceCode, refusal, ...entry }: Tables['imports'],
  undoable?: number,
): ImportLogEntry => ({
  ...entry,
  from: knownOr({ code: sourceCode ?? undefined }, entry.source),
  refusal: refusal === null ? null : (JSON.parse(refusal) as Coded),
  position: writeNumber,
  forced: forced === 1,
  canUndo: writeNumber === undoable,
});

/** The recent refusals that no later file or push of the same kind has made good. */
export const standingRefusals = async (sql: Sql, companyId: string, since: Day): Promise<ImportLogEntry[]> => {
  const refused: ImportLogEntry[] = [];
  for (const kind of IMPORT_KINDS) {
    const last = await sql
      .selectFrom('imports')
      .selectAll()
      .where((eb) => eb.and({ companyId, kind }))
      .where((eb) =>
        eb.or([eb('sourceCode', 'is', null), eb('sourceCode', 'in', ['import_from_api', 'import_from_file'])]),
      )
      .orderBy('writeNumber', 'desc')
      .limit(1)
      .executeTakeFirst();
    if (last?.refusal && last.importedAt.slice(0, since.length) >= since) refused.push(entryOf(last));
  }
  return refused;
};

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

  return { rows: entries.map((entry) => entryOf(entry, undoable?.writeNumber)), count };
};
