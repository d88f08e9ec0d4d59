import {
  addByBarcode,
  applySuggestion,
  confirmOrder,
  deleteOrder,
  discardEmptyDraft,
  downloadMaster,
  markPrinted,
  removeLine,
  selectConfirmedOrders,
  selectLineNotices,
  selectOrder,
  selectOrderableMatches,
  selectOrders,
  selectProductMatches,
  setLine,
  startOrder,
  syncAll,
  uploadWork,
} from '..';
import { OFFLINE } from '../../test/createTestPhone';
import { draftOrder, failure, readyOrder, smallCompany, stockOf, syncedPhone, TODAY } from '../../test/fakeSetUp';

describe('taking an order', () => {
  test('with no connection, a draft has the totals of the formula and survives a restart', async () => {
    const sample = smallCompany({ maxDiscountPct: 25 });
    [21.05, 9.65, 49.3].forEach((price, index) => (sample.prices[index]!.price = price));
    const { phone, customerId } = await syncedPhone(sample);
    phone.network = OFFLINE;

    const orderId = await phone.run(startOrder(customerId));
    await phone.run(setLine({ orderId, productId: 'P0001', qty: 30, discountPct: 5 }));
    await phone.run(setLine({ orderId, productId: 'P0002', qty: 30, discountPct: 5 }));
    await phone.run(setLine({ orderId, productId: 'P0003', qty: 21, discountPct: 25 }));
    await phone.restart();

    const order = selectOrder(phone.state, orderId)!;
    expect(order.lines.map((line) => line.lineTotal)).toEqual([599.93, 275.03, 776.48]);
    expect(order).toMatchObject({ status: 'draft', number: 'S01-1', subtotal: 1651.44, tax: 313.77, total: 1965.21 });
    expect(await phone.run(startOrder(customerId))).toBe(orderId);
  });

  test('a line edit is one write, and leaves other lines and confirmed orders as the same objects', async () => {
    const { phone, customerId } = await syncedPhone();
    await readyOrder(phone, customerId);
    const orderId = await draftOrder(phone, customerId, { P0001: 1, P0002: 1 });
    const [first] = selectOrder(phone.state, orderId)!.lines;
    const confirmed = selectConfirmedOrders(phone.state);
    const { writes } = phone.device;

    await phone.run(setLine({ orderId, productId: 'P0002', qty: 4 }));

    expect(phone.device.writes - writes).toBe(1);
    expect(selectOrder(phone.state, orderId)!.lines[0]).toBe(first);
    expect(selectConfirmedOrders(phone.state)).toBe(confirmed);
  });

  test.each([
    [{ qty: 0 }, 'invalid_qty'],
    [{ qty: 1.5 }, 'invalid_qty'],
    [{ qty: 10_000 }, 'invalid_qty'],
    [{ discountPct: 15.01 }, 'discount_out_of_range'],
    [{ discountPct: NaN }, 'discount_out_of_range'],
    [{ productId: 'constructor' }, 'product_discontinued'],
  ])('a line with %o is refused and the order stays as it was', async (input, code) => {
    const { phone, customerId } = await syncedPhone();
    const orderId = await draftOrder(phone, customerId);
    const before = selectOrder(phone.state, orderId);

    expect(await phone.attempt(setLine({ orderId, productId: 'P0001', ...input }))).toEqual(failure(code));
    expect(selectOrder(phone.state, orderId)).toBe(before);
  });

  test('restricted and out-of-stock products cannot be added, typed or scanned', async () => {
    const sample = smallCompany({ blockOutOfStock: true });
    sample.sellerProducts = ['P0001', 'P0002'].map((productId) => ({ sellerCode: 'S01', productId }));
    Object.assign(sample.products[1]!, { stock: 0, barcode: '12345670' });
    const { phone, customerId } = await syncedPhone(sample);
    const orderId = await phone.run(startOrder(customerId));

    expect(selectOrderableMatches(phone.state, 'P0003')).toEqual([]);
    expect(selectProductMatches(phone.state, 'P0003')).toMatchObject([{ id: 'P0003' }]);
    expect(await phone.attempt(setLine({ orderId, productId: 'P0003' }))).toEqual(
      failure('product_restricted', 'Not on your product list'),
    );
    expect(await phone.attempt(addByBarcode({ orderId, barcode: '12345670' }))).toEqual(
      failure('product_out_of_stock', 'Out of stock'),
    );
    expect(await phone.attempt(addByBarcode({ orderId, barcode: '1' }))).toEqual(
      failure('unknown_barcode', 'Product not in catalogue'),
    );
  });

  test('scans with and without the leading zero add up on one line, also when they overlap', async () => {
    const sample = smallCompany();
    sample.products[0]!.barcode = '0050000463916';
    const { phone, customerId } = await syncedPhone(sample);
    const orderId = await phone.run(startOrder(customerId));

    await Promise.all(
      ['050000463916', '0050000463916'].map((barcode) => phone.run(addByBarcode({ orderId, barcode }))),
    );

    expect(selectOrder(phone.state, orderId)!.lines).toMatchObject([{ productId: 'P0001', qty: 2 }]);
  });

  test('Suggested adds the rounded averages, drops what is out of stock and keeps typed lines', async () => {
    const sample = smallCompany();
    const [customer, newcomer] = sample.customers;
    sample.products[2]!.stock = 0;
    sample.pastOrders = [2, 3, 6].map((qty) => ({
      number: `H-${qty}`,
      customerId: customer!.id,
      date: `2026-12-0${qty}`,
      lines: ['P0001', 'P0002', 'P0003'].map((productId) => ({ productId, qty, unitPrice: 5, discountPct: 0 })),
    }));
    const { phone } = await syncedPhone(sample);
    const orderId = await draftOrder(phone, customer!.id, { P0002: 9 });

    expect(await phone.run(applySuggestion(orderId))).toBe(1);
    expect(selectOrder(phone.state, orderId)!.lines).toMatchObject([
      { productId: 'P0002', qty: 9 },
      { productId: 'P0001', qty: 4 },
    ]);
    const emptyId = await phone.run(startOrder(newcomer!.id));
    expect(await phone.attempt(applySuggestion(emptyId))).toEqual(failure('no_history', 'No history for suggestion'));
  });

  test('an empty draft cannot be confirmed, and leaves no trace or gap', async () => {
    const { phone, customerId } = await syncedPhone();
    const emptyId = await phone.run(startOrder(customerId));
    expect(await phone.attempt(confirmOrder(emptyId))).toEqual(failure('order_is_empty'));
    await phone.run(discardEmptyDraft(emptyId));

    await phone.run(discardEmptyDraft(await draftOrder(phone, customerId)));
    expect(selectOrders(phone.state)).toMatchObject([{ number: 'S01-1' }]);
  });

  test('the number of a confirmed order is not used again after it is deleted', async () => {
    const { phone, customerId } = await syncedPhone();
    await phone.run(deleteOrder(await readyOrder(phone, customerId)));
    await phone.restart();

    await draftOrder(phone, customerId);
    expect(selectOrders(phone.state)).toMatchObject([{ number: 'S01-2' }]);
  });

  test('a sent order can be printed, but neither changed nor deleted', async () => {
    const { phone, customerId } = await syncedPhone();
    const orderId = await readyOrder(phone, customerId);
    await phone.run(uploadWork());

    expect(await phone.attempt(deleteOrder(orderId))).toEqual(failure('order_sent'));
    expect(await phone.attempt(setLine({ orderId, productId: 'P0001', qty: 2 }))).toEqual(failure('order_confirmed'));
    expect(await phone.run(markPrinted(orderId))).toMatchObject({ status: 'sent', date: TODAY, printedCount: 1 });
  });
});

describe('local stock', () => {
  test('stock 10, quantity 3, Confirm tapped twice: one order and stock 7', async () => {
    const { phone, customerId } = await syncedPhone();
    const orderId = await draftOrder(phone, customerId, { P0001: 3 });

    await Promise.all([phone.run(confirmOrder(orderId)), phone.run(confirmOrder(orderId))]);

    expect(selectOrders(phone.state)).toMatchObject([{ status: 'ready' }]);
    expect(stockOf(phone)).toBe(7);
    await phone.run(deleteOrder(orderId));
    expect(stockOf(phone)).toBe(10);
  });

  test('stock 10, confirm 3, download, delete the order: stock 10 and not 13', async () => {
    const { phone, customerId } = await syncedPhone();
    const orderId = await readyOrder(phone, customerId, { P0001: 3 });
    await phone.run(downloadMaster());
    await phone.run(deleteOrder(orderId));

    expect(stockOf(phone)).toBe(10);
  });

  test('an order confirmed while a download is on its way still lowers the stock, whatever the clock says', async () => {
    const { phone, customerId } = await syncedPhone();
    phone.network = async (_, send) => {
      const answer = await send();
      phone.now = () => new Date('2001-01-01');
      await readyOrder(phone, customerId, { P0001: 3 });
      return answer;
    };
    await phone.run(downloadMaster());

    expect(stockOf(phone)).toBe(7);
  });

  test('a quantity above stock warns and confirms, and is lowered once by a sync', async () => {
    const { phone, customerId } = await syncedPhone();
    const orderId = await draftOrder(phone, customerId, { P0001: 12 });
    expect(selectLineNotices(phone.state, orderId).get('P0001')).toMatchObject({ flag: null, stockLeft: 10 });

    await phone.run(confirmOrder(orderId));
    await phone.run(syncAll());
    expect(stockOf(phone)).toBe(-2);
  });
});

describe('after a download', () => {
  test('a draft at 5 shows 10 and says that it changed, while a ready order keeps 5', async () => {
    const { phone, server, customerId } = await syncedPhone();
    const readyId = await readyOrder(phone, customerId);
    const draftId = await draftOrder(phone, customerId, { P0001: 2, P0002: 1 });
    server.data.prices[0]!.price = 10;
    server.data.company.taxRate = 0.1;
    await phone.run(downloadMaster());

    expect(selectOrder(phone.state, draftId)).toMatchObject({ subtotal: 25, tax: 2.5, total: 27.5 });
    expect([...selectLineNotices(phone.state, draftId)]).toEqual([
      ['P0001', { flag: null, stockLeft: null, previousPrice: 5, previousRate: 0.19 }],
      ['P0002', { flag: null, stockLeft: null, previousPrice: null, previousRate: 0.19 }],
    ]);
    expect(selectOrder(phone.state, readyId)).toMatchObject({ subtotal: 5, taxRate: 0.19 });
  });

  test('a line whose product has gone is flagged, and must be removed before Confirm', async () => {
    const { phone, server, customerId } = await syncedPhone();
    const orderId = await draftOrder(phone, customerId, { P0001: 1, P0002: 1 });
    server.data.products.shift();
    await phone.run(downloadMaster());

    expect(selectLineNotices(phone.state, orderId).get('P0001')?.flag).toEqual({ code: 'product_discontinued' });
    expect(await phone.attempt(confirmOrder(orderId))).toEqual(failure('flagged_line'));
    await phone.run(removeLine({ orderId, productId: 'P0001' }));
    expect(await phone.run(confirmOrder(orderId))).toMatchObject({ status: 'ready', subtotal: 5 });
  });
});
