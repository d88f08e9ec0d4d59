import type { KeyChange } from '../../db/cascadeKey';
import type { Sql } from '../../db/database';
import { insertRows } from '../../db/insertRows';
import { isAnyOf } from '../../db/isAnyOf';
import type { Tables } from '../../db/tables';

/** Empty when the seller may sell everything. */
export const allowedProductIds = async (sql: Sql, companyId: string, sellerCode: string): Promise<string[]> => {
  const rows = await sql
    .selectFrom('allowedProducts')
    .select('productCode')
    .where((eb) => eb.and({ companyId, sellerCode }))
    .orderBy('productCode')
    .execute();
  return rows.map((row) => row.productCode);
};

type Allowed = Tables['allowedProducts'];

/** Empties these sellers' lists, and stores the rows. */
export const replaceAllowedProducts = async (
  sql: Sql,
  companyId: string,
  sellerCodes: Iterable<string>,
  rows: readonly Allowed[],
) => {
  await sql
    .deleteFrom('allowedProducts')
    .where('companyId', '=', companyId)
    .where(isAnyOf(sql, 'sellerCode', sellerCodes))
    .execute();
  await insertRows(sql, 'allowedProducts', rows);
};

export const removeAllowedProduct = (sql: Sql, row: Allowed) =>
  sql
    .deleteFrom('allowedProducts')
    .where((eb) => eb.and(row))
    .executeTakeFirstOrThrow();

/** Adds one seller's list to another's. */
export const passAllowedProductsOn = async (sql: Sql, { companyId, from, to }: KeyChange) => {
  const rows = await sql
    .deleteFrom('allowedProducts')
    .where((eb) => eb.and({ companyId, sellerCode: from }))
    .returningAll()
    .execute();
  await insertRows(
    sql,
    'allowedProducts',
    rows.map((row) => ({ ...row, sellerCode: to })),
    { key: ['companyId', 'sellerCode', 'productCode'] },
  );
};
