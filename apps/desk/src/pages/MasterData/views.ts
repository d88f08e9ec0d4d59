import type { ImportKind } from '@sfr/contract';

export interface View {
  /** What one record is called. */
  noun: string;
  /** The columns that tell a record from the others. They cannot be changed. */
  key: string[];
  /** The table's columns. `product_name` and `customer_name` come with their codes. */
  shown: string[];
  empty: string;
  canAdd?: boolean;
  /** What removing a record leads to. */
  removal?: string;
}

export const VIEWS = {
  customers: {
    noun: 'customer',
    key: ['code'],
    shown: ['code', 'name', 'tax_id', 'area', 'seller', 'price_list', 'credit_limit'],
    empty: 'There are no customers yet.',
    canAdd: true,
  },
  products: {
    noun: 'product',
    key: ['code'],
    shown: ['code', 'name', 'barcode', 'supplier', 'stock', 'price', 'active'],
    empty: 'There are no products yet.',
    canAdd: true,
  },
  prices: {
    noun: 'price',
    key: ['product', 'price_list'],
    shown: ['product', 'product_name', 'price_list', 'price'],
    empty: 'There are no prices yet, so nothing can be ordered.',
    canAdd: true,
    removal: "The default list's price applies instead. A product with no price cannot be ordered.",
  },
  stock: {
    noun: 'stock',
    key: ['product'],
    shown: ['product', 'product_name', 'stock'],
    empty: 'There are no products yet.',
  },
  allowed: {
    noun: 'allowed product',
    key: ['seller', 'product'],
    shown: ['seller', 'product', 'product_name'],
    empty: 'No seller has a list, so every seller may sell every product.',
    canAdd: true,
    removal: 'The seller can no longer sell it. A seller whose list becomes empty may sell every product.',
  },
  routes: {
    noun: 'route stop',
    key: ['seller', 'customer', 'weekday', 'date'],
    shown: ['seller', 'weekday', 'date', 'sequence', 'customer', 'customer_name', 'name'],
    empty: 'There are no routes yet.',
    canAdd: true,
    removal: 'A day that a phone has already begun keeps the stop.',
  },
  portfolio: {
    noun: 'document',
    key: [],
    shown: ['customer', 'customer_name', 'number', 'kind', 'issue_date', 'due_date', 'balance'],
    empty: 'No portfolio is loaded.',
  },
  history: {
    noun: 'order line',
    key: [],
    shown: ['order', 'date', 'customer_name', 'product_name', 'qty', 'unit_price'],
    empty: 'No past orders have been imported.',
  },
} satisfies Partial<Record<ImportKind, View>>;

export type ViewKind = keyof typeof VIEWS;

export const isViewKind = (text: string | undefined): text is ViewKind => Object.hasOwn(VIEWS, text ?? '');

export const isAmong = <Kind extends string>(kinds: readonly Kind[], kind: string): kind is Kind =>
  (kinds as readonly string[]).includes(kind);
