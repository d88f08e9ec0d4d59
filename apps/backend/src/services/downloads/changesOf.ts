import { hash } from 'node:crypto';
import { setImmediate as letOthersRun } from 'node:timers/promises';

import { changesBetween, chunksOf, type RowChanges } from '@sfr/domain';

import type { Backend } from '../../backend';
import type { Sql } from '../../db/database';
import { insertRows } from '../../db/insertRows';
import { isAnyOf } from '../../db/isAnyOf';
import type { Tables } from '../../db/tables';
import { daysFromNow } from '../daysFromNow';
import { versionOf } from '../versionOf';

import { GroupedList } from './GroupedList';

/** 66 bits, so that two different rows of one list never share a print. */
const PRINT_LENGTH = 11;
const ROWS_BETWEEN_PAUSES = 10_000;
/** A shorter list is sent whole. */
const FEWEST_ROWS = 10;
/** Of one seller's own list: the one that a phone holds, the one on its way, and one for a second phone. */
const VERSIONS_KEPT = 3;

interface Seller {
  companyId: string;
  sellerCode: string;
}

type Stored = Omit<Tables['rowPrints'], 'companyId' | 'prints'>;

/** A download that sends only what has changed. See `CHANGES_TYPE`. */
export interface Changes {
  head: object;
  lists: Record<string, readonly unknown[]>;
}

const printOf = (row: unknown) =>
  typeof row === 'number' ? String(row) : hash('sha1', JSON.stringify(row), 'base64').slice(0, PRINT_LENGTH);

const printsOf = async (rows: readonly unknown[]): Promise<string[]> => {
  const prints: string[][] = [];
  for (const some of chunksOf(rows, ROWS_BETWEEN_PAUSES)) {
    if (prints.length > 0) await letOthersRun();
    prints.push(some.map(printOf));
  }
  return prints.flat();
};

const storedPrints = async (backend: Backend, { companyId }: Seller, list: string, version: string | undefined) => {
  if (version === undefined) return undefined;
  const stored = await backend.db.read((sql) =>
    sql
      .selectFrom('rowPrints')
      .select('prints')
      .where((eb) => eb.and({ companyId, list, version }))
      .executeTakeFirst(),
  );
  return stored?.prints.split(',');
};

/** Null where the whole list is no longer. A run costs as much as three numbers, and next to nothing beside a record. */
const worthSending = (earlier: string[], prints: string[], rows: readonly unknown[]): RowChanges<unknown> | null => {
  const isNumbers = typeof rows[0] === 'number';
  const changes = changesBetween(earlier, prints, rows, isNumbers);
  return changes.rows.length + (isNumbers ? changes.runs.length : 0) < rows.length ? changes : null;
};

/** What `changesOf` needs of either kind of list. */
interface Comparable {
  length: number;
  version: string;
  prints: () => Promise<string[]>;
  rows: () => Promise<readonly unknown[]>;
  changesFrom: (earlier: string[], prints: string[]) => Promise<RowChanges<unknown> | null>;
}

const ofRows = (rows: readonly unknown[], version = versionOf(rows)): Comparable => ({
  length: rows.length,
  version,
  prints: () => printsOf(rows),
  rows: async () => rows,
  changesFrom: async (earlier, prints) => worthSending(earlier, prints, rows),
});

/** A group's print starts with its size, by which the rows of an earlier version are counted. */
const ofGroups = (list: GroupedList<unknown>): Comparable => {
  const own = list.groups.map(({ size, identity }) => `${size} ${printOf(identity)}`);
  return {
    length: list.groups.reduce((length, { size }) => length + size, 0),
    version: versionOf(own),
    prints: async () => own,
    rows: () => list.readAll(),
    changesFrom: async (earlier) => {
      const changes = changesBetween(earlier, own, [...own.keys()], false);
      return changes.rows.length < own.length
        ? list.inRows(
            earlier.map((print) => parseInt(print)),
            changes,
          )
        : null;
    },
  };
};

const isList = (value: unknown) => Array.isArray(value) || value instanceof GroupedList;

/** Makes room for one more. */
const dropOlderVersions = async (sql: Sql, seller: Seller, list: string) => {
  const own = await sql
    .selectFrom('rowPrints')
    .select('version')
    .where((eb) => eb.and({ ...seller, list }))
    .orderBy('usedAt', 'desc')
    .execute();
  const older = own.slice(VERSIONS_KEPT - 1).map(({ version }) => version);
  if (older.length === 0) return;
  await sql
    .deleteFrom('rowPrints')
    .where((eb) => eb.and({ ...seller, list }))
    .where(isAnyOf(sql, 'version', older))
    .execute();
};

/** Stores the new prints, and marks as in use those that were last marked a day ago or are another seller's too. */
const remember = async (backend: Backend, seller: Seller, inUse: Stored[], added: Tables['rowPrints'][]) => {
  const { companyId, sellerCode } = seller;
  const isShared = (stored: Stored) => stored.sellerCode !== null && stored.sellerCode !== sellerCode;
  const due = inUse.filter((stored) => isShared(stored) || stored.usedAt < daysFromNow(backend, -1));
  if (due.length === 0 && added.length === 0) return;

  const write = async (sql: Sql) => {
    for (const stored of due) {
      await sql
        .updateTable('rowPrints')
        .set({ usedAt: backend.now().toISOString(), ...(isShared(stored) && { sellerCode: null }) })
        .where((eb) => eb.and({ companyId, list: stored.list, version: stored.version }))
        .execute();
    }
    for (const { list } of added) await dropOlderVersions(sql, seller, list);
    await insertRows(sql, 'rowPrints', added, { key: ['companyId', 'list', 'version'] });
  };
  await backend.db.write(companyId, write);
};

/**
 * Any download, less what the phone holds: every list in it is left out, sent as its changed rows, or sent whole.
 * `known` has the phone's version of each list, and `given` the versions that need not be worked out.
 */
export const changesOf = async (
  backend: Backend,
  seller: Seller,
  answer: object,
  known: ReadonlyMap<string, string>,
  given: Partial<Record<string, string>> = {},
): Promise<Changes> => {
  const entries = Object.entries(answer);
  const all = entries
    .filter(([, value]) => isList(value))
    .map(([list, value]: [string, unknown]) => ({
      list,
      ...(value instanceof GroupedList ? ofGroups(value) : ofRows(value as unknown[], given[list])),
    }));
  const inUse = await backend.db.read((sql) =>
    sql
      .selectFrom('rowPrints')
      .select(['list', 'version', 'sellerCode', 'usedAt'])
      .where((eb) => eb.or(all.map(({ list, version }) => eb.and({ companyId: seller.companyId, list, version }))))
      .execute(),
  );

  const lists: Changes['lists'] = {};
  const runs: Record<string, number[]> = {};
  const added: Tables['rowPrints'][] = [];
  for (const { list, version, ...own } of all) {
    const isLong = own.length >= FEWEST_ROWS;
    const fresh = isLong && !inUse.some((stored) => stored.list === list) ? await own.prints() : undefined;
    if (fresh) added.push({ ...seller, list, version, usedAt: backend.now().toISOString(), prints: fresh.join(',') });
    if (known.get(list) === version) continue;

    const earlier = isLong ? await storedPrints(backend, seller, list, known.get(list)) : undefined;
    const prints = earlier && (fresh ?? (await storedPrints(backend, seller, list, version)));
    const changes = earlier && prints && (await own.changesFrom(earlier, prints));
    lists[list] = changes ? changes.rows : await own.rows();
    if (changes) runs[list] = changes.runs;
  }
  await remember(backend, seller, inUse, added);

  const head = {
    ...Object.fromEntries(entries.filter(([, value]) => !isList(value))),
    ...Object.fromEntries(Object.keys(lists).map((list) => [list, []])),
    versions: Object.fromEntries(all.map(({ list, version }) => [list, version])),
    runs,
    rowCount: Object.values(lists).reduce((sum, rows) => sum + rows.length, 0),
  };
  return { head, lists };
};
