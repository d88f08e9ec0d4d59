import type { Amount, Cents } from '@sfr/domain';

export interface Goods {
  name: string;
  sizes: readonly string[];
  /** The price of the smallest size, in the cents of a dollar. */
  cents: number;
  category?: string;
  /** Without it, the company's. */
  taxRate?: number;
}

export const goods = (
  sizes: readonly string[],
  prices: Record<string, number>,
  shelf: Pick<Goods, 'category' | 'taxRate'> = {},
): Goods[] => Object.entries(prices).map(([name, cents]) => ({ name, sizes, cents, ...shelf }));

/** The words, places and money of a sample company. Every business in one is invented. */
export interface Market {
  goods: readonly Goods[];
  brands: readonly string[];
  varieties: readonly string[];
  supplierOf: (brand: string) => string;
  unit: string;
  /** Its goods are sold singly and by the case, which is cheaper. */
  hasCases?: boolean;
  /** The default list comes first. */
  priceLists: readonly [string, string, string];
  shopNames: readonly string[];
  shopKinds: readonly string[];
  shopOf: (name: string, kind: string) => string;
  streets: readonly string[];
  addressOf: (number: number, street: string) => string;
  contacts: readonly string[];
  /** One for each day of the week. */
  areas: readonly string[];
  townCentre: { lat: number; lng: number };
  sellerOf: (index: number) => string;
  notes: readonly string[];
  documentPrefixes: Record<'invoice' | 'payment' | 'credit_note', string>;
  /** What so many cents of a dollar come to here. */
  money: (cents: Cents) => Amount;
}
