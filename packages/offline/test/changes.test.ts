import { CHANGES_TYPE } from '@sfr/contract';
import { addDays, dayInZone } from '@sfr/domain';
import { generateCompany, portfolioOfLastWeek } from '@sfr/sample';

import { createWorld } from '../../../apps/backend/test/createWorld';
import { loadSample } from '../../../apps/backend/test/loadSample';
import { PASSWORD, START } from '../../../apps/backend/test/openWorld';
import { clearCache, refreshDebts, selectOffers, syncAll } from '../src';

import { createTestPhone, ONLINE } from './createTestPhone';
import { failure, readyOrder } from './fakeSetUp';

const setUp = async () => {
  let now = new Date(START);
  const world = await createWorld({ now: () => now });
  const size = { products: 40, customers: 42, documents: 150, sellers: 1 };
  const generated = generateCompany({ seed: 1, today: dayInZone(now, 'UTC'), size });
  const { accessCode } = await world.seller('S01');
  const sample = await loadSample(world.backend, world.company, generated);
  const load = (changes, kinds) => loadSample(world.backend, world.company, { ...sample, ...changes }, kinds);

  const syncedPhone = async () => {
    const phone = await createTestPhone({ serverAddress: world.url, now: () => now });
    await phone.signInTo('acme', { accessCode, password: PASSWORD });
    await phone.run(syncAll());
    return phone;
  };
  const phone = await syncedPhone();

  /** The rows that travel, by list. */
  const rowsSentIn = async (thunk) => {
    const sent = {};
    phone.network = async (request, send) => {
      const answer = await send();
      const slices = request.method === 'get' ? answer.data.trim().split('\n').slice(1) : [];
      for (const [list, rows] of slices.map((line) => JSON.parse(line))) sent[list] = (sent[list] ?? 0) + rows.length;
      return answer;
    };
    await phone.run(thunk);
    phone.network = ONLINE;
    return sent;
  };

  const expectAsOnANewPhone = async () => {
    await phone.restart();
    expect(phone.state.cached.sections).toEqual((await syncedPhone()).state.cached.sections);
  };
  const nextDay = () => (now = new Date(now.getTime() + 86_400_000));
  return { world, sample, phone, load, rowsSentIn, expectAsOnANewPhone, nextDay };
};

test('only the rows that changed travel, and the phone ends up with what a new one gets', async () => {
  const { sample, phone, load, rowsSentIn, expectAsOnANewPhone } = await setUp();
  expect(await rowsSentIn(syncAll())).toEqual({});

  const [first, paid, ...others] = sample.invoices.filter(({ kind }) => kind === 'invoice');
  const credits = sample.invoices.filter(({ kind }) => kind !== 'invoice');
  await load({ invoices: [{ ...first, number: 'NEW-1' }, first, ...others, ...credits] }, ['portfolio']);
  expect(await rowsSentIn(refreshDebts())).toMatchObject({ invoices: 1 });
  expect(phone.state.cached.sections.invoices.map(({ number }) => number)).not.toContain(paid.number);

  const product = sample.products.find(({ stock }) => stock > 10);
  await load({ products: sample.products.with(1, { ...sample.products[1], name: 'Renamed' }) }, ['products']);
  expect(await rowsSentIn(syncAll())).toMatchObject({ products: 1 });
  await readyOrder(phone, sample.customers[0].id, { [product.id]: 3 });
  expect(await rowsSentIn(syncAll())).toMatchObject({ stock: 1, uninvoiced: 1, history: 1 });
  expect(selectOffers(phone.state)(product.id, null).stock).toBe(product.stock - 3);
  await expectAsOnANewPhone();
});

test('days of changes add up to the same', async () => {
  const { sample, phone, load, expectAsOnANewPhone, nextDay } = await setUp();
  for (let day = 1; day <= 5; day += 1) {
    nextDay();
    const today = addDays(sample.today, day);
    const invoices = day % 2 ? portfolioOfLastWeek(sample).invoices : sample.invoices.toReversed();
    const prices = sample.prices.map((row, index) => (index % 7 === day ? { ...row, price: row.price + day } : row));
    await load({ today, invoices, prices }, ['prices', 'portfolio']);
    await phone.run(syncAll());
  }
  await expectAsOnANewPhone();
});

test('a list comes whole when the server has forgotten what it sent, and for "clear cache"', async () => {
  const { world, sample, load, rowsSentIn, expectAsOnANewPhone } = await setUp();
  await world.backend.db.writeShared((sql) => sql.deleteFrom('rowPrints').execute());
  await load({ invoices: sample.invoices.slice(1) }, ['portfolio']);

  expect(await rowsSentIn(syncAll())).toMatchObject({ invoices: 149 });
  expect(await rowsSentIn(clearCache())).toMatchObject({ invoices: 149, customers: 42, history: expect.any(Number) });
  await expectAsOnANewPhone();
});

test('changes that do not fit are asked for again in full, and an answer that broke off replaces nothing', async () => {
  const { sample, phone, load, expectAsOnANewPhone } = await setUp();
  const tampering = (edit) => async (_, send) => {
    const answer = await send();
    return answer.headers['content-type'].startsWith(CHANGES_TYPE) ? { ...answer, data: edit(answer.data) } : answer;
  };
  await load({ invoices: sample.invoices.with(0, { ...sample.invoices[0], number: 'NEW-1' }) }, ['portfolio']);
  const { cached } = phone.state;

  phone.network = tampering((text) => text.replace(/[^\n]*\n$/, ''));
  expect(await phone.attempt(refreshDebts())).toEqual(failure('unreadable_answer'));
  expect(phone.state.cached).toBe(cached);

  phone.network = tampering((text) => text.replace('"runs":{"invoices":[0,', '"runs":{"invoices":[999,'));
  await phone.run(refreshDebts());
  await expectAsOnANewPhone();
});

test("the server keeps three versions of a seller's list, however many it has sent", async () => {
  const { world, sample, phone, load } = await setUp();
  for (let count = 1; count <= 5; count += 1) {
    await load({ invoices: sample.invoices.slice(count) }, ['portfolio']);
    await phone.run(refreshDebts());
  }
  const kept = await world.backend.db.read((sql) =>
    sql.selectFrom('rowPrints').select('version').where('list', '=', 'invoices').execute(),
  );
  expect(kept).toHaveLength(3);
});
