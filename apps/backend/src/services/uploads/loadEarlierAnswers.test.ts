import { createWorld, orderOf } from '../../../test/createWorld';

const setUp = async () => {
  const world = await createWorld();
  await world.seed({ customers: [{ code: 'C1' }], products: [{ code: 'P1' }] });
  const seller = await world.seller('S1');
  const upload = async (kind: string, record: object, revision?: number, installId = 'phone') =>
    (await seller.post(`/${kind}`, { [kind]: [{ ...record, installId, revision }] }).expect(200)).body.results[0];
  const only = <Table extends 'orderLines' | 'customers'>(table: Table) =>
    world.backend.db.read((sql) => sql.selectFrom(table).selectAll().executeTakeFirst());
  return { world, upload, only };
};

describe('an order that was refused for a cause that has since gone', () => {
  const refusedAt = async (revision?: number) => {
    const { world, upload, only } = await setUp();
    const order = orderOf({ customerId: 'C1', lines: [{ productId: 'LATER', qty: 9 }] });
    const refusal = await upload('orders', order, revision);
    expect(refusal.status).toBe('rejected');
    await world.seed({ products: [{ code: 'LATER' }] });
    return { upload, only, order, refusal };
  };

  test('keeps its late copies out, so that the corrected order is the one billed', async () => {
    const { upload, only, order, refusal } = await refusedAt(2);
    expect((await upload('orders', order, 1)).status).toBe('rejected');
    expect(await upload('orders', order, 2)).toEqual(refusal);

    const corrected = orderOf({ id: order.id, customerId: 'C1', lines: [{ productId: 'P1', qty: 2 }] });
    expect((await upload('orders', corrected, 3)).status).toBe('accepted');
    expect(await only('orderLines')).toMatchObject({ productCode: 'P1', qty: 2 });
  });

  test.each([
    [2, 3],
    [undefined, undefined],
  ])('at revision %s is judged afresh at revision %s', async (first, second) => {
    const { upload, order } = await refusedAt(first);
    expect((await upload('orders', order, second)).status).toBe('accepted');
  });
});

describe('a customer', () => {
  const edit = (phone: string) => ({ id: 'C1', serverId: 'C1', changed: ['phone'], phone });

  test('keeps the later edit of one install, and between installs the last to arrive', async () => {
    const { upload, only } = await setUp();
    await upload('customers', edit('later'), 8);
    await upload('customers', edit('overtaken'), 7);
    expect(await only('customers')).toMatchObject({ phone: 'later' });

    await upload('customers', edit('from the tablet'), 1, 'tablet');
    expect(await upload('customers', edit('later'), 8)).toMatchObject({ status: 'accepted', serverId: 'C1' });
    expect(await only('customers')).toMatchObject({ phone: 'from the tablet' });
  });

  test('is not put back by a late copy of its creation', async () => {
    const { world, upload } = await setUp();
    await upload('customers', { id: 'new', name: 'Kiosk' }, 2);
    await upload('customers', { id: 'new', serverId: 'new', changed: ['name'], name: 'Corner kiosk' }, 3);
    await upload('customers', { id: 'new', name: 'Kiosk' }, 1);
    const stored = await world.backend.db.read((sql) =>
      sql.selectFrom('customers').select('name').where('id', '=', 'new').execute(),
    );
    expect(stored).toEqual([{ name: 'Corner kiosk' }]);
  });
});
