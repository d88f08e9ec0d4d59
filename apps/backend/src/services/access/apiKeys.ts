import { randomUUID } from 'node:crypto';

import { apiKeysApi, type OfficeApiKey, type Scope, SCOPES } from '@sfr/contract';

import type { Backend } from '../../backend';
import type { Sql } from '../../db/database';
import { insertRows } from '../../db/insertRows';
import { notFound } from '../../errors';
import { parseInput } from '../../parseInput';

import type { CompanyRef } from './authority';
import { randomToken, tokenHash } from './codes';

const PREFIX_LENGTH = 10;

/** The maker of the keys that the provider issues. */
export const MADE_BY_PROVIDER = 'sfr';

const scopesIn = (stored: string): Scope[] => SCOPES.filter((scope) => stored.split(' ').includes(scope));

/** The key itself is in this answer and is never shown again. */
export const addApiKey = async (
  backend: Backend,
  company: CompanyRef,
  name: string,
  createdBy: string,
  named?: readonly Scope[],
): Promise<OfficeApiKey & { key: string }> => {
  const asked = parseInput(apiKeysApi.add.body, { name, scopes: named });
  const key = `sfr_${randomToken()}`;
  const scopes = asked.scopes.join(' ');
  const made = {
    id: randomUUID(),
    name: asked.name,
    prefix: key.slice(0, PREFIX_LENGTH),
    createdAt: backend.now().toISOString(),
    createdBy,
  };
  await backend.db.writeShared((sql) =>
    insertRows(sql, 'apiKeys', [{ ...made, companyId: company.id, keyHash: tokenHash(key), scopes, switchedOff: 0 }]),
  );
  return { ...made, scopes: scopesIn(scopes), switchedOff: false, makerHasLeft: false, key };
};

export const listApiKeys = async (sql: Sql, companyId: string): Promise<OfficeApiKey[]> => {
  const administrators = await sql
    .selectFrom('companyUsers')
    .innerJoin('accounts', 'accounts.id', 'companyUsers.userId')
    .select('login')
    .where('companyId', '=', companyId)
    .where('role', '=', 'administrator')
    .execute();
  const makers = [MADE_BY_PROVIDER, ...administrators.map(({ login }) => login)];
  const rows = await sql
    .selectFrom('apiKeys')
    .select(['id', 'name', 'prefix', 'createdAt', 'createdBy', 'scopes', 'switchedOff'])
    .where('companyId', '=', companyId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  return rows.map((row) => ({
    ...row,
    scopes: scopesIn(row.scopes),
    switchedOff: row.switchedOff === 1,
    makerHasLeft: !makers.includes(row.createdBy),
  }));
};

export const revokeApiKey = (backend: Backend, company: CompanyRef, id: string): Promise<void> =>
  backend.db.writeShared(async (sql) => {
    const { numDeletedRows } = await sql
      .deleteFrom('apiKeys')
      .where('companyId', '=', company.id)
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    if (numDeletedRows === 0n) throw notFound({ code: 'no_such_api_key' });
  });

/** For a key that a restore switched off, once somebody has checked that it is still wanted. */
export const switchOnApiKey = (backend: Backend, company: CompanyRef, id: string): Promise<void> =>
  backend.db.writeShared(async (sql) => {
    const { numUpdatedRows } = await sql
      .updateTable('apiKeys')
      .set({ switchedOff: 0 })
      .where('companyId', '=', company.id)
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) throw notFound({ code: 'no_such_api_key' });
  });

export const findApiKey = async (sql: Sql, key: string) => {
  const row = await sql
    .selectFrom('apiKeys')
    .select(['companyId', 'id', 'name', 'scopes', 'switchedOff'])
    .where('keyHash', '=', tokenHash(key))
    .executeTakeFirst();
  return row && { ...row, scopes: scopesIn(row.scopes) };
};
