import { localNoon } from '@sfr/domain';
import { FAKE_SELLER } from '@sfr/sample/fake-api';
import type { AxiosResponse } from 'axios';

import {
  chooseCompany,
  selectHasMasterData,
  selectOrders,
  selectServerAddress,
  selectStage,
  setPassword,
  signIn,
  signOut,
  uploadWork,
} from '..';
import { createTestPhone, OFFLINE, ONLINE } from '../../test/createTestPhone';
import { failure, readyOrder, syncedPhone, TODAY } from '../../test/fakeSetUp';

const setUp = async () => {
  const world = await syncedPhone();
  const { accessCode, password } = FAKE_SELLER;
  const enter = (typed = {}) =>
    world.phone.attempt(signIn({ serverAddress: world.api.url, accessCode, secret: password, ...typed }));

  /** Changes what the server says at sign-in, and takes any new password. */
  const signInAs = (changes: object) => {
    world.phone.network = async (request, send) => {
      if (request.url === '/auth/password') return { status: 204, headers: {} } as AxiosResponse;
      const answer = await send();
      return request.url === '/auth/login' ? { ...answer, data: { ...JSON.parse(answer.data), ...changes } } : answer;
    };
  };
  return { ...world, enter, signInAs };
};

test('a fresh install signs in, picks a company and has no master data', async () => {
  const { api } = await setUp();
  const phone = await createTestPhone({ serverAddress: api.url });
  expect(selectStage(phone.state)).toBe('signedOut');

  await phone.run(
    signIn({ serverAddress: ` ${api.url}/ `, accessCode: FAKE_SELLER.accessCode, secret: FAKE_SELLER.password }),
  );
  expect(selectStage(phone.state)).toBe('choosingCompany');
  expect(await phone.attempt(chooseCompany('another'))).toEqual(failure('forbidden'));
  await phone.run(chooseCompany('andina'));
  await phone.restart();

  expect(selectStage(phone.state)).toBe('ready');
  expect(selectServerAddress(phone.state)).toBe(api.url);
  expect(selectHasMasterData(phone.state)).toBe(false);
});

test("the server's refusal stands, even where the phone knows the password", async () => {
  const { enter } = await setUp();

  expect(await enter({ accessCode: 'NOPE' })).toEqual(failure('unknown_access_code', 'Access code not recognised'));
  expect(await enter({ secret: 'wrong' })).toEqual(failure('wrong_credentials'));
  expect(await enter({ serverAddress: 'not an address' })).toEqual(failure('bad_server_address'));
});

test('a release build that cannot reach an http:// address says that it needs https://', async () => {
  const phone = await createTestPhone({ serverAddress: '', needsHttps: true });
  phone.network = OFFLINE;
  const enter = (serverAddress: string) => phone.attempt(signIn({ serverAddress, accessCode: 'A', secret: 'b' }));

  expect(await enter('http://sales.example.com')).toEqual(failure('needs_https'));
  expect(await enter('sales.example.com')).toEqual(failure('needs_connection'));
});

test('signing out keeps the work, which the seller finds again offline', async () => {
  const { phone, customerId, enter } = await setUp();
  await readyOrder(phone, customerId);
  phone.network = OFFLINE;
  await phone.run(signOut());
  await phone.restart();
  expect(selectStage(phone.state)).toBe('signedOut');
  expect(selectOrders(phone.state)).toEqual([]);

  expect(await enter({ accessCode: 'OTHER' })).toEqual(failure('needs_connection'));
  expect(await enter({ accessCode: 'fake 2345 6789' })).toEqual({ ok: true, value: { offline: true } });
  await phone.run(chooseCompany('andina'));
  expect(selectOrders(phone.state)).toHaveLength(1);

  phone.network = ONLINE;
  expect(await phone.attempt(uploadWork())).toEqual(failure('session_expired'));
});

test('wrong offline tries bring a growing wait that a restart does not end', async () => {
  const { phone, enter } = await setUp();
  await phone.run(signOut());
  phone.network = OFFLINE;
  const after = (seconds: number) => (phone.now = () => new Date(localNoon(TODAY).getTime() + seconds * 1_000));

  for (let tries = 0; tries < 3; tries += 1)
    expect(await enter({ secret: 'wrong' })).toEqual(failure('wrong_credentials'));
  await phone.restart();
  expect(await enter()).toEqual(failure('reentry_wait_seconds', expect.stringContaining('15 seconds')));
  after(15);
  await enter({ secret: 'wrong' });
  expect(await enter()).toEqual(failure('reentry_wait_seconds', expect.stringContaining('30 seconds')));
  after(45);
  expect(await enter()).toMatchObject({ ok: true });
});

test('a one-time code leads to a password, and only the password works offline', async () => {
  const { phone, enter, signInAs } = await setUp();
  await phone.run(signOut());
  signInAs({ mustSetPassword: true });
  await enter();
  await phone.restart();
  expect(selectStage(phone.state)).toBe('choosingPassword');

  expect(await phone.attempt(setPassword({ password: 'short' }))).toEqual(failure('weak_password'));
  await phone.run(setPassword({ password: 'my own password' }));
  expect(selectStage(phone.state)).toBe('choosingCompany');

  phone.network = OFFLINE;
  await phone.run(signOut());
  expect(await enter()).toEqual(failure('wrong_credentials'));
  expect(await enter({ secret: 'my own password' })).toMatchObject({ ok: true });
});

test("a second seller on the phone neither sees nor uploads the first one's work", async () => {
  const { phone, server, customerId, enter, signInAs } = await setUp();
  await readyOrder(phone, customerId);
  signInAs({ sellerCode: 'S02' });
  await enter();
  await phone.run(chooseCompany('andina'));
  await phone.run(uploadWork());

  expect(selectOrders(phone.state)).toEqual([]);
  expect(server.orders.size).toBe(0);
});

test('no secret is in the plain storage, and no password anywhere', async () => {
  const { phone } = await setUp();
  const { token } = JSON.parse(phone.device.secrets.get('sfr.session')!);
  const plain = JSON.stringify([...phone.device.values]);

  for (const secret of [token, FAKE_SELLER.accessCode, FAKE_SELLER.password]) expect(plain).not.toContain(secret);
  expect(JSON.stringify([...phone.device.secrets])).not.toContain(FAKE_SELLER.password);
});

test('a keychain that cannot be decrypted means signing in online, with the data kept', async () => {
  const { phone, customerId, enter } = await setUp();
  await readyOrder(phone, customerId);
  phone.device.secrets.clear();
  await phone.restart();
  phone.network = OFFLINE;
  expect(await enter()).toEqual(failure('needs_connection'));

  phone.network = ONLINE;
  await phone.signInTo('andina', FAKE_SELLER);
  expect(selectOrders(phone.state)).toHaveLength(1);
});

test('a reinstall clears the secrets that iOS kept', async () => {
  const { phone } = await setUp();
  phone.device.values.clear();
  await phone.restart();

  expect(phone.device.secrets.size).toBe(0);
});
