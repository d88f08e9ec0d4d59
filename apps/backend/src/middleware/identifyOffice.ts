import type { Access, OfficeCompany } from '@sfr/contract';
import type { Context } from 'koa';

import type { Backend } from '../backend';
import type { Actor } from '../controllers/office/handle';
import type { Sql } from '../db/database';
import { forbidden, sessionExpired, unauthorised } from '../errors';
import { companiesOfUser, findApiKey, findSession, type Session } from '../services/access';
import { getCompany } from '../services/companies';

import { bearerToken } from './bearerToken';
import { deskToken } from './deskCookie';
import { refuseCrossSite } from './refuseCrossSite';

interface Caller {
  actor?: Actor;
  company?: OfficeCompany;
}

export const findDeskSession = async (backend: Backend, sql: Sql, ctx: Context): Promise<Session | undefined> => {
  const token = deskToken(ctx);
  if (token === undefined) return undefined;
  refuseCrossSite(ctx);
  return findSession(backend, sql, 'user', token);
};

export const deskSession = async (backend: Backend, sql: Sql, ctx: Context): Promise<Session> => {
  const session = await findDeskSession(backend, sql, ctx);
  if (!session) throw sessionExpired();
  return session;
};

const identifyKey = async (sql: Sql, key: string, access: Access, companyId?: string): Promise<Caller> => {
  const found = await findApiKey(sql, key);
  if (!found) throw unauthorised('unknown_api_key', 'This API key is not recognised');
  if (access !== 'company') throw forbidden('Only a desk user can do this, not an API key');
  if (found.companyId !== companyId) throw forbidden('This API key belongs to another company');
  return { actor: { kind: 'key', id: found.id, name: found.name }, company: await getCompany(sql, companyId) };
};

/** Checks that the caller has the endpoint's access. A company that does not exist is refused like another's. */
export const identifyOffice = async (
  backend: Backend,
  ctx: Context,
  access: Access,
  companyId?: string,
): Promise<Caller> => {
  if (access === 'anyone') return {};

  return backend.db.read(async (sql) => {
    const key = bearerToken(ctx);
    if (key !== undefined) return identifyKey(sql, key, access, companyId);

    const { account } = await deskSession(backend, sql, ctx);
    const actor: Actor = { kind: 'user', id: account.id, name: account.login };
    if (access === 'user') return { actor };

    const company = (await companiesOfUser(sql, account.id)).find(({ id }) => id === companyId);
    if (!company) throw forbidden('You have no access to this company');
    return { actor, company };
  });
};
