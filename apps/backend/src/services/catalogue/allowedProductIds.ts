import type { Sql } from '../../db/database';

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
