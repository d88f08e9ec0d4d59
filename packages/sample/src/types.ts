import type {
  Company,
  Customer,
  Day,
  Invoice,
  LineTerms,
  NonSaleReason,
  Price,
  PriceBreak,
  PriceList,
  Product,
  SellerProduct,
  Weekday,
} from '@sfr/domain';

import type { Market } from './markets/market';

export interface SampleSize {
  products: number;
  customers: number;
  /** Open documents in the portfolio. */
  documents: number;
  sellers: number;
  /** Past orders of each customer that has any. */
  pastOrders: number;
}

export interface SampleSeller {
  code: string;
  name: string;
}

export interface SampleCustomer extends Customer {
  sellerCode: string;
}

export interface WeeklyStop {
  sellerCode: string;
  weekday: Weekday;
  routeName: string;
  customerId: string;
  sequence: number;
}

export interface SamplePastOrder {
  number: string;
  customerId: string;
  date: Day;
  lines: (LineTerms & { productId: string })[];
}

export interface SampleCompany {
  today: Day;
  market: Market;
  company: Company;
  sellers: SampleSeller[];
  priceLists: PriceList[];
  products: Product[];
  prices: Price[];
  priceBreaks: PriceBreak[];
  sellerProducts: SellerProduct[];
  customers: SampleCustomer[];
  stops: WeeklyStop[];
  reasons: readonly NonSaleReason[];
  invoices: Invoice[];
  pastOrders: SamplePastOrder[];
}
