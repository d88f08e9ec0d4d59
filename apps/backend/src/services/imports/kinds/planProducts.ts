import { type Day, indexBy } from '@sfr/domain';

import { insertRows } from '../../../db/insertRows';
import { isAnyOf } from '../../../db/isAnyOf';
import { loadInSteps } from '../planning/loadInSteps';
import { mergeRows, type Merging } from '../planning/mergeRows';
import { stockBasisOf } from '../planning/seenBatchOf';
import { withoutRepeats } from '../planning/withoutRepeats';
import { type RecordOf, selectProducts } from '../records/selectRecords';
import type { Planner } from '../types';

import { isNewCount } from './isNewCount';
import { netPrice, writePrices } from './planPrices';

type Stored = RecordOf<typeof selectProducts> & { stockWriteNumber: number; stockDay: Day | null };

const MERGING: Merging<Stored> = {
  columns: [
    'code',
    'name',
    'barcode',
    'supplier',
    'pack_content',
    'unit',
    'stock',
    'price',
    'active',
    'tax_pct',
    'category',
    'case_qty',
  ],
  subjectOf: ({ code, name }) => `${code} ${name}`,
  blanks: { barcode: null, supplier: '', unit: '', tax_pct: null, category: '', case_qty: null },
  defaults: { pack_content: 1, stock: 0, active: 1 },
};

export const planProducts: Planner<'products'> = async (planning, table) => {
  const { sql, company } = planning;
  const rows = await withoutRepeats(planning, table.rows, ({ code }) => code);
  const stored = await loadInSteps(rows.keys(), (codes) =>
    selectProducts(sql, company)
      .select(['stockWriteNumber', 'stockDay'])
      .where(isAnyOf(sql, 'code', codes))
      .execute(),
  );
  const byCode = indexBy(stored, ({ code }) => code);
  for (const row of rows.values()) {
    const taxPct = row.tax_pct === undefined ? (byCode.get(row.code)?.tax_pct ?? null) : row.tax_pct;
    if (row.price) row.price = netPrice(planning, row.price, taxPct);
  }
  const merged = await mergeRows(planning, rows, byCode, MERGING);
  const basis = await stockBasisOf(planning);

  const write = async (writeNumber: number) => {
    const products = merged
      .filter((product) => product.isChanged || isNewCount(product))
      .map((product) => {
        const { before, after } = product;
        const lastCount = isNewCount(product) ? undefined : before;
        return {
          companyId: company.id,
          code: after.code,
          name: after.name,
          barcode: after.barcode,
          supplier: after.supplier,
          packContent: after.pack_content,
          unit: after.unit,
          taxPct: after.tax_pct,
          category: after.category,
          caseQty: after.case_qty,
          active: after.active,
          stock: after.stock,
          stockSeenBatch: lastCount?.seen_batch ?? basis.stockSeenBatch,
          stockDay: lastCount ? lastCount.stockDay : basis.stockDay,
          stockWriteNumber: lastCount?.stockWriteNumber ?? writeNumber,
        };
      });
    await insertRows(sql, 'products', products, {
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
        'stock',
        'stockSeenBatch',
        'stockDay',
        'stockWriteNumber',
      ],
    });

    const prices = merged.flatMap(({ before, after: { code, price } }) =>
      price === null || price === before?.price
        ? []
        : { product: code, price_list: company.defaultPriceListId, min_qty: null, price },
    );
    await writePrices(planning, prices);
  };
  return { write };
};
