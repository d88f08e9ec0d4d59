import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { PassThrough } from 'node:stream';

import { createWorld, PASSWORD } from '../test/createWorld';

import { createLog } from './log';

const capturedLog = () => {
  const lines: string[] = [];
  const stream = new PassThrough().on('data', (line) => lines.push(String(line)));
  return { log: createLog('http', stream), text: () => lines.join('') };
};

test('the web builds are served, and nothing else in their folder', async () => {
  const { folder, request } = await createWorld();
  const files = {
    'phone/index.html': 'phone',
    'desk/index.html': 'desk',
    'desk/main.0123abcd.js': 'script',
    'secret.txt': 'secret',
  };
  for (const [name, content] of Object.entries(files)) {
    mkdirSync(path.dirname(path.join(folder, name)), { recursive: true });
    writeFileSync(path.join(folder, name), content);
  }

  await request.get('/').expect(200, 'phone').expect('Cache-Control', 'no-cache');
  await request.get('/desk').expect(302).expect('Location', '/desk/');
  await request.get('/desk/data/customers').expect(200, 'desk');
  await request
    .get('/desk/main.0123abcd.js')
    .expect(200)
    .expect('Cache-Control', /immutable/);
  for (const address of [
    '/..%2fsecret.txt',
    '/desk/..%2fsecret.txt',
    '/desk/gone.js',
    '/%00',
    '/%E0%A4%A',
    '/office/nothing',
  ]) {
    expect((await request.get(address).expect(404)).body.code).toBe('not_found');
  }
});

test('other sites may call the seller API, read its failures, and not call the office API', async () => {
  const { request } = await createWorld();
  const origin = { Origin: 'https://phone.example' };
  const preflight = (address: string) =>
    request.options(address).set(origin).set('Access-Control-Request-Method', 'POST');

  await preflight('/companies/acme/orders').expect(204).expect('Access-Control-Allow-Origin', '*');
  await request.get('/companies/acme/master').set(origin).expect(401).expect('Access-Control-Allow-Origin', '*');
  expect((await preflight('/office/session')).headers).not.toHaveProperty('access-control-allow-origin');
});

test('answers carry the protective headers, and are not cached', async () => {
  const { request } = await createWorld();
  expect((await request.get('/health').expect(200)).headers).toMatchObject({
    'content-security-policy': expect.stringContaining("frame-ancestors 'self'"),
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
});

test.each(['/', '/desk/'])('the page at %s runs only our scripts, and talks only to its own server', async (page) => {
  const { request } = await createWorld();
  const { headers } = await request.get(page).set('Host', 'sales.example.com');
  expect(headers['content-security-policy']!.split(';')).toEqual(
    expect.arrayContaining([
      "default-src 'none'",
      "script-src 'self' 'wasm-unsafe-eval'",
      "connect-src 'self'",
      "base-uri 'none'",
    ]),
  );
});

test.each([
  [{ Origin: 'https://sales.example.com', 'Sec-Fetch-Site': 'same-origin' }, true],
  [{ 'X-Forwarded-Proto': 'https' }, true],
  [{ Forwarded: 'for=192.0.2.1;proto=https' }, true],
  [{ Origin: 'http://192.168.1.5:4600', 'Sec-Fetch-Site': 'same-origin' }, false],
])("with no proxy set and %j, that the desk's cookie is Secure is %s", async (headers, isSecure) => {
  const world = await createWorld();
  await world.desk();
  const signIn = world.request.post('/office/session').set(headers);
  const answer = await signIn.send({ email: 'office@example.com', secret: PASSWORD }).expect(200);
  expect(String(answer.headers['set-cookie']).includes('; secure')).toBe(isSecure);
});

test.each([
  ['0', 1],
  ['1', 0],
])('with SFR_PROXIES=%s, forwarded headers are reported %i times', async (proxies, times) => {
  const { log, text } = capturedLog();
  const { request } = await createWorld({ log, environment: { SFR_PROXIES: proxies } });
  await request.get('/health');
  expect(text()).not.toContain('SFR_PROXIES');
  for (const address of ['192.0.2.1', '192.0.2.2']) await request.get('/health').set('X-Forwarded-For', address);
  expect(text().split('SFR_PROXIES')).toHaveLength(times + 1);
});

test('a body that is too large, not JSON or not the right shape gets a clear refusal', async () => {
  const world = await createWorld();
  const seller = await world.seller('S1');
  const login = () => world.request.post('/auth/login');

  await login()
    .send({ secret: 'x'.repeat(20_000) })
    .expect(413, /"code":"too_large","message":"This is larger than the limit of 16 KB"/);
  await seller.post('/locations', { pings: ['x'.repeat(2_100_000)] }).expect(413, /2 MB/);
  await (await world.desk()).post('/imports/products/file', Buffer.alloc(51 * 1024 * 1024)).expect(413, /50 MB/);
  await login().type('form').send('accessCode=A').expect(415);
  await login()
    .type('json')
    .send('{"accessCode":')
    .expect(400, /could not be read as JSON/);
  await login()
    .send({ accessCode: 5 })
    .expect(400, /accessCode/);
  await seller.post('/orders', { order: [] }).expect(400, /a list named/);
});

test('the log holds no secret', async () => {
  const { log, text } = capturedLog();
  const world = await createWorld({ log });
  const [seller, desk, key] = [await world.seller('S1'), await world.desk(), await world.apiKey()];
  await seller.get(`/master?known=${seller.token}`);
  await desk.get('/orders');
  await key.get('/orders');
  await world.request.post('/auth/login').type('json').send(`{"secret":"${PASSWORD}"`);
  await world.request.post('/auth/login').send({ accessCode: seller.accessCode, secret: seller.oneTimeCode });

  expect(text()).toContain('GET /companies/acme/master');
  const carried = [desk.headers.Cookie!, key.headers.Authorization!].map((header) => header.slice(-20));
  for (const secret of [PASSWORD, seller.token, seller.accessCode, seller.oneTimeCode, ...carried])
    expect(text()).not.toContain(secret);
});

test('a fault of ours is logged, and its cause is not told to the caller', async () => {
  const { log, text } = capturedLog();
  const world = await createWorld({ log });
  const read = jest.spyOn(world.backend.db, 'checkHealth');

  read.mockRejectedValue(new Error('a private cause'));
  expect((await world.request.get('/health').expect(500)).text).not.toContain('private');
  expect(text()).toContain('a private cause');
  read.mockRejectedValue(Object.assign(new Error('database or disk is full'), { code: 'SQLITE_FULL' }));
  await world.request.get('/health').expect(503);
  read.mockRestore();
});
