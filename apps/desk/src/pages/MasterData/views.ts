import type { ImportKind } from '@sfr/contract';
import { type Wording } from '@sfr/messages';

import { dataWords } from './words';

export interface View {
  /** The titles of its dialogs. Without `add`, no record can be added. */
  add?: Wording;
  edit?: Wording;
  remove?: Wording;
  /** The table's columns. `product_name` and `customer_name` come with their codes. */
  shown: string[];
  empty: Wording;
  /** What removing a record leads to. */
  removal?: Wording;
}

export const VIEWS = {
  customers: {
    edit: dataWords.editCustomers,
    add: dataWords.addCustomers,
    shown: ['code', 'name', 'tax_id', 'area', 'seller', 'price_list', 'credit_limit'],
    empty: dataWords.noCustomers,
  },
  products: {
    edit: dataWords.editProducts,
    add: dataWords.addProducts,
    shown: ['code', 'name', 'barcode', 'supplier', 'stock', 'price', 'tax_pct', 'active'],
    empty: dataWords.noProducts,
  },
  prices: {
    edit: dataWords.editPrices,
    add: dataWords.addPrices,
    remove: dataWords.removePrices,
    shown: ['product', 'product_name', 'price_list', 'min_qty', 'price'],
    empty: dataWords.noPrices,
    removal: dataWords.priceRemoval,
  },
  stock: {
    edit: dataWords.editStock,
    shown: ['product', 'product_name', 'stock'],
    empty: dataWords.noProducts,
  },
  allowed: {
    edit: dataWords.editAllowed,
    add: dataWords.addAllowed,
    remove: dataWords.removeAllowed,
    shown: ['seller', 'product', 'product_name'],
    empty: dataWords.noAllowed,
    removal: dataWords.allowedRemoval,
  },
  portfolio: {
    shown: ['customer', 'customer_name', 'number', 'kind', 'issue_date', 'due_date', 'balance'],
    empty: dataWords.noPortfolio,
  },
  history: {
    shown: ['order', 'date', 'customer_name', 'product_name', 'qty', 'unit_price'],
    empty: dataWords.noHistory,
  },
} satisfies Partial<Record<ImportKind, View>>;

export type ViewKind = keyof typeof VIEWS;

export const isViewKind = (text: string | undefined): text is ViewKind => Object.hasOwn(VIEWS, text ?? '');

export const isAmong = <Kind extends string>(kinds: readonly Kind[], kind: string): kind is Kind =>
  (kinds as readonly string[]).includes(kind);
