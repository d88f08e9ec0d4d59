import { readFileSync } from 'node:fs';
import path from 'node:path';

import { sumOf } from '@sfr/domain';
import fc from 'fast-check';

import { openExportWorld, rowsOfCsv } from '../../../test/openExportWorld';
import { importRows } from '../imports';

const receiptsIn = ({ json }) => [...new Set(json.files.flatMap(rowsOfCsv).map((row) => row.receipt))];

const loadInvoices = async (world, ...balances) => {
  const rows = balances.map((balance, index) => ({
    customer: 'C1',
    number: `F${index + 1}`,
    due_date: '2026-12-20',
    balance,
  }));
  await importRows(world.backend, world.company, 'portfolio', rows, { by: 'test', source: 'test', force: true });
  const { invoices } = (await world.seller.get('/portfolio')).body;
  return invoices.map(({ id, number }) => ({ invoiceId: id, number }));
};

describe('sfr export payments', () => {
  test('writes a row for each invoice and one for money on account, and then has nothing', async () => {
    const world = await openExportWorld();
    const [invoice] = await loadInvoices(world, 1000);
    const { id } = await world.pay({ amount: 1100, allocations: [{ ...invoice, amount: 1000 }] });

    expect((await world.sfr('export', 'payments', '--dry-run')).json).toMatchObject({
      batch: null,
      payments: 1,
      total: 1100,
    });
    const { json } = await world.exportPayments();
    expect(json).toMatchObject({ batch: 1, payments: 1, total: 1100, blocked: [] });
    expect(path.basename(json.files[0])).toBe('acme-payments-00001.csv');
    expect(readFileSync(json.files[0], 'utf8').split('\r\n').slice(1)).toEqual([
      `S1-R1,${id},2027-01-06,C1,Corner Shop,S1,cash,,F1,1000.00,USD`,
      `S1-R1,${id},2027-01-06,C1,Corner Shop,S1,cash,,,100.00,USD`,
      '',
    ]);
    expect((await world.exportPayments()).json).toMatchObject({ batch: null, payments: 0, total: 0, files: [] });
  });

  test('leaves a blocked payment waiting, and refuses a format that takes none', async () => {
    const world = await openExportWorld();
    await (
      await world.desk()
    )
      .put('/accounting-names', { kind: 'customer', code: 'C2', accountingCode: 'A B' })
      .expect(204);
    await world.pay();
    await world.pay({ customerId: 'C2' });

    expect(await world.exportPayments('--format', 'tryton')).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('for payments'),
    });
    expect(await world.exportPayments('--format', 'sage50')).toMatchObject({
      exitCode: 3,
      json: { payments: 1, blocked: [{ number: 'S1-R2' }] },
    });
    expect(receiptsIn(await world.exportPayments())).toEqual(['S1-R2']);
  });

  test("follows the orders' format where that takes payments, unless the profile names another", async () => {
    const world = await openExportWorld();
    const desk = await world.desk();
    const formatAfter = async (change) => {
      await desk.patch('/profile', change).expect(200);
      return (await desk.get('/export-check?kind=payments')).body.format;
    };
    expect(await formatAfter({ format: 'tryton' })).toBe('csv');
    expect(await formatAfter({ format: 'siigo' })).toBe('siigo');
    expect(await formatAfter({ paymentFormat: 'journal' })).toBe('journal');
    await desk.patch('/profile', { paymentFormat: 'ubl' }).expect(400);
  });

  test('frees one payment by its receipt, warns when it goes again, and keeps the first file as it was', async () => {
    const world = await openExportWorld();
    await world.pay();
    await world.pay({ amount: 25 });
    const first = await world.exportPayments();

    expect((await world.sfr('export', 'void', '1', '--order', '2', '--reason', 'Wrong')).exitCode).toBe(1);
    expect((await world.sfr('export', 'void', '1', '--payment', 's1-r2', '--reason', 'Wrong')).json).toMatchObject({
      payments: 1,
      total: 25,
    });
    const second = await world.exportPayments();
    expect([receiptsIn(second), second.json.checkItems]).toMatchObject([['S1-R2'], [{ kind: 'exported_before' }]]);

    const again = await world.sfr('export', 'again', '1', '--out', world.newFolder());
    expect(readFileSync(again.json.files[0])).toEqual(readFileSync(first.json.files[0]));
  });

  describe('a payment that the books show already', () => {
    const setUp = async () => {
      const world = await openExportWorld();
      const [invoice] = await loadInvoices(world, 1000);
      await world.pay({ amount: 400, allocations: [{ ...invoice, amount: 400 }] });
      world.clock.set('2027-01-06T18:00:00.000Z');
      await loadInvoices(world, 600);
      const desk = await world.desk();
      const act = (action) => desk.post('/payments/actions', { action, documents: [1] }).expect(200);
      const collected = async () => (await world.seller.get('/portfolio')).body.collected.map(({ amount }) => amount);
      return { world, desk, act, collected };
    };

    test('stays out, since accounting would enter it twice, and is done with once it is marked as posted', async () => {
      const { world, desk, act } = await setUp();
      expect(await world.exportPayments()).toMatchObject({
        exitCode: 3,
        json: { batch: null, blocked: [{ number: 'S1-R1' }] },
      });
      expect((await desk.get('/payments?show=entered')).body.rows).toMatchObject([{ number: 'S1-R1' }]);
      await act('posted');
      expect(await world.exportPayments()).toMatchObject({ exitCode: 0, json: { batch: null, blocked: [] } });
      expect((await desk.get('/payments?show=entered')).body.rows).toEqual([]);
    });

    test('goes once it is released, and counts as collected until a later fall shows it', async () => {
      const { world, act, collected } = await setUp();
      await act('release');
      await world.pay({ amount: 5 });
      expect(await collected()).toEqual([400, 5]);
      expect(receiptsIn(await world.exportPayments())).toEqual(['S1-R1', 'S1-R2']);
      await loadInvoices(world, 200);
      expect(await collected()).toEqual([5]);
    });
  });

  test('a batch of payments is not taken for posted when a later batch of orders is', async () => {
    const world = await openExportWorld();
    await world.pay({ amount: 400 });
    await world.exportPayments();
    const rows = [{ customer: 'C1', number: 'F1', due_date: '2026-12-20', balance: 1000 }];
    await importRows(world.backend, world.company, 'portfolio', rows, {
      by: 'test',
      source: 'test',
      throughBatch: 'last',
    });
    expect((await world.seller.get('/portfolio')).body.collected).toMatchObject([{ amount: 400 }]);
  });

  test('after a restore, holds what may have gone out since the backup', async () => {
    const world = await openExportWorld();
    await world.pay();
    const desk = await world.desk();
    await desk.job(desk.post('/batches', { kind: 'payments' }));
    const backup = path.join(world.folder, 'backup');
    await world.runSfr('backup', backup);
    await world.runSfr('restore', backup);

    expect((await world.exportPayments()).json.batch).toBeNull();
    const restored = await world.desk('other@example.com');
    expect((await restored.get('/export-check?kind=payments')).body.held).toBe(1);
    expect((await restored.get('/batches/1')).body.voids).toMatchObject([{ why: { code: 'voided_by_restore' } }]);
  });
});

test('a program takes payments until it acknowledges them, and one that takes orders never sees them', async () => {
  const world = await openExportWorld();
  await world.pay();
  await world.order();
  const program = await world.apiKey();
  const take = async (body) => (await program.post('/batches/take', body).expect(200)).body;

  const taken = await take({ kind: 'payments' });
  expect(taken).toMatchObject({ batch: { number: 1, kind: 'payments' }, payments: [{ number: 'S1-R1' }], orders: [] });
  expect(await take({})).toMatchObject({ batch: { number: 2, kind: 'orders' }, resumed: false });
  expect((await program.get('/batches')).body).toMatchObject({ count: 1, rows: [{ number: 2 }] });
  expect(await take({ kind: 'payments' })).toMatchObject({ resumed: true, payments: taken.payments });

  await program.post('/batches/1/acknowledgement').expect(200);
  expect(await take({ kind: 'payments' })).toMatchObject({ batch: null, payments: [] });
});

test('after any history, each live payment is in exactly one standing file, and the reconciliation agrees', async () => {
  const steps = fc.constantFrom('pay', 'pay', 'pay', 'export', 'export twice at once', 'seller voids', 'void batch');
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(steps, fc.nat(999)), { minLength: 12, maxLength: 18 }), async (history) => {
      const world = await openExportWorld();
      const payments = [];
      const standing = new Map();
      const exportNow = async () => {
        const { json } = await world.exportPayments();
        if (json.batch) standing.set(json.batch, json.files.flatMap(rowsOfCsv));
      };

      for (const [step, pick] of history) {
        const payment = payments[pick % payments.length];
        const batch = [...standing.keys()][pick % standing.size];
        if (step === 'pay') payments.push(await world.pay({ amount: (pick + 1) / 100 }));
        if (step === 'export') await exportNow();
        if (step === 'export twice at once') await Promise.all([exportNow(), exportNow()]);
        if (step === 'seller voids' && payment) await world.pay(Object.assign(payment, { voidReason: 'Typo' }));
        if (step === 'void batch' && standing.delete(batch))
          await world.sfr('export', 'void', `${batch}`, '--reason', 'Failed');
      }
      await exportNow();

      const filed = [...standing.values()].flat().map((row) => row.payment_id);
      const live = payments.filter(({ voidReason }) => !voidReason);
      const reversed = payments.filter(({ id, voidReason }) => voidReason && filed.includes(id));
      expect(filed.sort()).toEqual([...live, ...reversed].map(({ id }) => id).sort());

      const { rows, totals } = (await world.sfr('report', 'reconciliation', '--by', 'payment')).json;
      const worth = (some) => ({ count: some.length, amount: sumOf(some, ({ amount }) => amount) });
      expect([...rows.slice(0, 3), totals]).toMatchObject([worth(live), worth(reversed), worth([]), worth(payments)]);
    }),
    { numRuns: 6 },
  );
});
