import { DEMO_ACCOUNTS } from '@sfr/sample';
import type { Page } from 'playwright-core';

import { type Browser, DESK } from './browser';
import type { Product } from './product';

export const signInToDesk = async (page: Page, email: string, secret: string) => {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password or one-time code').fill(secret);
  await page.getByRole('button', { name: 'Sign in' }).click();
};

/** The demo's desk at `path`, signed in. */
export const openDesk = async (browser: Browser, product: Product, path = '/') => {
  const page = await browser.newPage(DESK);
  await page.goto(`${product.url}/desk${path}`);
  await signInToDesk(page, DEMO_ACCOUNTS.deskEmail, DEMO_ACCOUNTS.password);
  await page.getByRole('navigation', { name: 'Pages' }).waitFor();
  return page;
};

export const goToPage = (page: Page, title: string) =>
  page.getByRole('navigation', { name: 'Pages' }).getByRole('link', { name: title, exact: true }).click();

/** Picks an option in a drop-down list. */
export const choose = async (page: Page, label: string | RegExp, option: string | RegExp) => {
  await page.getByRole('combobox', { name: label }).click();
  await page.getByRole('option', { name: option }).first().click();
};
