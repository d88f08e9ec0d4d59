import { type Price, type PriceBreak, type Product, scaleRounded } from '@sfr/domain';

import type { Market } from './markets/market';
import type { Random } from './random';

const PERCENT_OF_DEFAULT = [100, 94, 97];
const PERCENT_BY_THE_CASE = 96;

/** An EAN-13 in the range that is reserved for use inside one company. */
const barcodeOf = (serial: number): string => {
  const digits = `200${String(serial).padStart(9, '0')}`;
  const weighted = [...digits].reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3), 0);
  return digits + ((10 - (weighted % 10)) % 10);
};

/** Every twelfth product is sold out and the one after it runs low, so that even a small sample has both. */
const stockOf = (random: Random, index: number): number => {
  if (index % 12 === 10) return 0;
  return index % 12 === 11 ? random.between(2, 8) : random.between(60, 900);
};

export const generateCatalogue = (random: Random, market: Market, count: number) => {
  const kinds = market.goods.flatMap(({ sizes, cents, ...goods }) =>
    sizes.map((size, step) => ({ ...goods, size, cents: cents + scaleRounded(cents, step * 7, 10) })),
  );
  const products: Product[] = [];
  const prices: Price[] = [];
  const priceBreaks: PriceBreak[] = [];
  const taken = new Set<string>();

  for (let index = 0; index < count; index += 1) {
    const kind = random.pick(kinds);
    const brand = random.pick(market.brands);
    const variety = taken.size < kinds.length * 2 ? '' : random.pick(market.varieties);
    const names = [variety, ...market.varieties].map((word) =>
      [kind.name, word, brand, kind.size].filter(Boolean).join(' '),
    );
    const name = names.find((candidate) => !taken.has(candidate)) ?? `${names[0]}, lot ${index + 1}`;
    const code = `P${String(index + 1).padStart(4, '0')}`;
    const supplier = market.supplierOf(brand);
    const packed = random.pick([6, 12, 24]);

    products.push({
      id: code,
      code,
      barcode: barcodeOf(index + 1),
      name,
      supplierId: supplier,
      supplierName: supplier,
      packContent: market.hasCases ? 1 : packed,
      caseQty: market.hasCases ? packed : null,
      category: kind.category ?? null,
      taxRate: kind.taxRate ?? null,
      unit: market.unit,
      stock: stockOf(random, index),
      active: true,
    });
    taken.add(name);

    const listedCents = kind.cents + random.between(-15, 30) * (market.hasCases ? 1 : 5);
    for (const [list, priceListId] of market.priceLists.entries()) {
      const price: number = market.money(scaleRounded(listedCents, PERCENT_OF_DEFAULT[list] ?? 100, 100));
      prices.push({ productId: code, priceListId, price });
      if (market.hasCases)
        priceBreaks.push({
          productId: code,
          priceListId,
          minQty: packed,
          price: scaleRounded(price, PERCENT_BY_THE_CASE, 100),
        });
    }
  }
  return { products, prices, priceBreaks };
};
