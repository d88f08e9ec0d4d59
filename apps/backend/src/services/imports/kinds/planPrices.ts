import { indexBy } from '@sfr/domain';

import { insertRows } from '../../../db/insertRows';
import { isAnyOf } from '../../../db/isAnyOf';
import { matchPriceLists } from '../planning/knownSpellings';
import { loadInSteps } from '../planning/loadInSteps';
import { changedOf, mergeRows, type Merging } from '../planning/mergeRows';
import { namedProducts } from '../planning/references';
import { KEY_GAP } from '../planning/replaceLists';
import { withoutRepeats } from '../planning/withoutRepeats';
import { type RecordOf, selectPrices } from '../records/selectRecords';
import type { Planner, Planning } from '../types';

type Stored = RecordOf<typeof selectPrices>;

const keyOf = (price: Stored) => price.product + KEY_GAP + price.price_list;

const MERGING: Merging<Stored> = {
  columns: ['product', 'price_list', 'price'],
  subjectOf: ({ product, price_list: list }) => ({ code: 'subject_price', params: { product, list } }),
  blanks: {},
  defaults: {},
};

export const writePrices = ({ sql, company }: Planning, prices: Stored[]): Promise<void> =>
  insertRows(
    sql,
    'prices',
    prices.map((price) => ({
      companyId: company.id,
      productCode: price.product,
      priceListId: price.price_list,
      price: price.price,
    })),
    { key: ['companyId', 'productCode', 'priceListId'], update: ['price'] },
  );

export const planPrices: Planner<'prices'> = async (planning, table) => {
  const { sql, company } = planning;
  const products = await namedProducts(planning, table);
  await matchPriceLists(planning, table.rows);
  const rows = await withoutRepeats(planning, table.rows, keyOf);
  const stored = await loadInSteps(products.keys(), (codes) =>
    selectPrices(sql, company)
      .where(isAnyOf(sql, 'productCode', codes))
      .execute(),
  );
  const changed = changedOf(await mergeRows(planning, rows, indexBy(stored, keyOf), MERGING));
  return { write: () => writePrices(planning, changed) };
};
