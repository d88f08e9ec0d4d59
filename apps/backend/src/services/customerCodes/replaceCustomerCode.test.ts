import { randomUUID } from 'node:crypto';

import { dumpTables } from '../../../test/dumpTables';
import { openExportWorld, rowsOfCsv } from '../../../test/openExportWorld';
import { importRows } from '../imports';

/** A customer made on a phone, with an order, history, debts and a route stop beside C1. */
const withNewCustomer = async () => {
  const world = await openExportWorld();
  const id = randomUUID();
  await world.seller.post('/customers', { customers: [{ id, serverId: null, name: 'Kiosk' }] }).expect(200);
  await world.order({ customerId: id });
  const desk = await world.desk();
  const { code } = (await desk.get('/accounting-names?kind=customer&search=kiosk')).body.rows[0];

  const load = (kind: Parameters<typeof importRows>[2], rows: Parameters<typeof importRows>[3]) =>
    importRows(world.backend, world.company, kind, rows, { by: 'test', source: 'test' });
  const debt = { customer: code, number: 'F1', due_date: '2027-01-01' };
  await load('portfolio', [{ ...debt, balance: 80 }]);
  await load('portfolio', [{ ...debt, balance: 50 }]);
  await load('history', [{ order: 'H1', customer: code, date: '2026-12-01', product: 'P1', qty: 2 }]);
  await load(
    'routes',
    [code, 'C1'].map((customer) => ({ seller: 'S1', customer, date: '2027-01-06' })),
  );
  await desk.put('/accounting-names', { kind: 'customer', code, accountingCode: '', accountingName: 'Kiosk Ltd' });

  const master = async () => (await world.seller.get('/master').expect(200)).body;
  await master();
  const replace = (body: object) => desk.post('/customer-code-replacements', body);
  return { ...world, id, code, load, master, replace };
};

describe("replacing a customer's code", () => {
  test('exports under the new code, while files with the old one still find the customer', async () => {
    const world = await withNewCustomer();
    await world.replace({ code: world.code, newCode: 'K7' }).expect(200, { code: 'K7', merged: false });
    await world.load('portfolio', [{ customer: world.code, number: 'F2', due_date: '2027-01-01', balance: 5 }]);

    const { json } = await world.exportNow();
    expect(rowsOfCsv(json.files[0])).toMatchObject([{ customer_code: 'K7' }]);
    expect(rowsOfCsv(json.customersFile)).toMatchObject([{ code: 'K7', change: 'new' }]);
    expect((await world.master()).invoices).toMatchObject([{ customerId: world.id, number: 'F2' }]);
  });

  test('can be taken back', async () => {
    const world = await withNewCustomer();
    await world.replace({ code: world.code, newCode: 'K7' }).expect(200);
    await world.replace({ code: world.code, newCode: 'K8' }).expect(404);
    await world.replace({ code: 'K7', newCode: world.code }).expect(200, { code: world.code, merged: false });

    const { body } = await (await world.apiKey()).get('/accounting-names?kind=customer&search=K7');
    expect(body.rows).toMatchObject([{ code: world.code, aliases: ['K7'] }]);
  });

  test('with an existing code asks first, and changes nothing until then', async () => {
    const world = await withNewCustomer();
    const before = await dumpTables(world.backend.db);
    const { body } = await world.replace({ code: world.code, newCode: 'C1' }).expect(409);
    expect(body).toMatchObject({ code: 'code_in_use', details: { name: 'Corner Shop' } });
    expect(await dumpTables(world.backend.db)).toEqual(before);
  });

  test('with an existing code merges the two, in every table', async () => {
    const world = await withNewCustomer();
    const tablesNaming = async () =>
      Object.entries(await dumpTables(world.backend.db))
        .filter(([, rows]) => rows.some((row) => row.includes(`:"${world.id}"`)))
        .map(([table]) => table)
        .sort();
    expect(await tablesNaming()).toEqual([
      'accountingNames',
      'customers',
      'historyLines',
      'invoices',
      'orders',
      'receivedEdits',
      'reductions',
      'routeStops',
      'visits',
    ]);

    await world.replace({ code: world.code, newCode: 'C1', merge: true }).expect(200, { code: 'C1', merged: true });
    // A phone that repeats an upload still names the customer by its own id.
    expect(await tablesNaming()).toEqual(['customerAliases', 'receivedEdits']);
    expect(await world.master()).toMatchObject({
      invoices: [{ customerId: 'C1', balance: 50 }],
      visits: [{ customerId: 'C1' }],
    });
  });

  test('takes orders from a phone that still has the merged customer, also after further changes of code', async () => {
    const world = await withNewCustomer();
    await world.replace({ code: world.code, newCode: 'C1', merge: true }).expect(200);
    await world.replace({ code: 'C1', newCode: world.code }).expect(200);
    await world.replace({ code: world.code, newCode: 'C2', merge: true }).expect(200);
    await world.order({ customerId: world.id });
    await world.order({ customerId: 'C1' });

    const { json } = await world.exportNow();
    expect(rowsOfCsv(json.files[0]).map((row) => row.customer_code)).toEqual(['C2', 'C2', 'C2']);
    expect(json.customersFile).toBeNull();
  });
});
