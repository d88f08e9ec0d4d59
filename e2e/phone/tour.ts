import { localDay, weekdayOf } from '@sfr/domain';
import { DEMO_ACCOUNTS, demoCompanies } from '@sfr/sample';
import type { BrowserContextOptions, Page } from 'playwright-core';

import { type Browser, expectText } from '../support/browser';

import { fitCamera, showBarcode } from './camera';
import { choose, dialog, expectScreen, goBack, openTab, row, search, tap, tapRow } from './controls';
import { confirmOrder, typeOnKeypad } from './ordering';
import { signIn, sync } from './session';

type Look = (name: string, page: Page) => Promise<unknown>;

const demoDay = () => {
  const [demo] = demoCompanies(localDay(new Date()));
  const stops = demo.stops.filter((stop) => stop.sellerCode === 'S01' && stop.weekday === weekdayOf(demo.today));
  const customers = stops.map((stop) => demo.customers.find(({ id }) => id === stop.customerId)!);
  const isRegular = ({ id }: { id: string }) =>
    demo.invoices.some((invoice) => invoice.customerId === id && invoice.dueDate < demo.today) &&
    demo.pastOrders.some((order) => order.customerId === id);
  const buyer = customers.find(isRegular) ?? customers[0]!;
  const allowed = demo.products.filter(({ id }) => demo.sellerProducts.some(({ productId }) => productId === id));

  return {
    buyer: buyer.name,
    other: customers.find((customer) => customer !== buyer)!.name,
    scarce: allowed.find(({ stock }) => stock > 0 && stock < 10)!,
  };
};

/** Works a seller's day in the demo, and stops on every screen of the app for `look`. It uploads nothing. */
export const tourPhone = async (browser: Browser, url: string, context: BrowserContextOptions, look: Look) => {
  const { buyer, other, scarce } = demoDay();
  const page = await browser.newPage({ ...context, permissions: ['camera'] });
  const stopAt = async (name: string, title?: string | RegExp) => {
    if (title) await expectScreen(page, title);
    await look(name, page);
  };
  const visitAndReturn = async (link: string, name: string, title: string | RegExp) => {
    await tapRow(page, link);
    await stopAt(name, title);
    await goBack(page);
  };

  await fitCamera(page);
  await page.goto(url);
  await stopAt('sign-in', 'Sales Force Route');
  await signIn(page, DEMO_ACCOUNTS.accessCodes.S01, DEMO_ACCOUNTS.password);
  await stopAt('company', 'Choose a company');
  await tapRow(page, 'Andina Wholesale');
  await stopAt('first-sync', 'Sync');
  await sync(page);
  await stopAt('synced');

  await openTab(page, 'Route');
  await tapRow(page, buyer);
  await stopAt('visit', 'Visit');
  await tap(page, 'Portfolio');
  await stopAt('portfolio', 'Portfolio');
  await goBack(page);
  await visitAndReturn('History', 'history', 'History');
  await visitAndReturn('Edit customer', 'customer-form', 'Edit customer');

  await tap(page, 'Collect');
  await stopAt('collect', 'Collect');
  await tap(page, /^Collect \$/);
  await tap(page, 'Issue receipt');
  await stopAt('receipt', /^Receipt /);
  await tap(page, 'Done');

  await tap(page, 'New order');
  await stopAt('empty-order', /^Order /);
  await tap(page, 'Suggested');
  await tap(page, 'Usual');
  await stopAt('pad');
  await search(page, 'Search products', scarce.name.split(' ').slice(0, 2).join(' '));
  await row(page, scarce.name).waitFor();
  await stopAt('product-search');
  await tapRow(page, scarce.name);
  await typeOnKeypad(page, 12);
  await stopAt('quantity', 'Quantity');
  await tap(page, /^(Add to order|Save line)$/);
  await tap(page, 'View order');
  await tap(page, 'Scan a barcode');
  await showBarcode(page, scarce.barcode!);
  await stopAt('scanner', 'Scan');
  await tap(page, 'Done');
  await stopAt('order', /^Order /);
  await tap(page, 'Confirm');
  await dialog(page).waitFor();
  await stopAt('order-warning');
  await tap(page, 'Review');
  await confirmOrder(page);
  await stopAt('confirmed-order');
  await tap(page, 'Done');

  await tapRow(page, other);
  await tap(page, 'No sale');
  await stopAt('no-sale', 'No sale');
  await tapRow(page, 'enough stock');
  await stopAt('route', 'Route');
  await tap(page, 'Show map');
  await stopAt('map');
  await tap(page, 'Show list');
  await visitAndReturn('Close the day', 'close-day', 'Close the day');
  await visitAndReturn('Orders, 1', 'orders', 'Orders');

  await openTab(page, 'Customers');
  await stopAt('customers', 'Customers');
  await choose(page, 'Debts');
  await stopAt('debts');
  await openTab(page, 'Products');
  await stopAt('products', 'Products');
  await visitAndReturn('per case', 'product', 'Product');
  await openTab(page, 'Reports');
  await stopAt('reports', 'Reports');
  await openTab(page, 'Sync');
  await expectText(page, '1 order pending upload');
  await stopAt('sync');

  await tap(page, 'Settings');
  await stopAt('settings', 'Settings');
  await visitAndReturn('Purge uploaded orders', 'purge', 'Purge uploaded orders');
  await visitAndReturn('Change password', 'password', 'Change password');
  await tapRow(page, 'Reset company data');
  await stopAt('reset');
  await page.context().close();
};
