import { foldText } from '@sfr/domain';
import { someOf } from '@sfr/exchange';

import type { Planning } from '../types';

/** Rewrites codes that differ from a known one only in case or accents. Gives the codes that are new. */
const respell = <Column extends string>(
  rows: Partial<Record<Column, string | null>>[],
  column: Column,
  known: string[],
): string[] => {
  const spellings = new Map(known.map((code) => [code, code]));
  const byKey = new Map(known.map((code) => [foldText(code), code]));
  const fresh: string[] = [];

  for (const row of rows) {
    const written = row[column];
    if (!written) continue;
    if (!spellings.has(written)) {
      const key = foldText(written);
      if (!byKey.has(key)) fresh.push(written);
      byKey.set(key, byKey.get(key) ?? written);
      spellings.set(written, byKey.get(key) ?? written);
    }
    row[column] = spellings.get(written);
  }
  return fresh;
};

/** Data is often loaded before sellers are added, so an unknown seller is worth a notice but stops nothing. */
export const matchSellers = async ({ sql, company, notices }: Planning, rows: { seller?: string | null }[]) => {
  const sellers = await sql.selectFrom('companySellers').select('code').where('companyId', '=', company.id).execute();
  const unknown = respell(
    rows,
    'seller',
    sellers.map(({ code }) => code),
  );
  if (unknown.length === 0) return;
  notices.push({ code: 'import_unknown_sellers', params: { count: unknown.length, codes: someOf(unknown) } });
};

/** "WHOLESALE" is the list "Wholesale", not a second one. Gives the lists that the rows name and that have no price yet. */
export const matchPriceLists = async ({ sql, company }: Planning, rows: { price_list?: string | null }[]) => {
  if (!rows.some((row) => row.price_list)) return [];
  const listsIn = async (table: 'prices' | 'customers') => {
    const lists = sql.selectFrom(table).select('priceListId').distinct().where('companyId', '=', company.id);
    return (await lists.execute()).flatMap(({ priceListId }) => priceListId ?? []);
  };
  const priced = new Set([company.defaultPriceListId, ...(await listsIn('prices'))]);
  respell(rows, 'price_list', [...(await listsIn('customers')), ...priced]);
  const named = new Set(rows.map((row) => row.price_list ?? company.defaultPriceListId));
  return [...named].filter((list) => !priced.has(list));
};
