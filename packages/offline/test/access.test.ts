import path from 'node:path';

import { localNoon } from '@sfr/domain';
import { FAKE_SELLER } from '@sfr/sample/fake-api';

import { changeSeller, linkSeller, listPhones } from '../../../apps/backend/src/services/sellers';
import { createWorld } from '../../../apps/backend/test/createWorld';
import { PASSWORD, START } from '../../../apps/backend/test/openWorld';
import {
  chooseCompany,
  confirmOrder,
  noteError,
  selectCompanies,
  selectOrder,
  selectOrders,
  selectPendingCounts,
  selectStage,
  selectSyncResults,
  selectUnsentEverywhere,
  selectWorkElsewhere,
  setLine,
  signIn,
  signOut,
  syncAll,
  tryLockedCompany,
  uploadWork,
} from '../src';

import { createTestPhone, KILLED, OFFLINE, ONLINE } from './createTestPhone';
import { draftOrder, failure, readyOrder, smallCompany, syncedPhone, TODAY } from './fakeSetUp';

const GOODS = { customers: [{ code: 'C1', name: 'Corner Shop' }], products: [{ code: 'P0001', stock: 10 }] };

const setUp = async () => {
  const world = await createWorld();
  await world.seed(GOODS);
  const { accessCode } = await world.seller('S1');
  const phone = await createTestPhone({ serverAddress: world.url, now: () => new Date(START) });
  await phone.signInTo('acme', { accessCode, password: PASSWORD });
  await phone.run(syncAll());

  return {
    world,
    phone,
    enter: (serverAddress = world.url) => phone.attempt(signIn({ serverAddress, accessCode, secret: PASSWORD })),
    setDisabled: (disabled: boolean, id = 'acme') => changeSeller(world.backend, { id }, 'S1', { disabled }),
    storedOrders: () => world.backend.db.read((sql) => sql.selectFrom('orders').selectAll().execute()),
    downloadKeys: (id = 'acme') =>
      [...phone.device.values.keys()].filter((key) => new RegExp(`/${id}/(cached|pointer)`).test(key)),
  };
};

/** The phone is in Acme, and one order waits in the second company. */
const withSecondCompany = async () => {
  const all = await setUp();
  const { world, phone } = all;
  await world.seed(GOODS, await world.addCompany('second'));
  await linkSeller(world.backend, world.company, 'S1', { id: 'second' }, 'provider');
  await phone.run(syncAll());
  await phone.run(chooseCompany('second'));
  await phone.run(syncAll());
  const orderId = await readyOrder(phone, 'C1');
  await phone.run(chooseCompany('acme'));
  return { ...all, orderId };
};

describe('a disabled seller', () => {
  test('is locked out once told, and the unsent order goes up when they are enabled again', async () => {
    const { phone, enter, setDisabled, storedOrders, downloadKeys } = await setUp();
    const orderId = await readyOrder(phone, 'C1');
    await setDisabled(true);

    expect(await phone.attempt(syncAll())).toEqual(failure('forbidden'));
    expect(selectStage(phone.state)).toBe('locked');
    expect(downloadKeys()).toEqual([]);
    await phone.restart();
    expect(selectStage(phone.state)).toBe('locked');
    expect(selectWorkElsewhere(phone.state)).toMatchObject([{ isLocked: true, counts: { orders: 1 } }]);
    expect(await phone.attempt(confirmOrder(orderId))).toEqual(failure('no_company'));
    expect(await phone.attempt(chooseCompany('acme'))).toEqual(failure('forbidden'));
    expect(await phone.attempt(tryLockedCompany('acme'))).toEqual(failure('forbidden'));
    phone.network = OFFLINE;
    expect(await enter()).toEqual(failure('seller_disabled'));

    phone.network = ONLINE;
    await setDisabled(false);
    await phone.run(tryLockedCompany('acme'));
    await phone.run(syncAll());
    expect(await storedOrders()).toMatchObject([{ id: orderId }]);
    expect(selectWorkElsewhere(phone.state)).toEqual([]);
  });

  test('who is told at sign-in cannot sign in offline, and finds their work when enabled', async () => {
    const { phone, enter, setDisabled, downloadKeys } = await setUp();
    await readyOrder(phone, 'C1');
    await phone.run(signOut());
    await setDisabled(true);

    expect(await enter()).toEqual(failure('seller_disabled'));
    expect(downloadKeys()).toEqual([]);
    expect(selectWorkElsewhere(phone.state)).toMatchObject([{ isLocked: true, counts: { orders: 1 } }]);
    phone.network = OFFLINE;
    expect(await enter()).toEqual(failure('seller_disabled'));

    phone.network = ONLINE;
    await setDisabled(false);
    await enter();
    await phone.run(chooseCompany('acme'));
    expect(selectOrders(phone.state)).toMatchObject([{ status: 'ready' }]);
  });

  test('whose phone is killed while it erases has the rest erased at the next start', async () => {
    const { phone, setDisabled, downloadKeys } = await setUp();
    await setDisabled(true);
    phone.device.killAt = { write: phone.device.writes + 2, lands: false };
    expect(await phone.attempt(uploadWork())).toBe(KILLED);
    expect(downloadKeys()).not.toEqual([]);

    await phone.restart();
    expect(selectStage(phone.state)).toBe('locked');
    expect(downloadKeys()).toEqual([]);
  });

  test('in one company goes on in the other, where the locked work is still counted', async () => {
    const { phone, setDisabled, storedOrders, downloadKeys } = await withSecondCompany();
    await setDisabled(true, 'second');
    await phone.run(syncAll());

    expect(selectStage(phone.state)).toBe('ready');
    expect(downloadKeys('second')).toEqual([]);
    expect(downloadKeys()).not.toEqual([]);
    expect(selectUnsentEverywhere(phone.state).orders).toBe(1);

    await setDisabled(false, 'second');
    await phone.run(syncAll());
    expect(await storedOrders()).toMatchObject([{ companyId: 'second' }]);
  });
});

describe('unsent work', () => {
  test('in a newly linked company is counted in the first, and goes up with its "Sync all"', async () => {
    const { phone, orderId, storedOrders } = await withSecondCompany();
    expect(selectCompanies(phone.state).map(({ id }) => id)).toEqual(['acme', 'second']);
    await phone.restart();
    expect(selectPendingCounts(phone.state).orders).toBe(0);
    expect(selectUnsentEverywhere(phone.state).orders).toBe(1);

    await phone.run(syncAll());
    expect(await storedOrders()).toMatchObject([{ id: orderId, companyId: 'second' }]);
    expect(selectUnsentEverywhere(phone.state).orders).toBe(0);
    expect(selectOrders(phone.state)).toEqual([]);
    await phone.run(chooseCompany('second'));
    expect(selectOrder(phone.state, orderId).status).toBe('sent');
  });

  test('is not harmed by opening its company while it is going up', async () => {
    const { phone, orderId, storedOrders } = await withSecondCompany();
    phone.network = async (request, send) => {
      const answer = await send();
      if (request.url.endsWith('/second/orders')) await phone.run(chooseCompany('second'));
      return answer;
    };
    expect(await phone.attempt(syncAll())).toEqual(failure('sync_stopped'));
    expect(selectOrder(phone.state, orderId)).toMatchObject({ status: 'ready', wasUploaded: true });

    phone.network = ONLINE;
    await phone.run(uploadWork());
    expect(await storedOrders()).toHaveLength(1);
  });

  test('follows its backend to a new address, where offline sign-in works too', async () => {
    const { world, phone, enter, storedOrders } = await setUp();
    await readyOrder(phone, 'C1');
    const moved = world.url.replace('127.0.0.1', 'localhost');
    phone.network = (request, send) =>
      request.baseURL === moved ? ((request.baseURL = world.url), send()) : OFFLINE();

    await enter(moved);
    await phone.run(uploadWork());
    expect(await storedOrders()).toHaveLength(1);
    await phone.run(signOut());
    phone.network = OFFLINE;
    expect(await enter(moved)).toEqual({ ok: true, value: { offline: true } });
  });

  test('that the first release left under an old address is brought along', async () => {
    const { world, phone, storedOrders } = await setUp();
    await readyOrder(phone, 'C1');
    const { values } = phone.device;
    const [here, old] = [world.url, 'https://old.example.com'].map(encodeURIComponent);
    for (const [key, value] of [...values].filter(([stored]) => stored.includes('/owned/orders/'))) {
      values.delete(key);
      values.set(key.replace(here, old), value);
    }
    const device = JSON.parse(values.get('sfr/device'));
    const [account] = device.accounts;
    device.accounts.push({ ...account, id: account.id.replace(here, old), serverAddress: 'https://old.example.com' });
    values.set('sfr/device', JSON.stringify(device));

    await phone.restart();
    expect(selectUnsentEverywhere(phone.state).orders).toBe(1);
    await phone.run(uploadWork());
    expect(await storedOrders()).toHaveLength(1);
  });

  test('does not go to another backend that happens to have the same seller code', async () => {
    const { phone, customerId } = await syncedPhone(smallCompany());
    await readyOrder(phone, customerId);
    const other = await syncedPhone(smallCompany());
    phone.now = () => localNoon(TODAY);
    phone.network = (request, send) => {
      request.data = request.data?.replace('OTHER-CODE', FAKE_SELLER.accessCode);
      return send();
    };

    await phone.run(signIn({ serverAddress: other.api.url, accessCode: 'OTHER-CODE', secret: FAKE_SELLER.password }));
    await phone.run(chooseCompany('andina'));
    await phone.run(uploadWork());
    expect(other.server.orders.size).toBe(0);
  });
});

describe('after a restore, a sent order', () => {
  const restoredAfter = async (work) => {
    const all = await setUp();
    const { world, phone, enter } = all;
    const backup = path.join(world.folder, 'backup');
    await world.sfr('backup', backup);
    const orderId = await work(all);
    await phone.run(syncAll());
    await world.sfr('restore', backup);
    await enter();
    await phone.run(syncAll());
    return { ...all, orderId };
  };

  test('for a product that the backup lacks is taken back, and held', async () => {
    const { phone, orderId, storedOrders } = await restoredAfter(async ({ world, phone }) => {
      await world.seed({ products: [{ code: 'NEW', stock: 5 }] });
      await phone.run(syncAll());
      return readyOrder(phone, 'C1', { NEW: 1 });
    });

    expect(selectOrder(phone.state, orderId)).toMatchObject({ status: 'sent', resend: false });
    expect(await storedOrders()).toMatchObject([{ id: orderId, state: 'held' }]);
  });

  test('for a customer that the backup lacks stays sent, and goes up once the office has the customer', async () => {
    const later = { customers: [{ code: 'C2' }] };
    const { world, phone, orderId, storedOrders } = await restoredAfter(async ({ world, phone }) => {
      await world.seed(later);
      await phone.run(syncAll());
      return readyOrder(phone, 'C2');
    });
    expect(selectOrder(phone.state, orderId).status).toBe('sent');
    expect(await phone.attempt(setLine({ orderId, productId: 'P0001', qty: 2 }))).toMatchObject({ ok: false });
    expect(selectSyncResults(phone.state).flatMap(({ problems }) => problems)).toMatchObject([{ orderId }]);

    await world.seed(later);
    await phone.run(syncAll());
    expect(await storedOrders()).toMatchObject([{ id: orderId }]);
    expect(selectOrder(phone.state, orderId)).toMatchObject({ status: 'sent', rejectReason: null });
  });
});

test("the office sees a phone's unsent work and its errors, which name no customer", async () => {
  const { world, phone } = await setUp();
  await readyOrder(phone, 'C1');
  await draftOrder(phone, 'C1');
  await phone.run(noteError('Visit', new TypeError('Corner Shop owes\n    at Corner (Shop.ts:1:2)')));
  await phone.settle();
  await phone.restart();
  await phone.run(syncAll());
  await phone.run(syncAll());

  const phones = await listPhones(world.backend, world.company);
  expect(phones).toMatchObject([{ sellerCode: 'S1', errors: [{ place: 'Visit', kind: 'TypeError' }] }]);
  expect(phones[0].unsent).toEqual({ drafts: 1 });
  expect(phones[0].errors[0].frames[0]).toMatch(/access\.test\.ts:\d+:\d+$/);
  expect(JSON.stringify(phones)).not.toMatch(/Corner|Shop/);
});
