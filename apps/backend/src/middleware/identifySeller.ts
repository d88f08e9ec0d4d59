import type { OfficeCompany } from '@sfr/contract';
import type { Context } from 'koa';

import type { Backend } from '../backend';
import type { Sql } from '../db/database';
import { forbidden, sessionExpired } from '../errors';
import { findSession, placesOfSeller, type Session } from '../services/access';

import { bearerToken } from './bearerToken';

export const sellerSession = async (backend: Backend, sql: Sql, ctx: Context): Promise<Session> => {
  const token = bearerToken(ctx);
  const session = token === undefined ? undefined : await findSession(backend, sql, 'seller', token);
  if (!session) throw sessionExpired();
  return session;
};

/** The signed-in seller's place in the company of the path. A company that does not exist is refused alike. */
export const identifySeller = (
  backend: Backend,
  ctx: Context,
  companyId: string,
): Promise<{ company: OfficeCompany; sellerCode: string }> =>
  backend.db.read(async (sql) => {
    const { account } = await sellerSession(backend, sql, ctx);
    const place = (await placesOfSeller(sql, account.id)).find(({ company }) => company.id === companyId);
    if (!place) throw forbidden({ code: 'not_this_sellers_company' });
    if (![companyId, ''].includes(ctx.get('X-Company-Id'))) throw forbidden({ code: 'company_header_differs' });
    return place;
  });
