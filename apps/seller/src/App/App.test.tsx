import { localDay, weekdayOf } from '@sfr/domain';
import { generateCompany } from '@sfr/sample';
import { FAKE_SELLER, startFakeApi } from '@sfr/sample/fake-api';
import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import '../../test/appState';
import { strayText } from '../../test/strayText';

import { App } from './App';

// A phone sends through XMLHttpRequest, which is native, so Node's own transport stands in.
jest.mock('axios', () => jest.requireActual('../../../../node_modules/axios/dist/node/axios.cjs'));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-crypto', () => ({ getRandomValues: jest.requireActual('node:crypto').randomFillSync }));

configure({ asyncUtilTimeout: 20_000 });

const see = async (text: string | RegExp) => {
  const found = await screen.findAllByText(text);
  expect(strayText(screen.toJSON())).toEqual([]);
  return found.at(-1);
};
const press = async (text: string | RegExp) => fireEvent.press(await see(text));
const pressIcon = async (label: string | RegExp) => fireEvent.press((await screen.findAllByLabelText(label)).at(-1));
const type = async (label: string, text: string) => fireEvent.changeText(await screen.findByLabelText(label), text);

const goBack = async () =>
  Platform.OS === 'android' ? DeviceEventEmitter.emit('hardwareBackPress') : pressIcon('Back');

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
  // The store changes whenever storage or the server answers, as on a phone, and not inside `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
  const api = await startFakeApi([sample]);
  try {
    render(<App />);
    await type('Server address', api.url);
    await type('Access code', FAKE_SELLER.accessCode);
    await type('Password or one-time code', FAKE_SELLER.password);
    await press('Sign in');
    await press(sample.company.name);
    await see('No master data');
    await press('Sync all');
    await see('Sync finished');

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
