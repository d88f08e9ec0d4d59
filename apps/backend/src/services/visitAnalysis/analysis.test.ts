import { createVisitsWorld, noSaleOf, TODAY, type VisitsWorld } from '../../../test/visitsWorld';

const NOTE = '=1+1 <b>bold</b> & 🍋\nsecond line';
const PERIOD = `from=${TODAY}&to=${TODAY}`;

let world: VisitsWorld;
let desk: Awaited<ReturnType<VisitsWorld['desk']>>;
const read = async (path: string) => (await desk.get(path).expect(200)).body;

describe("a day's work", () => {
  // S1: C1 ordered, C2 no sale, C3 out of time, C4 nothing; off route, S2's C5 ordered. S2: C6 no sale, off route.
  beforeAll(async () => {
    world = await createVisitsWorld();
    desk = await world.desk();
    await world.planRoute({ date: TODAY }, ['C1', 'C2', 'C3', 'C4']);
    await world.load('customers', [{ code: 'C5', name: 'Customer C5', seller: null }]);
    await world.north.sell('C1');
    await world.north.sell('C1');
    await world.north.sell('C5');
    await world.north.upload(
      // 0.001 degrees of latitude are 111 m.
      noSaleOf('C2', 'STOCKED', { note: NOTE, lat: 4.601, lng: -74.08 }),
      noSaleOf('C3', 'NO_TIME'),
      noSaleOf('C2', 'PRICE', { date: '2027-01-05' }),
    );
    await world.south.upload(noSaleOf('C6', 'STOCKED'));
  });
  const today = ['--from', TODAY, '--to', TODAY];

  test.each([
    ['reason', { STOCKED: 2, NO_TIME: 1 }],
    ['category', { Customer: 2, 'Not visited': 1 }],
    ['seller', { S1: 2, S2: 1 }],
    ['customer', { C2: 1, C3: 1, C6: 1 }],
    ['area', { North: 2, South: 1 }],
    ['date', { [TODAY]: 3 }],
  ])('no-sales by %s, and the visits behind each row', async (by, counts) => {
    const { rows, totals } = await world.report('no-sales', '--by', by, ...today);
    expect(rows).toMatchObject(Object.entries(counts).map(([key, count]) => ({ key, count, share: count / 3 })));
    expect(totals).toEqual({ count: 3, share: 1 });

    for (const [key, count] of Object.entries(counts)) {
      expect((await read(`/analysis/visits?${PERIOD}&result=no_sale&by=${by}&key=${key}`)).count).toBe(count);
    }
  });

  test('the trend sets each row beside the period before, also one that fell to nothing', async () => {
    expect(await read(`/analysis/no-sales?${PERIOD}&seller=S1`)).toMatchObject({
      before: { from: '2027-01-05', to: '2027-01-05' },
      rows: [
        { key: 'NO_TIME', count: 1, countBefore: 0 },
        { key: 'STOCKED', count: 1, countBefore: 0 },
        { key: 'PRICE', count: 0, countBefore: 1 },
      ],
      days: [{ date: TODAY, count: 2, countBefore: 1 }],
    });
  });

  test('a visit is listed with its note as it was typed, and its distance', async () => {
    const { rows } = await read(`/analysis/visits?${PERIOD}&by=customer&key=C2`);
    expect(rows).toMatchObject([{ note: NOTE, distance: 111, reasonLabel: 'Has enough stock', planned: true }]);
  });

  test.each(['from=2027-01-07&to=2027-01-06', 'from=2020-01-01&to=2027-01-06', 'from=soon&to=later'])(
    'the period %s is refused',
    async (period) => {
      expect((await desk.get(`/analysis/no-sales?${period}`)).status).toBe(400);
    },
  );

  test('the rates divide as they say, and a silent stop is missed only after a later upload', async () => {
    const { rows, totals } = await world.report('visits', ...today);
    expect(rows).toMatchObject([
      { key: 'S1', planned: 4, made: 3, ordered: 2, noSale: 2, missed: 1, notSynced: 1 },
      {
        key: 'S2',
        planned: 0,
        made: 1,
        ordered: 0,
        noSale: 1,
        missed: 0,
        strikeRate: 0,
        compliance: null,
        coverage: 1,
      },
    ]);
    expect(rows[0]).toMatchObject({ strikeRate: 2 / 3, compliance: 2 / 4, coverage: 2 / 4 });
    expect(totals).toMatchObject({ strikeRate: 2 / 4, compliance: 2 / 4, coverage: 3 / 5 });
    expect((await read(`/analysis/rates?${PERIOD}`)).totals).toEqual(totals);

    // 23:30 in Bogotá is the next day in UTC, but not for the company.
    world.clock.set('2027-01-07T04:30:00.000Z');
    await world.north.master();
    expect((await world.report('visits', ...today)).totals).toMatchObject({ missed: 1, notSynced: 1 });

    world.setDay('2027-01-07');
    await world.north.master();
    expect((await world.report('visits', ...today)).totals).toMatchObject({ missed: 1, notSynced: 1 });

    await world.north.upload(noSaleOf('C1', 'CLOSED', { date: '2027-01-07' }));
    expect((await world.report('visits', ...today)).totals).toMatchObject({ missed: 2, notSynced: 0 });
    desk = await world.desk('next-day@example.com');
    expect((await read(`/analysis/visits?${PERIOD}&result=missed`)).count).toBe(2);
  });
});

test('customers at risk have had several no-sales since their last order, and rank by their usual order', async () => {
  world = await createVisitsWorld();
  desk = await world.desk();
  const days = ['2027-01-02', '2027-01-03', '2027-01-04'];
  await world.north.upload(
    ...['C1', 'C2', 'C3'].flatMap((customerId) => days.map((date) => noSaleOf(customerId, 'PRICE', { date }))),
    noSaleOf('C2', 'STOCKED'),
    ...[...days.slice(1), TODAY].map((date) => noSaleOf('C4', date === TODAY ? 'NO_TIME' : 'CLOSED', { date })),
  );
  await world.north.sell('C1', '2027-01-01', 1);
  await world.north.sell('C3', '2027-01-03', 50);
  await world.load('history', [
    { order: 'A', customer: 'C2', date: '2026-12-01', product: 'P1', qty: 10, unit_price: 10 },
    { order: 'B', customer: 'C2', date: '2026-12-08', product: 'P1', qty: 30, unit_price: 10 },
  ]);
  expect((await read('/analysis/customers-at-risk'))[0].overdue).toBeNull();

  await world.load('portfolio', [{ customer: 'C2', number: 'F1', balance: 75.5, due_date: '2026-12-31' }]);
  expect(await read('/analysis/customers-at-risk')).toMatchObject([
    {
      code: 'C2',
      noSales: 4,
      usualOrder: 238,
      overdue: 75.5,
      lastOrderOn: '2026-12-08',
      reasons: [
        { label: 'Price too high', count: 3 },
        { label: 'Has enough stock', count: 1 },
      ],
    },
    { code: 'C1', noSales: 3, usualOrder: 11.9, overdue: 0 },
  ]);
  expect(await read('/analysis/customers-at-risk?inARow=2')).toHaveLength(3);
  expect(await read('/analysis/customers-at-risk?seller=S2')).toEqual([]);
});

test('a reason edited on the desk reaches phones, and leaves past figures alone', async () => {
  world = await createVisitsWorld();
  desk = await world.desk();
  await world.north.upload(noSaleOf('C1', 'STOCKED'));
  const [stocked] = await read('/reasons');
  expect(stocked).toMatchObject({ code: 'STOCKED', uses: 1, lastUsedOn: TODAY });

  const changes = { label: '=Full', category: '', countsAsVisited: false, active: false };
  await desk.put('/reasons', { reasons: [{ ...stocked, ...changes }] }).expect(204);
  await desk.put('/reasons', { reasons: [{ ...stocked, label: ' ' }] }).expect(400);
  expect((await world.north.master()).reasons[0]).toMatchObject(changes);
  expect((await world.report('visits')).totals.made).toBe(1);

  const file = await desk.get('/reports/no-sales/file?type=csv').expect(200);
  expect(file.text).toContain("STOCKED,'=Full,1,1");
});

test('what was lost is each no-sale at its shop’s usual order, by reason, product and competitor', async () => {
  world = await createVisitsWorld();
  desk = await world.desk();
  await desk.post('/competitors', { name: 'Rival' }).expect(204);
  await desk.post('/competitors', { name: 'RIVAL' }).expect(409);
  const [{ id, name }] = (await world.north.master()).competitors;
  const rival = { kind: 'competitor', id, label: name } as const;
  const lacking = { kind: 'product', id: 'P1', label: 'Product P1' } as const;

  // With tax, C1's orders are of 119 and 357, C2's of 11.90, and C3 has none. Only C1 is back within 30 days.
  await world.north.sell('C1', '2026-11-01', 10);
  await world.north.sell('C1', '2026-12-31', 30);
  await world.north.sell('C2', '2027-01-01', 1);
  await world.north.upload(
    noSaleOf('C1', 'COMPETITOR', { date: '2026-12-01', which: rival }),
    noSaleOf('C1', 'NO_PRODUCT', { date: '2026-12-15', which: lacking }),
    noSaleOf('C2', 'COMPETITOR', { date: '2026-12-01', which: rival }),
    noSaleOf('C3', 'COMPETITOR', { note: 'A van' }),
  );
  await desk.patch(`/competitors/${id}`, { name: 'Rival Ltd' }).expect(204);

  const lostBy = (by: string) => world.report('lost-sales', '--by', by);
  expect(await lostBy('reason')).toMatchObject({
    rows: [
      { key: 'COMPETITOR', count: 3, lost: 249.9, unvalued: 1, shops: 3, shopsBack: 1 },
      { key: 'NO_PRODUCT', count: 1, lost: 238, shops: 1, shopsBack: 1 },
    ],
    totals: { count: 4, lost: 487.9, shops: 3, shopsBack: 1 },
  });
  expect((await lostBy('competitor')).rows).toMatchObject([{ label: 'Rival Ltd', count: 2, lost: 249.9 }]);
  expect((await lostBy('product')).rows).toMatchObject([{ key: 'P1', lost: 238 }]);
  expect((await world.report('visits')).totals).toMatchObject({ averageOrder: 162.63, linesPerOrder: 1 });

  const pageOf = async (page: number) =>
    (await read(`/analysis/visits?from=2026-11-01&to=${TODAY}&pageSize=3&page=${page}`)).rows.map(({ date }) => date);
  expect([await pageOf(1), await pageOf(2)]).toEqual([['2026-12-15', '2026-12-01', '2026-12-01'], ['2026-11-01']]);
});

test('a renamed reason stays one at risk; a second label is refused, and a category keeps its spelling', async () => {
  world = await createVisitsWorld();
  desk = await world.desk();
  await world.north.upload(...['2027-01-03', '2027-01-04'].map((date) => noSaleOf('C1', 'PRICE', { date })));
  await world.load('reasons', [{ code: 'PRICE', label: 'Too dear', category: 'CUSTOMER' }]);
  await world.north.upload(noSaleOf('C1', 'PRICE'));

  expect((await read('/analysis/customers-at-risk'))[0].reasons).toEqual([{ label: 'Too dear', count: 3 }]);
  expect(await read('/reasons')).toContainEqual(expect.objectContaining({ code: 'PRICE', category: 'Customer' }));
  await expect(world.load('reasons', [{ code: 'NEW', label: 'too  DEAR' }])).rejects.toThrow('PRICE has this label');
});

test("a new company's reasons are in its language", async () => {
  world = await createVisitsWorld();
  const company = await world.addCompany('tienda', { language: 'es' });
  const { body } = await (await world.desk('oficina@example.com', [company])).get('/reasons');
  expect(body[0]).toMatchObject({ code: 'SURTIDO', label: 'Tiene existencias', category: 'Cliente' });
});
