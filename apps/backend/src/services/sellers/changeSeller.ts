import { type NewSeller, newSellerSchema } from '@sfr/contract';
import { type Base } from '@sfr/domain';

import type { Backend } from '../../backend';
import { toFlag } from '../../db/columns';
import type { Sql } from '../../db/database';
import { parseInput } from '../../parseInput';
import { takeEdit } from '../../takeEdit';
import type { CompanyRef } from '../access';
import { companyToday, getCompany } from '../companies';
import { changePlans } from '../visits';

import { getSeller } from './getSeller';
import { replaceSellerCode } from './sellerCodes';

/** The name and the disabling hold for this company only. */
export const changeSeller = (
  backend: Backend,
  company: CompanyRef,
  code: string,
  { base, ...changes }: { code?: string; name?: string; disabled?: boolean; base?: Base },
): Promise<void> =>
  backend.db.write(company.id, async (sql, writeNumber) => {
    const seller = await getSeller(sql, company.id, code);
    const stored = { code, name: seller.name, disabled: seller.disabled === 1 };
    const { code: newCode, name, disabled } = { ...stored, ...takeEdit(stored, changes, base) };
    const today = companyToday(backend, await getCompany(sql, company.id));
    const change = { companyId: company.id, today, writeNumber, now: backend.now().toISOString(), by: null };
    await changePlans(sql, change, async () => {
      await sql
        .updateTable('companySellers')
        .set({
          name: parseInput(newSellerSchema.shape.name, name),
          disabled: toFlag(disabled),
        })
        .where('companyId', '=', company.id)
        .where('code', '=', code)
        .execute();
      if (newCode !== code) await replaceSellerCode(sql, change, seller, newCode);
    });
  });

export const renameSeller = (sql: Sql, companyId: string, { code, name }: NewSeller) =>
  sql
    .updateTable('companySellers')
    .set({ name })
    .where((eb) => eb.and({ companyId, code }))
    .execute();
