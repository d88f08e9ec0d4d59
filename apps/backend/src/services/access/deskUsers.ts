import { emailSchema } from '@sfr/contract';

import type { Backend } from '../../backend';
import type { Sql } from '../../db/database';
import { insertRows } from '../../db/insertRows';
import { conflict, notFound } from '../../errors';
import { parseInput } from '../../parseInput';
import { getCompany } from '../companies';

import { type Authority, companiesOfUser, type CompanyRef, requireAuthority } from './authority';
import { type KnownSecrets, newAccount } from './newAccount';
import { type Account, newOneTimeCode } from './secrets';
import { endSessions, findAccount } from './sessions';

export interface DeskUserCode {
  email: string;
  oneTimeCode: string;
}

export const listDeskUsers = async (sql: Sql, companyId: string) => {
  const rows = await sql
    .selectFrom('accounts')
    .innerJoin('companyUsers', 'companyUsers.userId', 'accounts.id')
    .select(['id', 'login', 'passwordHash'])
    .where('companyId', '=', companyId)
    .orderBy('login')
    .execute();
  return rows.map(({ id, login, passwordHash }) => ({ id, email: login, hasPassword: passwordHash !== null }));
};

const getDeskUser = async (sql: Sql, companyId: string, userId: string) => {
  const user = (await listDeskUsers(sql, companyId)).find(({ id }) => id === userId);
  if (!user) throw notFound('This company has no such desk user');
  return user;
};

const replaceOneTimeCode = async (
  sql: Sql,
  user: { id: string; email: string },
  { oneTimeCodeHash, oneTimeCodeExpiresAt }: Pick<Account, 'oneTimeCodeHash' | 'oneTimeCodeExpiresAt'>,
  authority: Authority,
) => {
  const companyIds = (await companiesOfUser(sql, user.id)).map((company) => company.id);
  await requireAuthority(sql, authority, companyIds, user.email);
  await sql.updateTable('accounts').set({ oneTimeCodeHash, oneTimeCodeExpiresAt }).where('id', '=', user.id).execute();
};

/** A user who exists already gains the companies and a new code, and keeps their password. */
export const addDeskUser = async (
  backend: Backend,
  companies: CompanyRef[],
  typedEmail: string,
  authority: Authority,
  known?: KnownSecrets,
): Promise<DeskUserCode> => {
  const email = parseInput(emailSchema, typedEmail);
  const { account, oneTimeCode } = await newAccount(backend, { kind: 'user', login: email }, known);

  await backend.db.writeShared(async (sql) => {
    for (const { id } of companies) await getCompany(sql, id);
    const existing = await findAccount(sql, 'user', email);
    if (existing) await replaceOneTimeCode(sql, { id: existing.id, email }, account, authority);
    else await insertRows(sql, 'accounts', [account]);

    const links = companies.map(({ id }) => ({
      companyId: id,
      userId: (existing ?? account).id,
      role: 'administrator' as const,
    }));
    await insertRows(sql, 'companyUsers', links, { key: ['companyId', 'userId'] });
  });
  return { email, oneTimeCode };
};

export const issueDeskUserCode = async (
  backend: Backend,
  company: CompanyRef,
  userId: string,
  authority: Authority,
): Promise<DeskUserCode> => {
  const { oneTimeCode, columns } = await newOneTimeCode(backend);
  return backend.db.writeShared(async (sql) => {
    const user = await getDeskUser(sql, company.id, userId);
    await replaceOneTimeCode(sql, user, columns, authority);
    return { email: user.email, oneTimeCode };
  });
};

/** With their last company the account goes too, so that adding the email again does not revive the old password. */
export const removeDeskUser = (backend: Backend, company: CompanyRef, userId: string): Promise<void> =>
  backend.db.writeShared(async (sql) => {
    await getDeskUser(sql, company.id, userId);
    if ((await listDeskUsers(sql, company.id)).length === 1) {
      throw conflict('last_user', "This is the company's only desk user. Add another one first.");
    }
    await sql.deleteFrom('companyUsers').where('companyId', '=', company.id).where('userId', '=', userId).execute();

    if ((await companiesOfUser(sql, userId)).length > 0) return;
    await endSessions(sql, userId);
    await sql.deleteFrom('accounts').where('id', '=', userId).execute();
  });
