import { type ImportKind, type ImportResult, type OfficeCompany, progressOf } from '@sfr/contract';
import type { Table } from '@sfr/exchange';
import { inEnglish, type Message, plainText } from '@sfr/messages';

import type { Backend } from '../../backend';
import { toFlag } from '../../db/columns';
import type { Sql } from '../../db/database';
import { companyToday } from '../companies';

import { PLANNERS } from './kinds';
import { logImport } from './logImport';
import { ChangeList } from './planning/ChangeList';
import { refusalOf } from './refusalOf';
import type { ImportOptions, Planning } from './types';

export interface Import<Kind extends ImportKind> {
  backend: Backend;
  company: OfficeCompany;
  kind: Kind;
  table: Table<Kind>;
  options: ImportOptions;
}

const coded = (said: Message | string) => (typeof said === 'string' ? plainText(said) : said);

const plan = async <Kind extends ImportKind>(sql: Sql, { backend, company, kind, table, options }: Import<Kind>) => {
  const { problems, notices } = table;
  const rows = table.rows.length + table.faultyRows.length;
  const planning: Planning = {
    sql,
    company,
    options,
    problems,
    notices,
    today: companyToday(backend, company),
    now: backend.now().toISOString(),
    changes: new ChangeList(),
    doubts: [],
  };

  options.onProgress?.(progressOf({ code: 'import_comparing' }));
  const isUnreadable = rows === 0 && problems.count > 0;
  const planned = isUnreadable ? undefined : await PLANNERS[kind](planning, table);
  if (rows === 0 && !isUnreadable) notices.push({ code: 'import_no_rows' });

  const [codedDoubts, codedNotices] = [planning.doubts.map(coded), planning.notices.map(coded)];
  const result: ImportResult = {
    kind,
    rows,
    ...planning.changes.counts,
    changes: planning.changes.examples,
    problems: problems.byRow(),
    problemCount: problems.count,
    doubts: codedDoubts.map((doubt) => inEnglish(doubt)),
    notices: codedNotices.map((notice) => inEnglish(notice)),
    codedDoubts,
    codedNotices,
    layout: table.layout ?? null,
    portfolio: planned?.portfolio ?? null,
  };
  return { result, write: planned?.write };
};

/** What the import would do, with its problems and doubts. */
export const previewImport = <Kind extends ImportKind>(given: Import<Kind>): Promise<ImportResult> =>
  given.backend.db.read(async (sql) => (await plan(sql, given)).result);

/** Imports all of the table, or throws and changes nothing. `alongside` runs in the same transaction, first. */
export const runImport = async <Kind extends ImportKind>(
  given: Import<Kind>,
  alongside?: (sql: Sql, result: ImportResult) => Promise<void>,
): Promise<ImportResult> => {
  const { backend, company, kind, table, options } = given;
  const allowed = (result: ImportResult) => {
    const refusal = refusalOf(result, options.force);
    if (refusal) throw refusal;
    return result;
  };
  if (options.dryRun || table.problems.count > 0) return allowed(await previewImport(given));

  // The plan is made under the company's write lock, so that no seller's edit can come between it and the write.
  return backend.db.write(company.id, async (sql, writeNumber) => {
    const { result, write } = await plan(sql, given);
    const { rows, added, changed, removed, doubts } = allowed(result);

    options.onProgress?.(progressOf({ code: 'import_saving' }));
    await alongside?.(sql, result);
    await write?.(writeNumber);
    await logImport(backend, sql, {
      companyId: company.id,
      writeNumber,
      kind,
      source: options.source,
      importedBy: options.by,
      rows,
      added,
      changed,
      removed,
      forced: toFlag(doubts.length > 0),
    });
    return result;
  });
};
