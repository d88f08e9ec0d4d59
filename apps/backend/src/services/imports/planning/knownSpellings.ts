import { foldText, indexBy } from '@sfr/domain';
import { someOf } from '@sfr/exchange';

import { isAnyOf } from '../../../db/isAnyOf';
import type { Planning } from '../types';

import { looseCodeOf, nameKeyOf } from './createCustomerFinder';
import { loadInSteps } from './loadInSteps';
import { createRespeller, unknownCodes } from './references';

const keyOf = (code: string) => looseCodeOf(foldText(code));

/** Rewrites codes that differ from a known one only in case, accents or leading zeros. Gives the codes that are new. */
export const respell = <Column extends string>(
  rows: Partial<Record<Column, string | null>>[],
  column: Column,
  known: string[],
): string[] => {
  const spellings = new Map(known.map((code) => [code, code]));
  const byKey = new Map(known.map((code) => [keyOf(code), code]));
  const fresh: string[] = [];

  for (const row of rows) {
    const written = row[column];
    if (!written) continue;
    if (!spellings.has(written)) {
      const key = keyOf(written);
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

/**
 * A row whose code differs from a stored one only in letter case is that record, not a second one. So is one that lost
 * its leading zeros, if the name agrees. A file that has both spellings means two records.
 */
export const matchOwnCodes = async (
  planning: Planning,
  table: 'customers' | 'products',
  rows: { code: string; name: string }[],
) => {
  const { sql, company } = planning;
  const unknown = await unknownCodes(
    planning,
    table,
    rows.map(({ code }) => code),
  );
  const storedCodeOf = await createRespeller(planning, table, unknown);
  const respelled = rows.filter(({ code }) => (storedCodeOf(code) ?? code) !== code);
  if (respelled.length === 0) return;

  const inFile = new Set(rows.map(({ code }) => code));
  const names = await loadInSteps(new Set(respelled.flatMap(({ code }) => storedCodeOf(code) ?? [])), (codes) =>
    sql
      .selectFrom(table)
      .select(['code', 'name'])
      .where('companyId', '=', company.id)
      .where(isAnyOf(sql, 'code', codes))
      .execute(),
  );
  const byCode = indexBy(names, ({ code }) => code);
  for (const row of respelled) {
    const stored = byCode.get(storedCodeOf(row.code) ?? '');
    if (!stored || inFile.has(stored.code)) continue;
    if (stored.code.length === row.code.length || nameKeyOf(stored.name) === nameKeyOf(row.name))
      row.code = stored.code;
  }
};
