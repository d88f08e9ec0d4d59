import { type DeskCompany, holdsAny, type OfficeCompany, type Permission } from '@sfr/contract';
import type { Message } from '@sfr/messages';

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

/** Whoever holds an account's code gets into all its companies, so only someone with the permission in them all may have it. */
export const requireAuthority = async (
  sql: Sql,
  authority: Authority,
  permission: Permission,
  companyIds: string[],
  refusal: Message,
): Promise<void> => {
  if (authority === 'provider') return;
  const own = (await companiesOfUser(sql, authority.userId)).filter((company) => holdsAny(company, [permission]));
  if (!companyIds.every((id) => own.some((company) => company.id === id))) throw forbidden(refusal);
};
