import { isAnyOf } from '../../../db/isAnyOf';
import { replaceAllowedProducts } from '../../catalogue';
import { matchSellers } from '../planning/knownSpellings';
import { namedProducts } from '../planning/references';
import { KEY_GAP, replaceLists, type Replacing } from '../planning/replaceLists';
import { withoutRepeats } from '../planning/withoutRepeats';
import { type RecordOf, selectAllowed } from '../records/selectRecords';
import type { Planner } from '../types';

const REPLACING: Replacing<RecordOf<typeof selectAllowed>> = {
  columns: [],
  subjectOf: ({ seller, product }) => ({ code: 'subject_allowed', params: { product, seller } }),
  listOf: ({ seller }) => seller,
  keyOf: ({ seller, product }) => seller + KEY_GAP + product,
};

export const planAllowed: Planner<'allowed'> = async (planning, table) => {
  const { sql, company } = planning;
  await namedProducts(planning, table);
  await matchSellers(planning, table.rows);
  const rows = await withoutRepeats(planning, table.rows, REPLACING.keyOf);
  const stored = await selectAllowed(sql, company)
    .where(isAnyOf(sql, 'sellerCode', new Set(table.rows.map(REPLACING.listOf))))
    .execute();
  const { lists, items } = await replaceLists(planning, [...rows.values()], stored, REPLACING);

  const write = async () => {
    const allowed = items.map(({ seller, product }) => ({
      companyId: company.id,
      sellerCode: seller,
      productCode: product,
    }));
    await replaceAllowedProducts(sql, company.id, lists, allowed);
  };
  return { write };
};
