import { addDays } from '@sfr/domain';
import { createRandom } from '@sfr/sample';

import { createWorld } from '../../../test/createWorld';

import { loadStock, takeFromStock } from '.';

const PRODUCTS = ['P1', 'P2', 'P3'];
const STEPS = 120;

test.each([1, 2])('the kept count equals a count from nothing after every step of history %i', async (seed) => {
  const world = await createWorld();
  await world.seed({ customers: [{ code: 'C1' }], products: PRODUCTS.map((code) => ({ code })) });
  const [seller, office] = [await world.seller('S1'), await world.apiKey()];
  const random = createRandom(seed);
  const ids: string[] = [];
  const billed = new Set<number>();
  let [today, batches] = ['2027-01-06', 0];

  const anOrder = () => random.between(Math.max(1, ids.length - 6), Math.max(1, ids.length));
  const aBatch = () => random.between(Math.max(1, batches - 2), Math.max(1, batches));
  const basis = () => random.pick([{}, { throughBatch: aBatch() }, { asOf: addDays(today, -1) }]);
  const counts = () => random.several(PRODUCTS, 2).map((code) => ({ code, stock: random.between(500, 900) }));
  const order = async () => {
    const lines = random.several(PRODUCTS, 2).map((productId) => ({ productId, qty: random.between(1, 9) }));
    ids.push((await seller.order({ customerId: 'C1', lines })).id);
  };
  const act = (action: string) => () =>
    office.post('/orders/actions', { action, documents: [anOrder()], reason: 'Test' });
  const bill = () => {
    const rows = [...billed.add(anOrder())].map((n) => ({
      customer: 'C1',
      number: `F${n}`,
      order: `${n}`,
      due_date: '2027-03-01',
      balance: 5,
    }));
    return office.post('/imports/portfolio', { rows, force: true, ...basis() });
  };
  const take = async () => (batches = (await office.post('/batches/take', {})).body.batch?.number ?? batches);
  const steps = [
    ...[order, order, order, take, take, bill, bill, act('cancel'), act('billed'), act('hold'), act('release')],
    () => seller.delete(`/orders/${ids[anOrder() - 1]}`),
    () => office.post(`/batches/${batches}/acknowledgement`),
    () => office.post(`/batches/${aBatch()}/acknowledgement`),
    () => office.post(`/batches/${aBatch()}/voids`, { reason: 'Test' }),
    () =>
      office.post('/imports/stock', {
        rows: counts().map(({ code, stock }) => ({ product: code, stock })),
        ...basis(),
      }),
    () =>
      office.post('/imports/products', { rows: counts().map((count) => ({ ...count, name: count.code })), ...basis() }),
    () => world.sfr('undo-portfolio', '--company', 'acme'),
    () => world.clock.set(`${(today = addDays(today, 1))}T15:00:00.000Z`),
  ];

  /** The count from nothing is rolled back, so that a fault is not mended by looking for it. */
  const compare = () =>
    world.backend.db.write('acme', async (sql) => {
      const kept = await loadStock(sql, 'acme');
      await sql.deleteFrom('unseenStock').execute();
      await takeFromStock(
        sql,
        'acme',
        ids.map((_, index) => index + 1),
      );
      expect(kept).toEqual(await loadStock(sql, 'acme'));
      throw new Error('They agree');
    });
  for (let step = 0; step < STEPS; step += 1) {
    await random.pick(steps)();
    await expect(compare()).rejects.toThrow('They agree');
  }
  expect(batches).toBeGreaterThan(2);
});
