import { PRICE_DECIMALS, toUnits } from '@sfr/domain';

import type { Sql } from '../../db/database';
import { isAnyOf } from '../../db/isAnyOf';

const STOCK_DECIMALS = PRICE_DECIMALS;

/** Stock can be fractional, and 1.3 less 1 must not come out as 0.30000000000000004. */
const leftOf = (stock: number, unseen: number | null) =>
  unseen ? toUnits(stock - unseen, STOCK_DECIMALS) / 10 ** STOCK_DECIMALS : stock;

/** What is left to sell of these products, or of all, in the order of their codes. */
export const loadStock = async (sql: Sql, companyId: string, codes?: ReadonlySet<string>) => {
  const rows = await sql
    .selectFrom('products')
    .leftJoin('unseenStock as unseen', (join) =>
      join.onRef('unseen.companyId', '=', 'products.companyId').onRef('productCode', '=', 'code'),
    )
    .select(['code', 'stock', 'qty'])
    .where('products.companyId', '=', companyId)
    .$if(codes !== undefined, (query) => query.where(isAnyOf(sql, 'code', codes ?? [])))
    .orderBy('code')
    .execute();
  return new Map(rows.map(({ code, stock, qty }) => [code, leftOf(stock, qty)]));
};
