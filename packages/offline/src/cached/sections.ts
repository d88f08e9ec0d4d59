import type { SectionName, Sections } from './types';

export const EMPTY_SECTIONS: Sections = {
  priceLists: [],
  customers: [],
  products: [],
  stock: [],
  prices: [],
  priceBreaks: [],
  sellerProducts: [],
  routes: [],
  visits: [],
  followUps: [],
  tasks: [],
  pastPlans: [],
  reasons: [],
  competitors: [],
  invoices: [],
  routeInvoices: [],
  reductions: [],
  uninvoiced: [],
  invoiced: [],
  collected: [],
  payments: [],
  promises: [],
  disputes: [],
  history: [],
  pastVisits: [],
};

/** The large sections, which are read once Route is on screen. */
export const LATE_SECTIONS: readonly SectionName[] = [
  'products',
  'stock',
  'prices',
  'priceBreaks',
  'sellerProducts',
  'invoices',
  'history',
];

export const EARLY_SECTIONS = (Object.keys(EMPTY_SECTIONS) as SectionName[]).filter(
  (name) => !LATE_SECTIONS.includes(name),
);
