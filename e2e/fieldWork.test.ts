import { randomUUID } from 'node:crypto';

import { DEMO_ACCOUNTS } from '@sfr/sample';
import type { Page } from 'playwright-core';

import { field, openPhone, openTab, search, sync, tap, tapRow } from './phone';
import { accessibilityProblems, expectNoText, expectText } from './support/browser';
import { choose, goToPage, openDesk } from './support/desk';
import { describeInBrowser, withProductAndBrowser } from './support/suite';

describeInBrowser('the office and its sellers during a day', () => {
  const running = withProductAndBrowser();
  let desk: Page;

  beforeAll(async () => {
    desk = await openDesk(running.browser, running.product);
  });

  const office = (path: string) => `${running.product.url}/office/companies/andina${path}`;
  const read = async (path: string) => (await desk.request.get(office(path))).json();
  const closed = () => desk.getByRole('dialog').waitFor({ state: 'hidden' });

  test("a seller's week is planned", async () => {
    const record = { code: 'ZZ1', name: 'Zebra <b>Shop</b>', lat: 4.6, lng: -74.1 };
    await desk.request.put(office('/data/customers'), { data: { record, isNew: true } });
    await goToPage(desk, 'Routes');
    await tap(desk, 'Next week');
    await desk.getByRole('tab', { name: /^Tuesday/ }).click();
    const rows = desk.getByRole('table', { name: 'Stops' }).locator('tbody tr');
    const zebra = rows.filter({ hasText: record.name });

    await tap(desk, 'Add a stop');
    await desk.getByRole('combobox', { name: 'Customer' }).fill('zebra');
    await desk.getByRole('option', { name: 'ZZ1' }).click();
    await choose(desk, 'Comes', /^Every 2 weeks/);
    await tap(desk, 'Save');
    await expectText(rows.last(), record.name);
    await expectText(zebra, 'Every 2 weeks');
    await closed();

    await tap(desk, `Edit ${record.name}`);
    await choose(desk, 'Comes', 'Every week');
    await choose(desk, 'Place', /^Before/);
    await tap(desk, 'Save');
    await expectText(rows.first(), record.name);
    await expectText(zebra, 'Every week');
    await tap(desk, `Move ${record.name} down`);
    await expectText(rows.nth(1), record.name);
    expect(await accessibilityProblems(desk)).toEqual([]);

    const count = await rows.count();
    await tap(desk, `Remove ${record.name}`);
    await tap(desk, 'Remove');
    await closed();
    await zebra.waitFor({ state: 'hidden' });
    expect(await rows.count()).toBe(count - 1);
  });

  test('Today draws a track as it arrives, with no reload and no other host', async () => {
    const { product, browser } = running;
    product.sfr('company', 'set', 'andina', '--tracking', 'on');
    const page = await openDesk(browser, product);
    await page.clock.install();
    await goToPage(page, 'Today');
    const [seller] = (await read('/today')).sellers;
    await expectText(page.getByRole('row', { name: seller.name }), `${seller.done} of ${seller.planned}`);

    const login = { accessCode: DEMO_ACCOUNTS.accessCodes.S01, secret: DEMO_ACCOUNTS.password };
    const { token } = await (await page.request.post(`${product.url}/auth/login`, { data: login })).json();
    const pings = [{ id: randomUUID(), lat: 4.65, lng: -74.1, accuracy: 5, at: new Date().toISOString() }];
    await page.request.post(`${product.url}/companies/andina/locations`, {
      data: { pings },
      headers: { Authorization: `Bearer ${token}` },
    });
    await page.clock.fastForward(31_000);
    await expectText(page.getByRole('tooltip'), seller.name);
    expect([browser.complaints, [...browser.hosts]]).toEqual([[], [new URL(product.url).host]]);
  });

  test("a half-typed edit outlives the app, meets the office's, and is taken on Home", async () => {
    const { code, name } = (await read('/data/customers?pageSize=1000')).rows.find(
      ({ seller, shop_name }) => seller === 'S01' && !shop_name,
    );
    const phone = await openPhone(running.browser, running.product);
    const openForm = async () => {
      await openTab(phone, 'Customers');
      await search(phone, 'Search customers', code);
      await tapRow(phone, code);
      await tapRow(phone, 'Edit customer');
    };
    await openForm();
    await field(phone, 'Phone').fill('555 0101');
    await phone.waitForFunction(() => JSON.stringify(localStorage).includes('555 0101'));
    await phone.reload();
    await openForm();
    await expectText(phone, 'what you had typed');
    expect(await field(phone, 'Phone').inputValue()).toBe('555 0101');
    await tap(phone, 'Save');
    await expectText(phone, 'Customer saved');
    await tap(phone, 'Back');

    await desk.request.put(office('/data/customers'), {
      data: { record: { code, name, phone: '555 0202' }, isNew: false },
    });
    await sync(phone, 'Upload orders');
    await expectText(phone, 'yours went to the office to decide: Phone');

    await goToPage(desk, 'Home');
    const edit = desk.getByRole('row', { name });
    await expectText(edit, '555 0202');
    await expectText(edit, '555 0101');
    expect(await accessibilityProblems(desk)).toEqual([]);
    await tap(edit, 'Take');
    await expectNoText(desk, 'to decide');
    expect((await read(`/data/customers?search=${code}`)).rows[0].phone).toBe('555 0101');
  });
});
