import type { OfficeCompany } from '@sfr/contract';
import { foldText } from '@sfr/domain';

import type { Sql } from '../../db/database';

export const hasDefaultPrices = async (sql: Sql, { id, defaultPriceListId }: OfficeCompany): Promise<boolean> => {
  const prices = sql.selectFrom('prices').select('price').where('companyId', '=', id);
  return (await prices.where('priceListId', '=', defaultPriceListId).limit(1).execute()).length > 0;
};

/** "retail" is the list "Retail", not a second and empty one. */
export const spelledAsStored = async (sql: Sql, companyId: string, list: string): Promise<string> => {
  const stored = await sql
    .selectFrom('prices')
    .select('priceListId')
    .distinct()
    .where('companyId', '=', companyId)
    .execute();
  const alike = stored.map(({ priceListId }) => priceListId).filter((id) => foldText(id) === foldText(list));
  return alike.includes(list) ? list : (alike[0] ?? list);
};

export const setDefaultPriceList = (sql: Sql, companyId: string, defaultPriceListId: string) =>
  sql.updateTable('companies').set({ defaultPriceListId }).where('id', '=', companyId).execute();
