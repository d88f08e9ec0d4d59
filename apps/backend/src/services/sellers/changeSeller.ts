import { newSellerSchema } from '@sfr/contract';

import type { Backend } from '../../backend';
import { toFlag } from '../../db/columns';
import { parseInput } from '../../parseInput';
import type { CompanyRef } from '../access';
import { companyToday, getCompany } from '../companies';
import { fixPlans } from '../visits/fixPlans';

import { getSeller } from './getSeller';

/** The name and the disabling hold for this company only. */
export const changeSeller = (
  backend: Backend,
  company: CompanyRef,
  code: string,
  changes: { name?: string; disabled?: boolean },
): Promise<void> =>
  backend.db.write(company.id, async (sql, writeNumber) => {
    const seller = await getSeller(sql, company.id, code);
    const today = companyToday(backend, await getCompany(sql, company.id));
    await fixPlans(sql, { companyId: company.id, today, writeNumber });
    await sql
      .updateTable('companySellers')
      .set({
        name: parseInput(newSellerSchema.shape.name, changes.name ?? seller.name),
        disabled: toFlag(changes.disabled ?? seller.disabled === 1),
      })
      .where('companyId', '=', company.id)
      .where('code', '=', code)
      .execute();
  });
