import type { OfficeCompany } from '@sfr/contract';

import type { Backend } from '../../backend';
import type { Sql } from '../../db/database';
import { conflict, invalid } from '../../errors';
import { companyToday } from '../companies';
import { getSeller } from '../sellers';
import { changePlans, type PlanChange } from '../visits';

/** One write that changes who is expected where. */
export const writePlans = <Result>(
  backend: Backend,
  company: OfficeCompany,
  by: string,
  apply: (sql: Sql, change: PlanChange) => Promise<Result>,
): Promise<Result> =>
  backend.db.write(company.id, (sql, writeNumber) => {
    const today = companyToday(backend, company);
    const change = { companyId: company.id, today, writeNumber, now: backend.now().toISOString(), by };
    return changePlans(sql, change, () => apply(sql, change));
  });

/** The seller who is to work another's route. */
export const getTaker = async (sql: Sql, companyId: string, code: string, giver: { code: string }) => {
  const taker = await getSeller(sql, companyId, code);
  if (taker.code === giver.code) throw invalid({ code: 'same_seller' });
  if (taker.disabled === 1) {
    throw conflict('seller_unavailable', { code: 'seller_cannot_take_route', params: { seller: taker.name } });
  }
  return taker;
};
