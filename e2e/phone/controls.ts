import type { Locator, Page } from 'playwright-core';

type Within = Page | Locator;
type Name = string | RegExp;

// Controls are found as a screen reader finds them, so covered screens stay out of reach. A string is a whole name.

export const button = (within: Within, name: Name) => within.getByRole('button', { name, exact: true });

export const tap = (within: Within, name: Name) => button(within, name).click();

/** A list row or a card, by any part of its text. */
export const row = (within: Within, text: Name) => within.getByRole('button', { name: text }).first();

export const tapRow = (within: Within, text: Name) => row(within, text).click();

/** A chip, a segment or a radio row, by any part of its text. */
export const choose = (within: Within, text: Name) => within.getByRole('radio', { name: text }).first().click();

export const field = (within: Within, label: string) => within.getByRole('textbox', { name: label, exact: true });

export const dialog = (page: Page) => page.getByRole('dialog');

export const openTab = (page: Page, name: 'Route' | 'Customers' | 'Products' | 'Reports' | 'Sync') =>
  page.getByRole('tab', { name }).click();

export const goBack = (page: Page) => tap(page, 'Back');

export const expectScreen = (page: Page, title: Name) =>
  page.getByRole('heading', { level: 1, name: title, exact: true }).waitFor();

/** Waits until a labelled figure has this value. */
export const expectFigure = (within: Within, label: string, value: string) =>
  within
    .getByRole('group', { name: `${label}: ${value}`, exact: true })
    .first()
    .waitFor();

export const readFigure = async (within: Within, label: string) => {
  const figure = within.getByRole('group', { name: new RegExp(`^${label}: `) }).first();
  return (await figure.getAttribute('aria-label'))!.split(': ').at(-1)!;
};

/** Types into a search field, opening it from the header first where it is closed. */
export const search = async (page: Page, label: string, query: string) => {
  const box = page.getByRole('searchbox', { name: label });
  await box.or(button(page, label)).waitFor();
  if (!(await box.isVisible())) await tap(page, label);
  await box.fill(query);
};
