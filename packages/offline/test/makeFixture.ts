import { writeFileSync } from 'node:fs';

import { BLANK_CUSTOMER } from '@sfr/domain';

import { loadPortfolio } from '../../../apps/backend/test/loadPortfolio';
import { openWorld, PASSWORD, START } from '../../../apps/backend/test/openWorld';
import {
  collectPayment,
  confirmOrder,
  disputeInvoice,
  recordNoSale,
  recordPing,
  recordPromise,
  saveCustomer,
  saveCustomerDraft,
  setLine,
  setOrderDetails,
  startOrder,
  syncAll,
} from '../src';

import { createTestPhone } from './createTestPhone';

// Writes the storage of a phone in the middle of a day, as this version keeps it, for every later version to open:
//   npx tsx packages/offline/test/makeFixture.ts packages/offline/src/storage/fixtures/format-3.json

const makeFixture = async (file: string) => {
  const world = await openWorld({ serverUrl: null, company: { trackingEnabled: true } });
  const { accessCode } = await world.seller('S1');
  await world.seed({
    customers: [{ code: 'C1' }, { code: 'C2' }],
    products: [
      { code: 'P1', taxPct: null },
      { code: 'P2', taxPct: 5 },
    ],
    routeStops: [{ sellerCode: 'S1', slot: '2027-01-06', customerId: 'C2', sequence: 1, routeName: 'North' }],
  });
  await loadPortfolio(world, [{ customer: 'C1', number: 'F1', balance: 300, due_date: '2026-12-01' }]);

  const serverAddress = 'https://sales.example.com';
  const phone = await createTestPhone({ serverAddress, now: () => new Date(START) });
  const { run } = phone;
  // The stored keys have the address in them, so they get one that is the same at every run.
  phone.network = (request, send) => {
    request.baseURL = world.url;
    return send();
  };
  await phone.signInTo('acme', { accessCode, password: PASSWORD });
  await run(syncAll());

  const draft = async (customerId: string, qty: number, productIds = ['P1']) => {
    const orderId = await run(startOrder(customerId));
    for (const productId of productIds) await run(setLine({ orderId, productId, qty }));
    return orderId;
  };
  const invoice = { invoiceId: '#F1', number: 'F1', dueDate: '2026-12-01' };
  const collect = (amount: number) =>
    run(
      collectPayment({
        customerId: 'C1',
        amount,
        method: 'cash',
        reference: '',
        allocations: [{ ...invoice, amount }],
      }),
    );

  await run(confirmOrder(await draft('C1', 1)));
  await collect(100);
  await run(syncAll());

  const orderId = await draft('C1', 2, ['P1', 'P2']);
  await run(setOrderDetails({ orderId, note: 'Side door', deliveryDate: '2027-01-08', poNumber: 'PO-7' }));
  await run(confirmOrder(orderId));
  await collect(20);
  await run(recordPromise({ customerId: 'C1', dueOn: '2027-01-08', amount: 180 }));
  await run(disputeInvoice({ customerId: 'C1', invoiceId: '#F1', number: 'F1', cause: 'returned', note: '' }));
  await run(recordNoSale({ customerId: 'C2', reasonId: 'STOCKED', note: 'Back on Friday' }));
  const details = {
    ...BLANK_CUSTOMER,
    taxId: '900',
    name: 'New shop',
    contact: 'Owner',
    address: '1 Market Street',
    area: 'Centre',
  };
  await draft(await run(saveCustomer({ details })), 1);
  await run(saveCustomerDraft({ start: BLANK_CUSTOMER, details: { ...BLANK_CUSTOMER, name: 'Half typ' } }));
  await run(recordPing({ lat: 4.6, lng: -74.1, accuracy: 10, at: START }));

  const parsed = (stored: Map<string, string>) =>
    Object.fromEntries([...stored].map(([key, value]) => [key, JSON.parse(value)]));
  writeFileSync(
    file,
    `${JSON.stringify({ storage: parsed(phone.device.values), secrets: parsed(phone.device.secrets) })}\n`,
  );
  await world.close();
};

const [file] = process.argv.slice(2);
if (!file) throw new Error('Name the file to write');
void makeFixture(file);
