import { randomUUID } from 'node:crypto';

import { apiKeyNameSchema, DEFAULT_SCOPES, type Scope } from '@sfr/contract';

import type { Backend } from '../../backend';
import type { Sql } from '../../db/database';
import { insertRows } from '../../db/insertRows';
import { notFound } from '../../errors';
import { parseInput } from '../../parseInput';

import type { CompanyRef } from './authority';
import { randomToken, tokenHash } from './codes';

const PREFIX_LENGTH = 10;

/** The key itself is in this answer and is never shown again. */
export const addApiKey = async (
  backend: Backend,
  company: CompanyRef,
  name: string,
  createdBy: string,
  scopes = DEFAULT_SCOPES,
) => {
  const key = `sfr_${randomToken()}`;
  const listed = {
    id: randomUUID(),
    name: parseInput(apiKeyNameSchema, name),
    prefix: key.slice(0, PREFIX_LENGTH),
    createdAt: backend.now().toISOString(),
    createdBy,
  };
  await backend.db.writeShared((sql) =>
    insertRows(sql, 'apiKeys', [
      { ...listed, companyId: company.id, keyHash: tokenHash(key), scopes: scopes.join(' ') },
    ]),
  );
  return { ...listed, key };
};

export const listApiKeys = (sql: Sql, companyId: string) =>
  sql
    .selectFrom('apiKeys')
    .select(['id', 'name', 'prefix', 'createdAt', 'createdBy'])
    .where('companyId', '=', companyId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();

export const revokeApiKey = (backend: Backend, company: CompanyRef, id: string): Promise<void> =>
  backend.db.writeShared(async (sql) => {
    const { numDeletedRows } = await sql
      .deleteFrom('apiKeys')
      .where('companyId', '=', company.id)
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    if (numDeletedRows === 0n) throw notFound('This company has no such API key');
  });

export const findApiKey = async (sql: Sql, key: string) => {
  const row = await sql
    .selectFrom('apiKeys')
    .select(['companyId', 'id', 'name', 'scopes'])
    .where('keyHash', '=', tokenHash(key))
    .executeTakeFirst();
  return row && { ...row, scopes: row.scopes.split(' ') as Scope[] };
};
