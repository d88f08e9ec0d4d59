import type { RouterContext } from '@koa/router';
import {
  type Endpoint,
  holdsAny,
  type OfficeCompany,
  type Permission,
  permissionsOf,
  scopesGranting,
} from '@sfr/contract';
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

const identifyKey = async (sql: Sql, key: string, needed: Permission[], companyId?: string): Promise<Caller> => {
  const found = await findApiKey(sql, key);
  if (!found) throw unauthorised('unknown_api_key', { code: 'unknown_api_key' });
  if (found.switchedOff === 1) throw unauthorised('api_key_switched_off', { code: 'api_key_switched_off' });
  const scopes = scopesGranting(needed);
  if (scopes.length === 0) throw forbidden({ code: 'desk_users_only' });
  if (found.companyId !== companyId) throw forbidden({ code: 'key_of_another_company' });
  if (!holdsAny(found, needed)) throw forbidden({ code: 'key_lacks_scope', params: { scopes } });
  return { actor: { kind: 'key', id: found.id, name: found.name }, company: await getCompany(sql, companyId) };
};

/** Checks that the caller has the endpoint's access. A company that does not exist is refused like another's. */
export const identifyOffice = async (backend: Backend, ctx: RouterContext, endpoint: Endpoint): Promise<Caller> => {
  if (endpoint.access === 'anyone') return {};
  const { companyId, kind } = ctx.params;
  const needed = permissionsOf(endpoint, { kind });

  return backend.db.read(async (sql) => {
    const key = bearerToken(ctx);
    if (key !== undefined) return identifyKey(sql, key, needed, companyId);

    const { account } = await deskSession(backend, sql, ctx);
    const actor: Actor = { kind: 'user', id: account.id, name: account.login };
    if (endpoint.access === 'user') return { actor };

    const place = (await companiesOfUser(sql, account.id)).find(({ id }) => id === companyId);
    if (!place) throw forbidden({ code: 'not_your_company' });
    const { role, ...company } = place;
    if (!holdsAny({ role }, needed)) throw forbidden({ code: 'role_forbids' });
    return { actor, company };
  });
};
