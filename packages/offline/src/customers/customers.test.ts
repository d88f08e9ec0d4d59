import { plainText } from '@sfr/messages';
import type { AxiosResponse } from 'axios';

import {
  deleteOrder,
  discardCustomerChange,
  downloadMaster,
  saveCustomer,
  selectCustomer,
  selectCustomerMatches,
  selectCustomerRejection,
  selectCustomerWithTaxId,
  selectInvoicesByCustomer,
  selectOrder,
  selectPendingCounts,
  syncAll,
  uploadWork,
} from '..';
import { ONLINE } from '../../test/createTestPhone';
import { draftOrder, failure, newCustomer, readyOrder, smallCompany, syncedPhone } from '../../test/fakeSetUp';

const setUp = async (sample = smallCompany()) => {
  const world = await syncedPhone(sample);
  const edit = (changes: object, id = world.customerId) =>
    world.phone.run(saveCustomer({ id, details: { ...selectCustomer(world.phone.state, id)!, ...changes } }));
  return { ...world, edit, onServer: world.server.data.customers[0]! };
};

test("an edit survives a download, uploads only its fields, and then gives way to the office's", async () => {
  const { phone, customerId, edit, onServer } = await setUp();
  await edit({ phone: ' 555 0100 ', creditLimit: 1 });
  onServer.address = 'Moved by the office';
  await phone.run(downloadMaster());
  expect(selectCustomer(phone.state, customerId)).toMatchObject({
    phone: '555 0100',
    address: 'Moved by the office',
    creditLimit: onServer.creditLimit,
    syncState: 'edited',
  });

  await phone.run(uploadWork());
  expect(onServer).toMatchObject({ phone: '555 0100', address: 'Moved by the office' });

  onServer.phone = '555 0199';
  await phone.run(downloadMaster());
  expect(selectCustomer(phone.state, customerId)).toMatchObject({ phone: '555 0199', syncState: 'synced' });
});

test('an edit made while the last one is uploading is not lost', async () => {
  const { phone, edit, onServer } = await setUp();
  await edit({ phone: '1' });
  phone.network = async (_, send) => {
    phone.network = ONLINE;
    await edit({ phone: '2' });
    return send();
  };
  await phone.run(uploadWork());
  expect(selectPendingCounts(phone.state).customers).toBe(1);

  await phone.run(uploadWork());
  expect(onServer.phone).toBe('2');
});

test("a new customer keeps its id when the server gives another, and gets that id's debts", async () => {
  const { phone, api, server } = await setUp();
  const id = await phone.run(saveCustomer({ details: newCustomer() }));
  api.plan('customers', 'loseAnswer');
  await phone.attempt(uploadWork());
  await phone.run(uploadWork());
  expect(selectCustomerMatches(phone.state, 'cafe corner')).toMatchObject([{ id }]);

  server.data.invoices[0]!.customerId = 'server-1';
  await phone.run(syncAll());
  expect(selectCustomerMatches(phone.state, 'cafe corner')).toMatchObject([{ id, serverId: 'server-1' }]);
  expect(selectInvoicesByCustomer(phone.state).get(id)).toHaveLength(1);
});

test('a new customer that the server takes as a known one leaves that one as it is, and its order goes there', async () => {
  const { phone, server, customerId } = await setUp();
  const id = await phone.run(saveCustomer({ details: newCustomer() }));
  const orderId = await readyOrder(phone, id);
  const data = { results: [{ id, status: 'accepted', serverId: customerId }] };
  phone.network = async (request, send) =>
    request.url?.endsWith('customers') ? ({ status: 200, data } as AxiosResponse) : send();
  await phone.run(syncAll());

  expect(server.orders.get(orderId)?.customerId).toBe(customerId);
  expect(selectCustomer(phone.state, customerId)).toBeDefined();
  expect(selectCustomer(phone.state, id)).toBeUndefined();
});

test('a tax ID that exists warns, however it is typed, and does not block', async () => {
  const { phone } = await setUp();
  const first = await phone.run(saveCustomer({ details: newCustomer() }));

  expect(selectCustomerWithTaxId(phone.state, '9001234567')?.id).toBe(first);
  expect(selectCustomerWithTaxId(phone.state, '9001234567', first)).toBeUndefined();
  expect(await phone.attempt(saveCustomer({ details: newCustomer() }))).toMatchObject({ ok: true });
  expect(await phone.attempt(saveCustomer({ details: newCustomer({ name: ' ' }) }))).toEqual(
    failure('invalid_customer'),
  );
});

test('a draft follows its customer to another price list', async () => {
  const sample = smallCompany();
  sample.prices.push({ productId: 'P0001', priceListId: 'wholesale', price: 4 });
  const { phone, customerId, edit } = await setUp(sample);
  const orderId = await draftOrder(phone, customerId);
  await edit({ priceListId: 'wholesale' });

  expect(selectOrder(phone.state, orderId)?.subtotal).toBe(4);
});

test('a refused customer can be given up, once it has no orders', async () => {
  const { phone, server } = await setUp();
  const id = await phone.run(saveCustomer({ details: newCustomer() }));
  const orderId = await readyOrder(phone, id);
  server.rejections.set(id, 'Not in your area');
  await phone.run(uploadWork());
  expect(selectCustomerRejection(phone.state, id)).toEqual(plainText('Not in your area'));

  expect(await phone.attempt(discardCustomerChange(id))).toEqual(failure('customer_has_orders'));
  await phone.run(deleteOrder(orderId));
  await phone.run(discardCustomerChange(id));
  expect(selectCustomer(phone.state, id)).toBeUndefined();
});
