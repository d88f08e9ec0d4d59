import type { MasterRecord, OfficeCompany, RemovableKind } from '@sfr/contract';
import { readRecords, withCommas } from '@sfr/exchange';

import type { Backend } from '../../../backend';
import type { Sql } from '../../../db/database';
import { invalid, notFound } from '../../../errors';
import { removeAllowedProduct, removePrice } from '../../catalogue';
import { companyToday } from '../../companies';
import { changePlans, type PlanChange, removeStop } from '../../visits';
import { breakQtyOf } from '../kinds/planPrices';
import { slotOf } from '../kinds/planRoutes';
import { logImport } from '../logImport';
import { customersByCode } from '../planning/references';
import { placedProblem } from '../refusalOf';

const readOne = async <Kind extends RemovableKind>(kind: Kind, record: Partial<MasterRecord>) => {
  const { rows, problems } = await readRecords(kind, [record], {});
  if (!rows[0] || problems.count > 0)
    throw invalid({ code: 'field_problems', params: { problems: withCommas(problems.byRow().map(placedProblem)) } });
  return rows[0];
};

interface Removing extends PlanChange {
  sql: Sql;
}

const REMOVERS = {
  prices: async ({ sql, companyId }, record) => {
    const price = await readOne('prices', { price: 0, ...record });
    return removePrice(
      sql,
      { companyId, productCode: price.product, priceListId: price.price_list },
      breakQtyOf(price),
    );
  },
  allowed: async ({ sql, companyId }, record) => {
    const { seller, product } = await readOne('allowed', record);
    return removeAllowedProduct(sql, { companyId, sellerCode: seller, productCode: product });
  },
  routes: async ({ sql, ...write }, record) => {
    const stop = await readOne('routes', record);
    const customers = await customersByCode(sql, write.companyId, new Set([stop.customer]));
    const customerId = customers.get(stop.customer)?.id ?? '';
    const key = { companyId: write.companyId, sellerCode: stop.seller, slot: slotOf(stop) ?? '', customerId };
    return changePlans(sql, write, () => removeStop(sql, key));
  },
} satisfies Record<RemovableKind, (removing: Removing, record: MasterRecord) => Promise<{ numDeletedRows: bigint }>>;

export const removeRecord = (
  backend: Backend,
  company: OfficeCompany,
  kind: RemovableKind,
  { record, by }: { record: MasterRecord; by: string },
): Promise<void> =>
  backend.db.write(company.id, async (sql, writeNumber) => {
    const today = companyToday(backend, company);
    const removing = { sql, companyId: company.id, today, writeNumber, now: backend.now().toISOString(), by };
    const { numDeletedRows } = await REMOVERS[kind](removing, record);
    if (numDeletedRows === 0n) throw notFound({ code: 'record_already_removed' });
    await logImport(backend, sql, {
      companyId: company.id,
      writeNumber,
      kind,
      source: { code: 'import_removed_by_hand' },
      importedBy: by,
      rows: 1,
      added: 0,
      changed: 0,
      removed: 1,
      forced: 0,
    });
  });
