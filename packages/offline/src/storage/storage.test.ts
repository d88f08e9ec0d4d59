import { readFileSync } from 'node:fs';
import path from 'node:path';

import { productSchema } from '@sfr/contract';
import { localNoon } from '@sfr/domain';
import { inEnglish } from '@sfr/messages';
import { FAKE_SELLER } from '@sfr/sample/fake-api';

import {
  downloadMaster,
  removeLine,
  selectCacheProblem,
  selectCompany,
  selectCreditStanding,
  selectCustomerDraft,
  selectCustomerMatches,
  selectHasMasterData,
  selectInvoicesByCustomer,
  selectIsLoadingCache,
  selectOffers,
  selectOrder,
  selectOrders,
  selectPendingCounts,
  selectProductMatches,
  selectStage,
  selectStartProblem,
  selectSyncLog,
  setLine,
  signIn,
  signOut,
  start,
  uploadWork,
} from '..';
import { createDeviceStorage } from '../../test/createDeviceStorage';
import { createTestPhone, KILLED, OFFLINE } from '../../test/createTestPhone';
import { draftOrder, failure, readyOrder, smallCompany, stockOf, syncedPhone, TODAY } from '../../test/fakeSetUp';

import { jsonChunks } from './jsonChunks';
import { DEVICE_KEY } from './keys';
import { FORMAT } from './migrations';

const chunkKeys = (values: Map<string, string>) => [...values.keys()].filter((key) => key.includes('/cached/'));

describe('a download', () => {
  test('of a 3 MB catalogue and one unsent order are both there after a restart', async () => {
    const sample = smallCompany({}, { size: { products: 14_000, customers: 14, documents: 20, sellers: 1 } });
    expect(JSON.stringify(sample.products).length).toBeGreaterThan(3_000_000);
    const { phone, customerId } = await syncedPhone(sample);
    await readyOrder(phone, customerId);
    await phone.restart();

    expect(selectProductMatches(phone.state, '')).toHaveLength(14_000);
    expect(selectOrders(phone.state)).toMatchObject([{ status: 'ready' }]);
  });

  test('is cut into values under 512 KB whatever its characters and row sizes', () => {
    const rows = Array.from({ length: 3_000 }, (_, index) => '漢'.repeat(index < 1_000 ? 1 : 900));
    const chunks = [...jsonChunks(rows)].map(({ json }) => json);

    expect(Math.max(...chunks.map((json) => Buffer.byteLength(json)))).toBeLessThan(512 * 1_024);
    expect(chunks.flatMap((json) => JSON.parse(json))).toEqual(rows);
  });

  test.each([true, false])('killed at any write (which lands: %s) leaves the old one or the new one', async (lands) => {
    const { phone, server } = await syncedPhone();
    const tidyCount = chunkKeys(phone.device.values).length;
    const seen = new Set<string>();

    for (let write = 1, result: unknown = KILLED; result === KILLED; write += 1) {
      const before = stockOf(phone);
      Object.assign(server.data.products[0]!, { stock: 100 + write });
      Object.assign(server.data.prices[0]!, { price: 100 + write });
      const oldPrice = selectOffers(phone.state)('P0001', null).price;
      phone.device.killAt = { write: phone.device.writes + write, lands };
      result = await phone.attempt(downloadMaster());
      phone.device.killAt = null;
      await phone.restart();

      const { stock, price } = selectOffers(phone.state)('P0001', null);
      expect([
        [before, oldPrice],
        [100 + write, 100 + write],
      ]).toContainEqual([stock, price]);
      expect(chunkKeys(phone.device.values)).toHaveLength(tidyCount);
      seen.add(stock === before ? 'old' : 'new');
    }
    expect([...seen]).toEqual(['old', 'new']);
  });

  test('that does not fit leaves the old one, and takes no room', async () => {
    const { phone, server } = await syncedPhone();
    const keys = chunkKeys(phone.device.values);
    server.data.products[0]!.stock = 99;
    phone.device.capacity = phone.device.usedLength() + 7_000;

    expect(await phone.attempt(downloadMaster())).toEqual(failure('not_saved'));
    expect(stockOf(phone)).toBe(10);
    expect(chunkKeys(phone.device.values)).toEqual(keys);
  });

  test.each([/cached.*products/, /cached.*customers/, /pointer/])(
    'with %s unreadable says so, and work still uploads',
    async (keys) => {
      const { phone, server, customerId } = await syncedPhone();
      await readyOrder(phone, customerId);
      phone.device.unreadable = keys;
      await phone.restart();
      expect(selectCacheProblem(phone.state)?.code).toBe('unreadable_cache');
      expect(selectHasMasterData(phone.state)).toBe(false);

      await phone.run(uploadWork());
      phone.device.unreadable = null;
      await phone.run(downloadMaster());
      expect(server.orders.size).toBe(1);
      expect(selectCacheProblem(phone.state)).toBeNull();
      expect(stockOf(phone)).toBe(9);
    },
  );

  test('gives Route its customers and their debts before the catalogue is read', async () => {
    const { phone } = await syncedPhone();
    const debts = selectInvoicesByCustomer(phone.state);
    const states = [];
    phone.store.subscribe(() => states.push(phone.state));
    await phone.run(start());
    const shown = states.find((state) => selectStage(state) === 'ready');

    expect(selectIsLoadingCache(shown)).toBe(true);
    expect(selectProductMatches(shown, '')).toEqual([]);
    expect(selectCustomerMatches(shown, '')).toHaveLength(14);
    expect(selectInvoicesByCustomer(shown)).toEqual(debts);
  });
});

describe('an owned record', () => {
  test('survives a kill while it shrinks below 1,024 characters', async () => {
    const { phone, customerId } = await syncedPhone();
    const orderId = await draftOrder(phone, customerId, { P0001: 1, P0002: 1, P0003: 1, P0004: 1 });
    const lengthOf = () => JSON.stringify(selectOrder(phone.state, orderId)).length;
    expect(lengthOf()).toBeGreaterThan(1_024);

    for (const productId of ['P0004', 'P0003', 'P0002']) {
      phone.device.killAt = { write: phone.device.writes + 1, lands: false };
      await phone.attempt(removeLine({ orderId, productId }));
      await phone.restart();
      await phone.run(removeLine({ orderId, productId }));
    }
    expect(lengthOf()).toBeLessThan(1_024);
  });

  test('that cannot be written is an error, and the screen still shows what is stored', async () => {
    const { phone, customerId } = await syncedPhone();
    const orderId = await draftOrder(phone, customerId);
    phone.device.capacity = 0;

    expect(await phone.attempt(setLine({ orderId, productId: 'P0001', qty: 5 }))).toEqual(failure('not_saved'));
    expect(selectOrder(phone.state, orderId)?.lines).toMatchObject([{ qty: 1 }]);
    phone.device.capacity = Infinity;
    expect((await phone.run(setLine({ orderId, productId: 'P0001', qty: 5 }))).subtotal).toBe(25);
  });

  test('that cannot be read stops the start, and nothing is written over it', async () => {
    const { phone, customerId } = await syncedPhone();
    await readyOrder(phone, customerId);
    const { writes } = phone.device;
    phone.device.unreadable = /owned\/orders/;

    expect(await phone.restart()).toEqual(failure('unreadable_storage'));
    expect(selectStage(phone.state)).toBe('failed');
    expect(await phone.attempt(downloadMaster())).toEqual(failure('no_company'));
    expect(phone.device.writes).toBe(writes);

    phone.device.unreadable = null;
    await phone.run(start());
    expect(selectOrders(phone.state)).toHaveLength(1);
  });

  test('gets its ids without a crypto global', async () => {
    const { phone, customerId } = await syncedPhone();
    const crypto = Object.getOwnPropertyDescriptor(globalThis, 'crypto')!;
    Object.defineProperty(globalThis, 'crypto', { value: undefined, configurable: true });
    const orderId = await draftOrder(phone, customerId).finally(() =>
      Object.defineProperty(globalThis, 'crypto', crypto),
    );

    expect(orderId).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/);
    expect(selectOrder(phone.state, orderId)?.lines[0]?.id).toMatch(/^[\w-]{16}$/);
  });
});

describe('the stored format', () => {
  /** Each fixture was written by its release. Never regenerate one: every later release has to open it. */
  const storedIn = (format: number) => {
    const fixture = JSON.parse(readFileSync(path.join(__dirname, `fixtures/format-${format}.json`), 'utf8'));
    const entries = (stored: object) =>
      Object.entries(stored).map(([key, value]): [string, string] => [key, JSON.stringify(value)]);
    const device = createDeviceStorage(entries(fixture.storage));
    for (const [key, value] of entries(fixture.secrets)) device.secrets.set(key, value);
    return device;
  };
  const firstFormat = () => storedIn(1);
  const open = (device: ReturnType<typeof firstFormat>) =>
    createTestPhone({ serverAddress: '', device, now: () => localNoon(TODAY) });

  test('version 1 opens with all of its work', async () => {
    const phone = await open(firstFormat());
    phone.network = OFFLINE;
    await phone.settle();

    expect(selectOrders(phone.state).map(({ number, status, total }) => [number, status, total])).toEqual([
      ['S01-5', 'draft', 5.95],
      ['S01-4', 'ready', 17.85],
      ['S01-2', 'rejected', 5.95],
      ['S01-1', 'sent', 11.9],
    ]);
    expect(selectPendingCounts(phone.state)).toMatchObject({ withdrawals: 1, customers: 1, visits: 2, pings: 1 });
    expect(stockOf(phone)).toBe(5);
  });

  test('version 1 shows its sentences, and has the fields that came later', async () => {
    const phone = await open(firstFormat());
    await phone.settle();

    const rejected = selectOrders(phone.state).find(({ status }) => status === 'rejected');
    expect(inEnglish(rejected.rejectReason)).toBe('Not on your product list');
    expect(inEnglish(selectSyncLog(phone.state)[0].steps[0])).toMatch(/^Orders: The server did not answer/);
    expect(selectCompany(phone.state).language).toBe('en');
    const { products } = phone.state.cached.sections;
    expect(products).toEqual(productSchema.array().nonempty().parse(products));
  });

  test.each([true, false])(
    'version 1 killed at any write of its migration (which lands: %s) opens the same',
    async (lands) => {
      const whole = await open(firstFormat());
      expect(whole.device.writes).toBeGreaterThan(10);

      for (let write = 1; write <= whole.device.writes; write += 1) {
        const phone = await open(Object.assign(firstFormat(), { killAt: { write, lands } }));
        expect(phone.isAlive()).toBe(false);
        await phone.restart();
        expect(phone.state.owned).toEqual(whole.state.owned);
        expect(phone.device.values).toEqual(whole.device.values);
      }
    },
  );

  test('version 1 opens on a full phone, and is migrated only once there is room', async () => {
    const phone = await open(Object.assign(firstFormat(), { capacity: 0 }));
    expect(selectOrders(phone.state)).toHaveLength(4);

    phone.device.capacity = Infinity;
    await phone.restart();
    const { writes } = phone.device;
    await phone.restart();
    expect(selectOrders(phone.state)).toHaveLength(4);
    expect(phone.device.writes).toBe(writes);
  });

  test('a record that its schema refuses stops the start, and no record is rewritten', async () => {
    const device = firstFormat();
    const key = [...device.values.keys()].findLast((stored) => stored.includes('/owned/orders/'));
    device.values.set(key, JSON.stringify({ ...JSON.parse(device.values.get(key)), lines: 'none' }));
    const records = () => [...device.values].filter(([stored]) => stored !== DEVICE_KEY);
    const before = records();

    expect(selectStartProblem((await open(device)).state)?.code).toBe('unreadable_storage');
    expect(records()).toEqual(before);
  });

  test("version 1's password check still lets its seller in offline", async () => {
    const phone = await open(firstFormat());
    phone.network = OFFLINE;
    await phone.run(signOut());

    const { accessCode, password: secret } = FAKE_SELLER;
    const signedIn = await phone.run(signIn({ serverAddress: 'https://sales.example.com', accessCode, secret }));
    expect(signedIn).toEqual({ offline: true });
  });

  test('version 2 opens with all of its work', async () => {
    const phone = await open(storedIn(2));
    await phone.settle();

    expect(
      selectOrders(phone.state).map(({ number, status, total, poNumber }) => [number, status, total, poNumber]),
    ).toEqual([
      ['S1-3', 'draft', 11.9, null],
      ['S1-2', 'ready', 44.8, 'PO-7'],
      ['S1-1', 'sent', 11.9, null],
    ]);
    const unsent = { customers: 1, payments: 1, promises: 1, disputes: 1, pings: 1 };
    expect(selectPendingCounts(phone.state)).toMatchObject(unsent);
    expect(selectCreditStanding(phone.state, 'C1')).toMatchObject({
      totalDue: 300,
      collected: 120,
      unseenOrders: 56.7,
    });
    expect(selectCustomerDraft(phone.state)?.details.name).toBe('Half typ');
    expect([...phone.state.owned.visits.values()]).toContainEqual(expect.objectContaining({ note: 'Back on Friday' }));
    expect(stockOf(phone, 'P1')).toBe(997);
  });

  test('a newer version is refused untouched', async () => {
    const device = firstFormat();
    device.values.set(DEVICE_KEY, JSON.stringify({ format: FORMAT + 1 }));
    const phone = await open(device);

    expect(selectStartProblem(phone.state)?.code).toBe('newer_format');
    expect(device.writes).toBe(0);
  });
});
