import { fullPathOf, jobsApi, type Permission, permissionsOf, ROLES, SCOPES, todayApi } from '@sfr/contract';

import { createWorld, type World } from '../../test/createWorld';
import { dumpTables } from '../../test/dumpTables';
import { listRoutes } from '../../test/listRoutes';
import { OFFICE_HANDLERS } from '../controllers/office';
import { listApiKeys, revokeApiKey } from '../services/access';
import { changeSeller } from '../services/sellers';

const OPEN_TO_ANYONE = [
  'GET /health',
  'POST /auth/login',
  'POST /office/session',
  'GET /office/session',
  'GET /office/openapi.json',
];

type Headers = Record<string, string>;
type Route = ReturnType<typeof listRoutes>[number];

const ofSellers = ({ path }: Route) => !path.startsWith('/office');
const ofOffice = (route: Route) => !ofSellers(route);
const ofCompany = ({ path }: Route) => path.includes(':companyId');

let world: World;
let guarded: Route[];
let acme: Record<'seller' | 'desk' | 'key', Headers>;
let rival: Record<'seller' | 'desk' | 'key', Headers>;

beforeAll(async () => {
  world = await createWorld();
  guarded = listRoutes(world.backend).filter(({ name }) => !OPEN_TO_ANYONE.includes(name));
  const credentialsOf = async (company: World['company']) => ({
    seller: { Authorization: `Bearer ${(await world.seller('S1', [company])).token}` },
    desk: (await world.desk(`office@${company.id}.example`, [company])).headers,
    key: (await world.apiKey(company)).headers,
  });
  acme = await credentialsOf(world.company);
  rival = await credentialsOf(await world.addCompany('rival'));
});

const call = ({ method, path }: Route, headers: Headers, companyId: string) =>
  world.request[method](path.replace(':companyId', companyId).replace(/:\w+/g, '1')).set(headers).send({});

/** Calls each route for Acme, and checks that all of them refuse and that nothing changes. */
const expectRefused = async (status: number, routes: Route[], headers: Headers, companyId = 'acme') => {
  const before = await dumpTables(world.backend.db);
  const answers: string[] = [];
  for (const route of routes) {
    const answer = await call(route, headers, companyId);
    answers.push(`${route.name} ${answer.status} ${Object.keys(answer.body)}`);
  }
  expect(routes).not.toEqual([]);
  expect(answers).toEqual(routes.map(({ name }) => `${name} ${status} code,message,why`));
  expect(await dumpTables(world.backend.db)).toEqual(before);
};

describe('inside a company', () => {
  /** Written out apart from the table that the server reads. */
  const GRANTED: Record<string, Permission[]> = {
    administrator: ['read', 'routes', 'import', 'billing', 'manage', 'office', 'administer'],
    office: ['read', 'routes', 'import', 'billing', 'manage', 'office'],
    supervisor: ['read', 'routes'],
    read: ['read'],
    import: ['import', 'routes'],
    billing: ['billing'],
    manage: ['manage'],
  };
  const endpoints = [...OFFICE_HANDLERS.map(({ endpoint }) => endpoint), jobsApi.get, todayApi.map];
  const needs = ({ name }: Route) =>
    permissionsOf(endpoints.find((endpoint) => `${endpoint.method} ${fullPathOf(endpoint)}` === name)!);
  const officeRoutes = () => guarded.filter(ofOffice).filter(ofCompany);
  const namesOf = (routes: Route[]) => routes.map(({ name }) => name.replace('/office/companies/:companyId', ''));

  test.each([...ROLES, ...SCOPES])('"%s" reaches the routes that it is granted, and no other', async (held) => {
    const company = await world.addCompany(`of-${held}`);
    const role = ROLES.find((known) => known === held);
    const { headers } = role
      ? await world.desk(`${role}@example.com`, [company], role)
      : await world.apiKey(
          company,
          SCOPES.filter((scope) => scope === held),
        );
    const isGranted = (route: Route) => needs(route).some((permission) => GRANTED[held]!.includes(permission));

    const others = officeRoutes().filter((route) => !isGranted(route));
    if (held !== 'administrator') await expectRefused(403, others, headers, company.id);
    for (const route of officeRoutes().filter(isGranted)) {
      const { status } = await call(route, headers, company.id);
      expect(`${route.name} ${status}`).not.toMatch(/ (401|403)$/);
    }
  });

  test('whoever may only read changes nothing, and may read everything but users, keys and batch files', () => {
    const [readable, others] = [true, false].map((is) =>
      officeRoutes().filter((route) => needs(route).includes('read') === is),
    );
    expect(namesOf(readable!).filter((name) => !/^GET |previews?$/.test(name))).toEqual([]);
    expect(namesOf(others!).filter((name) => /^GET (?!\/(users|api-keys|batches\/:batch\/))/.test(name))).toEqual([]);
  });

  test.each<[RegExp, Permission]>([
    [/ \/(users|api-keys)|^PATCH $/, 'administer'],
    [/^(?!GET).* \/sellers(\/:code(\/(companies|one-time-code|sign-ins))?)?$/, 'office'],
    [/\/voids$|\/orders\/actions$|^PATCH \/profile$/, 'manage'],
  ])('%s needs %s', (pattern, permission) => {
    const routes = officeRoutes().filter((route) => pattern.test(namesOf([route])[0]!));
    expect(new Set(routes.flatMap(needs))).toEqual(new Set([permission]));
  });

  test('a supervisor changes routes, and no other kind of record', async () => {
    const company = await world.addCompany('planned');
    await world.seed({ customers: [{ code: 'C1' }] }, company);
    await world.seller('S1', [company]);
    const supervisor = await world.desk('planner@example.com', [company], 'supervisor');

    await supervisor
      .post('/imports/routes', { rows: [{ seller: 'S1', weekday: 'monday', customer: 'C1' }] })
      .expect(200);
    await supervisor.post('/imports/customers', { rows: [{ code: 'C1', name: 'Renamed' }] }).expect(403);
    await supervisor.put('/data/prices', {}).expect(403);
  });

  test('no key signs in to the desk', () =>
    expectRefused(
      403,
      guarded.filter(ofOffice).filter((route) => !ofCompany(route)),
      acme.key,
    ));
});

describe('every route', () => {
  test('is found by the walk', () => {
    expect(guarded.map(({ name }) => name)).toEqual(
      expect.arrayContaining(['GET /companies/:companyId/master', 'GET /office/companies/:companyId/jobs/:jobId']),
    );
  });

  test('refuses a caller with no credentials, or made-up ones', async () => {
    await expectRefused(401, guarded, {});
    await expectRefused(401, guarded, { Authorization: 'Bearer made-up', Cookie: 'sfr.desk=made-up' });
  });

  test("refuses another company's seller, desk user and API key", async () => {
    await expectRefused(403, guarded.filter(ofCompany).filter(ofSellers), rival.seller);
    await expectRefused(403, guarded.filter(ofCompany).filter(ofOffice), rival.desk);
    await expectRefused(403, guarded.filter(ofOffice), rival.key);
  });

  test('answers for a company that does not exist as for one that is not yours', async () => {
    await expectRefused(403, guarded.filter(ofCompany).filter(ofSellers), acme.seller, 'nowhere');
    await expectRefused(403, guarded.filter(ofCompany).filter(ofOffice), acme.desk, 'nowhere');
  });

  test('refuses the wrong kind of credentials, however they are carried', async () => {
    const sellerToken = acme.seller.Authorization!.replace('Bearer ', '');
    const deskToken = acme.desk.Cookie!.replace('sfr.desk=', '');
    await expectRefused(401, guarded.filter(ofOffice), acme.seller);
    await expectRefused(401, guarded.filter(ofOffice), { Cookie: `sfr.desk=${sellerToken}` });
    await expectRefused(401, guarded.filter(ofSellers), { ...acme.key, ...acme.desk });
    await expectRefused(401, guarded, { Authorization: `Bearer ${deskToken}` });
  });

  test.each([
    { 'Sec-Fetch-Site': 'cross-site' },
    { 'Sec-Fetch-Site': 'same-site' },
    { Origin: 'https://elsewhere.example' },
    { Origin: 'null' },
  ])("of the office refuses the desk's cookie with %j", async (header) => {
    await expectRefused(403, guarded.filter(ofOffice), { ...acme.desk, ...header } as unknown as Headers);
  });

  test('refuses a header that names another company than the path', async () => {
    await expectRefused(403, guarded.filter(ofCompany).filter(ofSellers), { ...acme.seller, 'X-Company-Id': 'rival' });
  });

  test('refuses a seller who is disabled there, and a key that was revoked', async () => {
    await world.request.get('/companies/rival/master').set(rival.seller).expect(200);
    await world.request.get('/office/companies/rival').set(rival.key).expect(200);
    const [key] = await world.backend.db.read((sql) => listApiKeys(sql, 'rival'));
    await revokeApiKey(world.backend, { id: 'rival' }, key!.id);
    await changeSeller(world.backend, { id: 'rival' }, 'S1', { disabled: true });

    await expectRefused(403, guarded.filter(ofCompany).filter(ofSellers), rival.seller, 'rival');
    await expectRefused(401, guarded.filter(ofOffice), rival.key, 'rival');
  });

  test('refuses a sign-in that has expired', async () => {
    await world.request.get('/office/companies/acme').set(acme.desk).set('Origin', world.url).expect(200);
    world.clock.set('2027-02-05T15:00:00.000Z');
    await expectRefused(401, guarded.filter(ofSellers), acme.seller);
    await expectRefused(401, guarded.filter(ofOffice), acme.desk);
  });
});
