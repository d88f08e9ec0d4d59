import { addDays, type Day } from '../days';
import { type Amount, fromCents, toCents } from '../money';

export const LOSS_GROUPINGS = ['reason', 'product', 'competitor'] as const;

export type LossGrouping = (typeof LOSS_GROUPINGS)[number];

const WON_BACK_WITHIN_DAYS = 30;

export interface LostVisit {
  customerId: string;
  date: Day;
  /** The shop's first order after that day. */
  nextOrderOn: Day | null;
}

export interface Loss {
  /** No-sales. */
  count: number;
  /** An estimate: each no-sale at its shop's usual order. */
  lost: Amount;
  /** No-sales at shops with no usual order, which add nothing to `lost`. */
  unvalued: number;
  shops: number;
  /** Shops that ordered within a month of one of these no-sales. */
  shopsBack: number;
}

export const createLossCounter = () => {
  const noSalesByShop = new Map<string, number>();
  const back = new Set<string>();

  return {
    add: ({ customerId, date, nextOrderOn }: LostVisit): void => {
      noSalesByShop.set(customerId, (noSalesByShop.get(customerId) ?? 0) + 1);
      if (nextOrderOn !== null && nextOrderOn <= addDays(date, WON_BACK_WITHIN_DAYS)) back.add(customerId);
    },
    shopIds: (): ReadonlySet<string> => new Set(noSalesByShop.keys()),
    result: (usualOrderOf: (customerId: string) => Amount | null): Loss => {
      const sums = { count: 0, cents: 0, unvalued: 0 };
      for (const [customerId, noSales] of noSalesByShop) {
        const usual = usualOrderOf(customerId);
        sums.count += noSales;
        if (usual === null) sums.unvalued += noSales;
        else sums.cents += noSales * toCents(usual);
      }
      const { count, cents, unvalued } = sums;
      return { count, lost: fromCents(cents), unvalued, shops: noSalesByShop.size, shopsBack: back.size };
    },
  };
};
