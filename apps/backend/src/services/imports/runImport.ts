import { type ImportKind, type ImportResult, type OfficeCompany, progressOf } from '@sfr/contract';
import type { Table } from '@sfr/exchange';
import { inEnglish } from '@sfr/messages';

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
    doubts: table.doubts ?? [],
  };

  options.onProgress?.(progressOf({ code: 'import_comparing' }));
  const isUnreadable = rows === 0 && problems.count > 0;
  const planned = isUnreadable ? undefined : await PLANNERS[kind](planning, table);
  if (rows === 0 && !isUnreadable) notices.push({ code: 'import_no_rows' });

  const { doubts: codedDoubts, notices: codedNotices } = planning;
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
    priceLists: planned?.priceLists ?? [],
    layout: table.layout ?? null,
    portfolio: planned?.portfolio ?? null,
  };
  return { result, write: planned?.write };
};

/** What the import would do, with its problems and doubts. */
export const previewImport = <Kind extends ImportKind>(given: Import<Kind>): Promise<ImportResult> =>
  given.backend.db.read(async (sql) => (await plan(sql, given)).result);

const allowed = (result: ImportResult, { force }: ImportOptions) => {
  const refusal = refusalOf(result, force);
  if (refusal) throw refusal;
  return result;
};

type Alongside = (sql: Sql, result: ImportResult) => Promise<void>;

/** Plans under the company's write lock, which the caller holds, so that no edit can come between plan and write. */
export const importWithin = async <Kind extends ImportKind>(
  sql: Sql,
  writeNumber: number,
  given: Import<Kind>,
  alongside?: Alongside,
): Promise<ImportResult> => {
  const { backend, company, kind, options } = given;
  const { result, write } = await plan(sql, given);
  const { rows, added, changed, removed, doubts } = allowed(result, options);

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
};

/** Imports all of the table, or throws and changes nothing. `alongside` runs in the same transaction, first. */
export const runImport = async <Kind extends ImportKind>(
  given: Import<Kind>,
  alongside?: Alongside,
): Promise<ImportResult> => {
  const { backend, company, table, options } = given;
  if (options.dryRun || table.problems.count > 0) return allowed(await previewImport(given), options);
  return backend.db.write(company.id, (sql, writeNumber) => importWithin(sql, writeNumber, given, alongside));
};
