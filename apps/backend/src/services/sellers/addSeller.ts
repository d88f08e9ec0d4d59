import { randomUUID } from 'node:crypto';

import { type NewSeller, newSellerSchema } from '@sfr/contract';
import { type Day, type Instant, plainCode } from '@sfr/domain';

import type { Backend } from '../../backend';
import type { Sql } from '../../db/database';
import { insertRows } from '../../db/insertRows';
import { conflict } from '../../errors';
import { parseInput } from '../../parseInput';
import {
  type Authority,
  type CompanyRef,
  type KnownSecrets,
  newAccount,
  randomCode,
  requireAuthority,
} from '../access';
import { companyToday, getCompany } from '../companies';
import { startPlan } from '../visits';

import { getSellerUnder } from './getSeller';

export interface SellerCodes {
  accessCode: string;
  oneTimeCode: string;
}

const addToCompany = async (
  backend: Backend,
  sql: Sql,
  companyId: string,
  { sellerId, code, name }: NewSeller & { sellerId: string },
) => {
  const company = await getCompany(sql, companyId);
  const added = await sql
    .insertInto('companySellers')
    .values({ companyId, sellerId, code, name, disabled: 0, lastSyncAt: null, caughtUpAt: null })
    .onConflict((existing) => existing.doNothing())
    .returning('code')
    .executeTakeFirst();
  if (!added) throw conflict('seller_exists', { code: 'seller_exists', params: { code, companyId } });
  await startPlan(sql, { companyId, sellerCode: code, today: companyToday(backend, company) });
};

export const addSeller = async (
  backend: Backend,
  companies: CompanyRef[],
  input: NewSeller,
  known?: KnownSecrets,
  issuer: Authority = 'provider',
): Promise<SellerCodes> => {
  const seller = parseInput(newSellerSchema, input);
  const accessCode = known?.accessCode ?? randomCode();
  const { account, oneTimeCode } = await newAccount(
    backend,
    { kind: 'seller', login: plainCode(accessCode) },
    issuer,
    known,
  );

  await backend.db.writeShared(async (sql) => {
    await insertRows(sql, 'accounts', [account]);
    for (const companyId of new Set(companies.map(({ id }) => id))) {
      await addToCompany(backend, sql, companyId, { ...seller, sellerId: account.id });
    }
  });
  return { accessCode, oneTimeCode };
};

/** Adds a seller who cannot sign in until the office issues a one-time code. */
export const enrolSeller = async (
  sql: Sql,
  { companyId, today, now }: { companyId: string; today: Day; now: Instant },
  { code, name }: NewSeller,
): Promise<void> => {
  const sellerId = randomUUID();
  await sql
    .insertInto('accounts')
    .values({ id: sellerId, kind: 'seller', login: plainCode(randomCode()), createdAt: now })
    .execute();
  await sql.insertInto('companySellers').values({ companyId, sellerId, code, name, disabled: 0 }).execute();
  await startPlan(sql, { companyId, sellerCode: code, today });
};

/** Lets a seller of one company work for another too, with the same code and sign-in. */
export const linkSeller = (
  backend: Backend,
  company: CompanyRef,
  code: string,
  toCompany: CompanyRef,
  authority: Authority,
): Promise<void> =>
  backend.db.writeShared(async (sql) => {
    await requireAuthority(sql, authority, 'office', [toCompany.id], { code: 'cannot_link_there' });
    await addToCompany(backend, sql, toCompany.id, await getSellerUnder(sql, company.id, code, authority));
  });
