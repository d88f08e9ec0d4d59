import type { Company } from '../company';
import type { Customer } from '../customers';
import {
  type Amount,
  type Decimals,
  PRICE_DECIMALS,
  scaleRounded,
  TAX_RATE_DECIMALS,
  toUnits,
  type UnitPrice,
} from '../money';

import type { Product } from './types';

export const taxRateFor = (
  product: Pick<Product, 'taxRate'> | undefined,
  customer: Pick<Customer, 'taxExempt'> | undefined,
  company: Pick<Company, 'taxRate'>,
): number => (customer?.taxExempt ? 0 : (product?.taxRate ?? company.taxRate));

/** 5 is 0.05, to the digit. */
export const rateOfPercent = (percent: number | null): number | null =>
  percent === null ? null : toUnits(percent, TAX_RATE_DECIMALS - 2) / 10 ** TAX_RATE_DECIMALS;

const NET = toUnits(1, TAX_RATE_DECIMALS);

const grossOf = (taxRate: number) => NET + toUnits(taxRate, TAX_RATE_DECIMALS);

/** A shelf price as a net one. Its four decimals keep the way back true to the cent. */
export const priceWithoutTax = (shelfPrice: UnitPrice, taxRate: number): UnitPrice =>
  scaleRounded(toUnits(shelfPrice, PRICE_DECIMALS), NET, grossOf(taxRate)) / 10 ** PRICE_DECIMALS;

/** The shelf price of one unit, in money that can be paid. */
export const priceWithTax = (price: UnitPrice, taxRate: number, decimals: Decimals): Amount =>
  scaleRounded(toUnits(price, PRICE_DECIMALS), grossOf(taxRate), NET * 10 ** (PRICE_DECIMALS - decimals)) /
  10 ** decimals;
