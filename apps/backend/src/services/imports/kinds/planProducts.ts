import type { ImportRow } from '@sfr/contract';
import { type Day, foldText, indexBy } from '@sfr/domain';
import type { Table } from '@sfr/exchange';

import { isAnyOf } from '../../../db/isAnyOf';
import { recountStock, saveProducts } from '../../catalogue';
import { matchOwnCodes } from '../planning/knownSpellings';
import { type Merged, mergeInSteps, type Merging } from '../planning/mergeRows';
import { stockBasisOf } from '../planning/seenBatchOf';
import { withoutRepeats } from '../planning/withoutRepeats';
import { type RecordOf, selectProducts } from '../records/selectRecords';
import type { Planner, Planning } from '../types';

import { createBarcodeWatch, tidyBarcode } from './barcodes';
import { isNewCount } from './isNewCount';
import { createTaxRemover, planNetPrices, writePrices } from './planPrices';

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

const hasTaxesAsFractions = (rows: Row[]): boolean =>
  rows.some((row) => row.tax_pct) && rows.every((row) => (row.tax_pct ?? 0) < 1);

/** Takes the tax off every price in the file, and gives those that are for other lists than the default. */
const netPricesOf = async (planning: Planning, table: Table<'products'>): Promise<ImportRow<'prices'>[]> => {
  const listPrices = listPricesOf(planning, table);
  const removeTax = await createTaxRemover(planning, table.rows);
  for (const row of table.rows) row.price &&= removeTax(row.code, row.price, row);

  const byRow = indexBy(listPrices.length > 0 ? table.rows : [], ({ row }) => row);
  return listPrices.flatMap((listed) => {
    const row = byRow.get(listed.row);
    return row ? Object.assign(listed, { product: row.code, price: removeTax(row.code, listed.price, row) }) : [];
  });
};

export const planProducts: Planner<'products'> = async (planning, table) => {
  const { sql, company, doubts } = planning;
  await matchOwnCodes(planning, 'products', table.rows);
  for (const row of table.rows) row.barcode &&= tidyBarcode(row.barcode);
  if (hasTaxesAsFractions(table.rows)) doubts.push({ code: 'import_small_taxes' });
  const listPrices = await netPricesOf(planning, table);

  const rows = await withoutRepeats(planning, table.rows, ({ code }) => code);
  const barcodes = createBarcodeWatch(planning);
  const writeInSteps = await mergeInSteps(planning, rows, MERGING, {
    load: async (codes) =>
      indexBy(
        await selectProducts(sql, company)
          .select(['stockWriteNumber', 'stockDay'])
          .where(isAnyOf(sql, 'code', codes))
          .execute(),
        ({ code }) => code,
      ),
    isDue: (product) => {
      if (product.after.barcode !== product.before?.barcode) barcodes.see(product.after);
      return product.isChanged || isNewCount(product);
    },
  });
  await barcodes.noteShared((code) => rows.get(code));

  const columns = table.listPrices && {
    hasDefaultPrices: table.rows.some(({ price }) => price),
    mainList: table.mainList,
  };
  const lists = listPrices.length > 0 ? await planNetPrices(planning, listPrices, columns) : undefined;
  const basis = await stockBasisOf(planning);

  const writeSome = async (merged: Merged<Row, Stored>[], writeNumber: number) => {
    const products = merged.map((product) => {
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
    await saveProducts(sql, products);

    const prices = merged.flatMap(({ before, after: { code, price } }) =>
      price === null || price === before?.price
        ? []
        : { product: code, price_list: company.defaultPriceListId, min_qty: null, price },
    );
    await writePrices(planning, prices);
  };
  const write = async (writeNumber: number) => {
    await writeInSteps((merged) => writeSome(merged, writeNumber));
    await recountStock(sql, company.id, writeNumber, basis.stockSeenBatch);
    await lists?.write(writeNumber);
  };
  return { write, priceLists: lists?.priceLists };
};
