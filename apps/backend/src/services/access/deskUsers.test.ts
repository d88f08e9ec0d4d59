import { createWorld, PASSWORD, type World } from '../../../test/createWorld';

const deskLogin = (world: World, email: string, secret: string) =>
  world.request.post('/office/session').send({ email, secret });

const sellerLogin = (world: World, { accessCode, oneTimeCode }: { accessCode: string; oneTimeCode: string }) =>
  world.request.post('/auth/login').send({ accessCode, secret: oneTimeCode });

const withKey = (world: World, key: string, path = '') =>
  world.request.get(`/office/companies/acme${path}`).auth(key, { type: 'bearer' });

const setUp = async () => {
  const world = await createWorld();
  const [leaver, stayer] = [await world.desk('leaver@example.com'), await world.desk('stayer@example.com')];
  const [leaverId, stayerId] = (await stayer.get('/users')).body.map(({ id }: { id: string }) => id);
  const addSeller = async (by: typeof leaver, code: string) => (await by.post('/sellers', { code, name: code })).body;
  return { world, leaver, stayer, leaverId, stayerId, addSeller };
};

describe('a user who leaves', () => {
  test("takes the codes that they issued with them, and leaves a colleague's", async () => {
    const { world, leaver, stayer, leaverId, stayerId, addSeller } = await setUp();
    const [theirs, colleagues] = [await addSeller(leaver, 'S1'), await addSeller(stayer, 'S2')];
    await addSeller(stayer, 'S3');
    const reissued = (await leaver.post('/sellers/S3/one-time-code')).body;
    const forStayer = (await leaver.post(`/users/${stayerId}/one-time-code`)).body;
    const forNew = (await leaver.post('/users', { email: 'new@example.com' })).body;

    await stayer.delete(`/users/${leaverId}`).expect(204);
    for (const codes of [theirs, reissued]) await sellerLogin(world, codes).expect(401);
    for (const { email, oneTimeCode } of [forStayer, forNew]) await deskLogin(world, email, oneTimeCode).expect(401);
    await sellerLogin(world, colleagues).expect(200);
    await stayer.get('/users').expect(200);
  });

  test('ends a sign-in that rests on their code, and not one whose password has been chosen', async () => {
    const { world, leaver, stayer, leaverId, addSeller } = await setUp();
    const signIn = async (code: string) => ({
      Authorization: `Bearer ${(await sellerLogin(world, await addSeller(leaver, code))).body.token}`,
    });
    const [onCode, settled] = [await signIn('S1'), await signIn('S2')];
    await world.request.post('/auth/password').set(settled).send({ password: PASSWORD }).expect(204);

    await stayer.delete(`/users/${leaverId}`).expect(204);
    await world.request.get('/companies/acme/history').set(onCode).expect(401);
    await world.request.get('/companies/acme/history').set(settled).expect(200);
  });

  test('has their keys revoked and named', async () => {
    const { world, leaver, stayer } = await setUp();
    const theirs = (await leaver.post('/api-keys', { name: 'Portal' })).body;
    const colleagues = (await stayer.post('/api-keys', { name: 'Billing' })).body;

    const { stdout } = await world.sfr('user', 'remove', 'leaver@example.com', '--company', 'acme');
    expect(stdout).toContain(`Revoked: ${theirs.prefix}  Portal`);
    await withKey(world, theirs.key).expect(401);
    await withKey(world, colleagues.key).expect(200);
  });

  test('can leave their keys working, which are then marked', async () => {
    const { world, leaver, stayer, leaverId } = await setUp();
    const { key } = (await leaver.post('/api-keys', { name: 'Portal' })).body;
    expect((await stayer.get('/api-keys')).body).toMatchObject([{ makerHasLeft: false }]);

    await stayer.delete(`/users/${leaverId}?keepKeys=true`).expect(204);
    await withKey(world, key).expect(200);
    expect((await stayer.get('/api-keys')).body).toMatchObject([{ makerHasLeft: true }]);
  });
});

describe('a role', () => {
  test('takes effect on an open sign-in, and a lower one cancels the codes that were issued', async () => {
    const { world, leaver, stayer, leaverId, stayerId } = await setUp();
    const { email, oneTimeCode } = (await leaver.post(`/users/${stayerId}/one-time-code`)).body;
    await stayer.patch(`/users/${leaverId}`, { role: 'office' }).expect(204);

    await leaver.get('/users').expect(403);
    await leaver.get('/orders').expect(200);
    await deskLogin(world, email, oneTimeCode).expect(401);
  });

  test('is never taken from the last administrator', async () => {
    const { world, stayer, stayerId } = await setUp();
    await world.sfr('user', 'role', 'leaver@example.com', 'supervisor', '--company', 'acme');
    await stayer.patch(`/users/${stayerId}`, { role: 'office' }).expect(409);
    await stayer.delete(`/users/${stayerId}`).expect(409);
  });

  test('is not changed by adding the user again', async () => {
    const { world, stayer } = await setUp();
    await stayer.post('/users', { email: 'clerk@example.com' }).expect(200);
    await stayer.post('/users', { email: 'clerk@example.com', role: 'administrator' }).expect(409);
    expect(await world.sfr('user', 'add', 'clerk@example.com', '--company', 'acme')).toMatchObject({ exitCode: 0 });
    expect((await stayer.get('/users')).body[0]).toMatchObject({ email: 'clerk@example.com', role: 'office' });
  });

  test('in one company gives no code for an account that is worth more in another', async () => {
    const world = await createWorld();
    const other = await world.addCompany('other');
    await world.seller('S1', [world.company, other]);
    await world.desk('boss@example.com', [world.company, other]);
    await world.desk('clerk@example.com', [other], 'supervisor');
    const clerk = await world.desk('clerk@example.com', [world.company], 'administrator');
    const [boss] = (await clerk.get('/users').expect(200)).body;

    await clerk.post(`/users/${boss.id}/one-time-code`).expect(403);
    await clerk.post('/sellers/S1/one-time-code').expect(403);
  });
});

test('an address that was claimed in advance is lost when it gains another company', async () => {
  const world = await createWorld();
  const claimant = await world.desk('acct@example.com', [await world.addCompany('other')]);
  const { json } = await world.sfr('user', 'add', 'acct@example.com', '--company', 'acme', '--json');

  await world.request.get('/office/companies/acme/orders').set(claimant.headers).expect(401);
  await deskLogin(world, 'acct@example.com', PASSWORD).expect(401);
  expect((await deskLogin(world, 'acct@example.com', json.oneTimeCode)).body.companies).toHaveLength(2);
});

test('a key has the scopes that were named, and otherwise all but manage', async () => {
  const world = await createWorld();
  const sfrKey = (...args: string[]) => world.sfr('key', ...args, '--company', 'acme', '--json');
  const billing = (await sfrKey('add', 'Billing', '--scope', 'manage', '--scope', 'billing')).json;

  expect(billing.scopes).toEqual(['billing', 'manage']);
  expect((await sfrKey('add', 'Portal')).json.scopes).toEqual(['read', 'import', 'billing']);
  expect(await sfrKey('add', 'Typo', '--scope', 'write')).toMatchObject({ exitCode: 1 });
  expect((await withKey(world, billing.key, '/positions').expect(403)).body.message).toMatch(/needs one of: read/);

  await sfrKey('revoke', billing.prefix);
  expect((await sfrKey('list')).json).toMatchObject([{ name: 'Portal' }]);
});
