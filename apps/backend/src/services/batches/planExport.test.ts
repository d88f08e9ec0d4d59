import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { plainText } from '@sfr/messages';

import { openExportWorld, rowsOfCsv } from '../../../test/openExportWorld';
import { createCheckList } from '../exportCheck/createCheckList';

describe('the check before export', () => {
  test('keeps an order with too long a code waiting, visibly, until accounting has a code for its customer', async () => {
    const world = await openExportWorld();
    await world.seed({ customers: [{ code: 'TOO-LONG-9' }] });
    await world.order();
    await world.order({ customerId: 'TOO-LONG-9' });
    const desk = await world.desk();
    await desk.patch('/profile', { format: 'sage50' }).expect(200);

    const blocking = { level: 'blocking', fix: { place: 'customer', key: 'TOO-LONG-9' } };
    const { body: check } = await desk.get('/export-check').expect(200);
    expect(check.ready.orders).toBe(1);
    expect(check.items[0]).toMatchObject({ ...blocking, documents: [2] });
    expect((await desk.get('/orders')).body.rows).toMatchObject([{ document: 2, blocked: true }, { blocked: false }]);
    expect((await desk.get('/orders/2')).body).toMatchObject({ state: 'waiting', checkItems: [blocking] });

    const blocked = [{ document: 2, number: 'S1-2', reasons: [expect.stringContaining('TOO-LONG-9')] }];
    expect(await world.exportNow()).toMatchObject({ exitCode: 3, json: { batch: 1, orders: 1, blocked } });
    expect(await world.exportNow()).toMatchObject({ exitCode: 3, json: { batch: null, blocked } });

    const name = { kind: 'customer', code: 'TOO-LONG-9', accountingCode: 'SHORT', accountingName: '' };
    await desk.put('/accounting-names', name).expect(204);
    const fixed = await world.exportNow();
    expect(fixed.exitCode).toBe(0);
    expect(rowsOfCsv(fixed.json.files[0])).toMatchObject([{ 'Account Reference': 'SHORT' }]);
  });

  test('does not let a target that matches by name bill two customers as one', async () => {
    const world = await openExportWorld();
    await world.seed({
      customers: [
        { code: 'TWIN', name: 'CAFE  ñandu' },
        { code: 'B1', name: 'Chain', taxId: '900.1' },
        { code: 'B2', name: 'Chain', taxId: '9001' },
      ],
    });
    const id = randomUUID();
    await world.seller.post('/customers', { customers: [{ id, serverId: null, name: 'Corner Shop' }] });
    for (const customerId of ['C1', 'C2', 'B1', id]) await world.order({ customerId });
    const desk = await world.desk();
    const found = async (format: string) =>
      (await desk.get(`/export-check?format=${format}`)).body.items
        .filter(({ kind }) => kind === 'same_name')
        .map(({ level, documents }) => `${level} ${documents}`);

    for (const format of ['xero', 'quickbooks-online', 'quickbooks-iif', 'odoo', 'tryton']) {
      expect(await found(format)).toEqual(['blocking 2', 'blocking 4', 'warning 3']);
    }
    expect(await found('sage50')).toEqual([]);

    const name = { kind: 'customer', code: 'TWIN', accountingCode: '', accountingName: 'Café Ñandú' };
    await desk.put('/accounting-names', name).expect(204);
    expect(await found('xero')).toEqual(['blocking 4', 'warning 3']);
  });

  test('warns of two products with one name where items match by name', async () => {
    const world = await openExportWorld();
    await world.seed({ products: ['T1', 'T2'].map((code) => ({ code, name: 'Tea' })) });
    await world.order({ lines: [{ productId: 'T2' }] });
    const itemsIn = async (format: string) => (await world.exportNow('--format', format, '--dry-run')).json.checkItems;
    const sameName = expect.objectContaining({ kind: 'same_name', fix: { place: 'product', key: 'T2' } });
    expect(await itemsIn('quickbooks-online')).toContainEqual(sameName);
    expect(await itemsIn('xero')).not.toContainEqual(sameName);
  });

  test('gives notice of default codes until the company confirms its own', async () => {
    const world = await openExportWorld();
    await world.order();
    const desk = await world.desk();
    const kinds = async () => (await desk.get('/export-check?format=xero')).body.items.map(({ kind }) => kind);
    expect(await kinds()).toEqual(['default_codes']);

    const codes = { format: 'xero', salesAccount: '4135', taxCodes: [{ rate: 0.19, code: 'IVA 19' }] };
    await desk.patch('/profile', { codes }).expect(200);
    expect(await kinds()).toEqual([]);
    const { json } = await world.exportNow('--format', 'xero');
    expect(rowsOfCsv(json.files[0])).toMatchObject([{ '*AccountCode': '4135', '*TaxType': 'IVA 19' }]);
  });

  test('notes prices that differ from the list, new customers and held orders', async () => {
    const world = await openExportWorld();
    const id = randomUUID();
    await world.seller.post('/customers', { customers: [{ id, serverId: null, name: 'New Kiosk' }] });
    await world.order({ lines: [{ productId: 'P1', unitPrice: 9 }] });
    await world.order({ customerId: id });
    await world.order({ taxRate: 0.19, date: '2027-03-01' });

    expect((await (await world.desk()).get('/export-check')).body).toMatchObject({
      ready: { orders: 2 },
      held: 1,
      customers: 1,
      items: [
        { kind: 'price_differs', level: 'note', documents: [1] },
        { kind: 'new_customer', level: 'note', documents: [2], fix: { place: 'customer' } },
      ],
    });
  });

  test('adds up the cents that the target will round differently', async () => {
    const world = await openExportWorld({ company: { taxRate: 0 } });
    // 0.125 is 0.13 here, and 0.12 where halves go to the even cent.
    for (let count = 0; count < 3; count += 1) await world.order({ lines: [{ productId: 'P1', unitPrice: 0.125 }] });
    expect((await world.exportNow('--format', 'tryton', '--dry-run')).json).toMatchObject({
      total: 0.39,
      roundingDifference: -0.03,
    });
  });

  test('posts a late order on the first open day, with its own date kept and its terms counted from then', async () => {
    const world = await openExportWorld();
    await world.order({ date: '2026-12-31' });
    await world.order({ date: '2027-01-01', customerId: 'C2' });
    await (await world.desk()).patch('/profile', { closedThrough: '2026-12-31' }).expect(200);

    const { json } = await world.exportNow('--format', 'json');
    expect(json.checkItems).toMatchObject([
      { kind: 'closed_books', documents: [1], message: expect.stringContaining('2027-01-01') },
    ]);
    expect(JSON.parse(readFileSync(json.files[0], 'utf8')).orders).toMatchObject([
      { date: '2026-12-31', postingDate: '2027-01-01', dueDate: '2027-01-31' },
      { date: '2027-01-01', postingDate: '2027-01-01', dueDate: '2027-01-01' },
    ]);
  });

  test('stays short for any number of findings, and says how many it left out', () => {
    const list = createCheckList();
    for (let document = 1; document <= 1_000; document += 1) {
      list.add({ kind: 'price_differs', level: 'note', why: plainText('Same'), fix: null }, document);
      list.add({ kind: 'too_long', level: 'blocking', why: plainText(`Code ${document}`), fix: null }, document);
    }
    const items = list.items();
    expect([items.length, list.itemsLeftOut(), items[0]?.level]).toEqual([201, 800, 'blocking']);
    expect([items.at(-1)?.orders, items.at(-1)?.documents.length]).toEqual([1_000, 20]);
  });
});

describe('the profile', () => {
  test('numbers documents from its start, with its prefix, and never goes back', async () => {
    const world = await openExportWorld();
    const desk = await world.desk();
    await world.order();
    await desk.patch('/profile', { documentPrefix: 'SO-', nextDocument: 5000 }).expect(200);
    await world.order();

    await desk.patch('/profile', { nextDocument: 5000, documentPrefix: 'X' }).expect(409);
    expect((await world.sfr('order', 'hold', 'so-1')).json).toMatchObject({ document: 1, state: 'held' });
    expect(rowsOfCsv((await world.exportNow()).json.files[0])).toMatchObject([{ document: 'SO-5000' }]);
  });

  test('takes back a start that no order has used, but never into numbers that a restore may have lost', async () => {
    const world = await openExportWorld();
    const desk = await world.desk();
    await world.order();
    await desk.patch('/profile', { nextDocument: 500_000 }).expect(200);
    await desk.patch('/profile', { nextDocument: 1 }).expect(409);
    expect((await desk.patch('/profile', { nextDocument: 2 }).expect(200)).body.nextDocument).toBe(2);

    const backup = `${world.folder}/backup`;
    await world.runSfr('backup', backup);
    await world.runSfr('restore', backup);
    await (await world.desk('other@example.com')).patch('/profile', { nextDocument: 50 }).expect(409);
  });

  test('changes only what it is given, and refuses an unknown format or books closed ahead of time', async () => {
    const desk = await (await openExportWorld()).desk();
    await desk.patch('/profile', { format: 'odoo', closedThrough: '2026-12-31' }).expect(200);
    await desk.patch('/profile', { format: 'sap' }).expect(400);
    await desk.patch('/profile', { closedThrough: '2027-01-07' }).expect(400);

    const { body } = await desk.patch('/profile', { documentPrefix: 'A' }).expect(200);
    expect(body.profile).toMatchObject({ format: 'odoo', closedThrough: '2026-12-31', documentPrefix: 'A' });
  });

  test("writes accounting's names for a product until they are blanked, and finds them again", async () => {
    const world = await openExportWorld();
    const desk = await world.desk();
    const name = (accountingCode: string, accountingName: string) =>
      desk.put('/accounting-names', { kind: 'product', code: 'P1', accountingCode, accountingName }).expect(204);
    const exportedLine = async () => {
      await world.order();
      return rowsOfCsv((await world.exportNow()).json.files[0])[0];
    };

    await name('00042', 'Azúcar');
    expect(await exportedLine()).toMatchObject({ product_code: '00042', product_name: 'Azúcar' });
    expect((await desk.get('/accounting-names?kind=product&search=azucar')).body).toMatchObject({
      rows: [{ code: 'P1' }],
    });
    await name('', '');
    expect(await exportedLine()).toMatchObject({ product_code: 'P1', product_name: 'Product P1' });
    expect((await desk.get('/accounting-names?kind=product&onlyDiffering=true')).body.count).toBe(0);
  });
});
