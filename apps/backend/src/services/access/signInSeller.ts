import type { LoginAnswer, LoginRequest } from '@sfr/contract';
import { plainCode } from '@sfr/domain';

import type { Backend } from '../../backend';
import type { Sql } from '../../db/database';
import { toCompany } from '../../db/entities';
import { Refusal, unauthorised } from '../../errors';

import { countUnknownCode, limitAttempts } from './attempts';
import { findAccount } from './sessions';
import { startSession } from './startSession';

/** The companies in which the seller is not disabled, with the seller's code in each. */
export const placesOfSeller = async (sql: Sql, sellerId: string) => {
  const rows = await sql
    .selectFrom('companies')
    .innerJoin('companySellers', 'companySellers.companyId', 'companies.id')
    .selectAll('companies')
    .select('companySellers.code as sellerCode')
    .where('sellerId', '=', sellerId)
    .where('disabled', '=', 0)
    .orderBy('companies.createdAt')
    .orderBy('companies.id')
    .execute();
  return rows.map((row) => ({ company: toCompany(row), sellerCode: row.sellerCode }));
};

export const signInSeller = async (
  backend: Backend,
  { accessCode, secret }: LoginRequest,
  { address, days }: { address: string; days: number },
): Promise<LoginAnswer> => {
  const account = await backend.db.read((sql) => findAccount(sql, 'seller', plainCode(accessCode)));
  if (!account) {
    await countUnknownCode(backend, address);
    throw unauthorised('unknown_access_code', { code: 'unknown_access_code' });
  }

  const session = await limitAttempts(backend, { login: account.id, address }, () =>
    startSession(backend, account, secret, days),
  );
  const places = await backend.db.read((sql) => placesOfSeller(sql, account.id));
  if (!places[0]) throw new Refusal(403, 'seller_disabled', { code: 'seller_disabled' });

  return {
    ...session,
    userId: account.id,
    sellerCode: places[0].sellerCode,
    // Each company's own policy is in its entry below and in its master download.
    trackingEnabled: places[0].company.trackingEnabled,
    companies: places.map(({ company }) => ({ ...company, lastMasterSync: null })),
  };
};
