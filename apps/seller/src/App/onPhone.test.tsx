// What a browser cannot show.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { addDays, localDay, localNoon, weekdayOf } from '@sfr/domain';
import { generateCompany } from '@sfr/sample';
import { FAKE_SELLER, startFakeApi } from '@sfr/sample/fake-api';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Keyboard, Platform } from 'react-native';

import { open as openDatePicker } from '../../test/doubles/datePicker';
import { printing } from '../../test/doubles/print';
import { keychain } from '../../test/doubles/secureStore';
import { sheets } from '../../test/doubles/sheets';
import { hideKeyboard, KEYBOARD_HEIGHT, roomUnder, showKeyboard, typeKeys } from '../../test/keyboard';
import { killInBackground, labelled, launch, press, pressIcon, see, signInAndSync, type } from '../../test/phone';

const today = localDay(new Date());
const sample = generateCompany({ seed: 1, today, size: { products: 3, customers: 14, documents: 0, sellers: 1 } });
const stop = sample.stops.find(({ weekday }) => weekday === weekdayOf(today));
const shop = sample.customers.find(({ id }) => id === stop.customerId);
const [product] = sample.products;
shop.creditLimit = null;
product.stock = 100;

let synced;

beforeAll(async () => {
  const api = await startFakeApi([sample]);
  launch();
  await signInAndSync(api.url, sample.company.name);
  synced = { stored: await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()), secrets: [...keychain] };
  screen.unmount();
  await api.stop();
});

// Each test has a phone that synced this morning, and has no signal now.
beforeEach(async () => {
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(synced.stored);
  for (const [key, secret] of synced.secrets) keychain.set(key, secret);
  await hideKeyboard();
  launch();
});

const startOrder = async () => {
  await press(shop.name);
  await press('New order');
  await press('Catalogue');
  await pressIcon(`One more ${product.name}`);
  await press('View order');
};

const sheetShown = () => waitFor(() => sheets.open ?? Promise.reject(new Error('No sheet is open')));
const gone = (text: string) => waitFor(() => expect(screen.queryByText(text)).toBeNull());

const pickDay = async (label: string, day: string) => {
  const moment = localNoon(day);
  if (Platform.OS === 'ios') return fireEvent(await labelled(label), 'change', { nativeEvent: { timestamp: +moment } });
  openDatePicker.mockResolvedValueOnce({ action: 'dateSetAction', timestamp: +moment });
  await pressIcon(new RegExp(`^${label}: `));
};

test('an order’s receipt is printed, and shared from a dialog that outlasts the sheet', async () => {
  await startOrder();
  await press('Confirm');
  await press('Print');
  await see(/printed 1 time/);
  expect(printing.jobs.at(-1).html).toContain(product.name);

  await pressIcon('Share the receipt');
  await press('As a PDF');
  await press('As a PDF');
  expect(await sheetShown()).toMatchObject({ mimeType: 'application/pdf' });
  await see('As a PDF');
  sheets.close();
  await gone('As a PDF');

  await pressIcon('Share the receipt');
  await press('As text, for a chat');
  expect((await sheetShown()).shared).toContain(product.name);
  sheets.close();
  await gone('As a PDF');
});

test('a report is shared for the days that the system’s picker gives', async () => {
  const from = addDays(today, -3);
  await press('Reports');
  await press('Dates');
  await pickDay('From', from);
  await pressIcon('Share');
  await press('Orders');

  expect((await sheetShown()).shared).toMatch(new RegExp(`${from}.*${today}\\.csv$`));
  await see('Share as CSV');
  sheets.close();
  await gone('Share as CSV');
});

test('a search keeps its first letter, and the next search replaces it', async () => {
  await press('Products');
  await pressIcon('Search products');
  const field = await screen.findByPlaceholderText('Search products');

  await typeKeys(field, 'rice');
  expect(field.props.value).toBe('rice');
  await typeKeys(field, 'oil');
  expect(field.props.value).toBe('oil');
});

test('a note and Save stay above the keyboard, also on a page that opens under it', async () => {
  await press(shop.name);
  await press('No sale');
  await press('Add a note');
  await showKeyboard();
  expect(await roomUnder(await labelled('Note'))).toBe(KEYBOARD_HEIGHT);

  await press('Another reason');
  expect(await roomUnder(await see('Save no-sale'))).toBe(KEYBOARD_HEIGHT);
  await hideKeyboard();
  expect(await roomUnder(await see('Save no-sale'))).toBe(0);
});

test('a dialog puts the keyboard away, since it cannot move for it', async () => {
  await startOrder();
  await see('Confirm');
  await showKeyboard();
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await pressIcon('Delete order');
  await see('Delete');
  await waitFor(() => expect(dismiss).toHaveBeenCalled());
});

test('a kill in the background loses neither a draft nor the last letters of a note', async () => {
  await startOrder();
  await see('Confirm');
  await killInBackground();
  launch();
  await press(shop.name);
  await press('No sale');
  await see(/^This customer has a draft order/);

  await press('Add a note');
  await type('Note', 'Call on Friday');
  await killInBackground();
  launch();
  await press(shop.name);
  await press('No sale');
  expect((await labelled('Note')).props.value).toBe('Call on Friday');
});

test('the session is only in the keychain, and losing it asks for a sign-in and erases no work', async () => {
  await startOrder();
  await killInBackground();
  const stored = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  const before = await stored();
  const { token } = JSON.parse([...keychain].find(([key]) => key.includes('session'))[1].value);
  for (const secret of [token, FAKE_SELLER.accessCode, FAKE_SELLER.password]) expect(before).not.toContain(secret);

  keychain.clear();
  launch();
  await labelled('Access code');
  expect(await stored()).toBe(before);
});
