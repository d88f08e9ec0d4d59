import { type Company, type CustomerDetails, localNoon } from '@sfr/domain';
import { type Coded, inEnglish } from '@sfr/messages';
import { generateCompany, type SampleCompany, type SampleOptions } from '@sfr/sample';
import { FAKE_SELLER, type FakeApi, startFakeApi } from '@sfr/sample/fake-api';

import { confirmOrder, selectOffers, setLine, startOrder, syncAll } from '../src';

import { createTestPhone, type TestPhone } from './createTestPhone';

export const TODAY = '2027-01-06';

const running: FakeApi[] = [];
afterEach(() => Promise.all(running.splice(0).map((api) => api.stop())));

/** Six products at 5.00 with a stock of 10, and customers on the default list. */
export const smallCompany = (company: Partial<Company> = {}, options: Partial<SampleOptions> = {}): SampleCompany => {
  const size = { products: 6, customers: 14, documents: 20, sellers: 1 };
  const sample = generateCompany({ seed: 1, today: TODAY, size, company, ...options });
  return {
    ...sample,
    products: sample.products.map((product) => ({ ...product, stock: 10 })),
    prices: sample.products.map(({ id }) => ({ productId: id, priceListId: 'default', price: 5 })),
    customers: sample.customers.map((customer) => ({ ...customer, priceListId: null })),
  };
};

/** A phone that is signed in to the first company of a fake API, and has synced. */
export const syncedPhone = async (...given: SampleCompany[]) => {
  const samples = given.length > 0 ? given : [smallCompany()];
  const api = await startFakeApi(samples);
  running.push(api);
  const phone = await createTestPhone({ serverAddress: api.url, now: () => localNoon(TODAY) });
  await phone.signInTo(samples[0]!.company.id, FAKE_SELLER);
  await phone.run(syncAll());
  const server = api.company();
  return { api, server, phone, customerId: server.data.customers[0]!.id };
};

/** Takes the quantities by product id. */
export const draftOrder = async (
  phone: TestPhone,
  customerId: string,
  quantities: Record<string, number> = { P0001: 1 },
) => {
  const orderId = await phone.run(startOrder(customerId));
  for (const [productId, qty] of Object.entries(quantities)) await phone.run(setLine({ orderId, productId, qty }));
  return orderId;
};

export const readyOrder = async (...inputs: Parameters<typeof draftOrder>) => {
  const orderId = await draftOrder(...inputs);
  await inputs[0].run(confirmOrder(orderId));
  return orderId;
};

export const stockOf = (phone: TestPhone, productId = 'P0001') => selectOffers(phone.state)(productId, null).stock;

export const newCustomer = (details: Partial<CustomerDetails> = {}): CustomerDetails => ({
  shopName: '',
  email: '',
  taxId: '900.123.456-7',
  name: 'Corner Café',
  contact: 'Owner',
  phone: '',
  address: '1 Market Street',
  area: 'Centre',
  priceListId: null,
  lat: null,
  lng: null,
  ...details,
});

/** Matches a message by its English words, which may themselves be a matcher. */
export const saying = (english: unknown) => ({
  asymmetricMatch: (said: Coded) => {
    const text = inEnglish(said);
    return typeof english === 'string' ? text === english : (english as jest.AsymmetricMatcher).asymmetricMatch(text);
  },
});

export const failure = (code: string, english: unknown = expect.any(String)) => ({
  ok: false,
  error: { asymmetricMatch: (error: Coded) => error.code === code && saying(english).asymmetricMatch(error) },
});
