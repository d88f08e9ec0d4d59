import type { ImportRow } from '@sfr/contract';
import { type Day, foldText, groupBy, indexBy } from '@sfr/domain';
import { someOf, type Table } from '@sfr/exchange';

import { insertRows } from '../../../db/insertRows';
import { isAnyOf } from '../../../db/isAnyOf';
import { matchOwnCodes } from '../planning/knownSpellings';
import { loadInSteps } from '../planning/loadInSteps';
import { type Merged, mergeRows, type Merging } from '../planning/mergeRows';
import { stockBasisOf } from '../planning/seenBatchOf';
import { withoutRepeats } from '../planning/withoutRepeats';
import { type RecordOf, selectProducts } from '../records/selectRecords';
import type { Planner, Planning } from '../types';

import { isNewCount } from './isNewCount';
import { netPrice, planNetPrices, writePrices } from './planPrices';

type Row = ImportRow<'products'>;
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

/** As it is printed under the bars, or as a program wrote the number. */
const TYPED_BARCODE = /^\d[\d ]*(?:[.,]0+)?$/;

const tidyBarcodes = (rows: Row[]) => {
  for (const row of rows) {
    if (row.barcode && TYPED_BARCODE.test(row.barcode)) row.barcode = row.barcode.replace(/ |[.,]0+$/g, '');
  }
};

/** A scan finds only one of them. */
const noteSharedBarcodes = async ({ sql, company, notices }: Planning, merged: Merged<Row, Stored>[]) => {
  const fresh = new Set(
    merged.flatMap(({ before, after }) => (after.barcode === before?.barcode ? [] : (after.barcode ?? []))),
  );
  if (fresh.size === 0) return;
  const stored = await sql
    .selectFrom('products')
    .select(['code', 'barcode', 'active'])
    .where('companyId', '=', company.id)
    .where(isAnyOf(sql, 'barcode', fresh))
    .execute();
  const products = indexBy([...stored, ...merged.map(({ after }) => after)], ({ code }) => code);
  const carrying = [...products.values()].filter(({ barcode, active }) => active && barcode && fresh.has(barcode));
  const shared = [...groupBy(carrying, ({ barcode }) => barcode)].flatMap(([barcode, some]) =>
    some.length > 1
      ? `${barcode} (${some
          .slice(0, 5)
          .map(({ code }) => code)
          .join(', ')})`
      : [],
  );
  if (shared.length > 0)
    notices.push({ code: 'import_shared_barcodes', params: { count: shared.length, barcodes: someOf(shared) } });
};

/** The prices that are not for the default list: those of list columns, or all of them if another list is named. */
const listPricesOf = (
  { company, options }: Planning,
  { rows, listPrices }: Table<'products'>,
): ImportRow<'prices'>[] => {
  if (listPrices) return listPrices;
  if (!options.priceList || foldText(options.priceList) === foldText(company.defaultPriceListId)) return [];
  return rows.flatMap((row) => {
    const { price } = row;
    row.price = undefined;
    return typeof price === 'number' ? { row: row.row, product: row.code, price_list: '', price } : [];
  });
};

export const planProducts: Planner<'products'> = async (planning, table) => {
  const { sql, company, doubts } = planning;
  await matchOwnCodes(planning, 'products', table.rows);
  tidyBarcodes(table.rows);
  if (table.rows.some((row) => row.tax_pct) && table.rows.every((row) => (row.tax_pct ?? 0) < 1))
    doubts.push({ code: 'import_small_taxes' });
  const listPrices = listPricesOf(planning, table);
  const rows = await withoutRepeats(planning, table.rows, ({ code }) => code);
  const stored = await loadInSteps(rows.keys(), (codes) =>
    selectProducts(sql, company)
      .select(['stockWriteNumber', 'stockDay'])
      .where(isAnyOf(sql, 'code', codes))
      .execute(),
  );
  const byCode = indexBy(stored, ({ code }) => code);
  const withoutTax = (row: Row, price: number) =>
    netPrice(
      planning,
      price,
      row.tax_pct === undefined ? (byCode.get(row.code)?.tax_pct ?? null) : row.tax_pct,
      row.includes_tax,
    );
  for (const row of rows.values()) row.price &&= withoutTax(row, row.price);
  const merged = await mergeRows(planning, rows, byCode, MERGING);
  await noteSharedBarcodes(planning, merged);

  const byRow = indexBy(listPrices.length > 0 ? table.rows : [], ({ row }) => row);
  const netPrices = listPrices.flatMap((listed) => {
    const row = byRow.get(listed.row);
    return row ? Object.assign(listed, { product: row.code, price: withoutTax(row, listed.price) }) : [];
  });
  const columns = table.listPrices && {
    hasDefaultPrices: table.rows.some(({ price }) => price),
    mainList: table.mainList,
  };
  const lists = netPrices.length > 0 ? await planNetPrices(planning, netPrices, columns) : undefined;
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
    await lists?.write(writeNumber);
  };
  return { write, priceLists: lists?.priceLists };
};
