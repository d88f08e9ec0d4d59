import type { DeskCompany, OfficeCompany } from '@sfr/contract';

import type { Sql } from '../../db/database';
import { toCompany } from '../../db/entities';
import { forbidden } from '../../errors';

/** Who is granting access: the provider, through `sfr`, or a desk user. */
export type Authority = 'provider' | { userId: string };

export type CompanyRef = Pick<OfficeCompany, 'id'>;

export const companiesOfUser = async (sql: Sql, userId: string): Promise<DeskCompany[]> => {
  const rows = await sql
    .selectFrom('companies')
    .innerJoin('companyUsers', 'companyUsers.companyId', 'companies.id')
    .selectAll('companies')
    .select('role')
    .where('userId', '=', userId)
    .orderBy('companies.name')
    .orderBy('companies.id')
    .execute();
  return rows.map((row) => ({ ...toCompany(row), role: row.role }));
};

/** Whoever holds an account's code gets into all its companies, so only someone who is in them all may have it. */
export const requireAuthority = async (sql: Sql, authority: Authority, companyIds: string[], who: string) => {
  if (authority === 'provider') return;
  const own = new Set((await companiesOfUser(sql, authority.userId)).map((company) => company.id));
  if (!companyIds.every((id) => own.has(id))) {
    throw forbidden(`${who} also works for a company that you have no access to. Ask your provider to do this.`);
  }
};
