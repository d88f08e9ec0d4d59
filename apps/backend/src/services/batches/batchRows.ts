import type { Batch, CheckItem } from '@sfr/contract';
import { batchStatusOf, fromCents, type BatchKind } from '@sfr/domain';
import type { FormatContext } from '@sfr/exchange';
import { knownOr } from '@sfr/messages';

import type { Sql } from '../../db/database';
import type { Tables } from '../../db/tables';
import { notFound } from '../../errors';
import type { BatchProduct } from '../exportCheck/parties';
import { toControlTotals } from '../orders/controlTotals';

/** A batch without its large columns. */
export type BatchRow = Omit<Tables['batches'], 'settings' | 'checkItems'>;

export type BatchKey = Pick<BatchRow, 'companyId' | 'number'>;

export interface BatchSettings extends FormatContext {
  products: [productCode: string, BatchProduct][];
}

const selectBatches = (sql: Sql, companyId: string) =>
  sql
    .selectFrom('batches')
    .select([
      'companyId',
      'number',
      'kind',
      'day',
      'createdAt',
      'createdBy',
      'format',
      'currency',
      'firstDate',
      'lastDate',
    ])
    .select(['orders', 'lines', 'subtotalCents', 'taxCents', 'totalCents', 'voidedOrders', 'voidedCents'])
    .select(['renderingId', 'deliveredAt', 'deliveredBy', 'deliveredWriteNumber', 'leaseId', 'leasedUntil', 'voided'])
    .where('companyId', '=', companyId);

export const getBatchRow = async (sql: Sql, companyId: string, number: number): Promise<BatchRow> => {
  const row = await selectBatches(sql, companyId).where('number', '=', number).executeTakeFirst();
  if (!row) throw notFound({ code: 'no_such_batch', params: { batch: number } });
  return row;
};

/** Batches that stand and were never written, downloaded or acknowledged, oldest first. */
export const undeliveredBatches = (sql: Sql, companyId: string, kind?: BatchKind): Promise<BatchRow[]> =>
  selectBatches(sql, companyId)
    .where((eb) => eb.and({ kind, deliveredAt: null, voided: 0 }))
    .orderBy('number')
    .execute();

const readJson = async (sql: Sql, { companyId, number }: BatchRow, column: 'settings' | 'checkItems') => {
  const row = await sql
    .selectFrom('batches')
    .select(column)
    .where((eb) => eb.and({ companyId, number }))
    .executeTakeFirstOrThrow();
  return JSON.parse(row[column]);
};

export const readBatchSettings = (sql: Sql, batch: BatchRow): Promise<BatchSettings> =>
  readJson(sql, batch, 'settings');

/** The first release stored only each item's English sentence. */
export const readCheckItems = async (sql: Sql, batch: BatchRow): Promise<CheckItem[]> => {
  const items: (Omit<CheckItem, 'why'> & Partial<CheckItem>)[] = await readJson(sql, batch, 'checkItems');
  return items.map((item) => ({ ...item, why: knownOr(item.why ?? {}, item.message) }));
};

export const toBatch = (row: BatchRow): Batch => ({
  number: row.number,
  kind: row.kind,
  status: batchStatusOf(row),
  createdAt: row.createdAt,
  createdBy: row.createdBy,
  format: row.format,
  currency: row.currency,
  ...toControlTotals(row),
  firstDate: row.firstDate,
  lastDate: row.lastDate,
  deliveredAt: row.deliveredAt,
  deliveredBy: row.deliveredBy,
  voidedOrders: row.voidedOrders,
  voidedTotal: fromCents(row.voidedCents),
});

/** What the names of a batch's files start with. */
export const baseNameOf = ({ companyId, kind, number }: BatchRow): string =>
  `${companyId}-${kind === 'orders' ? 'batch' : kind}-${String(number).padStart(5, '0')}`;

export const holdersOf = (sql: Sql, { companyId, number }: BatchKey) =>
  sql
    .selectFrom('batchHolders')
    .select(['by', 'at'])
    .where((eb) => eb.and({ companyId, batch: number }))
    .orderBy('at')
    .execute();

export const listBatches = async (
  sql: Sql,
  companyId: string,
  query: { kind?: BatchKind; page: number; pageSize: number },
) => {
  const { kind = 'orders', page, pageSize } = query;
  const ofKind = selectBatches(sql, companyId).where('kind', '=', kind);
  const rows = await ofKind
    .orderBy('number', 'desc')
    .limit(pageSize)
    .offset(page * pageSize)
    .execute();
  const { count } = await ofKind
    .clearSelect()
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return { rows: rows.map(toBatch), count };
};
