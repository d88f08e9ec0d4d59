import type { ImportKind } from '@sfr/contract';

interface KindText {
  title: string;
  effect: string;
}

/** In the order in which a new company loads them. */
export const KINDS: Record<ImportKind, KindText> = {
  customers: { title: 'Customers', effect: 'Adds new customers and updates the others, by code.' },
  products: {
    title: 'Products',
    effect: 'Adds new products and updates the others, with their stock and default price.',
  },
  prices: { title: 'Prices', effect: 'Adds and updates prices. A new list starts with its first price.' },
  stock: { title: 'Stock', effect: 'Updates the stock of the products in the file.' },
  allowed: { title: 'Allowed products', effect: 'Replaces the lists of the sellers in the file.' },
  routes: { title: 'Routes', effect: "Replaces the days in the file. A date's route beats its weekday's." },
  portfolio: {
    title: 'Portfolio',
    effect: "Replaces all open documents. Accounting's own report will do, with its titles, groups and totals.",
  },
  history: {
    title: 'Order history',
    effect: 'Replaces the past orders in the file. Suggested orders come from these.',
  },
  reasons: { title: 'No-sale reasons', effect: 'Adds new reasons and updates the others, by code.' },
};

export const isKind = (text: string | undefined): text is ImportKind => Object.hasOwn(KINDS, text ?? '');
