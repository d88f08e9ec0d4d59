import type { Page } from 'playwright-core';

import { button, choose, dialog, expectScreen, openTab, search, tap, tapRow } from './controls';

/** From any tab to a customer's Visit screen. */
export const openCustomer = async (page: Page, name: string) => {
  await openTab(page, 'Customers');
  await search(page, 'Search customers', name);
  await tap(page, new RegExp(name.replace(/[^\p{L}\p{N} ]/gu, '.'), 'u'));
};

/** From any tab to the editor of a customer's new order. */
export const startOrder = async (page: Page, customer: string) => {
  await openCustomer(page, customer);
  await tap(page, /^(New order|Continue)/);
  await expectScreen(page, /^Order \S+/);
};

export const typeOnKeypad = async (page: Page, value: number | string) => {
  for (const key of String(value)) await tap(page, key === '.' ? 'Decimal point' : key);
};

/** In the editor: finds a product by name or code, types its quantity and returns to the order's lines. */
export const addLine = async (page: Page, product: string, qty: number, discountPct?: number) => {
  await search(page, 'Search products', product);
  await tapRow(page, product);
  await typeOnKeypad(page, qty);
  if (discountPct !== undefined) {
    await choose(page, 'Discount');
    await typeOnKeypad(page, discountPct);
  }
  await tap(page, /^(Add to order|Save line)$/);
  await tap(page, 'View order');
};

/** Confirms the open order, past any warning, and stays on it. */
export const confirmOrder = async (page: Page) => {
  await tap(page, 'Confirm');
  await dialog(page).or(button(page, 'Print')).waitFor();
  if (await dialog(page).isVisible()) await tap(page, 'Confirm anyway');
  await button(page, 'Print').waitFor();
};

/** From any tab: takes and confirms a whole order, and returns to the tabs. */
export const takeOrder = async (page: Page, customer: string, lines: [product: string, qty: number][]) => {
  await startOrder(page, customer);
  for (const [product, qty] of lines) await addLine(page, product, qty);
  await confirmOrder(page);
  await tap(page, 'Done');
};

/** From any tab to the list of this phone's orders. */
export const openOrders = async (page: Page) => {
  await openTab(page, 'Sync');
  await tapRow(page, 'pending upload');
  await expectScreen(page, 'Orders');
};
