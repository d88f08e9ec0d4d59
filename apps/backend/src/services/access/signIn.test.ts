import { loginAnswerSchema } from '@sfr/contract';

import { createWorld, PASSWORD, type World } from '../../../test/createWorld';
import { dumpTables } from '../../../test/dumpTables';
import { addSeller, changeSeller, endSellerSignIns, issueSellerCode, linkSeller } from '../sellers';

import { addDeskUser, issueDeskUserCode, listDeskUsers, removeDeskUser } from './deskUsers';

const login = (world: World, accessCode: string, secret: string, address = '192.0.2.1') =>
  world.request.post('/auth/login').set('X-Forwarded-For', address).send({ accessCode, secret });

const deskLogin = (world: World, email: string, secret: string) =>
  world.request.post('/office/session').send({ email, secret });

const changePassword = (world: World, token: string, body: object) =>
  world.request.post('/auth/password').auth(token, { type: 'bearer' }).send(body);

const statusesOf = async (requests: PromiseLike<{ status: number }>[]) =>
  (await Promise.all(requests)).map(({ status }) => status).sort();

const times = <Item>(count: number, make: (index: number) => Item) =>
  Array.from({ length: count }, (_, index) => make(index));

const withNewSeller = async () => {
  const world = await createWorld();
  return { world, ...(await addSeller(world.backend, [world.company], { code: 'S1', name: 'North seller' })) };
};

describe("a seller's sign-in", () => {
  test('starts with a one-time code that works once, and goes on with the chosen password', async () => {
    const { world, accessCode, oneTimeCode } = await withNewSeller();
    const first = loginAnswerSchema.parse((await login(world, accessCode, oneTimeCode).expect(200)).body);
    expect(first).toMatchObject({ sellerCode: 'S1', mustSetPassword: true, expiresAt: '2027-02-05T15:00:00.000Z' });
    expect((await login(world, accessCode, oneTimeCode).expect(401)).body.code).toBe('wrong_credentials');

    await changePassword(world, first.token, { password: 'short' }).expect(400);
    await changePassword(world, first.token, { password: 'é'.repeat(37) }).expect(400);
    await changePassword(world, first.token, { password: PASSWORD }).expect(204);
    expect((await login(world, accessCode, PASSWORD).expect(200)).body.mustSetPassword).toBe(false);
  });

  test('lets only one of two uses of a code at once through', async () => {
    const { world, accessCode, oneTimeCode } = await withNewSeller();
    expect(await statusesOf(times(2, () => login(world, accessCode, oneTimeCode)))).toEqual([200, 401]);
  });

  test('reads codes in any case, with or without dashes and spaces', async () => {
    const { world, accessCode, oneTimeCode } = await withNewSeller();
    expect(accessCode).toMatch(/^[0-9A-Z]{5}-[0-9A-Z]{5}$/);
    await login(
      world,
      ` ${accessCode.toLowerCase().replace('-', ' ')} `,
      oneTimeCode.toLowerCase().replace('-', ''),
    ).expect(200);
  });

  test('refuses a code after seven days, or once another has been issued', async () => {
    const { world, accessCode, oneTimeCode } = await withNewSeller();
    const reissued = await issueSellerCode(world.backend, world.company, 'S1', 'provider');
    expect(reissued.accessCode).toBe(accessCode);
    await login(world, accessCode, oneTimeCode).expect(401);
    world.clock.set('2027-01-13T15:00:00.000Z');
    await login(world, accessCode, reissued.oneTimeCode).expect(401);
  });

  test('needs the current password for a change, which ends the other sign-ins', async () => {
    const world = await createWorld();
    const phone = await world.seller('S1');
    const lostPhone = await world.signIn(phone.accessCode);

    await changePassword(world, phone.token, { password: 'another one' }).expect(403);
    await changePassword(world, phone.token, { password: 'another one', current: PASSWORD }).expect(204);
    await phone.get('/history').expect(200);
    await lostPhone.get('/history').expect(401);
    await login(world, phone.accessCode, PASSWORD).expect(401);
  });

  test('does not take a password that only begins with the right 72 bytes', async () => {
    const world = await createWorld();
    const { token, accessCode } = await world.seller('S1');
    await changePassword(world, token, { password: 'x'.repeat(72), current: PASSWORD }).expect(204);
    await login(world, accessCode, 'x'.repeat(73)).expect(401);
  });

  test('ends at sign-out, and when the office ends it', async () => {
    const world = await createWorld();
    const phone = await world.seller('S1');
    const tablet = await world.signIn(phone.accessCode);
    await world.request.post('/auth/logout').set(phone.headers).expect(204);
    await phone.get('/history').expect(401);
    await tablet.get('/history').expect(200);

    await endSellerSignIns(world.backend, world.company, 'S1', 'provider');
    expect((await tablet.get('/history').expect(401)).body.code).toBe('session_expired');
  });

  test('lists only the companies where the seller is not disabled', async () => {
    const world = await createWorld();
    const other = await world.addCompany('other');
    const { accessCode } = await world.seller('S1', [world.company, other]);

    await changeSeller(world.backend, world.company, 'S1', { disabled: true });
    expect((await login(world, accessCode, PASSWORD)).body.companies).toMatchObject([{ id: 'other' }]);
    await changeSeller(world.backend, other, 'S1', { disabled: true });
    expect((await login(world, accessCode, PASSWORD).expect(403)).body.code).toBe('seller_disabled');
  });

  test('stores no password, one-time code, token or key', async () => {
    const world = await createWorld();
    const { token, oneTimeCode } = await world.seller('S1');
    const key = (await world.apiKey()).headers.Authorization!.replace('Bearer ', '');
    const stored = JSON.stringify(await dumpTables(world.backend.db));
    for (const secret of [PASSWORD, token, key, oneTimeCode, oneTimeCode.replace('-', '')])
      expect(stored).not.toContain(secret);
  });
});

describe('the limit on attempts', () => {
  const behindProxy = () => createWorld({ environment: { SFR_PROXIES: '1' } });

  test('stops guesses at ten, also when they come at once, and lifts after a quarter of an hour', async () => {
    const world = await createWorld();
    const { accessCode } = await world.seller('S1');
    // Without a proxy, a forwarded address is only the caller's word.
    const guesses = times(14, (index) => login(world, accessCode, 'a guess', `192.0.2.${index}`));
    expect(await statusesOf(guesses)).toEqual([...times(10, () => 401), ...times(4, () => 429)]);

    const refused = await login(world, accessCode, PASSWORD).expect(429).expect('Retry-After', '900');
    expect(refused.body).toMatchObject({
      code: 'too_many_attempts',
      message: 'Too many attempts. Try again in 15 minutes.',
    });
    world.clock.set('2027-01-06T15:15:00.000Z');
    await login(world, accessCode, PASSWORD).expect(200);
  });

  test('lets one person lock out neither the office nor the owner elsewhere', async () => {
    const world = await behindProxy();
    const [target, colleague] = [await world.seller('S1'), await world.seller('S2')];
    await Promise.all(times(60, () => login(world, target.accessCode, 'a guess')));
    expect(await statusesOf(times(21, (index) => login(world, `UNKNOWN${index}`, 'a guess')))).toEqual([
      ...times(20, () => 401),
      429,
    ]);

    await login(world, colleague.accessCode, PASSWORD).expect(200);
    await login(world, target.accessCode, PASSWORD, '198.51.100.7').expect(200);
  });

  test('also stops guesses from many addresses, but not the owner where they have signed in before', async () => {
    const world = await behindProxy();
    const { accessCode } = await world.seller('S1');
    const office = '198.51.100.7';
    await login(world, accessCode, PASSWORD, office).expect(200);
    const statuses = await statusesOf(times(52, (index) => login(world, accessCode, 'a guess', `192.0.2.${index}`)));
    expect(statuses.filter((status) => status === 429)).toHaveLength(2);

    await login(world, accessCode, PASSWORD, '198.51.100.8').expect(429);
    await login(world, accessCode, PASSWORD, office).expect(200);
  });

  test('does not count right sign-ins', async () => {
    const world = await createWorld();
    const { accessCode } = await world.seller('S1');
    for (let count = 0; count < 12; count += 1) await login(world, accessCode, PASSWORD).expect(200);
  });
});

describe("a desk user's sign-in", () => {
  test('is a cookie that scripts and other sites cannot use, and that sign-out revokes', async () => {
    const world = await createWorld({ environment: { SFR_PROXIES: '1' } });
    const { oneTimeCode } = await addDeskUser(world.backend, [world.company], 'Office@Example.com', 'provider');
    await deskLogin(world, 'office@example.com', oneTimeCode).set('Sec-Fetch-Site', 'cross-site').expect(403);
    const signedIn = await deskLogin(world, 'OFFICE@example.com', oneTimeCode).set('X-Forwarded-Proto', 'https');
    const [cookie = '', ...attributes] = String(signedIn.headers['set-cookie']).split('; ');

    expect(signedIn.body).toMatchObject({
      email: 'office@example.com',
      mustSetPassword: true,
      companies: [{ id: 'acme' }],
    });
    expect(attributes).toEqual(expect.arrayContaining(['httponly', 'samesite=strict', 'secure']));
    await world.request.put('/office/session/password').set('Cookie', cookie).send({ password: PASSWORD }).expect(204);
    const current = () => world.request.get('/office/session').set('Cookie', cookie);
    expect((await current()).body.session.mustSetPassword).toBe(false);
    await world.request.delete('/office/session').set('Cookie', cookie).expect(204);
    expect((await current()).body).toEqual({ session: null });
  });

  test('does not tell an unknown email from a wrong password', async () => {
    const world = await createWorld();
    await world.desk('office@example.com');
    const wrong = await deskLogin(world, 'office@example.com', 'a guess').expect(401);
    await deskLogin(world, 'nobody@example.com', 'a guess').expect(401, wrong.body);
  });

  test('ends with their removal, and the last user of a company stays', async () => {
    const world = await createWorld();
    const leaver = await world.desk('leaver@example.com');
    await world.desk('stayer@example.com');
    const [first, second] = await world.backend.db.read((sql) => listDeskUsers(sql, 'acme'));

    await removeDeskUser(world.backend, world.company, first!.id);
    await leaver.get('').expect(401);
    await expect(removeDeskUser(world.backend, world.company, second!.id)).rejects.toMatchObject({ code: 'last_user' });
    await addDeskUser(world.backend, [world.company], 'leaver@example.com', 'provider');
    await deskLogin(world, 'leaver@example.com', PASSWORD).expect(401);
  });
});

test("only a user of all of an account's companies can get a code for it, or link it", async () => {
  const world = await createWorld();
  const { backend, company: acme } = world;
  const [other, third] = [await world.addCompany('other'), await world.addCompany('third')];
  await world.seller('BOTH', [acme, other]);
  await world.seller('OWN');
  await world.desk('a-one@example.com');
  await world.desk('b-all@example.com', [acme, other, third]);
  await world.desk('stranger@example.com', [other]);
  const [ofAcme, ofAll] = (await backend.db.read((sql) => listDeskUsers(sql, 'acme'))).map(({ id }) => ({
    userId: id,
  }));

  const attempts = [
    (authority = ofAcme!) => issueSellerCode(backend, acme, 'BOTH', authority),
    (authority = ofAcme!) => endSellerSignIns(backend, acme, 'BOTH', authority),
    (authority = ofAcme!) => linkSeller(backend, acme, 'OWN', third, authority),
    (authority = ofAcme!) => issueDeskUserCode(backend, acme, ofAll!.userId, authority),
    (authority = ofAcme!) => addDeskUser(backend, [acme], 'stranger@example.com', authority),
  ];
  await issueSellerCode(backend, acme, 'OWN', ofAcme!);
  for (const attempt of attempts) {
    await expect(attempt()).rejects.toMatchObject({ status: 403 });
    await attempt(ofAll);
  }
});
