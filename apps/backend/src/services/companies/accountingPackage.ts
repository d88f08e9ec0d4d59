import { PACKAGES } from '@sfr/exchange';

import type { Sql } from '../../db/database';
import { invalid } from '../../errors';

export const accountingPackageOf = (sql: Sql, companyId: string) =>
  sql.selectFrom('companies').select('accountingPackage as id').where('id', '=', companyId).executeTakeFirstOrThrow();

export const chooseAccountingPackage = async (sql: Sql, companyId: string, id: string | null): Promise<void> => {
  const choices = PACKAGES.map((known) => known.id);
  if (id !== null && !choices.includes(id)) throw invalid({ code: 'cell_not_a_choice', params: { choices } });
  await sql.updateTable('companies').set({ accountingPackage: id }).where('id', '=', companyId).execute();
};
