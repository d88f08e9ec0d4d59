import { addDays, type Company, createPriceLookup, type Day, DEFAULT_AGEING_EDGES, defaultReasons } from '@sfr/domain';

import { generateCatalogue } from './catalogue';
import { generateCustomers, generateSellers, generateStops } from './customers';
import { GROCERY } from './markets/english';
import type { Market } from './markets/market';
import { generatePortfolio } from './portfolio';
import { createRandom, type Random } from './random';
import type { SampleCompany, SamplePastOrder, SampleSize } from './types';

const SMALL: SampleSize = { products: 96, customers: 112, documents: 260, sellers: 2, pastOrders: 4 };
export const LARGE: SampleSize = { products: 20_000, customers: 5_000, documents: 50_000, sellers: 1, pastOrders: 3 };
export const TENTH_OF_LARGE: SampleSize = { ...LARGE, products: 2_000, customers: 500, documents: 5_000 };

export interface SampleOptions {
  seed: number;
  today: Day;
  size?: Partial<SampleSize>;
  company?: Partial<Company>;
  market?: Market;
  /** How many products the first seller may sell; without it, all of them. */
  allowedProducts?: number;
  /** Days between today and the latest past order. */
  historyEndsDaysAgo?: number;
}

/** Each customer reorders from a few favourites every week or so. Every tenth is new and has no history. */
const generatePastOrders = (
  random: Random,
  { market, customers, products, prices }: Pick<SampleCompany, 'market' | 'customers' | 'products' | 'prices'>,
  count: number,
  lastDay: Day,
): SamplePastOrder[] => {
  const priceOf = createPriceLookup(prices, market.priceLists[0]);
  return customers
    .filter((_, index) => index % 10 !== 9)
    .flatMap((customer) => {
      const favourites = random.several(products, 5);
      return Array.from({ length: count }, (_, weeksAgo) => ({
        customerId: customer.id,
        date: addDays(lastDay, -weeksAgo * 7 - random.between(0, 5)),
        lines: random.several(favourites, random.between(3, 4)).map(({ id }) => ({
          productId: id,
          qty: random.between(1, 9),
          unitPrice: priceOf(id, customer.priceListId).price ?? 0,
          discountPct: 0,
        })),
      }));
    })
    .map((order, index) => ({ number: `H-${50_001 + index}`, ...order }));
};

/** A believable wholesaler, the same for the same options. */
export const generateCompany = (options: SampleOptions): SampleCompany => {
  const { seed, today, market = GROCERY, allowedProducts = 0, historyEndsDaysAgo = 2 } = options;
  const size = { ...SMALL, ...options.size };
  const random = createRandom(seed);

  const sellers = generateSellers(market, size.sellers);
  const { products, prices, priceBreaks } = generateCatalogue(random, market, size.products);
  const customers = generateCustomers(random, market, sellers, size.customers, today);
  const allowedEvery = products.length / allowedProducts;

  return {
    today,
    market,
    company: {
      id: 'andina',
      name: 'Andina Wholesale',
      currency: 'USD',
      taxRate: 0.19,
      decimals: 2,
      showPricesWithTax: false,
      maxDiscountPct: 15,
      blockOutOfStock: false,
      defaultPriceListId: market.priceLists[0],
      language: 'en',
      collecting: true,
      ageingEdges: DEFAULT_AGEING_EDGES,
      ...options.company,
    },
    sellers,
    priceLists: market.priceLists.map((id) => ({ id, name: id })),
    products,
    prices,
    priceBreaks,
    sellerProducts: products
      .filter((_, index) => allowedProducts > 0 && index % allowedEvery < 1)
      .map(({ id }) => ({ sellerCode: sellers[0]?.code ?? '', productId: id })),
    customers,
    stops: generateStops(market, customers, today),
    reasons: defaultReasons(options.company?.language ?? 'en'),
    invoices: generatePortfolio(random, market, customers, size.documents, today),
    pastOrders: generatePastOrders(
      random,
      { market, customers, products, prices },
      size.pastOrders,
      addDays(today, -historyEndsDaysAgo),
    ),
  };
};
