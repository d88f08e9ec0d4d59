import { randomUUID } from 'node:crypto';

import { type Instant, LIMITS, plainCode } from '@sfr/domain';
import bcrypt from 'bcrypt';
import type { Insertable } from 'kysely';

import type { Backend } from '../../backend';
import type { Sql } from '../../db/database';
import { insertRows } from '../../db/insertRows';
import type { Tables } from '../../db/tables';
import { invalid } from '../../errors';
import { daysFromNow } from '../daysFromNow';

import type { Authority } from './authority';
import { randomCode } from './codes';

const STANDARD_COST = 10;
const ONE_TIME_CODE_DAYS = 7;

export type Account = Tables['accounts'];

export const hashSecret = (backend: Backend, secret: string): Promise<string> =>
  bcrypt.hash(secret, backend.passwordCost ?? STANDARD_COST);

const fitsBcrypt = (password: string) => Buffer.byteLength(password) <= LIMITS.passwordMaxBytes;

export const hashPassword = async (backend: Backend, password: string): Promise<string> => {
  if (password.length < LIMITS.passwordMinLength) {
    throw invalid({ code: 'password_too_short', params: { count: LIMITS.passwordMinLength } });
  }
  if (!fitsBcrypt(password)) throw invalid({ code: 'password_too_long', params: { count: LIMITS.passwordMaxBytes } });
  return hashSecret(backend, password);
};

export const isPasswordOf = async ({ passwordHash }: Account, secret: string): Promise<boolean> =>
  passwordHash !== null && fitsBcrypt(secret) && bcrypt.compare(secret, passwordHash);

export const isOneTimeCodeOf = async (account: Account, secret: string, now: Instant): Promise<boolean> =>
  account.oneTimeCodeHash !== null &&
  now < (account.oneTimeCodeExpiresAt ?? now) &&
  bcrypt.compare(plainCode(secret), account.oneTimeCodeHash);

export const NO_ONE_TIME_CODE = { oneTimeCodeHash: null, oneTimeCodeExpiresAt: null, oneTimeCodeIssuedBy: null };

/** A fresh code to show once, and the account's columns that stand for it. */
export const newOneTimeCode = async (backend: Backend, issuer: Authority) => {
  const oneTimeCode = randomCode();
  const codeColumns = {
    oneTimeCodeHash: await hashSecret(backend, plainCode(oneTimeCode)),
    oneTimeCodeExpiresAt: daysFromNow(backend, ONE_TIME_CODE_DAYS),
    oneTimeCodeIssuedBy: issuer === 'provider' ? null : issuer.userId,
  };
  return { oneTimeCode, codeColumns };
};

/** For the demo and for tests. Real accounts start with a random code and no password. */
export interface KnownSecrets {
  accessCode?: string;
  password: string;
}

/** The row of a new account. Hashing is slow, so this comes before the transaction that stores it. */
export const newAccount = async (
  backend: Backend,
  identity: Pick<Account, 'kind' | 'login'>,
  issuer: Authority,
  known?: KnownSecrets,
) => {
  const code = await newOneTimeCode(backend, issuer);
  const account: Account = {
    id: randomUUID(),
    ...identity,
    passwordHash: known ? await hashPassword(backend, known.password) : null,
    ...code.codeColumns,
    createdAt: backend.now().toISOString(),
  };
  return { account, ...code };
};

export const addAccount = (sql: Sql, account: Insertable<Account>) => insertRows(sql, 'accounts', [account]);

/** It replaces any earlier code. */
export const saveOneTimeCode = (sql: Sql, accountId: string, columns: Pick<Account, keyof typeof NO_ONE_TIME_CODE>) =>
  sql.updateTable('accounts').set(columns).where('id', '=', accountId).returning('login').executeTakeFirstOrThrow();
