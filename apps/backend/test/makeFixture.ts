import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { importRows } from '../src/services/imports';
import { addSeller } from '../src/services/sellers';

import { openWorld, PASSWORD, START } from './openWorld';

// Writes the database of a small working company, as this version stores it, for every later version to open:
//   npx tsx apps/backend/test/makeFixture.ts apps/backend/fixtures/format-3.sqlite.gz

const MASTER_DATA = {
  customers: [
    { code: 'C1', name: 'Café Ñandú', credit_limit: 500, seller: 'S1' },
    { code: 'C2', name: 'Corner shop' },
  ],
  products: [{ code: '007', name: 'Rice', stock: 20, price: 10 }],
  routes: [{ seller: 'S1', customer: 'C2', weekday: 'Wednesday', name: 'North' }],
  history: [{ order: 'H-1', customer: 'C1', date: '2026-12-01', product: '007', qty: 4 }],
  portfolio: [{ customer: 'C1', number: 'INV-1', due_date: '2026-12-07', balance: 351.04 }],
};

const makeFixture = async (file: string) => {
  const world = await openWorld({ serverUrl: null, company: { trackingEnabled: true } });
  const { backend, company, folder } = world;
  await addSeller(
    backend,
    [company],
    { code: 'S1', name: 'North seller' },
    { accessCode: 'KEPT-2027', password: PASSWORD },
  );
  const desk = await world.desk();
  for (const [kind, rows] of Object.entries(MASTER_DATA)) {
    await importRows(backend, company, kind as keyof typeof MASTER_DATA, rows, { by: 'sfr', source: kind });
  }

  const seller = await world.signIn('KEPT-2027');
  const { customers, visits, reasons } = (await seller.get('/master')).body;
  const orderFor = (qty: number) => seller.order({ customerId: customers[0].id, lines: [{ productId: '007', qty }] });
  await orderFor(3);
  await world.sfr('export', 'orders', '--company', 'acme', '--out', folder);
  await orderFor(2);
  const noSale = { ...visits[0], installId: 'phone', revision: 1, status: 'no_sale', nonSaleReasonId: reasons[0].id };
  await seller.post('/visits', { visits: [noSale] });
  await seller.post('/locations', { pings: [{ id: 'ping', lat: 4.6, lng: -74.1, at: START }] });

  const atVisit = () => ({ id: randomUUID(), customerId: customers[0].id, date: '2027-01-06', createdAt: START });
  const invoice = { invoiceId: '#INV-1', number: 'INV-1', dueDate: '2026-12-07' };
  const pay = (number: string, amount: number) => {
    const payment = { ...atVisit(), number, method: 'cash', amount, allocations: [{ ...invoice, amount }] };
    return seller.post('/payments', { payments: [payment] });
  };
  await pay('S1-R1', 100);
  await world.sfr('export', 'payments', '--company', 'acme', '--out', folder);
  await pay('S1-R2', 20);
  await seller.post('/promises', { promises: [{ ...atVisit(), dueOn: '2027-01-08', amount: 200 }] });
  await seller.post('/disputes', { disputes: [{ ...atVisit(), ...invoice, balance: 351.04, cause: 'returned' }] });
  await desk.post('/handovers', { date: '2027-01-06', sellerCode: 'S1', amounts: { cash: 115 } }).expect(200);

  await world.sfr('backup', path.join(folder, 'backup'));
  writeFileSync(file, gzipSync(readFileSync(path.join(folder, 'backup'))));
  await world.close();
};

const [file] = process.argv.slice(2);
if (!file) throw new Error('Name the file to write');
void makeFixture(file);
