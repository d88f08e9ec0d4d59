import { PRICE_DECIMALS, type Product, toUnits } from '@sfr/domain';

import type { Catalogue } from './loadCatalogue';

const STOCK_DECIMALS = PRICE_DECIMALS;

/** How much of each product is in the orders up to `lastDocument` that its stock import has not seen. It never changes. */
export class Tally {
  private constructor(
    private readonly places: Catalogue['places'],
    readonly lastDocument: number,
    /** In the catalogue's order: an array is copied a hundred times faster than a Map. */
    private readonly unseen: Float64Array,
  ) {}

  static empty({ places }: Catalogue): Tally {
    return new Tally(places, 0, new Float64Array(places.size));
  }

  plus(quantities: Iterable<readonly [productCode: string, qty: number]>, lastDocument: number): Tally {
    const unseen = this.unseen.slice();
    for (const [productCode, qty] of quantities) {
      const place = this.places.get(productCode);
      if (place !== undefined) unseen[place] = (unseen[place] ?? 0) + qty;
    }
    return new Tally(this.places, lastDocument, unseen);
  }

  /** Stock can be fractional, and 1.3 less 1 must not come out as 0.30000000000000004. */
  stockOf({ code, stock }: Product): number {
    const qty = this.unseen[this.places.get(code) ?? -1] ?? 0;
    return qty === 0 ? stock : toUnits(stock - qty, STOCK_DECIMALS) / 10 ** STOCK_DECIMALS;
  }
}
