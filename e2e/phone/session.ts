import { DEMO_ACCOUNTS } from '@sfr/sample';
import type { BrowserContextOptions, Page } from 'playwright-core';

import { type Browser, PHONE } from '../support/browser';

import { button, choose, expectScreen, field, openTab, tap, tapRow } from './controls';

export const signIn = async (page: Page, accessCode: string, secret: string) => {
  await field(page, 'Access code').fill(accessCode);
  await page.getByLabel('Password or one-time code').fill(secret);
  await tap(page, 'Sign in');
};

export const choosePassword = async (page: Page, password: string) => {
  await page.getByLabel('New password').fill(password);
  await page.getByLabel('Repeat the password').fill(password);
  await tap(page, 'Save password');
};

type SyncButton = 'Sync all' | 'Download master data' | 'Upload orders' | 'Fetch history';

/** Runs a sync from the Sync tab to its end, and gives what the app then says: "Sync finished", or why it did not. */
export const sync = async (page: Page, name: SyncButton = 'Sync all') => {
  await openTab(page, 'Sync');
  await tapRow(page, name);
  const message = await page.getByRole('status').innerText();
  await button(page, 'Sync all').and(page.locator(':not([aria-disabled="true"])')).waitFor();
  return message;
};

interface Opening {
  accessCode?: string;
  password?: string;
  /** The company's name on the list that follows sign-in. */
  company?: string;
  context?: BrowserContextOptions;
  /** Runs before the app loads. */
  prepare?: (page: Page) => Promise<unknown>;
}

/** A fresh install, signed in, synced and on Route. By default it is the demo's first seller and company. */
export const openPhone = async (browser: Browser, { url }: { url: string }, opening: Opening = {}) => {
  const { accessCode = DEMO_ACCOUNTS.accessCodes.S01, password = DEMO_ACCOUNTS.password } = opening;
  const page = await browser.newPage({ ...PHONE, ...opening.context });
  await opening.prepare?.(page);
  await page.goto(url);
  await signIn(page, accessCode, password);
  await pickCompany(page, opening.company ?? 'Andina Wholesale');
  const message = await sync(page);
  if (message !== 'Sync finished') throw new Error(message);
  await openTab(page, 'Route');
  return page;
};

export const pickCompany = async (page: Page, name: string) => {
  await expectScreen(page, /^(Choose a company|Sync)$/);
  if (await page.getByRole('heading', { name: 'Choose a company' }).isVisible()) await tapRow(page, name);
};

export const switchCompany = async (page: Page, name: string) => {
  await tap(page, 'Settings');
  await choose(page, name);
  await page.getByRole('tablist').waitFor();
};
