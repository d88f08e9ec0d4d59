import { randomUUID } from 'node:crypto';

import { type NewSeller, newSellerSchema } from '@sfr/contract';
import { type Day, plainCode } from '@sfr/domain';

import type { Backend } from '../../backend';
import type { Sql } from '../../db/database';
import { parseInput } from '../../parseInput';
import {
  addAccount,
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
import { adoptSpellings, otherSpellings, requireFreeCode, type SellerWrite } from './sellerCodes';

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
  await requireFreeCode(sql, companyId, code);
  const addedAt = backend.now().toISOString();
  await sql.insertInto('companySellers').values({ companyId, sellerId, code, name, disabled: 0, addedAt }).execute();
  await startPlan(sql, { companyId, sellerCode: code, today: companyToday(backend, company) });
};

const adoptLoadedRecords = async ({ db, now }: Backend, companyId: string, code: string) => {
  if ((await db.read((sql) => otherSpellings(sql, companyId, code))).length === 0) return;
  await db.write(companyId, (sql, writeNumber) =>
    adoptSpellings(sql, { companyId, writeNumber, now: now().toISOString() }, code),
  );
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
    await addAccount(sql, account);
    for (const companyId of new Set(companies.map(({ id }) => id))) {
      await addToCompany(backend, sql, companyId, { ...seller, sellerId: account.id });
    }
  });
  for (const { id } of companies) await adoptLoadedRecords(backend, id, seller.code);
  return { accessCode, oneTimeCode };
};

/** Adds a seller who cannot sign in until the office issues a one-time code. */
export const enrolSeller = async (
  sql: Sql,
  write: SellerWrite & { today: Day },
  { code, name }: NewSeller,
): Promise<void> => {
  const { companyId, today, now } = write;
  const sellerId = randomUUID();
  await addAccount(sql, { id: sellerId, kind: 'seller', login: plainCode(randomCode()), createdAt: now });
  await sql
    .insertInto('companySellers')
    .values({ companyId, sellerId, code, name, disabled: 0, addedAt: now })
    .execute();
  await startPlan(sql, { companyId, sellerCode: code, today });
  await adoptSpellings(sql, write, code);
};

/** Lets a seller of one company work for another too, with the same code and sign-in. */
export const linkSeller = async (
  backend: Backend,
  company: CompanyRef,
  code: string,
  toCompany: CompanyRef,
  authority: Authority,
): Promise<void> => {
  await backend.db.writeShared(async (sql) => {
    await requireAuthority(sql, authority, 'office', [toCompany.id], { code: 'cannot_link_there' });
    await addToCompany(backend, sql, toCompany.id, await getSellerUnder(sql, company.id, code, authority));
  });
  await adoptLoadedRecords(backend, toCompany.id, code);
};
