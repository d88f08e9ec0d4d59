import type { Insertable } from 'kysely';

import type { Sql } from '../../db/database';
import { insertRows } from '../../db/insertRows';
import type { Tables } from '../../db/tables';

type ProductRow = Insertable<Tables['products']>;

const COUNT_COLUMNS = ['stock', 'stockSeenBatch', 'stockDay', 'stockWriteNumber'] as const;
const PRICE_KEY = ['companyId', 'productCode', 'priceListId'] as const;

/** An insert that meets its row is the quickest bulk update. Every product exists, so these are never stored. */
const UNUSED_COLUMNS = { name: '', supplier: '', packContent: 1, unit: '', category: '', active: 1 } as const;

export const saveProducts = (sql: Sql, products: readonly ProductRow[]) =>
  insertRows(sql, 'products', products, {
    key: ['companyId', 'code'],
    update: [
      'name',
      'barcode',
      'supplier',
      'packContent',
      'unit',
      'taxPct',
      'category',
      'caseQty',
      'active',
      ...COUNT_COLUMNS,
    ],
  });

export const saveStockCounts = (
  sql: Sql,
  counts: readonly Pick<ProductRow, 'companyId' | 'code' | (typeof COUNT_COLUMNS)[number]>[],
) =>
  insertRows(
    sql,
    'products',
    counts.map((count) => ({ ...count, ...UNUSED_COLUMNS })),
    { key: ['companyId', 'code'], update: COUNT_COLUMNS },
  );

export const savePrices = async (
  sql: Sql,
  ordinary: readonly Tables['prices'][],
  breaks: readonly Tables['priceBreaks'][],
): Promise<void> => {
  await insertRows(sql, 'prices', ordinary, { key: PRICE_KEY, update: ['price'] });
  await insertRows(sql, 'priceBreaks', breaks, { key: [...PRICE_KEY, 'minQty'], update: ['price'] });
};

/** The ordinary price or, with `minQty`, one break. */
export const removePrice = (sql: Sql, key: Record<(typeof PRICE_KEY)[number], string>, minQty: number | null = null) =>
  minQty === null
    ? sql
        .deleteFrom('prices')
        .where((eb) => eb.and(key))
        .executeTakeFirstOrThrow()
    : sql
        .deleteFrom('priceBreaks')
        .where((eb) => eb.and({ ...key, minQty }))
        .executeTakeFirstOrThrow();
