import { setImmediate as letTheServerTidy } from 'node:timers/promises';

import { type NewCompany, type OfficeCompany, type Role, type Scope, SCOPES } from '@sfr/contract';
import { orderNumber } from '@sfr/domain';
import supertest from 'supertest';

import { openBackend } from '../src/backend';
import type { Log } from '../src/log';
import { addApiKey, addDeskUser } from '../src/services/access';
import { addCompany } from '../src/services/companies';
import { addSeller } from '../src/services/sellers';
import { readSettings } from '../src/settings';
import { startServer } from '../src/startServer';

import { callerOf, officeCallerOf } from './callers';
import { freshDatabase } from './freshDatabase';
import { type GivenOrder, orderOf } from './orderOf';
import { runSfr } from './runSfr';
import { seed, type Seed } from './seed';

export const PASSWORD = 'correct horse';

/** A Wednesday, at ten in the morning in Bogotá. */
export const START = '2027-01-06T15:00:00.000Z';

const ACME = {
  id: 'acme',
  name: 'Acme',
  currency: 'USD',
  taxRate: 0.19,
  maxDiscountPct: 10,
  timeZone: 'America/Bogota',
};
const CHEAPEST_BCRYPT_COST = 4;

export interface WorldOptions {
  company?: Partial<NewCompany>;
  now?: () => Date;
  environment?: Record<string, string>;
  /** A PostgreSQL server, or null for SQLite. By default, TEST_DATABASE_URL decides. */
  serverUrl?: string | null;
  log?: Log;
}

/** A backend with one company, on a database of its own, served on loopback. Its clock stands still until it is set. */
export const openWorld = async (options: WorldOptions = {}) => {
  const database = await freshDatabase(options.serverUrl);
  const environment = { ...database.environment, ...options.environment };
  let moment = START;
  const now = options.now ?? (() => new Date(moment));

  const settings = readSettings(environment);
  const open = () => openBackend(database.location, now, settings.lockPatienceMs);
  const backend = { ...(await open()), passwordCost: CHEAPEST_BCRYPT_COST };
  const company = await addCompany(backend, { ...ACME, ...options.company });
  const address = { port: 0, host: '127.0.0.1' };
  const server = await startServer(backend, { ...address, settings, webFolder: database.folder, log: options.log });
  const request = supertest(server.url);

  const seller = async (code: string, companies: OfficeCompany[] = [company]) => {
    const codes = await addSeller(backend, companies, { code, name: `Seller ${code}` }, { password: PASSWORD });
    return { ...codes, ...(await signIn(codes.accessCode, companies[0])) };
  };

  /** Signs in a seller who exists already. */
  const signIn = async (accessCode: string, { id, taxRate } = company) => {
    const { body } = await request.post('/auth/login').send({ accessCode, secret: PASSWORD }).expect(200);
    const code: string = body.sellerCode;
    const caller = callerOf(server.url, `/companies/${id}`, {
      Authorization: `Bearer ${body.token}`,
      'X-Company-Id': id,
    });
    let sequence = 0;

    /** Uploads an order that must be accepted. */
    const order = async (given: GivenOrder) => {
      sequence += 1;
      const sent = orderOf({ number: orderNumber(code, sequence), createdAt: now().toISOString(), taxRate, ...given });
      const [result] = (await caller.post('/orders', { orders: [sent] }).expect(200)).body.results;
      if (result.status !== 'accepted') throw new Error(`The order was rejected: ${result.reason}`);
      return sent;
    };
    return { ...caller, code, token: body.token as string, order };
  };

  const desk = async (email = 'office@example.com', companies: OfficeCompany[] = [company], role?: Role) => {
    await addDeskUser(backend, companies, email, 'provider', { role, known: { password: PASSWORD } });
    const signedIn = await request.post('/office/session').send({ email, secret: PASSWORD }).expect(200);
    const [cookie = ''] = String(signedIn.headers['set-cookie']).split(';');
    return officeCallerOf(server.url, (companies[0] ?? company).id, { Cookie: cookie });
  };

  const apiKey = async (owner = company, scopes: readonly Scope[] = SCOPES) => {
    const { key } = await addApiKey(backend, owner, 'Portal', 'sfr', scopes);
    return officeCallerOf(server.url, owner.id, { Authorization: `Bearer ${key}` });
  };

  /** As an operator would, it lets go of the data for a restore. */
  const sfr = async (...args: string[]) => {
    if (args[0] !== 'restore') return runSfr(environment, args, now);
    await letTheServerTidy();
    await backend.db.close();
    return runSfr(environment, args, now).finally(async () => (backend.db = (await open()).db));
  };

  return {
    backend,
    company,
    environment,
    folder: database.folder,
    location: database.location,
    url: server.url,
    request,
    clock: { set: (instant: string) => void (moment = instant) },
    addCompany: (id: string, given: Partial<NewCompany> = {}) =>
      addCompany(backend, { ...ACME, id, name: id, ...given }),
    seed: (given: Seed, owner = company) => seed(backend, owner, given),
    seller,
    signIn,
    desk,
    apiKey,
    sfr,
    close: async () => {
      await server.stop();
      await backend.db.close();
      await database.remove();
    },
  };
};

export type World = Awaited<ReturnType<typeof openWorld>>;
