import type { OfficeCompany } from '@sfr/contract';

import type { Sql } from '../../db/database';
import { toCompany } from '../../db/entities';
import { notFound } from '../../errors';

export const getCompany = async (sql: Sql, companyId: string): Promise<OfficeCompany> => {
  const row = await sql.selectFrom('companies').selectAll().where('id', '=', companyId).executeTakeFirst();
  if (!row) throw notFound({ code: 'no_such_company', params: { id: companyId } });
  return toCompany(row);
};

export const listCompanies = async (sql: Sql): Promise<OfficeCompany[]> =>
  (await sql.selectFrom('companies').selectAll().orderBy('id').execute()).map(toCompany);
