import { emailSchema, type OfficeApiKey, type OfficeUser, type Role } from '@sfr/contract';
import type { Base } from '@sfr/domain';

import type { Backend } from '../../backend';
import type { Sql } from '../../db/database';
import { insertRows } from '../../db/insertRows';
import { conflict, notFound } from '../../errors';
import { parseInput } from '../../parseInput';
import { takeEdit } from '../../takeEdit';
import { getCompany } from '../companies';

import { listApiKeys } from './apiKeys';
import { type Authority, companiesOfUser, type CompanyRef, requireAuthority } from './authority';
import {
  addAccount,
  type KnownSecrets,
  newAccount,
  newOneTimeCode,
  NO_ONE_TIME_CODE,
  saveOneTimeCode,
} from './secrets';
import { endSessions, findAccount } from './sessions';

export interface DeskUserCode {
  email: string;
  oneTimeCode: string;
}

export const listDeskUsers = async (sql: Sql, companyId: string): Promise<OfficeUser[]> => {
  const rows = await sql
    .selectFrom('accounts')
    .innerJoin('companyUsers', 'companyUsers.userId', 'accounts.id')
    .select(['id', 'login', 'role', 'passwordHash'])
    .where('companyId', '=', companyId)
    .orderBy('login')
    .execute();
  return rows.map(({ id, login, role, passwordHash }) => ({
    id,
    email: login,
    role,
    hasPassword: passwordHash !== null,
  }));
};

const getDeskUser = async (sql: Sql, companyId: string, userId: string) => {
  const user = (await listDeskUsers(sql, companyId)).find(({ id }) => id === userId);
  if (!user) throw notFound({ code: 'no_such_desk_user' });
  return user;
};

const requireAuthorityOver = async (sql: Sql, authority: Authority, userId: string, email: string) => {
  const companyIds = (await companiesOfUser(sql, userId)).map((company) => company.id);
  await requireAuthority(sql, authority, 'administer', companyIds, { code: 'user_also_elsewhere', params: { email } });
};

/**
 * A user who exists already gets a new code. One who gains a company also loses their password and their sign-ins: no
 * mail proves who owns an address, so whoever had it until now may not be the person who is meant.
 */
export const addDeskUser = async (
  backend: Backend,
  companies: CompanyRef[],
  typedEmail: string,
  authority: Authority,
  { role, known }: { role?: Role; known?: KnownSecrets } = {},
): Promise<DeskUserCode> => {
  const email = parseInput(emailSchema, typedEmail);
  const { account, oneTimeCode, codeColumns } = await newAccount(
    backend,
    { kind: 'user', login: email },
    authority,
    known,
  );

  await backend.db.writeShared(async (sql) => {
    const companyIds = companies.map(({ id }) => id);
    for (const id of companyIds) await getCompany(sql, id);
    await requireAuthority(sql, authority, 'administer', companyIds, { code: 'role_forbids' });
    const existing = await findAccount(sql, 'user', email);
    const userId = (existing ?? account).id;

    if (existing) {
      await requireAuthorityOver(sql, authority, userId, email);
      const kept = (await companiesOfUser(sql, userId)).filter(({ id }) => companyIds.includes(id));
      if (role !== undefined && kept.some((company) => company.role !== role)) {
        throw conflict('user_exists', { code: 'user_has_other_role', params: { email } });
      }
      const gainsCompany = kept.length < new Set(companyIds).size;
      const secrets = gainsCompany ? { ...codeColumns, passwordHash: account.passwordHash } : codeColumns;
      await sql.updateTable('accounts').set(secrets).where('id', '=', userId).execute();
      if (gainsCompany) await endSessions(sql, userId);
    } else {
      await addAccount(sql, account);
    }

    const links = companyIds.map((companyId) => ({ companyId, userId, role: role ?? 'administrator' }));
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
  const { oneTimeCode, codeColumns } = await newOneTimeCode(backend, authority);
  return backend.db.writeShared(async (sql) => {
    const { email } = await getDeskUser(sql, company.id, userId);
    await requireAuthorityOver(sql, authority, userId, email);
    await saveOneTimeCode(sql, userId, codeColumns);
    return { email, oneTimeCode };
  });
};

const requireAnotherAdministrator = async (sql: Sql, companyId: string, userId: string) => {
  const administrators = (await listDeskUsers(sql, companyId)).filter(({ role }) => role === 'administrator');
  if (administrators.length === 1 && administrators[0]?.id === userId) {
    throw conflict('last_user', { code: 'last_administrator' });
  }
};

/** Cancels the codes that a user issued for a company's people, and the sign-ins that still rest on such a code. */
const cancelIssuedCodes = async (sql: Sql, companyId: string, userId: string) => {
  const people = sql
    .selectFrom('companyUsers')
    .select('userId as id')
    .where('companyId', '=', companyId)
    .union(sql.selectFrom('companySellers').select('sellerId as id').where('companyId', '=', companyId));
  await sql
    .updateTable('accounts')
    .set(NO_ONE_TIME_CODE)
    .where('oneTimeCodeIssuedBy', '=', userId)
    .where('id', 'in', people)
    .execute();
  await sql.deleteFrom('sessions').where('codeIssuedBy', '=', userId).where('accountId', 'in', people).execute();
};

export const changeRole = (
  backend: Backend,
  company: CompanyRef,
  userId: string,
  { base, ...changes }: { role?: Role; base?: Base },
): Promise<void> =>
  backend.db.writeShared(async (sql) => {
    const user = await getDeskUser(sql, company.id, userId);
    const { role = user.role } = takeEdit({ role: user.role }, changes, base);
    if (role === user.role) return;
    if (role !== 'administrator') {
      await requireAnotherAdministrator(sql, company.id, userId);
      await cancelIssuedCodes(sql, company.id, userId);
    }
    await sql
      .updateTable('companyUsers')
      .set({ role })
      .where('companyId', '=', company.id)
      .where('userId', '=', userId)
      .execute();
  });

/**
 * Gives the keys that they made, which are revoked unless they are kept. With their last company the account goes too, so
 * that adding the email again does not revive the old password.
 */
export const removeDeskUser = (
  backend: Backend,
  company: CompanyRef,
  userId: string,
  { keepKeys = false } = {},
): Promise<OfficeApiKey[]> =>
  backend.db.writeShared(async (sql) => {
    const { email } = await getDeskUser(sql, company.id, userId);
    await requireAnotherAdministrator(sql, company.id, userId);
    await cancelIssuedCodes(sql, company.id, userId);
    await sql.deleteFrom('companyUsers').where('companyId', '=', company.id).where('userId', '=', userId).execute();

    const keys = (await listApiKeys(sql, company.id)).filter(({ createdBy }) => createdBy === email);
    if (!keepKeys) {
      await sql.deleteFrom('apiKeys').where('companyId', '=', company.id).where('createdBy', '=', email).execute();
    }
    if ((await companiesOfUser(sql, userId)).length === 0) {
      await endSessions(sql, userId);
      await sql.deleteFrom('accounts').where('id', '=', userId).execute();
    }
    return keys;
  });
