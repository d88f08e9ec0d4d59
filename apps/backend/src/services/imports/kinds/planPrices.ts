import type { ImportRow } from '@sfr/contract';
import { indexBy, priceWithoutTax, rateOfPercent, type UnitPrice } from '@sfr/domain';
import { someOf } from '@sfr/exchange';

import { isAnyOf } from '../../../db/isAnyOf';
import { savePrices } from '../../catalogue';
import { loadInSteps, stepsOf } from '../planning/loadInSteps';
import { changedOf, mergeRows, type Merging } from '../planning/mergeRows';
import { namedProducts } from '../planning/references';
import { KEY_GAP } from '../planning/replaceLists';
import { withoutRepeats } from '../planning/withoutRepeats';
import { type RecordOf, selectPrices } from '../records/selectRecords';
import type { Plan, Planner, Planning } from '../types';

import { type ListColumns, planLists } from './planLists';

type Stored = Omit<RecordOf<typeof selectPrices>, 'fromQty'>;

const keyOf = (price: Stored) => price.product + KEY_GAP + price.price_list + KEY_GAP + price.min_qty;

const MERGING: Merging<Stored> = {
  columns: ['product', 'price_list', 'min_qty', 'price'],
  subjectOf: ({ product, price_list: list, min_qty: minQty }) =>
    minQty === null
      ? { code: 'subject_price', params: { product, list } }
      : { code: 'subject_price_break', params: { product, list, minQty } },
  blanks: {},
  defaults: {},
};

/** A price from one unit on is the ordinary price, and no break. */
export const breakQtyOf = ({ min_qty: minQty }: { min_qty?: number | null }): number | null =>
  minQty && minQty > 1 ? minQty : null;

export const writePrices = async ({ sql, company }: Planning, prices: Stored[]): Promise<void> => {
  const rowOf = ({ product, price_list, price }: Stored) => ({
    companyId: company.id,
    productCode: product,
    priceListId: price_list,
    price,
  });
  const ordinary = prices.filter((price) => price.min_qty === null).map(rowOf);
  const breaks = prices.flatMap((price) => (price.min_qty === null ? [] : { ...rowOf(price), minQty: price.min_qty }));
  await savePrices(sql, ordinary, breaks);
};

interface Taxed {
  tax_pct?: number | null;
  includes_tax?: number | null;
}

/** Gives a price from the file as it is stored: without tax, at the rate that its row gives or else its product's. */
export const createTaxRemover = async ({ sql, company, options }: Planning, rows: Taxed[]) => {
  const includesTax = (row: Taxed) => row.includes_tax ?? options.pricesIncludeTax;
  const taxed = sql
    .selectFrom('products')
    .select(['code', 'taxPct'])
    .where('companyId', '=', company.id)
    .where('taxPct', 'is not', null);
  const taxPcts = new Map(
    (rows.some(includesTax) ? await taxed.execute() : []).map(({ code, taxPct }) => [code, taxPct]),
  );

  return (product: string, price: UnitPrice, row: Taxed): UnitPrice => {
    const { tax_pct: taxPct = taxPcts.get(product) ?? null } = row;
    return includesTax(row) ? priceWithoutTax(price, rateOfPercent(taxPct) ?? company.taxRate) : price;
  };
};

/** A break that is no cheaper than the ordinary price, or has none to fall from, is stored and never applies. */
const idleBreaksIn = ({ company }: Planning, changed: Stored[], stored: Map<string, Stored>): Stored[] => {
  const breaks = changed.filter((price) => price.min_qty !== null);
  if (breaks.length === 0) return [];
  const prices = new Map([...stored, ...indexBy(changed, keyOf)]);
  const ordinaryIn = (list: string, price: Stored) => prices.get(keyOf({ ...price, price_list: list, min_qty: null }));
  return breaks.filter((price) => {
    const ordinary = ordinaryIn(price.price_list, price) ?? ordinaryIn(company.defaultPriceListId, price);
    return !ordinary || price.price >= ordinary.price;
  });
};

/** Plans prices that are already without tax, from a prices file or from the list columns of a products file. */
export const planNetPrices = async (
  planning: Planning,
  netRows: ImportRow<'prices'>[],
  lists?: ListColumns,
): Promise<Plan> => {
  const { sql, company, notices } = planning;
  const { named, defaultList, write } = await planLists(planning, netRows, lists);
  for (const row of netRows) row.min_qty = breakQtyOf(row);
  const changes: Stored[][] = [];
  const idle = new Set<string>();
  const unpriced = new Set<string>();

  for (const { keys, items } of stepsOf(netRows as (Stored & { row: number })[], ({ product }) => product)) {
    const stored: Stored[] = await loadInSteps(keys, (codes) =>
      selectPrices(sql, company)
        .where(isAnyOf(sql, 'productCode', codes))
        .execute(),
    );
    const byKey = indexBy(stored, keyOf);
    const changed = changedOf(await mergeRows(planning, await withoutRepeats(planning, items, keyOf), byKey, MERGING));
    changes.push(changed);
    for (const { product } of idleBreaksIn(planning, changed, byKey)) idle.add(product);
    for (const { product } of changed) unpriced.add(product);
    for (const price of stored.concat(changed)) if (price.price_list === defaultList) unpriced.delete(price.product);
  }

  if (idle.size > 0) notices.push({ code: 'idle_price_breaks', params: { products: someOf([...idle]) } });
  if (unpriced.size > 0 && planning.problems.count === 0 && !lists?.hasDefaultPrices) {
    notices.push({
      code: 'import_no_default_price',
      params: { count: unpriced.size, products: someOf([...unpriced]) },
    });
  }
  return {
    priceLists: named,
    write: async () => {
      for (const changed of changes) await writePrices(planning, changed);
      await write();
    },
  };
};

export const planPrices: Planner<'prices'> = async (planning, table) => {
  await namedProducts(planning, table);
  const removeTax = await createTaxRemover(planning, table.rows);
  for (const row of table.rows) row.price = removeTax(row.product, row.price, row);
  return planNetPrices(planning, table.rows);
};
