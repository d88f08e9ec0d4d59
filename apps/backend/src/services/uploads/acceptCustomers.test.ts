import { createWorld } from '../../../test/createWorld';

const setUp = async () => {
  const world = await createWorld();
  await world.seed({
    customers: [
      { code: 'OWN', sellerCode: 'S1', phone: '555', area: 'North', creditLimitCents: 100_000 },
      { code: 'OTHERS', sellerCode: 'S2' },
    ],
  });
  const seller = await world.seller('S1');
  const upload = async (...customers: unknown[]) =>
    (await seller.post('/customers', { customers }).expect(200)).body.results;
  const stored = (id: string) =>
    world.backend.db.read((sql) => sql.selectFrom('customers').selectAll().where('id', '=', id).executeTakeFirst());
  return { world, upload, stored };
};

test("a new customer keeps its id, gets a short code, and is the seller's, with no credit limit of the phone's", async () => {
  const { upload, stored } = await setUp();
  expect(await upload({ id: 'new', name: 'Kiosk', creditLimit: 9_000, code: 'MINE', sellerCode: 'S2' })).toEqual([
    { id: 'new', status: 'accepted', serverId: 'new', reason: null },
  ]);
  expect(await stored('new')).toMatchObject({
    code: expect.stringMatching(/^N[0-9A-Z]{7}$/),
    sellerCode: 'S1',
    createdBy: 'S1',
    creditLimitCents: null,
    awaitsAccounting: 1,
  });
});

test('null stands for a field that is not given', async () => {
  const { upload, stored } = await setUp();
  await upload({ id: 'new', serverId: null, changed: null, name: 'Kiosk', phone: null });
  expect(await stored('new')).toMatchObject({ name: 'Kiosk', phone: '' });
});

test('a code that is taken is not given again', async () => {
  const first = await setUp();
  await first.upload({ id: 'new', name: 'Kiosk' });
  const { code } = (await first.stored('new'))!;

  const { world, upload, stored } = await setUp();
  await world.seed({ customers: [{ code }] });
  await upload({ id: 'new', name: 'Kiosk' });
  expect((await stored('new'))!.code).not.toBe(code);
});

test('a repeated create changes nothing, and a changed one is an update', async () => {
  const { upload, stored } = await setUp();
  const kiosk = { id: 'new', name: 'Kiosk' };
  await upload(kiosk, kiosk);
  const before = await stored('new');
  await upload(kiosk);
  expect(await stored('new')).toEqual(before);

  await upload({ ...kiosk, phone: '777' });
  expect(await stored('new')).toMatchObject({ code: before!.code, phone: '777' });
});

test('an edit takes only the fields that it names, and marks them until they are exported', async () => {
  const { upload, stored } = await setUp();
  await upload({ id: 'OWN', serverId: 'OWN', changed: ['phone'], phone: '777', area: 'Stale', creditLimit: 0 });
  await upload({ id: 'OWN', serverId: 'OWN', changed: ['contact'], contact: 'Owner' });
  expect(await stored('OWN')).toMatchObject({
    name: 'Customer OWN',
    phone: '777',
    area: 'North',
    creditLimitCents: 100_000,
    unexportedFields: '["phone","contact"]',
  });
});

test('each bad record is rejected alone', async () => {
  const { upload, stored } = await setUp();
  const cases: [customer: unknown, reason: RegExp][] = [
    [{ id: 'a', name: '  ' }, /Business name: Enter/],
    [{ id: 'b', name: 'Kiosk', address: 'x'.repeat(301) }, /Address: Use at most 300/],
    [{ id: 'c', name: 'Kiosk', lat: 91 }, /Latitude/],
    [{ id: 'd', name: 'Kiosk', priceListId: 'gone' }, /Price list/],
    [{ id: 'OWN', serverId: 'OWN', changed: ['creditLimit'] }, /changed/],
    [{ id: 'e', serverId: 'unknown', name: 'Kiosk' }, /does not have this customer/],
    [{ id: 'OTHERS', serverId: 'OTHERS', name: 'Mine now' }, /another seller/],
    [{ id: 'OTHERS', name: 'Mine now' }, /another seller/],
    [7, /cannot read/],
  ];
  expect(await upload(...cases.map(([customer]) => customer), { id: 'good', name: 'Kiosk' })).toMatchObject([
    ...cases.map(([, reason]) => ({ status: 'rejected', serverId: null, reason: expect.stringMatching(reason) })),
    { status: 'accepted' },
  ]);
  expect(await stored('OTHERS')).toMatchObject({ name: 'Customer OTHERS' });
});

test('after a merge, a repeated create is answered with the customer who remains, and an edit reaches them', async () => {
  const { world, upload, stored } = await setUp();
  const alias = { companyId: 'acme', code: 'N1', customerId: 'OWN', formerId: 'absorbed' };
  await world.backend.db.write('acme', (sql) => sql.insertInto('customerAliases').values(alias).execute());

  expect(await upload({ id: 'absorbed', name: 'Kiosk' })).toMatchObject([{ status: 'accepted', serverId: 'OWN' }]);
  await upload({ id: 'absorbed', serverId: 'absorbed', changed: ['phone'], phone: '777' });
  expect(await stored('OWN')).toMatchObject({ name: 'Customer OWN', phone: '777' });
  expect(await stored('absorbed')).toBeUndefined();
});

test('text that no database can hold is replaced, and the rest stays as typed', async () => {
  const { upload, stored } = await setUp();
  await upload({ id: 'new', name: "a\u0000b\ud800c 🦤 '; -- \\u0000" });
  expect((await stored('new'))!.name).toBe("a\uFFFDb\uFFFDc 🦤 '; -- \\u0000");
});
