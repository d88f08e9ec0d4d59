import { localDay, weekdayOf } from '@sfr/domain';
import { generateCompany } from '@sfr/sample';
import { startFakeApi } from '@sfr/sample/fake-api';

import { goBack, launch, press, pressIcon, see, signInAndSync } from '../../test/phone';

/** Opens a screen, waits for something that only it shows, and returns. */
const lookAt = async (link: string, text: string | RegExp) => {
  await press(link);
  await see(text);
  await goBack();
};

const today = localDay(new Date());
const sample = generateCompany({ seed: 1, today, size: { products: 6, customers: 21, documents: 60, sellers: 1 } });
const [buyer, other] = sample.stops
  .filter((stop) => stop.weekday === weekdayOf(today))
  .map((stop) => sample.customers.find(({ id }) => id === stop.customerId));
const [product] = sample.products;
buyer.creditLimit = 0;

test('a whole day runs on the native components, with no text outside <Text> and a clean console', async () => {
  const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
  const api = await startFakeApi([sample]);
  try {
    launch();
    await signInAndSync(api.url, sample.company.name);

    await press('Route');
    await press(buyer.name);
    await lookAt('Portfolio', 'Share statement');
    await lookAt('History', /^As of/);
    await lookAt('Edit customer', 'Only the office can change it');
    await press('New order');
    await press('Catalogue');
    await press(product.name);
    await press('3');
    await press('Add to order');
    await see('View order');
    await goBack();
    await press('Confirm');
    await press('Confirm anyway');
    await press('Done');

    await press(other.name);
    await see('New order');
    await press('No sale');
    await press('Has enough stock');
    await see('No sale: Has enough stock');

    await press('Customers');
    await press('Debts');
    await see('Total due');
    await press('Products');
    await see('6 in the catalogue');
    await press('Reports');
    await see('Daily summary of visits');
    await pressIcon('Settings');
    await see('GPS tracking');
    await goBack();
    await press('Sync');
    await press('Upload orders');
    await see('0 orders pending upload');

    expect([...api.company().orders.values()]).toMatchObject([{ lines: [{ productId: product.id, qty: 3 }] }]);
    expect(complaints.flatMap((spy) => spy.mock.calls)).toEqual([]);
  } finally {
    await api.stop();
  }
});
