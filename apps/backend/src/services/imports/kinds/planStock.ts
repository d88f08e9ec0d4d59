import { indexBy } from '@sfr/domain';

import { isAnyOf } from '../../../db/isAnyOf';
import { recountStock, saveStockCounts } from '../../catalogue';
import { loadInSteps } from '../planning/loadInSteps';
import { mergeRows, type Merging } from '../planning/mergeRows';
import { namedProducts } from '../planning/references';
import { stockBasisOf } from '../planning/seenBatchOf';
import { withoutRepeats } from '../planning/withoutRepeats';
import { type RecordOf, selectStock } from '../records/selectRecords';
import type { Planner } from '../types';

import { isNewCount } from './isNewCount';

const MERGING: Merging<RecordOf<typeof selectStock>> = {
  columns: ['product', 'stock'],
  subjectOf: ({ product }) => product,
  blanks: {},
  defaults: {},
};

export const planStock: Planner<'stock'> = async (planning, table) => {
  const { sql, company } = planning;
  const products = await namedProducts(planning, table);
  const rows = await withoutRepeats(planning, table.rows, ({ product }) => product);
  const stored = await loadInSteps(products.keys(), (codes) =>
    selectStock(sql, company)
      .where(isAnyOf(sql, 'code', codes))
      .execute(),
  );
  const byCode = indexBy(stored, ({ product }) => product);
  const counts = (await mergeRows(planning, rows, byCode, MERGING)).filter(isNewCount);
  const basis = await stockBasisOf(planning);

  return {
    write: async (stockWriteNumber) => {
      await saveStockCounts(
        sql,
        counts.map(({ after }) => ({
          companyId: company.id,
          code: after.product,
          stock: after.stock,
          ...basis,
          stockWriteNumber,
        })),
      );
      await recountStock(sql, company.id, stockWriteNumber, basis.stockSeenBatch);
    },
  };
};
